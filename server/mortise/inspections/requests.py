"""A project manager's request for an inspection."""

from datetime import date
from typing import TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.accounts.queries import get_assignable_user, list_role_holder_ids
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, get_record
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Role
from mortise.models.inspections import Inspection, InspectionRequest, InspectionRequestState
from mortise.models.notifications import NotificationKind
from mortise.models.projects import Project
from mortise.models.stages import Stage
from mortise.notifications.service import notify_users


class RequestCreation(TypedDict):
    id: UUID
    project_id: UUID
    stage_id: UUID | None
    inspector_id: UUID | None
    due_date: date
    note: str


def create_request(project: Project, creation: RequestCreation) -> InspectionRequest:
    if creation["stage_id"]:
        require_project_stage(project, get_record(Stage, creation["stage_id"]))
    if creation["inspector_id"]:
        get_assignable_user(creation["inspector_id"], "inspectorId", Role.INSPECTOR)
    request = add_record(InspectionRequest(requester_id=get_current_user().id, **creation))
    stage_name = _get_stage_name(request)
    record_activity(ActivityVerb.CREATED, request, project, subject=stage_name, note=request.note)
    user_ids = (
        [request.inspector_id] if request.inspector_id else list_role_holder_ids(Role.INSPECTOR)
    )
    notify_users(user_ids, NotificationKind.INSPECTION_REQUESTED, request, project.name, stage_name)
    return request


def cancel_request(request: InspectionRequest) -> None:
    if request.state != InspectionRequestState.OPEN:
        message = f"InspectionRequest id={request.id} has state={request.state}, not open."
        raise ConflictError("inspection_request_not_open", message)
    apply_changes(request, {"state": InspectionRequestState.CANCELLED})
    record_activity(
        ActivityVerb.CANCELLED, request, request.project, subject=_get_stage_name(request)
    )


def fulfil_requests(inspection: Inspection, request_id: UUID | None) -> None:
    """Close `request_id`, and the project's earlier requests for the same stage or for none."""
    statement = select(InspectionRequest).filter_by(
        project_id=inspection.project_id, state=InspectionRequestState.OPEN
    )
    for request in db.session.scalars(statement).all():
        is_same_scope = request.stage_id in (None, inspection.stage_id)
        if request.id == request_id or (is_same_scope and request.created_at <= inspection.at):
            apply_changes(
                request, {"state": InspectionRequestState.DONE, "inspection_id": inspection.id}
            )


def reopen_requests(voided_inspection: Inspection) -> None:
    statement = select(InspectionRequest).filter_by(inspection_id=voided_inspection.id)
    for request in db.session.scalars(statement).all():
        apply_changes(request, {"state": InspectionRequestState.OPEN, "inspection_id": None})


def require_project_stage(project: Project, stage: Stage) -> None:
    if stage.project_id != project.id:
        message = f"stageId={stage.id} does not belong to projectId={project.id}."
        raise InvalidFieldError("stageId", "invalid", message)


def _get_stage_name(request: InspectionRequest) -> str:
    return request.stage.name if request.stage else ""
