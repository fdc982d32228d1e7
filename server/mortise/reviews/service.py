"""The review state machine: draft -> submitted -> approved or rejected.

Every write locks the project first, so versions and decisions of one project are serialised.
"""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.activity.service import record_activity
from mortise.core.clock import get_current_time
from mortise.core.errors import ConflictError, ForbiddenError
from mortise.core.extensions import db
from mortise.core.records import apply_changes, delete_record, get_record, lock_record
from mortise.models.activity import ActivityVerb
from mortise.models.notifications import NotificationKind
from mortise.models.projects import Project
from mortise.models.reviews import ReviewableRecord, ReviewState
from mortise.notifications.service import notify_users
from mortise.projects.lifecycle import lock_project_for, require_not_cancelled
from mortise.projects.policy import ProjectAction
from mortise.reviews.policy import can_review, get_reviewer_ids
from mortise.reviews.queries import ReviewableT, find_draft


def allocate_version(model: type[ReviewableRecord], project: Project) -> int:
    """Return the number of a new draft of the locked `project`, or raise 409 if it has a draft."""
    draft = find_draft(model, project.id)
    if draft:
        message = f"Project id={project.id} already has the draft version={draft.version}."
        raise ConflictError("draft_exists", message, {"draftId": str(draft.id)})
    statement = select(func.max(model.version)).where(model.project_id == project.id)
    return (db.session.scalar(statement) or 0) + 1


def lock_draft(
    model: type[ReviewableT], record_id: UUID, edit_action: ProjectAction
) -> ReviewableT:
    """Lock a draft that the current user may change, submit or delete."""
    lock_project_for(edit_action, get_record(model, record_id).project_id)
    record = lock_record(model, record_id)
    _require_state(record, ReviewState.DRAFT, "version_not_draft")
    return record


def lock_submission(model: type[ReviewableT], record_id: UUID) -> ReviewableT:
    """Lock a submitted record that the current user may approve or reject."""
    project = lock_record(Project, get_record(model, record_id).project_id)
    require_company_action(CompanyAction.REVIEW)
    require_not_cancelled(project)
    record = lock_record(model, record_id)
    if not can_review(get_current_user(), record):
        message = f"{model.__name__} id={record_id} must be decided by another reviewer."
        raise ForbiddenError("own_submission", message)
    _require_state(record, ReviewState.SUBMITTED, "version_not_submitted")
    return record


def delete_draft(record: ReviewableRecord) -> None:
    record_activity(ActivityVerb.DELETED, record, record.project, subject=record.version_label)
    delete_record(record)


def submit_draft(record: ReviewableRecord, amount: Decimal | None = None) -> None:
    """`amount` is shown in the history entry."""
    record.author = get_current_user()
    apply_changes(record, {"state": ReviewState.SUBMITTED, "submitted_at": get_current_time()})
    project, label = record.project, record.version_label
    record_activity(ActivityVerb.SUBMITTED, record, project, subject=label, amount=amount)
    notify_users(get_reviewer_ids(), NotificationKind.REVIEW_SUBMITTED, record, project.name, label)


def approve_submission(
    record: ReviewableRecord, comment: str = "", amount: Decimal | None = None
) -> None:
    _record_decision(record, ReviewState.APPROVED, comment)
    _publish_decision(record, ActivityVerb.APPROVED, NotificationKind.REVIEW_APPROVED, amount)


def reject_submission(record: ReviewableRecord, comment: str) -> None:
    _record_decision(record, ReviewState.REJECTED, comment)
    _publish_decision(record, ActivityVerb.REJECTED, NotificationKind.REVIEW_REJECTED, None)


def _require_state(record: ReviewableRecord, state: ReviewState, error_code: str) -> None:
    if record.state != state:
        message = f"{type(record).__name__} id={record.id} has state={record.state}, not {state}."
        raise ConflictError(error_code, message)


def _record_decision(record: ReviewableRecord, state: ReviewState, comment: str) -> None:
    record.reviewer = get_current_user()
    apply_changes(
        record, {"state": state, "review_comment": comment, "reviewed_at": get_current_time()}
    )


def _publish_decision(
    record: ReviewableRecord, verb: ActivityVerb, kind: NotificationKind, amount: Decimal | None
) -> None:
    project, label = record.project, record.version_label
    record_activity(verb, record, project, subject=label, note=record.review_comment, amount=amount)
    notify_users([record.author_id, project.designer_id], kind, record, project.name, label)
