from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.budgets.recalculation import recalculate_draft_budget
from mortise.core.clock import get_current_time, resolve_captured_at
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, delete_record, get_record, lock_record
from mortise.customers.appointments import complete_appointment
from mortise.customers.status import advance_status
from mortise.measurements.room_schemas import MAX_PHOTO_COUNT
from mortise.media.attachments import attach_media
from mortise.models.activity import ActivityVerb
from mortise.models.customers import Appointment, Customer, CustomerStatus
from mortise.models.measurements import Measurement, Room
from mortise.models.projects import Project
from mortise.projects.lifecycle import require_not_cancelled


class MeasurementContent(TypedDict, total=False):
    appointment_id: UUID | None
    rooms: list[Room]
    photos: list[str]
    is_submitted: bool
    captured_at: datetime


class MeasurementCreation(MeasurementContent):
    id: UUID
    customer_id: UUID


class MeasurementUpdate(MeasurementContent):
    updated_at: datetime
    customer_id: NotRequired[UUID]


def lock_measurement(measurement_id: UUID) -> Measurement:
    """Lock the measurement after its parent: its project, or else its customer.

    The project's lock guards the draft budget. Conversion and deletion lock the customer first.
    """
    measurement = get_record(Measurement, measurement_id)
    if measurement.project_id:
        lock_record(Project, measurement.project_id)
    else:
        lock_record(Customer, measurement.customer_id)
    return lock_record(Measurement, measurement_id)


def create_measurement(customer: Customer, creation: MeasurementCreation) -> Measurement:
    measurement = add_record(
        Measurement(
            id=creation["id"],
            customer_id=customer.id,
            author_id=get_current_user().id,
            created_at=resolve_captured_at(creation.get("captured_at")),
        )
    )
    _save_content(measurement, creation)
    return measurement


def update_measurement(measurement: Measurement, update: MeasurementUpdate) -> None:
    if update.get("customer_id", measurement.customer_id) != measurement.customer_id:
        raise InvalidFieldError("customerId", "invalid", "customerId cannot be changed.")
    project = lock_record(Project, measurement.project_id) if measurement.project_id else None
    captured_at = resolve_captured_at(update.get("captured_at"))
    if project and project.cancelled_at and captured_at >= project.cancelled_at:
        require_not_cancelled(project)

    was_submitted = measurement.submitted_at is not None
    changed_names = _save_content(measurement, update)
    if was_submitted and changed_names:
        record_activity(
            ActivityVerb.UPDATED,
            measurement,
            project or measurement.customer,
            changed_fields=changed_names,
            occurred_at=captured_at,
        )
    if project and "rooms" in changed_names:
        recalculate_draft_budget(project, measurement)


def delete_measurement(measurement: Measurement) -> None:
    if measurement.submitted_at:
        message = f"Measurement id={measurement.id} is submitted and cannot be deleted."
        raise ConflictError("measurement_submitted", message)
    delete_record(measurement)


def link_measurement(project: Project, measurement: Measurement) -> None:
    """Replace the measurement of the locked `project`."""
    if measurement.project_id == project.id:
        return
    is_available = measurement.submitted_at is not None and measurement.project_id is None
    if not is_available or measurement.customer_id != project.customer_id:
        message = (
            f"Measurement id={measurement.id} must be submitted, have no project and have "
            f"customerId={project.customer_id}."
        )
        raise ConflictError("measurement_not_linkable", message)
    previous = db.session.scalar(select(Measurement).where(Measurement.project_id == project.id))
    if previous:
        apply_changes(previous, {"project_id": None})
    apply_changes(measurement, {"project_id": project.id})
    record_activity(ActivityVerb.ASSIGNED, measurement, project, subject=project.name)
    recalculate_draft_budget(project, measurement)


def _save_content(measurement: Measurement, content: MeasurementContent) -> list[str]:
    """Store and, if asked, submit `content`. Return the names of the changed attributes."""
    changes = {
        "appointment_id": content.get("appointment_id", measurement.appointment_id),
        "rooms": content.get("rooms", measurement.rooms),
        "photos": content.get("photos", measurement.photos),
    }
    if appointment_id := content.get("appointment_id"):
        _require_own_appointment(measurement, appointment_id)
    changed_names = apply_changes(measurement, changes)
    _attach_photos(measurement)

    is_new_submission = content.get("is_submitted", False) and measurement.submitted_at is None
    if (is_new_submission or measurement.submitted_at) and not measurement.rooms:
        raise InvalidFieldError("rooms", "rooms_required", "A submitted measurement needs a room.")
    if is_new_submission:
        _submit_measurement(measurement, resolve_captured_at(content.get("captured_at")))
    if is_new_submission or changed_names:
        measurement.updated_at = get_current_time()
        db.session.flush()
    return changed_names


def _require_own_appointment(measurement: Measurement, appointment_id: UUID) -> None:
    if get_record(Appointment, appointment_id).customer_id != measurement.customer_id:
        message = f"appointmentId={appointment_id} belongs to another customer."
        raise InvalidFieldError("appointmentId", "invalid", message)


def _attach_photos(measurement: Measurement) -> None:
    keys = measurement.all_photos
    if len(keys) > MAX_PHOTO_COUNT:
        message = f"{len(keys)} photos, with those of rooms, exceed the limit of {MAX_PHOTO_COUNT}."
        raise InvalidFieldError("photos", "too_many_items", message, MAX_PHOTO_COUNT)
    attach_media(keys, "photos", customer_id=measurement.customer_id)


def _submit_measurement(measurement: Measurement, submitted_at: datetime) -> None:
    measurement.submitted_at = submitted_at
    record_activity(
        ActivityVerb.SUBMITTED, measurement, measurement.customer, occurred_at=submitted_at
    )
    advance_status(measurement.customer_id, CustomerStatus.MEASURED)
    if measurement.appointment_id:
        complete_appointment(measurement.appointment_id)
