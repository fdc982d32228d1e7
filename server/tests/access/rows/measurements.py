from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access
from tests.measurements.factories import create_room_body, create_submitted_measurement

MEASURERS = {"admin", "project_designer", "designer"}


@define_access("GET /measurements", EVERYONE)
def list_measurements(team, project, member):
    return Request(query={"customerId": project.customer_id})


@define_access("POST /measurements", MEASURERS)
def create_measurement(team, project, member):
    body = {"id": uuid4(), "customerId": project.customer_id, "rooms": [create_room_body()]}
    return Request(json=body)


@define_access("GET /measurements/<measurement_id>", EVERYONE)
@define_access("POST /measurements/<measurement_id>/sheet", EVERYONE)
@define_access("DELETE /measurements/<measurement_id>", MEASURERS)
def address_draft(team, project, member):
    measurement = create_submitted_measurement(team, project.customer_id, submitted_at=None)
    return Request({"measurement_id": measurement.id})


@define_access("PATCH /measurements/<measurement_id>", MEASURERS)
def update_measurement(team, project, member):
    measurement = create_submitted_measurement(team, project.customer_id)
    body = {"updatedAt": measurement.updated_at.isoformat(), "rooms": [create_room_body()]}
    return Request({"measurement_id": measurement.id}, json=body)


@define_access("POST /measurements/<measurement_id>/link", {"admin", "project_designer"})
def link_measurement(team, project, member):
    measurement = create_submitted_measurement(team, project.customer_id)
    return Request({"measurement_id": measurement.id}, json={"projectId": project.id})
