"""Warranty tickets: repairs that a customer reports after the handover."""

from datetime import date, datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.accounts.queries import get_assignable_user
from mortise.activity.service import record_activity
from mortise.core.clock import get_current_time
from mortise.core.errors import ConflictError, require_action
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, get_record, lock_record
from mortise.handovers.policy import WarrantyTicketAction, get_ticket_actions
from mortise.handovers.queries import find_handover
from mortise.media.attachments import attach_media, release_media
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Role
from mortise.models.handovers import WarrantyCategory, WarrantyTicket, WarrantyTicketState
from mortise.models.notifications import NotificationKind
from mortise.models.projects import Project
from mortise.notifications.service import notify_users

MAX_TICKET_PHOTOS = 12


class TicketCreation(TypedDict):
    id: UUID
    project_id: UUID
    title: str
    category: WarrantyCategory
    assignee_id: UUID
    due_date: date
    description: str
    photos: list[str]


class TicketUpdate(TypedDict):
    updated_at: datetime
    title: NotRequired[str]
    category: NotRequired[WarrantyCategory]
    assignee_id: NotRequired[UUID]
    due_date: NotRequired[date]
    description: NotRequired[str]
    photos: NotRequired[list[str]]


def lock_ticket_for(action: WarrantyTicketAction, ticket_id: UUID) -> WarrantyTicket:
    lock_record(Project, get_record(WarrantyTicket, ticket_id).project_id)
    ticket = lock_record(WarrantyTicket, ticket_id)
    require_action(action, get_ticket_actions(get_current_user(), ticket))
    return ticket


def create_ticket(project: Project, creation: TicketCreation) -> WarrantyTicket:
    handover = find_handover(project.id)
    if handover is None:
        raise ConflictError("not_handed_over", f"Project id={project.id} has no handover.")
    get_assignable_user(creation["assignee_id"], "assigneeId", *Role)
    _attach_photos(project, creation["id"], creation["photos"])
    author = get_current_user()
    ticket = add_record(
        WarrantyTicket(
            handover_id=handover.id,
            author_id=author.id,
            reported_on=author.company.today,
            **creation,
        )
    )
    record_activity(ActivityVerb.CREATED, ticket, project, subject=ticket.title)
    _notify_assignee(ticket)
    return ticket


def update_ticket(ticket: WarrantyTicket, update: TicketUpdate) -> None:
    _require_state(ticket, WarrantyTicketState.OPEN)
    if update.get("assignee_id", ticket.assignee_id) != ticket.assignee_id:
        get_assignable_user(update["assignee_id"], "assigneeId", *Role)
    _attach_photos(ticket.project, ticket.id, update.get("photos", []))
    changed_fields = apply_changes(ticket, update)
    if changed_fields:
        record_activity(
            ActivityVerb.UPDATED,
            ticket,
            ticket.project,
            subject=ticket.title,
            changed_fields=changed_fields,
        )
    if "photos" in changed_fields:
        _release_removed_photos(ticket)
    if "assignee_id" in changed_fields:
        db.session.expire(ticket, ["assignee"])
        _notify_assignee(ticket)


def resolve_ticket(ticket: WarrantyTicket, note: str, photos: list[str]) -> None:
    _require_state(ticket, WarrantyTicketState.OPEN)
    _attach_photos(ticket.project, ticket.id, photos)
    changes = {
        "state": WarrantyTicketState.RESOLVED,
        "resolved_at": get_current_time(),
        "resolution_note": note,
        "resolution_photos": photos,
    }
    apply_changes(ticket, changes)
    _release_removed_photos(ticket)
    record_activity(ActivityVerb.COMPLETED, ticket, ticket.project, subject=ticket.title, note=note)


def reopen_ticket(ticket: WarrantyTicket, reason: str) -> None:
    """The previous resolution stays on the ticket until the next one replaces it."""
    _require_state(ticket, WarrantyTicketState.RESOLVED)
    apply_changes(ticket, {"state": WarrantyTicketState.OPEN, "reopening_reason": reason})
    record_activity(
        ActivityVerb.REOPENED, ticket, ticket.project, subject=ticket.title, note=reason
    )
    _notify_assignee(ticket)


def _require_state(ticket: WarrantyTicket, expected_state: WarrantyTicketState) -> None:
    if ticket.state != expected_state:
        message = f"WarrantyTicket id={ticket.id} has state={ticket.state}, not {expected_state}."
        raise ConflictError(f"ticket_not_{expected_state}", message)


def _attach_photos(project: Project, ticket_id: UUID, keys: list[str]) -> None:
    attach_media(
        keys, "photos", record_id=ticket_id, customer_id=project.customer_id, project_id=project.id
    )


def _release_removed_photos(ticket: WarrantyTicket) -> None:
    release_media(ticket.id, [*ticket.photos, *ticket.resolution_photos])


def _notify_assignee(ticket: WarrantyTicket) -> None:
    kind = NotificationKind.WARRANTY_TICKET_ASSIGNED
    notify_users([ticket.assignee_id], kind, ticket, ticket.project.name, ticket.title)
