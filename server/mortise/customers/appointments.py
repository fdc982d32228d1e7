"""Measurement visits."""

from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from mortise.accounts.authentication import get_current_user
from mortise.accounts.queries import get_assignable_user
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, get_record, lock_record
from mortise.customers.status import mark_contacted
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Role
from mortise.models.customers import Appointment, AppointmentState, Customer
from mortise.models.notifications import NotificationKind
from mortise.notifications.service import notify_users


class AppointmentCreation(TypedDict):
    id: UUID
    customer_id: UUID
    designer_id: UUID
    at: datetime


class AppointmentUpdate(TypedDict):
    updated_at: datetime
    designer_id: NotRequired[UUID]
    at: NotRequired[datetime]


def lock_appointment(appointment_id: UUID) -> Appointment:
    """Lock the appointment and its customer, whose lock guards `next_visit_at`."""
    lock_record(Customer, get_record(Appointment, appointment_id).customer_id)
    return lock_record(Appointment, appointment_id)


def book_appointment(customer: Customer, creation: AppointmentCreation) -> Appointment:
    get_assignable_user(creation["designer_id"], "designerId", Role.DESIGNER)
    appointment = add_record(Appointment(**creation))
    _publish_change(appointment, ActivityVerb.CREATED, NotificationKind.VISIT_BOOKED)
    mark_contacted(customer)
    return appointment


def update_appointment(appointment: Appointment, update: AppointmentUpdate) -> None:
    _require_booked(appointment)
    previous_designer_id = appointment.designer_id
    if update.get("designer_id", previous_designer_id) != previous_designer_id:
        get_assignable_user(update["designer_id"], "designerId", Role.DESIGNER)
        _notify_designer(appointment, NotificationKind.VISIT_CANCELLED)
    if not apply_changes(appointment, update):
        return
    db.session.expire(appointment, ["designer"])
    is_same_designer = appointment.designer_id == previous_designer_id
    kind = NotificationKind.VISIT_CHANGED if is_same_designer else NotificationKind.VISIT_BOOKED
    _publish_change(appointment, ActivityVerb.UPDATED, kind)


def cancel_appointment(appointment: Appointment) -> None:
    _require_booked(appointment)
    apply_changes(appointment, {"state": AppointmentState.CANCELLED})
    _publish_change(appointment, ActivityVerb.CANCELLED, NotificationKind.VISIT_CANCELLED)


def cancel_booked_appointments(customer: Customer) -> None:
    """Cancel the booked visits of the locked `customer`, and notify their designers."""
    statement = select(Appointment).filter_by(
        customer_id=customer.id, state=AppointmentState.BOOKED
    )
    for appointment in db.session.scalars(statement).all():
        cancel_appointment(appointment)


def complete_appointment(appointment_id: UUID) -> None:
    """Mark the visit as done, also if it was cancelled while its measurement waited to sync."""
    appointment = lock_appointment(appointment_id)
    apply_changes(appointment, {"state": AppointmentState.DONE})
    _update_next_visit(appointment.customer)


def _require_booked(appointment: Appointment) -> None:
    if appointment.state != AppointmentState.BOOKED:
        message = f"Appointment id={appointment.id} has state={appointment.state}, not booked."
        raise ConflictError("visit_not_booked", message)


def _publish_change(appointment: Appointment, verb: ActivityVerb, kind: NotificationKind) -> None:
    record_activity(
        verb,
        appointment,
        appointment.customer,
        subject=appointment.designer.display_name,
        scheduled_at=appointment.at,
    )
    _notify_designer(appointment, kind)
    _update_next_visit(appointment.customer)


def _notify_designer(appointment: Appointment, kind: NotificationKind) -> None:
    customer_name = appointment.customer.name
    notify_users(
        [appointment.designer_id], kind, appointment, customer_name, _format_time(appointment)
    )


def _format_time(appointment: Appointment) -> str:
    time_zone = ZoneInfo(get_current_user().company.time_zone)
    return f"{appointment.at.astimezone(time_zone):%Y-%m-%d %H:%M}"


def _update_next_visit(customer: Customer) -> None:
    customer.next_visit_at = db.session.scalar(
        select(func.min(Appointment.at)).where(
            Appointment.customer_id == customer.id, Appointment.state == AppointmentState.BOOKED
        )
    )
