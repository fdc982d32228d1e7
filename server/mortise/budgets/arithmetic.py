"""Budget arithmetic. Change orders use it too, with negative quantities for removals."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from mortise.core.decimals import ZERO, round_to_hundredths


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    fee: Decimal
    tax: Decimal
    total: Decimal


def calculate_line_amount(qty: Decimal, unit_price: Decimal) -> Decimal:
    return round_to_hundredths(qty * unit_price)


def calculate_totals(amounts: Iterable[Decimal], fee_rate: Decimal, tax_rate: Decimal) -> Totals:
    """Tax applies to the rounded fee, so that the total is the sum of the printed figures."""
    subtotal = sum(amounts, ZERO)
    fee = round_to_hundredths(subtotal * fee_rate)
    tax = round_to_hundredths((subtotal + fee) * tax_rate)
    return Totals(subtotal, fee, tax, subtotal + fee + tax)
