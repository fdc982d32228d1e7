from datetime import UTC, datetime
from uuid import uuid4

from mortise.models.customers import Appointment
from tests.support.factories import RecordFactory


class AppointmentFactory(RecordFactory):
    class Meta:
        model = Appointment

    at = datetime(2030, 3, 1, 2, tzinfo=UTC)


def create_visit(team, customer_id, **values):
    """Create a booked visit of `team.designer`."""
    return team.create(
        AppointmentFactory, customer_id=customer_id, designer_id=team.designer.id, **values
    )


def post_customer(member, **values):
    body = {"id": uuid4(), "name": "王磊", "phone": "13800138000"}
    return member.post("/customers", body | values)


def post_follow_up(member, customer, **values):
    body = {"id": uuid4(), "customerId": customer.id, "text": "Called"}
    return member.post("/follow-ups", body | values)
