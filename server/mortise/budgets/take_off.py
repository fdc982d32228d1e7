"""The material take-off: the total quantity of each item across rooms."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from mortise.core.decimals import ZERO
from mortise.models.budgets import BudgetLine


@dataclass(frozen=True, kw_only=True)
class TakeOffItem:
    category: str
    name: str
    note: str
    unit: str
    is_owner_supplied: bool
    qty: Decimal
    lines: list[BudgetLine]


def calculate_take_off(lines: Iterable[BudgetLine]) -> list[TakeOffItem]:
    """Sum the lines of each item, by category. Owner-supplied quantities are listed apart."""
    categories: dict[str, dict[tuple[str, str, str, bool], list[BudgetLine]]] = defaultdict(dict)
    for line in lines:
        item_key = (line.name, line.note, line.unit, line.is_owner_supplied)
        categories[line.category].setdefault(item_key, []).append(line)
    return [
        TakeOffItem(
            category=category,
            name=name,
            note=note,
            unit=unit,
            is_owner_supplied=is_owner_supplied,
            qty=sum((line.qty for line in item_lines), ZERO),
            lines=item_lines,
        )
        for category, items in categories.items()
        for (name, note, unit, is_owner_supplied), item_lines in items.items()
    ]
