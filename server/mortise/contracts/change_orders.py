"""Change orders: drafted, reviewed like budgets, then confirmed by the customer."""

from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.contracts import agreements, instalments
from mortise.contracts.change_order_lines import LineInput, require_no_negative_quantity, set_lines
from mortise.contracts.queries import get_signed_contract
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes
from mortise.models.activity import ActivityVerb
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.projects import Project
from mortise.models.reviews import ReviewState
from mortise.reviews.service import allocate_version, delete_draft, submit_draft


class ChangeOrderContent(TypedDict):
    reason: str
    added_days: int
    lines: list[LineInput]


class ChangeOrderCreation(ChangeOrderContent):
    id: UUID
    project_id: UUID


class ChangeOrderUpdate(ChangeOrderContent):
    updated_at: datetime


def create_change_order(project: Project, creation: ChangeOrderCreation) -> ChangeOrder:
    contract = get_signed_contract(project)
    change_order = ChangeOrder(
        id=creation["id"],
        project_id=project.id,
        contract_id=contract.id,
        version=allocate_version(ChangeOrder, project),
        author_id=get_current_user().id,
        reason=creation["reason"],
        added_days=creation["added_days"],
    )
    set_lines(change_order, contract, creation["lines"])
    _record_event(add_record(change_order), ActivityVerb.CREATED)
    return change_order


def update_change_order(change_order: ChangeOrder, content: ChangeOrderContent) -> None:
    set_lines(change_order, change_order.contract, content["lines"])
    apply_changes(change_order, {"reason": content["reason"], "added_days": content["added_days"]})
    _record_event(change_order, ActivityVerb.UPDATED)


def submit_change_order(change_order: ChangeOrder) -> None:
    if not change_order.lines and not change_order.added_days:
        message = f"ChangeOrder id={change_order.id} has neither lines nor addedDays."
        raise ConflictError("change_order_empty", message)
    submit_draft(change_order, change_order.amount)


def confirm_change_order(change_order: ChangeOrder, evidence: agreements.Evidence) -> None:
    if change_order.state != ReviewState.APPROVED:
        message = f"ChangeOrder id={change_order.id} has state={change_order.state}, not approved."
        raise ConflictError("change_order_not_approved", message)
    agreements.mark_signed(change_order, evidence)
    if change_order.amount > 0:
        instalments.create_addition_instalment(change_order)
    _apply_to_contract(change_order)
    _record_event(change_order, ActivityVerb.SIGNED)


def void_change_order(change_order: ChangeOrder, reason: str) -> None:
    if change_order.state == ReviewState.DRAFT:
        message = f"ChangeOrder id={change_order.id} is a draft, so it can only be deleted."
        raise ConflictError("change_order_is_draft", message)
    _mark_voided(change_order, reason)
    instalments.delete_instalments(change_order.project, change_order)
    _apply_to_contract(change_order)


def close_change_orders(contract: Contract, reason: str) -> None:
    """Delete the draft of the voided `contract`, and void its other change orders."""
    statement = select(ChangeOrder).where(
        ChangeOrder.contract_id == contract.id, ChangeOrder.voided_at.is_(None)
    )
    for change_order in db.session.scalars(statement).all():
        if change_order.state == ReviewState.DRAFT:
            delete_draft(change_order)
        else:
            _mark_voided(change_order, reason)


def _mark_voided(change_order: ChangeOrder, reason: str) -> None:
    if change_order.state == ReviewState.SUBMITTED:
        # Removes it from the reviewers' queue.
        change_order.state = ReviewState.REJECTED
    agreements.mark_voided(change_order, reason)
    _record_event(change_order, ActivityVerb.VOIDED, reason)


def _apply_to_contract(change_order: ChangeOrder) -> None:
    require_no_negative_quantity(change_order.contract)
    instalments.recalculate_receivables(change_order.project)


def _record_event(change_order: ChangeOrder, verb: ActivityVerb, note: str = "") -> None:
    record_activity(
        verb,
        change_order,
        change_order.project,
        subject=change_order.version_label,
        note=note,
        amount=change_order.amount,
    )
