"""What a reviewer checks: changes since the previous version, and prices off the price list."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from mortise.budgets.queries import fetch_price_items_by_id, find_previous_version
from mortise.models.budgets import Budget, BudgetLine

COMPARED_ATTRIBUTES = (
    "category",
    "name",
    "note",
    "unit",
    "unit_price",
    "qty",
    "group_name",
    "is_owner_supplied",
)


@dataclass(frozen=True)
class LineChange:
    previous: BudgetLine | None
    """None for an added line."""
    current: BudgetLine | None
    """None for a removed line."""


@dataclass(frozen=True)
class PriceDifference:
    line: BudgetLine
    list_price: Decimal


@dataclass(frozen=True)
class BudgetComparison:
    previous_version: Budget | None
    changes: list[LineChange]
    price_differences: list[PriceDifference]
    unlisted_lines: list[BudgetLine]
    """Lines entered freely or imported, and lines whose price item was deleted."""


def compare_budget(budget: Budget) -> BudgetComparison:
    previous_version = find_previous_version(budget)
    price_items = fetch_price_items_by_id(
        line.price_item_id for line in budget.lines if line.price_item_id
    )
    price_differences, unlisted_lines = [], []
    for line in budget.lines:
        price_item = price_items.get(line.price_item_id) if line.price_item_id else None
        if price_item is None:
            unlisted_lines.append(line)
        elif price_item.unit_price != line.unit_price:
            price_differences.append(PriceDifference(line, price_item.unit_price))
    changes = _list_changes(previous_version.lines, budget.lines) if previous_version else []
    return BudgetComparison(previous_version, changes, price_differences, unlisted_lines)


def _list_changes(
    previous_lines: Sequence[BudgetLine], current_lines: Sequence[BudgetLine]
) -> list[LineChange]:
    unmatched_lines = {line.id: line for line in previous_lines}
    changes = []
    for line in current_lines:
        previous_line = unmatched_lines.pop(line.id, None)
        if previous_line is None or _has_changed(previous_line, line):
            changes.append(LineChange(previous_line, line))
    return changes + [LineChange(line, None) for line in unmatched_lines.values()]


def _has_changed(previous_line: BudgetLine, line: BudgetLine) -> bool:
    return any(getattr(previous_line, name) != getattr(line, name) for name in COMPARED_ATTRIBUTES)
