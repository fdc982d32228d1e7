"""A project's stage, and the lock that every write under a project takes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.core.records import lock_record
from mortise.models.activity import ActivityVerb
from mortise.models.inspections import UNRESOLVED_DEFECT_STATES, Defect
from mortise.models.projects import Project, ProjectStage
from mortise.models.stages import Stage, StageState
from mortise.projects.policy import ProjectAction, require_project_action


def lock_project_for(action: ProjectAction, project_id: UUID) -> Project:
    """Lock the project, and require that the user may do `action` and that it is not cancelled."""
    project = lock_record(Project, project_id)
    require_project_action(action, project)
    require_not_cancelled(project)
    return project


def lock_project_for_capture(
    action: ProjectAction, project_id: UUID, captured_at: datetime
) -> Project:
    """Like `lock_project_for`, but accept a record captured before the cancellation."""
    project = lock_record(Project, project_id)
    require_project_action(action, project)
    if project.cancelled_at is None or captured_at >= project.cancelled_at:
        require_not_cancelled(project)
    return project


def require_not_cancelled(project: Project) -> None:
    if project.stage == ProjectStage.CANCELLED:
        raise ConflictError("project_cancelled", f"Project id={project.id} is cancelled.")


def set_project_stage(project: Project, stage: ProjectStage) -> None:
    if project.stage == stage:
        return
    project.stage = stage
    project.completed_on = (
        get_current_user().company.today if stage == ProjectStage.COMPLETED else None
    )
    record_activity(
        ActivityVerb.STATUS_CHANGED, project, project, subject=project.name, new_status=stage
    )
    db.session.flush()


def count_unresolved_defects(project_id: UUID) -> int:
    statement = select(func.count(Defect.id)).where(
        Defect.project_id == project_id, Defect.state.in_(UNRESOLVED_DEFECT_STATES)
    )
    return db.session.scalars(statement).one()


def complete_project_if_finished(project_id: UUID) -> None:
    """Complete the project if it has stages, all are done, and no defect is unresolved."""
    project = lock_record(Project, project_id)
    if project.stage != ProjectStage.CONSTRUCTION:
        return
    stage_states = set(
        db.session.scalars(select(Stage.state).where(Stage.project_id == project.id))
    )
    if stage_states == {StageState.DONE} and count_unresolved_defects(project.id) == 0:
        set_project_stage(project, ProjectStage.COMPLETED)
