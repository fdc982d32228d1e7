from datetime import date
from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access
from tests.stages.factories import PlanTemplateFactory, create_stages

ADMIN_AND_MANAGER = {"admin", "project_manager"}


def create_stage(team, project, state="pending"):
    return create_stages(team, project, state, start=date(2020, 3, 1))[0]


@define_access("GET /stages", EVERYONE)
def list_stages(team, project, member):
    return Request(query={"projectId": create_stage(team, project).project_id})


@define_access("POST /stages/plan", ADMIN_AND_MANAGER)
def plan_stages(team, project, member):
    template_id = team.create(PlanTemplateFactory).id
    return Request(
        json={"projectId": project.id, "templateId": template_id, "startDate": "2030-03-01"}
    )


@define_access("POST /stages/reorder", ADMIN_AND_MANAGER)
def reorder_stages(team, project, member):
    return Request(json={"projectId": project.id, "stageIds": [create_stage(team, project).id]})


@define_access("POST /stages", ADMIN_AND_MANAGER)
def append_stage(team, project, member):
    dates = {"plannedStart": "2030-03-01", "plannedEnd": "2030-03-05"}
    return Request(json={"id": uuid4(), "projectId": project.id, "name": "Tiling", **dates})


@define_access("GET /stages/<stage_id>", EVERYONE)
@define_access("GET /stages/<stage_id>/context", EVERYONE)
@define_access("DELETE /stages/<stage_id>", ADMIN_AND_MANAGER)
@define_access("POST /stages/<stage_id>/start", ADMIN_AND_MANAGER)
def address_pending_stage(team, project, member):
    return Request({"stage_id": create_stage(team, project).id})


@define_access("PATCH /stages/<stage_id>", ADMIN_AND_MANAGER)
def update_stage(team, project, member):
    stage = create_stage(team, project)
    body = {"updatedAt": stage.updated_at.isoformat(), "name": "Painting"}
    return Request({"stage_id": stage.id}, json=body)


def address_active_stage(team, project, **body):
    return Request({"stage_id": create_stage(team, project, "active").id}, json=body)


@define_access("POST /stages/<stage_id>/set-percent", ADMIN_AND_MANAGER)
def set_percent(team, project, member):
    return address_active_stage(team, project, percent=40)


@define_access("POST /stages/<stage_id>/complete", ADMIN_AND_MANAGER)
def complete_stage(team, project, member):
    return address_active_stage(team, project)


@define_access("POST /stages/<stage_id>/delay", ADMIN_AND_MANAGER)
def delay_stage(team, project, member):
    return address_active_stage(team, project, days=2, reason="Tiles arrived late")


@define_access("POST /stages/<stage_id>/undo", {"admin"})
def undo_transition(team, project, member):
    return address_active_stage(team, project, state="active", reason="Wrong project")


@define_access("GET /site-logs", EVERYONE)
def list_site_logs(team, project, member):
    return Request(query={"stageId": create_stage(team, project).id})


@define_access("POST /site-logs", ADMIN_AND_MANAGER)
def create_site_log(team, project, member):
    return Request(json={"id": uuid4(), "stageId": create_stage(team, project).id, "text": "Done"})
