"""A defect's transitions: open to fixed, then to verified or back to open."""

from collections.abc import Sequence
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.accounts.queries import list_role_holder_ids
from mortise.activity.service import record_activity
from mortise.core.clock import get_current_time
from mortise.core.errors import ConflictError
from mortise.core.records import add_record, apply_changes
from mortise.inspections.rules import calculate_due_date
from mortise.media.attachments import attach_media
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Role
from mortise.models.inspections import (
    Defect,
    DefectEvent,
    DefectEventKind,
    DefectState,
    Inspection,
    InspectionResult,
)
from mortise.models.notifications import NotificationKind
from mortise.notifications.service import notify_users
from mortise.projects.lifecycle import complete_project_if_finished


def open_defect(inspection: Inspection, failure: InspectionResult) -> None:
    assert failure.photo, "InspectionResultInputSchema requires photo when result=fail."
    inspector = get_current_user()
    event = DefectEvent(
        kind=DefectEventKind.FOUND, at=inspection.at, actor_name=inspector.display_name
    )
    defect = add_record(
        Defect(
            inspection_id=inspection.id,
            project_id=inspection.project_id,
            item_id=failure.item_id,
            item_text=failure.text,
            is_critical=failure.is_critical,
            photo=failure.photo,
            annotation=failure.annotation,
            note=failure.note,
            due_date=calculate_due_date(inspection.at, inspector.company.time_zone),
            events=[event],
            created_at=inspection.at,
        )
    )
    _notify(defect, NotificationKind.DEFECT_OPENED, [defect.project.pm_id])


def fix_defect(defect: Defect, fix_photo: str, comment: str) -> None:
    _require_state(defect, DefectState.OPEN)
    _attach_photo(defect, fix_photo, "fixPhoto")
    defect.fix_photo = fix_photo
    _apply_transition(defect, DefectState.FIXED, DefectEventKind.FIXED, comment, fix_photo)
    _notify(defect, NotificationKind.DEFECT_FIXED, _list_verifier_ids(defect))


def verify_defect(defect: Defect) -> None:
    _require_state(defect, DefectState.FIXED)
    _apply_transition(defect, DefectState.VERIFIED, DefectEventKind.VERIFIED)
    complete_project_if_finished(defect.project_id)


def reopen_defect(defect: Defect, comment: str, photo: str | None) -> None:
    _require_state(defect, DefectState.FIXED)
    if photo:
        _attach_photo(defect, photo, "photo")
    defect.fix_photo = None
    _apply_transition(defect, DefectState.OPEN, DefectEventKind.REOPENED, comment, photo)
    _notify(defect, NotificationKind.DEFECT_REOPENED, [defect.project.pm_id])


def void_defect(defect: Defect, reason: str) -> None:
    _apply_transition(defect, DefectState.VOIDED, DefectEventKind.VOIDED, reason)


def _require_state(defect: Defect, expected_state: DefectState) -> None:
    if defect.state != expected_state:
        message = f"Defect id={defect.id} has state={defect.state}, not {expected_state}."
        raise ConflictError(f"defect_not_{expected_state}", message)


def _attach_photo(defect: Defect, key: str, field: str) -> None:
    attach_media([key], field, customer_id=defect.project.customer_id, project_id=defect.project_id)


def _apply_transition(
    defect: Defect,
    state: DefectState,
    kind: DefectEventKind,
    comment: str = "",
    photo: str | None = None,
) -> None:
    event = DefectEvent(
        kind=kind,
        at=get_current_time(),
        actor_name=get_current_user().display_name,
        comment=comment,
        photo=photo,
    )
    apply_changes(defect, {"state": state, "events": [*defect.events, event]})
    record_activity(
        ActivityVerb(kind), defect, defect.project, subject=defect.item_text, note=comment
    )


def _list_verifier_ids(defect: Defect) -> Sequence[UUID]:
    """Return the user who found the defect, or every inspector if that user cannot verify it."""
    finder = defect.inspection.inspector
    if finder.active and finder.has_role(Role.INSPECTOR, Role.ADMIN):
        return [finder.id]
    return list_role_holder_ids(Role.INSPECTOR)


def _notify(defect: Defect, kind: NotificationKind, user_ids: Sequence[UUID | None]) -> None:
    notify_users(user_ids, kind, defect, defect.project.name, defect.item_text)
