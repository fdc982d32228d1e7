"""A user's open work, and its reassignment."""

from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import Select, func, select, update

from mortise.core.extensions import db
from mortise.customers.appointments import lock_appointment, update_appointment
from mortise.customers.service import reassign_customers
from mortise.handovers.tickets import update_ticket
from mortise.models.companies import User
from mortise.models.customers import Appointment, AppointmentState, Customer, CustomerStatus
from mortise.models.handovers import WarrantyTicket, WarrantyTicketState
from mortise.models.inspections import InspectionRequest, InspectionRequestState
from mortise.models.projects import Project
from mortise.projects.team import TeamChanges, match_open_project, reassign_projects


class Replacements(TypedDict):
    owner_id: UUID | None
    """Takes the customers."""
    designer_id: UUID | None
    """Takes the visits and the designed projects."""
    pm_id: UUID | None
    """Takes the managed projects and the warranty tickets."""


def count_assignments(user: User) -> dict[str, int]:
    open_projects = select(Project).where(match_open_project())
    return {
        "customer_count": _count_rows(_select_customer_ids(user)),
        "visit_count": _count_rows(_select_visit_ids(user)),
        "designed_project_count": _count_rows(open_projects.filter_by(designer_id=user.id)),
        "managed_project_count": _count_rows(open_projects.filter_by(pm_id=user.id)),
        "warranty_ticket_count": _count_rows(_select_warranty_tickets(user)),
    }


def reassign_work(user: User, replacements: Replacements) -> None:
    """The steps follow the lock order: projects, their records, then customers."""
    team_changes: TeamChanges = {}
    if designer_id := replacements["designer_id"]:
        team_changes["designer_id"] = designer_id
    if pm_id := replacements["pm_id"]:
        team_changes["pm_id"] = pm_id
    reassign_projects(user.id, team_changes)
    if pm_id:
        _reassign_warranty_tickets(user, pm_id)
    if owner_id := replacements["owner_id"]:
        reassign_customers(db.session.scalars(_select_customer_ids(user)).all(), owner_id)
    if designer_id:
        _reassign_visits(user, designer_id)


def release_inspection_requests(user: User) -> None:
    """Make the open requests that name `user` a task of every inspector."""
    db.session.execute(
        update(InspectionRequest)
        .filter_by(inspector_id=user.id, state=InspectionRequestState.OPEN)
        .values(inspector_id=None)
    )


def _reassign_warranty_tickets(user: User, assignee_id: UUID) -> None:
    for ticket in db.session.scalars(_select_warranty_tickets(user).with_for_update()).all():
        update_ticket(ticket, {"updated_at": ticket.updated_at, "assignee_id": assignee_id})


def _reassign_visits(user: User, designer_id: UUID) -> None:
    for visit_id in db.session.scalars(_select_visit_ids(user)).all():
        visit = lock_appointment(visit_id)
        update_appointment(visit, {"updated_at": visit.updated_at, "designer_id": designer_id})


def _select_customer_ids(user: User) -> Select[UUID]:
    return select(Customer.id).where(
        Customer.owner_id == user.id,
        Customer.archived_at.is_(None),
        Customer.status != CustomerStatus.LOST,
    )


def _select_visit_ids(user: User) -> Select[UUID]:
    return (
        select(Appointment.id)
        .filter_by(designer_id=user.id, state=AppointmentState.BOOKED)
        .order_by(Appointment.customer_id)
    )


def _select_warranty_tickets(user: User) -> Select[WarrantyTicket]:
    return select(WarrantyTicket).filter_by(assignee_id=user.id, state=WarrantyTicketState.OPEN)


def _count_rows(statement: Select[Any]) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()
