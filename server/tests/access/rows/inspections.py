from tests.access.table import EVERYONE, Request, define_access
from tests.inspections.bodies import (
    create_fixed_defect,
    create_inspection_body,
    create_request_body,
    open_defect,
    request_inspection,
    submit_inspection,
)

INSPECTORS = {"admin", "inspector"}
MANAGERS = {"admin", "project_manager"}


@define_access("GET /inspections", EVERYONE)
@define_access("GET /defects", EVERYONE)
@define_access("GET /inspection-requests", EVERYONE)
def list_project_records(team, project, member):
    open_defect(team, project)
    request_inspection(team, project)
    return Request(query={"projectId": project.id})


@define_access("POST /inspections", INSPECTORS)
def create_inspection(team, project, member):
    return Request(json=create_inspection_body(project))


@define_access("GET /inspections/<inspection_id>", EVERYONE)
@define_access("POST /inspections/<inspection_id>/report", EVERYONE)
def address_inspection(team, project, member):
    return Request({"inspection_id": submit_inspection(team, project)["id"]})


@define_access("POST /inspections/<inspection_id>/void", {"admin"})
def void_inspection(team, project, member):
    inspection = submit_inspection(team, project)
    return Request({"inspection_id": inspection["id"]}, json={"reason": "Wrong project"})


@define_access("GET /defects/counts", EVERYONE, has_ids=False)
def count_defects(team, project, member):
    return Request()


@define_access("POST /defects/<defect_id>/fix", MANAGERS)
def fix_defect(team, project, member):
    body = {"fixPhoto": member.create_media_key()}
    return Request({"defect_id": open_defect(team, project)}, json=body)


@define_access("GET /defects/<defect_id>", EVERYONE)
@define_access("POST /defects/<defect_id>/verify", INSPECTORS)
def address_fixed_defect(team, project, member):
    return Request({"defect_id": create_fixed_defect(team, project)})


@define_access("POST /defects/<defect_id>/reopen", INSPECTORS)
def reopen_defect(team, project, member):
    return Request({"defect_id": create_fixed_defect(team, project)}, json={"comment": "Hollow"})


@define_access("POST /inspection-requests", MANAGERS)
def create_request(team, project, member):
    return Request(json=create_request_body(project))


@define_access("GET /inspection-requests/<request_id>", EVERYONE)
@define_access("POST /inspection-requests/<request_id>/cancel", MANAGERS)
def address_request(team, project, member):
    return Request({"request_id": request_inspection(team, project)["id"]})
