from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from mortise.core.decimals import ZERO
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.models.budgets import BudgetLine
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.payments import Payment
from mortise.models.projects import Project


def find_current_contract(project: Project) -> Contract | None:
    """Return the project's draft or signed contract."""
    return db.session.scalar(
        select(Contract).where(Contract.project_id == project.id, Contract.voided_at.is_(None))
    )


def get_signed_contract(project: Project) -> Contract:
    contract = find_current_contract(project)
    if contract is None or not contract.is_in_force:
        message = f"Project id={project.id} has no signed contract."
        raise ConflictError("contract_not_signed", message)
    return contract


def list_confirmed_change_orders(contract: Contract) -> Sequence[ChangeOrder]:
    """Return the change orders in force, in the order of their confirmation."""
    return db.session.scalars(
        select(ChangeOrder)
        .where(
            ChangeOrder.contract_id == contract.id,
            ChangeOrder.signed_at.is_not(None),
            ChangeOrder.voided_at.is_(None),
        )
        .order_by(ChangeOrder.signed_at, ChangeOrder.version)
    ).all()


def get_contract_lines(contract: Contract) -> dict[UUID, BudgetLine]:
    """Return the contract's lines by id, with `qty` as confirmed change orders left it."""
    lines = {line.id: line for line in contract.budget.lines} if contract.budget else {}
    for change_order in list_confirmed_change_orders(contract):
        for revision in change_order.lines:
            if revision.contract_line_id:
                line = lines[revision.contract_line_id]
                lines[line.id] = replace(line, qty=line.qty + revision.qty)
    return lines


def get_received_amount(project: Project) -> Decimal:
    """Return payments less refunds, without voided entries."""
    statement = select(func.sum(Payment.signed_amount)).where(
        Payment.project_id == project.id, Payment.voided_at.is_(None)
    )
    return db.session.scalar(statement) or ZERO
