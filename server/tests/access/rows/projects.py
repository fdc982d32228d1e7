from uuid import uuid4

from mortise.models.customers import CustomerStatus
from mortise.models.projects import ProjectStage
from tests.access.table import EVERYONE, Request, define_access
from tests.support.factories import update_record

ADMIN_AND_OWNER = {"admin", "owner"}


@define_access("GET /projects", EVERYONE)
def list_projects(team, project, member):
    return Request(query={"customerId": project.customer_id})


@define_access("GET /projects/counts", EVERYONE, has_ids=False)
def count_projects(team, project, member):
    return Request()


@define_access("POST /projects", ADMIN_AND_OWNER)
def convert_customer(team, project, member):
    customer = team.create_customer(status=CustomerStatus.MEASURED)
    return Request(json={"id": uuid4(), "customerId": customer.id, "name": "Riverside"})


@define_access("GET /projects/<project_id>", EVERYONE)
@define_access("GET /projects/<project_id>/album", EVERYONE)
def address_project(team, project, member):
    return Request({"project_id": project.id})


@define_access("PATCH /projects/<project_id>", ADMIN_AND_OWNER)
def update_project(team, project, member):
    body = {"updatedAt": project.updated_at.isoformat(), "name": "Lakeview"}
    return Request({"project_id": project.id}, json=body)


@define_access("POST /projects/<project_id>/cancel", ADMIN_AND_OWNER)
def cancel_project(team, project, member):
    return Request({"project_id": project.id}, json={"reason": "The flat was sold"})


@define_access("POST /projects/<project_id>/restore", {"admin"})
def restore_project(team, project, member):
    update_record(project, stage=ProjectStage.CANCELLED)
    return Request({"project_id": project.id})


@define_access("DELETE /projects/<project_id>", {"admin"})
def delete_project(team, project, member):
    return Request({"project_id": project.id}, query={"confirmationName": project.name})
