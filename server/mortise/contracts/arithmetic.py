"""The arithmetic of instalments and change orders."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from mortise.core.decimals import ZERO, round_to_hundredths


def allocate_in_order(amount: Decimal, limits: Iterable[Decimal]) -> list[Decimal]:
    """Fill each of `limits` from `amount` in turn. Any excess stays unallocated."""
    parts = []
    for limit in limits:
        parts.append(min(amount, limit))
        amount -= parts[-1]
    return parts


def split_amount(amount: Decimal, percentages: Sequence[Decimal]) -> list[Decimal]:
    """Split `amount` by `percentages`, which sum to 100. The last part absorbs rounding."""
    shares = [round_to_hundredths(amount * percentage / 100) for percentage in percentages[:-1]]
    return allocate_in_order(amount, [*shares, amount])


def apply_changes_to_instalments(
    initial_amounts: Sequence[Decimal], changes: Iterable[tuple[Decimal, int | None]]
) -> list[Decimal]:
    """Return the instalments' amounts after `changes`, in the order of their confirmation.

    A change is its amount and, for an addition, the index of its instalment, whose initial amount
    is zero. A reduction lowers instalments from the last. After an addition is voided, a reduction
    can exceed the instalments before it; later additions then take the remainder.
    """
    amounts = list(initial_amounts)
    remaining_reduction = ZERO
    for change_amount, index in changes:
        if index is None:
            remaining_reduction -= change_amount
        else:
            amounts[index] = change_amount
        reductions = allocate_in_order(remaining_reduction, reversed(amounts))[::-1]
        amounts = [amount - part for amount, part in zip(amounts, reductions, strict=True)]
        remaining_reduction -= sum(reductions)
    return amounts


def calculate_returned_discount(
    line_amounts: Iterable[Decimal], contract_subtotal: Decimal, contract_discount: Decimal
) -> Decimal:
    """Return the share of `contract_discount` that the negative `line_amounts` carried."""
    removed_amount = min(-sum(amount for amount in line_amounts if amount < 0), contract_subtotal)
    if not removed_amount:
        return ZERO
    return round_to_hundredths(contract_discount * removed_amount / contract_subtotal)
