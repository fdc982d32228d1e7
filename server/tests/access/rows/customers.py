from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access
from tests.customers.factories import AppointmentFactory
from tests.support.factories import generate_phone

SALES = {"admin", "owner", "sales"}
ADMIN_AND_OWNER = {"admin", "owner"}


@define_access("GET /customers", EVERYONE, has_ids=False)
@define_access("GET /customers/counts", EVERYONE, has_ids=False)
def list_customers(team, project, member):
    return Request()


@define_access("POST /customers", SALES, has_ids=False)
def create_customer(team, project, member):
    return Request(json={"id": uuid4(), "name": "Wang Lei", "phone": generate_phone()})


@define_access("POST /customers/check-phone", SALES, has_ids=False)
def check_phone(team, project, member):
    return Request(json={"phone": project.customer.phone})


@define_access("POST /customers/reassign", {"admin"})
def reassign_customers(team, project, member):
    return Request(json={"customerIds": [project.customer_id], "ownerId": team.owner.id})


@define_access("GET /customers/<customer_id>", EVERYONE)
@define_access("DELETE /customers/<customer_id>", {"admin"})
@define_access("POST /customers/<customer_id>/restore", {"admin"})
def address_customer(team, project, member):
    return Request({"customer_id": project.customer_id})


@define_access("PATCH /customers/<customer_id>", ADMIN_AND_OWNER)
def update_customer(team, project, member):
    body = {"updatedAt": project.customer.updated_at.isoformat(), "name": "Li Na"}
    return Request({"customer_id": project.customer_id}, json=body)


@define_access("POST /customers/<customer_id>/change-status", ADMIN_AND_OWNER)
def change_status(team, project, member):
    return Request({"customer_id": project.customer_id}, json={"status": "contacted"})


@define_access("GET /follow-ups", EVERYONE)
@define_access("GET /activity", EVERYONE)
def filter_by_customer(team, project, member):
    return Request(query={"customerId": project.customer_id})


@define_access("POST /follow-ups", {"admin", "owner", "project_designer", "project_manager"})
def create_follow_up(team, project, member):
    return Request(json={"id": uuid4(), "customerId": project.customer_id, "text": "Called"})


def create_appointment(team, project):
    return team.create(
        AppointmentFactory, customer_id=project.customer_id, designer_id=team.designer.id
    )


@define_access("GET /appointments", EVERYONE)
def list_appointments(team, project, member):
    return Request(query={"customerId": create_appointment(team, project).customer_id})


@define_access("POST /appointments", ADMIN_AND_OWNER)
def book_appointment(team, project, member):
    body = {"customerId": project.customer_id, "designerId": team.designer.id}
    return Request(json={"id": uuid4(), "at": "2030-03-01T02:00:00Z", **body})


@define_access("GET /appointments/<appointment_id>", EVERYONE)
@define_access("POST /appointments/<appointment_id>/cancel", ADMIN_AND_OWNER)
def address_appointment(team, project, member):
    return Request({"appointment_id": create_appointment(team, project).id})


@define_access("PATCH /appointments/<appointment_id>", ADMIN_AND_OWNER)
def update_appointment(team, project, member):
    appointment = create_appointment(team, project)
    body = {"updatedAt": appointment.updated_at.isoformat(), "at": "2030-03-02T02:00:00Z"}
    return Request({"appointment_id": appointment.id}, json=body)
