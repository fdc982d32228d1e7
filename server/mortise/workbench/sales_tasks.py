"""Due follow-ups, and visits up to a week ahead."""

from sqlalchemy import DateTime, cast, func, select

from mortise.core.statements import inline_member
from mortise.models.customers import (
    Appointment,
    AppointmentState,
    Customer,
    CustomerStatus,
    FollowUp,
)
from mortise.workbench.task_select import (
    TIME_ZONE,
    TODAY,
    USER_ID,
    Expression,
    TaskKind,
    TaskSelect,
    select_tasks,
)

UPCOMING_VISIT_DAYS = 7
MAX_EXCERPT_LENGTH = 80


def select_follow_ups() -> TaskSelect:
    latest_text = (
        select(func.left(FollowUp.text, MAX_EXCERPT_LENGTH))
        .where(FollowUp.customer_id == Customer.id)
        .order_by(FollowUp.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    due_on = _get_local_time(Customer.next_follow_up_at)
    return select_tasks(
        TaskKind.FOLLOW_UP, Customer, Customer.name, latest_text, due_on=due_on
    ).where(
        Customer.owner_id == USER_ID,
        Customer.next_follow_up_at < _get_start_of_day(1),
        Customer.status != inline_member(CustomerStatus.LOST),
        Customer.archived_at.is_(None),
    )


def select_visits() -> TaskSelect:
    due_on = _get_local_time(Appointment.at)
    return (
        select_tasks(
            TaskKind.VISIT,
            Appointment,
            Customer.name,
            Customer.address,
            due_on=due_on,
            at=Appointment.at,
        )
        .join(Appointment.customer)
        .where(
            Appointment.designer_id == USER_ID,
            Appointment.state == inline_member(AppointmentState.BOOKED),
            Appointment.at < _get_start_of_day(UPCOMING_VISIT_DAYS + 1),
        )
    )


def _get_local_time(instant: Expression) -> Expression:
    return func.timezone(TIME_ZONE, instant)


def _get_start_of_day(days_after_today: int) -> Expression:
    return func.timezone(TIME_ZONE, cast(TODAY + days_after_today, DateTime))
