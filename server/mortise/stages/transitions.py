"""Starting and completing stages, and undoing either. The caller holds the project's lock."""

from datetime import date

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import apply_changes
from mortise.customers.status import advance_status
from mortise.models.activity import ActivityVerb
from mortise.models.budgets import Budget
from mortise.models.customers import CustomerStatus
from mortise.models.handovers import Handover
from mortise.models.projects import Project, ProjectStage
from mortise.models.stages import Stage, StageState
from mortise.projects.lifecycle import complete_project_if_finished, set_project_stage
from mortise.projects.receivables import update_instalment_triggers
from mortise.stages.planning import require_state
from mortise.stages.queries import list_stages, list_unresolved_defects


def start_stage(stage: Stage, actual_start: date | None = None) -> None:
    require_state(stage, StageState.PENDING)
    earlier_stages = list_stages(stage.project_id)[: stage.order]
    unfinished_stages = [other for other in earlier_stages if other.state != StageState.DONE]
    if unfinished_stages:
        blocking_stage = unfinished_stages[0]
        message = f"Stage id={blocking_stage.id} must be done before stage id={stage.id} starts."
        raise ConflictError("previous_stage_not_done", message, {"name": blocking_stage.name})
    actual_start = _resolve_actual_date(actual_start, "actualStart")
    previous_end = earlier_stages[-1].actual_end if earlier_stages else None
    if previous_end and actual_start < previous_end:
        message = f"actualStart={actual_start} is before the previous stage's end, {previous_end}."
        raise InvalidFieldError("actualStart", "before_previous_stage", message, previous_end)

    apply_changes(stage, {"state": StageState.ACTIVE, "actual_start": actual_start})
    record_activity(ActivityVerb.STARTED, stage, stage.project, subject=stage.name)
    update_instalment_triggers(stage.project)
    if not earlier_stages:
        set_project_stage(stage.project, ProjectStage.CONSTRUCTION)
        advance_status(stage.project.customer_id, CustomerStatus.SIGNED)


def set_stage_percent(stage: Stage, percent: int) -> None:
    require_state(stage, StageState.ACTIVE)
    if changed_fields := apply_changes(stage, {"percent": percent}):
        record_activity(
            ActivityVerb.UPDATED,
            stage,
            stage.project,
            subject=f"{stage.name} · {percent}%",
            changed_fields=changed_fields,
        )


def complete_stage(
    stage: Stage, actual_end: date | None = None, *, accepts_unresolved_defects: bool = False
) -> None:
    require_state(stage, StageState.ACTIVE)
    actual_end = _resolve_actual_date(actual_end, "actualEnd")
    if stage.actual_start and actual_end < stage.actual_start:
        message = f"actualEnd={actual_end} is before actualStart={stage.actual_start}."
        raise InvalidFieldError("actualEnd", "end_before_start", message, stage.actual_start)
    if not accepts_unresolved_defects:
        _require_no_unresolved_defects(stage)

    stage.percent_before_completion = stage.percent
    apply_changes(stage, {"state": StageState.DONE, "actual_end": actual_end, "percent": 100})
    record_activity(ActivityVerb.COMPLETED, stage, stage.project, subject=stage.name)
    update_instalment_triggers(stage.project)
    complete_project_if_finished(stage.project_id)


def undo_transition(stage: Stage, state: StageState, reason: str) -> None:
    """Undo the project's latest transition, which must be the one that put `stage` in `state`."""
    started_stages = [
        other for other in list_stages(stage.project_id) if other.state != StageState.PENDING
    ]
    if started_stages[-1:] != [stage] or stage.state != state:
        message = f"state={state} of stage id={stage.id} is not the project's latest transition."
        raise ConflictError("not_latest_transition", message)
    if db.session.scalar(select(Handover.id).where(Handover.project_id == stage.project_id)):
        raise ConflictError("project_handed_over", f"Project id={stage.project_id} is handed over.")

    record_activity(ActivityVerb.UNDONE, stage, stage.project, subject=stage.name, note=reason)
    if state == StageState.DONE:
        percent = stage.percent_before_completion
        apply_changes(stage, {"state": StageState.ACTIVE, "actual_end": None, "percent": percent})
        set_project_stage(stage.project, ProjectStage.CONSTRUCTION)
    else:
        apply_changes(stage, {"state": StageState.PENDING, "actual_start": None, "percent": 0})
        if len(started_stages) == 1:
            set_project_stage(stage.project, _get_stage_before_construction(stage.project))
    update_instalment_triggers(stage.project)


def _resolve_actual_date(actual_date: date | None, field: str) -> date:
    today = get_current_user().company.today
    if actual_date and actual_date > today:
        raise InvalidFieldError(field, "date_in_future", f"{field}={actual_date} is after {today}.")
    return actual_date or today


def _require_no_unresolved_defects(stage: Stage) -> None:
    item_texts = [
        defect.item_text
        for defect, stage_id in list_unresolved_defects(stage.project_id)
        if stage_id == stage.id
    ]
    if item_texts:
        message = f"Stage id={stage.id} has unverified defects; set acceptsUnresolvedDefects=true."
        raise ConflictError("stage_has_defects", message, {"names": "; ".join(item_texts)})


def _get_stage_before_construction(project: Project) -> ProjectStage:
    budget_id = db.session.scalar(select(Budget.id).where(Budget.project_id == project.id).limit(1))
    return ProjectStage.QUOTING if budget_id else ProjectStage.DESIGN
