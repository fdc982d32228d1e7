from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from mortise.models.measurements import Measurement, Room, RoomType
from tests.support.factories import RecordFactory

DOOR = {"kind": "door", "widthM": "0.9", "heightM": "2.1"}


class MeasurementFactory(RecordFactory):
    class Meta:
        model = Measurement


def create_room_body(**values):
    dimensions = {"lengthM": "4", "widthM": "3.5", "heightM": "2.8", "openings": [DOOR]}
    return {"id": str(uuid4()), "name": "Living room", "type": "living"} | dimensions | values


def post_measurement(member, customer_id, **values):
    body = {"id": uuid4(), "customerId": customer_id, "rooms": [create_room_body()]}
    return member.post("/measurements", body | values)


def patch_measurement(member, measurement, **changes):
    body = {"updatedAt": measurement["updatedAt"]} | changes
    return member.patch(f"/measurements/{measurement['id']}", body)


def create_submitted_measurement(team, customer_id, **values):
    room = Room(
        id=uuid4(),
        name="Living room",
        type=RoomType.LIVING,
        length_m=Decimal(4),
        width_m=Decimal(3),
        height_m=Decimal(3),
    )
    defaults = {"author_id": team.designer.id, "rooms": [room], "submitted_at": datetime.now(UTC)}
    return team.create(MeasurementFactory, customer_id=customer_id, **defaults | values)
