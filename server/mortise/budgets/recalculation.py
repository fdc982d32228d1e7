"""Derives a draft's quantities, amounts and totals. Other states are never recalculated."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from decimal import Decimal

from sqlalchemy import select

from mortise.budgets.arithmetic import calculate_line_amount, calculate_totals
from mortise.core.errors import InvalidInputError
from mortise.core.extensions import db
from mortise.core.fields import MAX_MONEY
from mortise.core.records import apply_changes, lock_record
from mortise.models.budgets import Budget, BudgetLine
from mortise.models.companies import Company
from mortise.models.customers import Customer
from mortise.models.measurements import Measurement, Room
from mortise.models.projects import Project
from mortise.models.reviews import ReviewState
from mortise.quantities.formulas import calculate_base_quantity, calculate_order_quantity
from mortise.reviews.queries import find_draft


def recalculate_draft_budget(project: Project, measurement: Measurement | None) -> None:
    """Make the draft of the locked `project`, if it has one, follow `measurement`."""
    draft = find_draft(Budget, project.id)
    if draft:
        draft = lock_record(Budget, draft.id)
        set_lines(draft, draft.lines, measurement.rooms if measurement else [])


def recalculate_customer_drafts(customer: Customer) -> None:
    """Apply the area of `customer` to the drafts of its projects, which must be locked."""
    statement = (
        select(Budget.id)
        .join(Budget.project)
        .where(Project.customer_id == customer.id, Budget.state == ReviewState.DRAFT)
        .order_by(Budget.id)
    )
    for draft_id in db.session.scalars(statement).all():
        draft = lock_record(Budget, draft_id)
        set_lines(draft, draft.lines, draft.rooms)


def recalculate_company_drafts(company: Company) -> None:
    """Apply the rates of `company` to every draft that does not override them."""
    drafts = db.session.scalars(
        select(Budget)
        .where(Budget.state == ReviewState.DRAFT)
        .order_by(Budget.id)
        .with_for_update(of=Budget, key_share=True)
    ).all()
    for draft in drafts:
        apply_changes(draft, _calculate_figures(draft, [draft.subtotal], company))


def set_lines(draft: Budget, lines: Iterable[BudgetLine], rooms: Sequence[Room]) -> None:
    """Recalculate `lines` against `rooms`, and store them with the totals.

    `updated_at` changes only if a value does.
    """
    property_area_m2 = draft.project.customer.area_m2
    new_lines = [_recalculate_line(line, rooms, property_area_m2) for line in lines]
    # The rates may have changed while this request waited for the draft's lock.
    db.session.refresh(draft.company, ["fee_rate", "tax_rate"])
    figures = _calculate_figures(draft, [line.amount for line in new_lines], draft.company)
    apply_changes(draft, {"lines": new_lines, "line_count": len(new_lines), **figures})


def _calculate_figures(
    draft: Budget, amounts: Iterable[Decimal], company: Company
) -> dict[str, Decimal]:
    fee_rate = company.fee_rate if draft.fee_rate_override is None else draft.fee_rate_override
    tax_rate = company.tax_rate if draft.tax_rate_override is None else draft.tax_rate_override
    totals = calculate_totals(amounts, fee_rate, tax_rate)
    if totals.total > MAX_MONEY:
        message = f"Budget id={draft.id} would have total={totals.total}, above {MAX_MONEY}."
        raise InvalidInputError("budget_total_too_large", message, {"limit": str(MAX_MONEY)})
    return {
        **vars(totals),
        "fee_rate": fee_rate,
        "tax_rate": tax_rate,
        "discount": min(draft.discount, totals.total),
    }


def _recalculate_line(
    line: BudgetLine, rooms: Sequence[Room], property_area_m2: Decimal | None
) -> BudgetLine:
    line = _resolve_room(line, rooms)
    base_qty, qty = None, line.qty
    if formula := line.formula:
        base_qty = calculate_base_quantity(
            formula.kind,
            [room for room in rooms if formula.room_id in (None, room.id)],
            height_m=formula.height_m,
            property_area_m2=property_area_m2,
        )
        qty = calculate_order_quantity(base_qty, line.wastage_rate, line.coverage_per_unit)
    amount = calculate_line_amount(qty, line.unit_price)
    return replace(line, base_qty=base_qty, qty=qty, amount=amount)


def _resolve_room(line: BudgetLine, rooms: Sequence[Room]) -> BudgetLine:
    """Copy the name of the line's room. If the room is gone, its name remains as a group."""
    formula_room_id = line.formula.room_id if line.formula else None
    room_id = formula_room_id or line.room_id
    if room_id is None:
        return line
    room = next((room for room in rooms if room.id == room_id), None)
    if room:
        return replace(line, room_id=room.id, group_name=room.name)
    if formula_room_id:
        return replace(line, room_id=None, formula=None, is_room_deleted=True)
    return replace(line, room_id=None)
