"""The plan of a project's stages. The caller holds the project's lock."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from itertools import pairwise
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.catalog.template_schemas import MAX_STAGE_DAYS, MAX_TEMPLATE_STAGES
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, delete_record
from mortise.models.activity import ActivityVerb
from mortise.models.catalog import StageTemplate
from mortise.models.projects import Project, ProjectStage
from mortise.models.stages import SiteLog, Stage, StageDelay, StageState
from mortise.projects.lifecycle import complete_project_if_finished
from mortise.projects.receivables import update_instalment_triggers
from mortise.projects.schedule import ONE_DAY
from mortise.stages.queries import get_pending_stages, list_stages

MAX_STAGE_COUNT = MAX_TEMPLATE_STAGES


class StageCreation(TypedDict):
    id: UUID
    project_id: UUID
    name: str
    planned_start: date
    planned_end: date


class StageUpdate(TypedDict):
    updated_at: datetime
    name: NotRequired[str]
    planned_start: NotRequired[date]
    planned_end: NotRequired[date]


def plan_stages(project: Project, template: StageTemplate, start_date: date) -> list[Stage]:
    """Create the stages of `template` on consecutive days from `start_date`."""
    if list_stages(project.id):
        raise ConflictError("stages_already_planned", f"Project id={project.id} has stages.")
    stages = []
    for order, item in enumerate(template.items):
        end_date = start_date + timedelta(days=item.duration_days - 1)
        stages.append(
            Stage(
                project_id=project.id,
                order=order,
                name=item.name,
                planned_start=start_date,
                planned_end=end_date,
            )
        )
        start_date = end_date + ONE_DAY
    db.session.add_all(stages)
    record_activity(ActivityVerb.PLANNED, project, project, subject=template.name)
    db.session.flush()
    update_instalment_triggers(project)
    return stages


def append_stage(project: Project, creation: StageCreation) -> Stage:
    if project.stage == ProjectStage.COMPLETED:
        raise ConflictError("project_completed", f"Project id={project.id} is completed.")
    stages = list_stages(project.id)
    if len(stages) >= MAX_STAGE_COUNT:
        message = f"Project id={project.id} has reached the limit of {MAX_STAGE_COUNT} stages."
        raise ConflictError("too_many_stages", message, {"limit": str(MAX_STAGE_COUNT)})
    _validate_dates(creation["planned_start"], creation["planned_end"])
    _require_start_after(stages, creation["planned_start"])
    stage = add_record(Stage(order=len(stages), **creation))
    record_activity(ActivityVerb.CREATED, stage, project, subject=stage.name)
    update_instalment_triggers(project)
    return stage


def update_stage(stage: Stage, update: StageUpdate) -> None:
    """Edit a pending stage. Later stages move only as far as needed to stay after it."""
    require_state(stage, StageState.PENDING)
    stages = list_stages(stage.project_id)
    planned_start = update.get("planned_start", stage.planned_start)
    _validate_dates(planned_start, update.get("planned_end", stage.planned_end))
    if planned_start != stage.planned_start:
        _require_start_after(stages[: stage.order], planned_start)
    changed_fields = apply_changes(stage, update)
    if not changed_fields:
        return
    if "planned_end" in changed_fields:
        _remove_overlaps(stages[stage.order :])
    if "name" in changed_fields:
        update_instalment_triggers(stage.project)
    record_activity(
        ActivityVerb.UPDATED,
        stage,
        stage.project,
        subject=stage.name,
        changed_fields=changed_fields,
    )
    db.session.flush()


def reorder_stages(project: Project, stage_ids: Sequence[UUID]) -> None:
    """Put the pending stages in the order of `stage_ids`, on consecutive days."""
    pending_stages = get_pending_stages(list_stages(project.id))
    stages_by_id = {stage.id: stage for stage in pending_stages}
    if sorted(stage_ids) != sorted(stages_by_id):
        message = f"stageIds must list each pending stage of project id={project.id} once."
        raise ConflictError("pending_stages_changed", message)
    if list(stage_ids) == list(stages_by_id):
        return
    first_order, start_date = pending_stages[0].order, pending_stages[0].planned_start
    for order, stage_id in enumerate(stage_ids, first_order):
        stage = stages_by_id[stage_id]
        stage.order = order
        _move_stage(stage, start_date)
        start_date = stage.planned_end + ONE_DAY
    record_activity(
        ActivityVerb.UPDATED, project, project, subject=project.name, changed_fields=["stages"]
    )
    db.session.flush()


def delete_stage(stage: Stage) -> None:
    require_state(stage, StageState.PENDING)
    if db.session.scalar(select(SiteLog.id).where(SiteLog.stage_id == stage.id).limit(1)):
        raise ConflictError("stage_has_site_logs", f"Stage id={stage.id} has site logs.")
    project = stage.project
    record_activity(ActivityVerb.DELETED, stage, project, subject=stage.name)
    delete_record(stage)
    for order, remaining_stage in enumerate(list_stages(project.id)):
        remaining_stage.order = order
    update_instalment_triggers(project)
    complete_project_if_finished(project.id)


def delay_stage(stage: Stage, days: int, reason: str, *, shifts_later_stages: bool) -> None:
    """Extend an active stage or postpone a pending one, and keep the original plan."""
    if stage.state == StageState.DONE:
        raise ConflictError("stage_done", f"Stage id={stage.id} is done.")
    later_stages = list_stages(stage.project_id)[stage.order + 1 :] if shifts_later_stages else []
    for moved_stage in (stage, *later_stages):
        moved_stage.original_start = moved_stage.original_start or moved_stage.planned_start
        moved_stage.original_end = moved_stage.original_end or moved_stage.planned_end
        moved_stage.planned_end += timedelta(days=days)
        if moved_stage.state == StageState.PENDING:
            moved_stage.planned_start += timedelta(days=days)
    author = get_current_user()
    delay = StageDelay(
        days=days, reason=reason, recorded_on=author.company.today, author_name=author.display_name
    )
    stage.delays = [*stage.delays, delay]
    record_activity(ActivityVerb.DELAYED, stage, stage.project, subject=stage.name, note=reason)
    db.session.flush()


def require_state(stage: Stage, state: StageState) -> None:
    if stage.state != state:
        message = f"Stage id={stage.id} has state={stage.state}, not {state}."
        raise ConflictError(f"stage_not_{state}", message)


def _move_stage(stage: Stage, planned_start: date) -> None:
    stage.planned_end += planned_start - stage.planned_start
    stage.planned_start = planned_start


def _remove_overlaps(stages: Sequence[Stage]) -> None:
    for previous_stage, stage in pairwise(stages):
        _move_stage(stage, max(stage.planned_start, previous_stage.planned_end + ONE_DAY))


def _validate_dates(planned_start: date, planned_end: date) -> None:
    if planned_end < planned_start:
        message = f"plannedEnd={planned_end} is before plannedStart={planned_start}."
        raise InvalidFieldError("plannedEnd", "end_before_start", message, planned_start)
    if (planned_end - planned_start).days >= MAX_STAGE_DAYS:
        message = f"plannedEnd={planned_end} exceeds the limit of {MAX_STAGE_DAYS} days a stage."
        raise InvalidFieldError("plannedEnd", "stage_too_long", message, MAX_STAGE_DAYS)


def _require_start_after(earlier_stages: Sequence[Stage], planned_start: date) -> None:
    if not earlier_stages:
        return
    previous_stage = earlier_stages[-1]
    earliest_start = previous_stage.actual_end or previous_stage.planned_end + ONE_DAY
    if planned_start < earliest_start:
        message = f"plannedStart={planned_start} is before the earliest start, {earliest_start}."
        raise InvalidFieldError("plannedStart", "before_previous_stage", message, earliest_start)
