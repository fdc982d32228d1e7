from typing import NotRequired
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.core.statements import add_filters
from mortise.models.handovers import Handover, WarrantyTicket, WarrantyTicketState
from mortise.models.projects import Project

_HANDOVERS = select(Handover).options(
    joinedload(Handover.author), undefer(Handover.customer_signature)
)
_TICKETS = select(WarrantyTicket).options(
    joinedload(WarrantyTicket.project).joinedload(Project.customer),
    joinedload(WarrantyTicket.handover),
    joinedload(WarrantyTicket.author),
    joinedload(WarrantyTicket.assignee),
)


class HandoverQuery(PageQuery):
    project_id: UUID


class WarrantyTicketQuery(HandoverQuery):
    state: NotRequired[WarrantyTicketState]


def find_handover(project_id: UUID) -> Handover | None:
    return db.session.scalar(select(Handover).filter_by(project_id=project_id))


def list_handovers(query: HandoverQuery) -> Page[Handover]:
    get_record(Project, query["project_id"])
    return fetch_page(add_filters(_HANDOVERS, query, Handover.project_id), query, [Handover.id])


def list_warranty_tickets(query: WarrantyTicketQuery) -> Page[WarrantyTicket]:
    get_record(Project, query["project_id"])
    statement = add_filters(_TICKETS, query, WarrantyTicket.project_id, WarrantyTicket.state)
    return fetch_page(statement, query, [WarrantyTicket.created_at, WarrantyTicket.id])
