"""Budget against actual cost by category, and the margin."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import func, select

from mortise.contracts.queries import get_signed_contract, list_confirmed_change_orders
from mortise.core.decimals import ZERO, round_to_hundredths
from mortise.core.extensions import db
from mortise.models.budgets import Budget, BudgetLine
from mortise.models.contracts import ChangeOrderLine
from mortise.models.costs import Cost
from mortise.models.projects import Project
from mortise.reviews.queries import find_current_version


@dataclass(frozen=True)
class CategoryCost:
    category: str
    budget_amount: Decimal
    actual_amount: Decimal


@dataclass(frozen=True)
class CostSummary:
    project: Project
    categories: list[CategoryCost]

    @property
    def total_cost(self) -> Decimal:
        return sum((each.actual_amount for each in self.categories), ZERO)

    @property
    def margin(self) -> Decimal | None:
        contract_amount = self.project.contract_amount
        return None if contract_amount is None else contract_amount - self.total_cost

    @property
    def margin_percent(self) -> Decimal | None:
        if self.margin is None or not self.project.contract_amount:
            return None
        return round_to_hundredths(100 * self.margin / self.project.contract_amount)


def summarize_costs(project: Project) -> CostSummary:
    """Categories are in the budget's order, followed by those that only have costs."""
    budget_amounts: defaultdict[str, Decimal] = defaultdict(lambda: ZERO)
    for line in _list_budgeted_lines(project):
        budget_amounts[line.category] += line.amount
    statement = (
        select(Cost.category, func.sum(Cost.amount))
        .where(Cost.project_id == project.id)
        .group_by(Cost.category)
        .order_by(Cost.category)
    )
    actual_amounts = dict(db.session.execute(statement).all())
    categories = [
        CategoryCost(category, budget_amounts[category], actual_amounts.get(category, ZERO))
        for category in budget_amounts | actual_amounts
    ]
    return CostSummary(project, categories)


def _list_budgeted_lines(project: Project) -> list[BudgetLine | ChangeOrderLine]:
    """Return the lines of the contract and its changes, or else of the current budget."""
    if not project.has_signed_contract:
        budget = find_current_version(Budget, project.id)
        return [*budget.lines] if budget else []
    contract = get_signed_contract(project)
    change_lines = [
        line for order in list_confirmed_change_orders(contract) for line in order.lines
    ]
    return [*(contract.budget.lines if contract.budget else []), *change_lines]
