from typing import NotRequired
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, undefer

from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.models.handovers import Handover, WarrantyTicket, WarrantyTicketState
from mortise.models.inspections import UNRESOLVED_DEFECT_STATES, Defect
from mortise.models.projects import Project


class HandoverQuery(PageQuery):
    project_id: UUID


class WarrantyTicketQuery(HandoverQuery):
    state: NotRequired[WarrantyTicketState]


def find_handover(project_id: UUID) -> Handover | None:
    return db.session.scalar(select(Handover).filter_by(project_id=project_id))


def list_handovers(query: HandoverQuery) -> Page[Handover]:
    statement = (
        select(Handover)
        .filter_by(project_id=get_record(Project, query["project_id"]).id)
        .options(joinedload(Handover.author), undefer(Handover.customer_signature))
    )
    return fetch_page(statement, query, [Handover.id])


def count_unresolved_defects(project_id: UUID) -> int:
    statement = select(func.count(Defect.id)).where(
        Defect.project_id == project_id, Defect.state.in_(UNRESOLVED_DEFECT_STATES)
    )
    return db.session.scalars(statement).one()


def list_warranty_tickets(query: WarrantyTicketQuery) -> Page[WarrantyTicket]:
    statement = (
        select(WarrantyTicket)
        .filter_by(project_id=get_record(Project, query["project_id"]).id)
        .options(
            joinedload(WarrantyTicket.project).joinedload(Project.customer),
            joinedload(WarrantyTicket.handover),
            joinedload(WarrantyTicket.author),
            joinedload(WarrantyTicket.assignee),
        )
    )
    if "state" in query:
        statement = statement.where(WarrantyTicket.state == query["state"])
    return fetch_page(statement, query, [WarrantyTicket.created_at, WarrantyTicket.id])
