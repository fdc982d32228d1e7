"""Request bodies, and records created through the API."""

from uuid import uuid4

from tests.support.api import read_body

SIGNATURE = [[[0.1, 0.7], [0.3, 0.2], [0.5, 0.8], [0.9, 0.3]]]
CIRCLE = {"kind": "circle", "startX": 0.5, "startY": 0.5, "endX": 0.75, "endY": 0.5}


def create_result(result="pass", **values):
    return {"itemId": uuid4(), "text": "Flat within 3 mm", "weight": 1, "result": result} | values


def create_failure(member, **values):
    evidence = {"text": "No hollow tiles", "note": "Hollow", "photo": member.create_media_key()}
    return create_result("fail", **evidence | values)


def create_inspection_body(project, *results, **values):
    return {
        "id": uuid4(),
        "projectId": project.id,
        "templateId": uuid4(),
        "templateName": "Tiling",
        "results": list(results) or [create_result()],
    } | values


def post_inspection(member, project, *results, **values):
    return member.post("/inspections", create_inspection_body(project, *results, **values))


def submit_inspection(team, project, *results, **values):
    return read_body(post_inspection(team.inspector, project, *results, **values))


def open_defect(team, project, **values):
    """Return the id of a new open defect."""
    inspection = submit_inspection(team, project, create_failure(team.inspector), **values)
    return inspection["defects"][0]["id"]


def post_fix(member, defect_id, **values):
    body = {"fixPhoto": member.create_media_key()} | values
    return member.post(f"/defects/{defect_id}/fix", body)


def create_fixed_defect(team, project):
    return read_body(post_fix(team.project_manager, open_defect(team, project)))["id"]


def create_request_body(project, **values):
    return {"id": uuid4(), "projectId": project.id, "dueDate": "2030-03-01"} | values


def request_inspection(team, project, **values):
    body = create_request_body(project, **values)
    return read_body(team.project_manager.post("/inspection-requests", body))
