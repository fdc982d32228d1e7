from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access
from tests.designs.factories import create_design

EDITORS = {"admin", "project_designer"}


@define_access("GET /designs", EVERYONE)
def list_designs(team, project, member):
    return Request(query={"projectId": project.id})


@define_access("POST /designs", EDITORS)
def create_draft(team, project, member):
    return Request(json={"id": uuid4(), "projectId": project.id, "title": "Open kitchen"})


@define_access("GET /designs/<design_id>", EVERYONE)
@define_access("DELETE /designs/<design_id>", EDITORS)
@define_access("POST /designs/<design_id>/submit", EDITORS)
def address_draft(team, project, member):
    return Request({"design_id": create_design(team, project).id})


@define_access("PATCH /designs/<design_id>", EDITORS)
def update_draft(team, project, member):
    design = create_design(team, project)
    body = {"updatedAt": design.updated_at.isoformat(), "title": "Closed kitchen"}
    return Request({"design_id": design.id}, json=body)


@define_access("POST /designs/<design_id>/approve", {"reviewer"})
@define_access("POST /designs/<design_id>/reject", {"reviewer"})
def decide_submission(team, project, member):
    design = create_design(team, project, state="submitted")
    return Request({"design_id": design.id}, json={"comment": "Checked"})
