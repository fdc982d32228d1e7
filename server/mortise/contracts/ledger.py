"""A project's money in one object. Every screen and document takes its figures from here."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defer, joinedload

from mortise.accounts.authentication import get_current_user
from mortise.core.decimals import ZERO
from mortise.core.extensions import db
from mortise.core.records import get_record
from mortise.models.budgets import Budget
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.instalments import Instalment
from mortise.models.payments import Payment
from mortise.models.projects import Project, ProjectStage
from mortise.projects.receivables import list_instalments
from mortise.reviews.queries import find_current_version

_LOAD_CUSTOMER = joinedload(Project.customer)


class InstalmentStatus(StrEnum):
    UPCOMING = auto()
    NEEDS_STAGE = auto()
    DUE = auto()
    OVERDUE = auto()
    SETTLED = auto()
    CANCELLED = auto()


@dataclass(frozen=True)
class Ledger:
    project: Project
    contracts: Sequence[Contract]
    instalments: Sequence[Instalment]
    change_orders: Sequence[ChangeOrder]
    payments: Sequence[Payment]
    approved_budget: Budget | None
    """The budget that a new contract would use. None while a signed contract is in force."""

    @property
    def contract(self) -> Contract | None:
        return next((each for each in self.contracts if each.voided_at is None), None)

    @property
    def voided_contracts(self) -> list[Contract]:
        return [each for each in self.contracts if each.voided_at]

    @property
    def confirmed_change_orders(self) -> list[ChangeOrder]:
        return [each for each in self.change_orders if each.is_in_force]

    @property
    def change_amount(self) -> Decimal:
        return sum((each.amount for each in self.confirmed_change_orders), ZERO)

    @property
    def contract_amount(self) -> Decimal | None:
        """Without a signed contract, this is the amount that a user typed on the project."""
        if self.contract and self.contract.is_in_force:
            return self.contract.amount + self.change_amount
        return self.project.contract_amount

    @property
    def received_amount(self) -> Decimal:
        return sum((each.signed_amount for each in self.payments if each.voided_at is None), ZERO)

    @property
    def balance(self) -> Decimal | None:
        """What the customer owes. A negative balance is a refund due."""
        return None if self.contract_amount is None else self.contract_amount - self.received_amount

    @property
    def added_days(self) -> int:
        return sum(each.added_days for each in self.confirmed_change_orders)

    @property
    def completion_date(self) -> date | None:
        if self.contract is None:
            return None
        return self.contract.original_completion_date + timedelta(days=self.added_days)


def load_ledger(project_id: UUID) -> Ledger:
    project = get_record(Project, project_id, _LOAD_CUSTOMER)
    contracts = select(Contract).filter_by(project_id=project.id).order_by(Contract.created_at)
    change_orders = (
        select(ChangeOrder)
        .filter_by(project_id=project.id)
        .options(defer(ChangeOrder.lines))
        .order_by(ChangeOrder.version)
    )
    payments = (
        select(Payment)
        .filter_by(project_id=project.id)
        .order_by(Payment.paid_on, Payment.created_at)
    )
    return Ledger(
        project=project,
        contracts=db.session.scalars(contracts).all(),
        instalments=list_instalments(project),
        change_orders=db.session.scalars(change_orders).all(),
        payments=db.session.scalars(payments).all(),
        approved_budget=(
            None if project.has_signed_contract else find_current_version(Budget, project.id)
        ),
    )


def get_instalment_status(instalment: Instalment) -> InstalmentStatus:
    today = get_current_user().company.today
    if not instalment.unpaid_amount:
        return InstalmentStatus.SETTLED
    if instalment.project.stage == ProjectStage.CANCELLED:
        return InstalmentStatus.CANCELLED
    if instalment.needs_stage:
        return InstalmentStatus.NEEDS_STAGE
    if instalment.due_on is None or instalment.due_on > today:
        return InstalmentStatus.UPCOMING
    return InstalmentStatus.DUE if instalment.due_on == today else InstalmentStatus.OVERDUE
