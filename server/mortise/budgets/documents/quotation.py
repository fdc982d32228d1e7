"""The content of a quotation, which its PDF and its workbook lay out."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import count
from uuid import UUID

from mortise.budgets.documents import labels
from mortise.core.decimals import ZERO
from mortise.models.budgets import Budget, BudgetLine
from mortise.pdf import Content, Label, format_percentage, format_uppercase_amount


@dataclass(frozen=True)
class QuotationSection:
    title: Content
    lines_by_number: dict[int, BudgetLine]

    @property
    def subtotal(self) -> Decimal:
        return sum((line.amount for line in self.lines_by_number.values()), ZERO)


def list_sections(budget: Budget) -> list[QuotationSection]:
    """Group the lines by room in order of appearance, with the whole-home lines last."""
    groups: dict[UUID | str, list[BudgetLine]] = {}
    for line in sorted(budget.lines, key=lambda line: not line.group_name):
        groups.setdefault(line.room_id or line.group_name, []).append(line)
    numbers = count(1)
    return [
        QuotationSection(
            lines[0].group_name or labels.WHOLE_HOME, {next(numbers): line for line in lines}
        )
        for lines in groups.values()
    ]


def list_totals(budget: Budget) -> list[tuple[Label, Decimal]]:
    """The last entry is what the customer pays."""
    totals = [
        (labels.DIRECT_COST, budget.subtotal),
        (labels.FEE.format(rate=format_percentage(budget.fee_rate)), budget.fee),
        (labels.TAX.format(rate=format_percentage(budget.tax_rate)), budget.tax),
        (labels.TOTAL, budget.total),
    ]
    if budget.discount:
        totals.append((labels.DISCOUNT, -budget.discount))
        totals.append((labels.AMOUNT_PAYABLE, budget.amount_payable))
    return totals


def format_uppercase_total(budget: Budget) -> Label:
    return labels.UPPERCASE_AMOUNT.format(amount=format_uppercase_amount(budget.amount_payable))
