from uuid import UUID

from flask_smorest import Blueprint

from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, require_fresh_record
from mortise.handovers import queries, schemas, tickets
from mortise.handovers.policy import WarrantyTicketAction
from mortise.models.handovers import WarrantyTicket
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("warranty-tickets", __name__)


@blueprint.get("/warranty-tickets")
@blueprint.arguments(schemas.WarrantyTicketQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.WarrantyTicketSchema))
def list_warranty_tickets(query: queries.WarrantyTicketQuery) -> Page[WarrantyTicket]:
    return queries.list_warranty_tickets(query)


@blueprint.post("/warranty-tickets")
@blueprint.arguments(schemas.WarrantyTicketCreationSchema)
@blueprint.response(201, schemas.WarrantyTicketSchema)
def create_warranty_ticket(creation: tickets.TicketCreation) -> WarrantyTicket:
    project = lock_project_for(ProjectAction.CREATE_WARRANTY_TICKET, creation["project_id"])
    return tickets.create_ticket(project, creation)


@blueprint.get("/warranty-tickets/<uuid:ticket_id>")
@blueprint.response(200, schemas.WarrantyTicketSchema)
def get_warranty_ticket(ticket_id: UUID) -> WarrantyTicket:
    return get_record(WarrantyTicket, ticket_id)


@blueprint.patch("/warranty-tickets/<uuid:ticket_id>")
@blueprint.arguments(schemas.WarrantyTicketUpdateSchema)
@blueprint.response(200, schemas.WarrantyTicketSchema)
def update_warranty_ticket(update: tickets.TicketUpdate, ticket_id: UUID) -> WarrantyTicket:
    ticket = tickets.lock_ticket_for(WarrantyTicketAction.EDIT, ticket_id)
    require_fresh_record(ticket, update["updated_at"], schemas.WarrantyTicketSchema)
    tickets.update_ticket(ticket, update)
    return ticket


@blueprint.post("/warranty-tickets/<uuid:ticket_id>/resolve")
@blueprint.arguments(schemas.WarrantyTicketResolutionSchema, as_kwargs=True)
@blueprint.response(200, schemas.WarrantyTicketSchema)
def resolve_warranty_ticket(ticket_id: UUID, note: str, photos: list[str]) -> WarrantyTicket:
    ticket = tickets.lock_ticket_for(WarrantyTicketAction.RESOLVE, ticket_id)
    tickets.resolve_ticket(ticket, note, photos)
    return ticket


@blueprint.post("/warranty-tickets/<uuid:ticket_id>/reopen")
@blueprint.arguments(schemas.WarrantyTicketReopeningSchema, as_kwargs=True)
@blueprint.response(200, schemas.WarrantyTicketSchema)
def reopen_warranty_ticket(ticket_id: UUID, reason: str) -> WarrantyTicket:
    ticket = tickets.lock_ticket_for(WarrantyTicketAction.REOPEN, ticket_id)
    tickets.reopen_ticket(ticket, reason)
    return ticket
