from datetime import UTC, datetime
from uuid import uuid4

from mortise.measurements.room_schemas import RoomInputSchema
from mortise.models.measurements import Measurement
from tests.support.factories import RecordFactory

DOOR = {"kind": "door", "widthM": "0.9", "heightM": "2.1"}


class MeasurementFactory(RecordFactory):
    class Meta:
        model = Measurement


def create_room_body(**values):
    """Return the room of acceptance check 3: floor 14.00, perimeter 15.00, wall 40.11."""
    dimensions = {"lengthM": "4", "widthM": "3.5", "heightM": "2.8", "openings": [DOOR]}
    return {"id": str(uuid4()), "name": "Living room", "type": "living"} | dimensions | values


def post_measurement(member, customer_id, **values):
    body = {"id": uuid4(), "customerId": customer_id, "rooms": [create_room_body()]}
    return member.post("/measurements", body | values)


def patch_measurement(member, measurement, **changes):
    body = {"updatedAt": measurement["updatedAt"]} | changes
    return member.patch(f"/measurements/{measurement['id']}", body)


def create_room(**values):
    """Return the model of `create_room_body(**values)`."""
    return RoomInputSchema().load(create_room_body(**values))


def create_submitted_measurement(team, customer_id, **values):
    """Create a measurement of one room of 12 m²."""
    room = create_room(widthM="3", heightM="3", openings=[])
    defaults = {"author_id": team.designer.id, "rooms": [room], "submitted_at": datetime.now(UTC)}
    return team.create(MeasurementFactory, customer_id=customer_id, **defaults | values)
