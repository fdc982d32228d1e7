"""Request bodies, and records created through the API."""

from uuid import uuid4

from mortise.models.projects import ProjectStage
from tests.inspections.bodies import SIGNATURE
from tests.support.api import read_body
from tests.support.factories import update_record


def create_handover_body(project, **values):
    return {"id": uuid4(), "projectId": project.id, "customerSignature": SIGNATURE} | values


def hand_over(team, project, member=None):
    update_record(project, stage=ProjectStage.COMPLETED)
    sender = member or team.project_manager
    return read_body(sender.post("/handovers", create_handover_body(project)))


def create_ticket_body(team, project, **values):
    return {
        "id": uuid4(),
        "projectId": project.id,
        "title": "Damp ceiling",
        "category": "general",
        "assigneeId": team.pm.id,
        "dueDate": "2030-03-01",
    } | values


def create_ticket(team, project, **values):
    """Hand `project` over, and return a ticket that is assigned to `team.pm`."""
    hand_over(team, project)
    body = create_ticket_body(team, project, **values)
    return read_body(team.project_manager.post("/warranty-tickets", body))


def post_resolution(member, ticket, note="Resealed the drain"):
    return member.post(f"/warranty-tickets/{ticket['id']}/resolve", {"note": note})
