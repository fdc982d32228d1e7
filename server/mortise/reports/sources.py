"""The records behind each report figure.

A figure aggregates one of these SELECTs and its record list pages through the same one, so the
two cannot disagree. Cancelled projects count only in payments received.
"""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    and_,
    case,
    cast,
    func,
    literal,
    null,
    select,
)

from mortise.core.clock import get_start_of_day
from mortise.core.database import CompanyRecord
from mortise.models.budgets import Budget
from mortise.models.contracts import Contract
from mortise.models.costs import Cost
from mortise.models.customers import Customer
from mortise.models.inspections import Inspection
from mortise.models.instalments import Instalment
from mortise.models.measurements import Measurement
from mortise.models.payments import Payment
from mortise.models.projects import Project, ProjectStage
from mortise.models.reviews import ReviewState
from mortise.models.stages import Stage

Expression = SQLColumnExpression[Any]
Source = Select[*tuple[Any, ...]]

LEAD_STEP, MEASURED_STEP, QUOTED_STEP, SIGNED_STEP = range(4)

_IS_NOT_CANCELLED = Project.stage != ProjectStage.CANCELLED
_IS_CONTRACT_IN_FORCE = and_(
    Contract.signed_at.is_not(None), Contract.voided_at.is_(None), _IS_NOT_CANCELLED
)


@dataclass(frozen=True)
class Period:
    """Dates in `time_zone`, including both ends."""

    start_date: date
    end_date: date
    time_zone: str

    def contains_date(self, column: Expression) -> ColumnElement[bool]:
        return column.between(self.start_date, self.end_date)

    def contains_instant(self, column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return and_(
            column >= get_start_of_day(self.start_date, self.time_zone),
            column < get_start_of_day(self.end_date + timedelta(days=1), self.time_zone),
        )

    def get_local_date(self, column: SQLColumnExpression[datetime]) -> Expression:
        return cast(func.timezone(self.time_zone, column), Date)


def select_leads(period: Period) -> Source:
    """Customers added in `period`. `step` is the highest funnel step that each has reached."""
    measured_ids = select(Measurement.customer_id).where(Measurement.submitted_at.is_not(None))
    quoted_ids = (
        select(Project.customer_id).join(Budget).where(Budget.state == ReviewState.APPROVED)
    )
    signed_ids = select(Project.customer_id).join(Contract).where(_IS_CONTRACT_IN_FORCE)
    step = case(
        (Customer.id.in_(signed_ids), SIGNED_STEP),
        (Customer.id.in_(quoted_ids), QUOTED_STEP),
        (Customer.id.in_(measured_ids), MEASURED_STEP),
        else_=LEAD_STEP,
    )
    return (
        _select_records(
            Customer, Customer.name, Customer.address, period.get_local_date(Customer.created_at)
        )
        .add_columns(step.label("step"), Customer.source, Customer.owner_id.label("user_id"))
        .where(period.contains_instant(Customer.created_at))
    )


def select_signed_contracts(period: Period) -> Source:
    """Contracts signed in `period`, at their original amount."""
    return _select_contract_projects(period, Contract.amount)


def select_margins(period: Period) -> Source:
    """Projects signed in `period`: the current contract amount less all costs."""
    cost = select(func.coalesce(func.sum(Cost.amount), 0)).where(Cost.project_id == Project.id)
    margin = Project.contract_amount - cost.scalar_subquery()
    return _select_contract_projects(period, margin).add_columns(Project.contract_amount)


def select_payments(period: Period) -> Source:
    """Payments in `period`. A refund is negative."""
    return (
        _select_records(Payment, Project.name, Payment.note, Payment.paid_on, Payment.signed_amount)
        .join(Payment.project)
        .where(Payment.voided_at.is_(None), period.contains_date(Payment.paid_on))
    )


def select_overdue_instalments(today: date) -> Source:
    unpaid_amount = Instalment.amount - Instalment.paid_amount
    return (
        _select_records(Instalment, Project.name, Instalment.name, Instalment.due_on, unpaid_amount)
        .join(Instalment.project)
        .where(Instalment.is_unpaid, Instalment.due_on < today, _IS_NOT_CANCELLED)
    )


def select_completed_stages(period: Period) -> Source:
    """Stages completed in `period`. `value` is the days past the original planned end."""
    late_days = func.greatest(
        0, Stage.actual_end - func.coalesce(Stage.original_end, Stage.planned_end)
    )
    return (
        _select_records(Stage, Project.name, Stage.name, Stage.actual_end, late_days)
        .add_columns(Project.pm_id.label("user_id"))
        .join(Stage.project)
        .where(period.contains_date(Stage.actual_end), _IS_NOT_CANCELLED)
    )


def select_scored_inspections(period: Period) -> Source:
    inspected_on = period.get_local_date(Inspection.at)
    return (
        _select_records(
            Inspection, Project.name, Inspection.template_name, inspected_on, Inspection.score
        )
        .add_columns(Project.pm_id.label("user_id"))
        .join(Inspection.project)
        .where(
            period.contains_instant(Inspection.at),
            Inspection.voided_at.is_(None),
            Inspection.score.is_not(None),
            _IS_NOT_CANCELLED,
        )
    )


def _select_contract_projects(period: Period, value: Expression) -> Source:
    return (
        _select_records(Project, Project.name, Customer.name, Contract.signing_date, value)
        .join(Project.customer)
        .join(Contract, Contract.project_id == Project.id)
        .where(_IS_CONTRACT_IN_FORCE, period.contains_date(Contract.signing_date))
    )


def _select_records(
    model: type[CompanyRecord],
    title: Expression,
    subtitle: Expression,
    record_date: Expression,
    value: Expression | None = None,
) -> Source:
    return select(
        literal(model.__tablename__).label("ref_kind"),
        model.id.label("id"),
        title.label("title"),
        subtitle.label("subtitle"),
        record_date.label("date"),
        (null() if value is None else value).label("value"),
    ).select_from(model)
