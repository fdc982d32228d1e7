from mortise.models.projects import ProjectStage
from tests.access.table import EVERYONE, Request, define_access
from tests.handovers.bodies import (
    create_handover_body,
    create_ticket,
    create_ticket_body,
    hand_over,
    post_resolution,
)
from tests.support.factories import update_record

TICKET_EDITORS = {"admin", "owner", "project_manager"}
ASSIGNEE = "pm"


@define_access("GET /handovers", EVERYONE)
@define_access("GET /warranty-tickets", EVERYONE)
def list_project_records(team, project, member):
    create_ticket(team, project)
    return Request(query={"projectId": project.id})


@define_access("GET /handovers/terms", EVERYONE, has_ids=False)
def get_terms(team, project, member):
    return Request()


@define_access("POST /handovers", {"admin", "project_manager"})
def create_handover(team, project, member):
    return Request(json=create_handover_body(update_record(project, stage=ProjectStage.COMPLETED)))


@define_access("POST /handovers/<handover_id>/certificate", EVERYONE)
def create_certificate(team, project, member):
    return Request({"handover_id": hand_over(team, project)["id"]})


@define_access("POST /warranty-tickets", TICKET_EDITORS)
def post_ticket(team, project, member):
    hand_over(team, project)
    return Request(json=create_ticket_body(team, project))


@define_access("GET /warranty-tickets/<ticket_id>", EVERYONE)
def get_ticket(team, project, member):
    return Request({"ticket_id": create_ticket(team, project)["id"]})


@define_access("PATCH /warranty-tickets/<ticket_id>", TICKET_EDITORS)
def update_ticket(team, project, member):
    ticket = create_ticket(team, project)
    body = {"updatedAt": ticket["updatedAt"], "title": "Leak"}
    return Request({"ticket_id": ticket["id"]}, json=body)


@define_access("POST /warranty-tickets/<ticket_id>/resolve", TICKET_EDITORS | {ASSIGNEE})
def resolve_ticket(team, project, member):
    return Request({"ticket_id": create_ticket(team, project)["id"]}, json={"note": "Resealed"})


@define_access("POST /warranty-tickets/<ticket_id>/reopen", TICKET_EDITORS)
def reopen_ticket(team, project, member):
    ticket = create_ticket(team, project)
    post_resolution(team.pm, ticket)
    return Request({"ticket_id": ticket["id"]}, json={"reason": "Wet again"})
