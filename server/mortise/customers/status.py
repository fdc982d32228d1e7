"""A customer's lead status. Every change is on the timeline."""

from uuid import UUID

from sqlalchemy import and_, or_, select

from mortise.activity.service import record_activity
from mortise.core.extensions import db
from mortise.core.records import lock_record
from mortise.models.activity import ActivityVerb
from mortise.models.customers import Customer, CustomerStatus
from mortise.models.projects import Project, ProjectStage


def set_status(customer: Customer, status: CustomerStatus, reason: str = "") -> None:
    if customer.status == status:
        return
    customer.status = status
    record_activity(ActivityVerb.STATUS_CHANGED, customer, customer, new_status=status, note=reason)
    db.session.flush()


def mark_contacted(customer: Customer) -> None:
    if customer.status == CustomerStatus.NEW:
        set_status(customer, CustomerStatus.CONTACTED)


def advance_status(customer_id: UUID, status: CustomerStatus) -> None:
    """Apply the `status` that a measurement, budget, conversion or contract implies.

    A customer with a committed project stays `signed`.
    """
    customer = lock_record(Customer, customer_id)
    if customer.status == CustomerStatus.SIGNED and _has_committed_project(customer):
        return
    set_status(customer, status)


def _has_committed_project(customer: Customer) -> bool:
    is_unfinished = Project.stage.in_([ProjectStage.DESIGN, ProjectStage.QUOTING])
    statement = select(Project.id).where(
        Project.customer_id == customer.id,
        or_(
            Project.stage == ProjectStage.CONSTRUCTION,
            and_(is_unfinished, Project.has_signed_contract),
        ),
    )
    return db.session.scalar(statement.limit(1)) is not None
