"""Pricing a change order's lines at its contract's prices and rates."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from mortise.budgets.arithmetic import calculate_line_amount, calculate_totals
from mortise.contracts.arithmetic import calculate_returned_discount
from mortise.contracts.queries import get_contract_lines
from mortise.core.decimals import ZERO
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.models.budgets import BudgetLine
from mortise.models.contracts import ChangeOrder, ChangeOrderLine, Contract


class LineInput(TypedDict):
    id: UUID
    contract_line_id: UUID | None
    category: str
    name: str
    unit: str
    unit_price: Decimal
    qty: Decimal


def set_lines(change_order: ChangeOrder, contract: Contract, inputs: Sequence[LineInput]) -> None:
    """Store the priced `inputs` and their totals. A revision takes its contract line's price."""
    contract_lines = get_contract_lines(contract)
    lines = []
    for index, line_input in enumerate(inputs):
        line = ChangeOrderLine(**line_input, amount=ZERO)
        if not line.qty:
            message = f"lines.{index}.qty must not be zero."
            raise InvalidFieldError(f"lines.{index}.qty", "quantity_unchanged", message)
        if line.contract_line_id:
            # Removing the entry makes a second revision of the same line an error.
            line = _revise_line(line, index, contract_lines.pop(line.contract_line_id, None))
        lines.append(replace(line, amount=calculate_line_amount(line.qty, line.unit_price)))

    amounts = [line.amount for line in lines]
    totals = calculate_totals(amounts, contract.fee_rate, contract.tax_rate)
    change_order.lines = lines
    change_order.subtotal = totals.subtotal
    change_order.fee = totals.fee
    change_order.tax = totals.tax
    change_order.returned_discount = calculate_returned_discount(
        amounts, contract.subtotal, contract.discount
    )
    change_order.amount = totals.total + change_order.returned_discount


def require_no_negative_quantity(contract: Contract) -> None:
    """Check the confirmed change orders together, since each was drafted on its own."""
    for line in get_contract_lines(contract).values():
        if line.qty < 0:
            message = f"The quantity of contract line id={line.id} would become {line.qty}."
            raise ConflictError("contract_quantity_negative", message, {"name": line.name})


def _revise_line(
    line: ChangeOrderLine, index: int, contract_line: BudgetLine | None
) -> ChangeOrderLine:
    if contract_line is None:
        message = f"contractLineId={line.contract_line_id} is repeated or not in the contract."
        raise InvalidFieldError(f"lines.{index}.contractLineId", "invalid", message)
    if contract_line.qty + line.qty < 0:
        message = f"qty={line.qty} removes more than the remaining {contract_line.qty}."
        raise InvalidFieldError(
            f"lines.{index}.qty", "quantity_exceeds_contract", message, contract_line.qty
        )
    return replace(
        line,
        group_name=contract_line.group_name,
        category=contract_line.category,
        name=contract_line.name,
        unit=contract_line.unit,
        unit_price=contract_line.unit_price,
    )
