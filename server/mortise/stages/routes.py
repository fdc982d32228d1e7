from datetime import date
from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, lock_record, require_fresh_record
from mortise.models.catalog import StageTemplate
from mortise.models.stages import Stage, StageState
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction
from mortise.projects.queries import get_project
from mortise.stages import planning, queries, schemas, transitions

blueprint = Blueprint("stages", __name__)
StagePageSchema = create_page_schema(schemas.StageOverviewSchema)


def _lock_stage(stage_id: UUID, action: ProjectAction = ProjectAction.MANAGE_STAGES) -> Stage:
    lock_project_for(action, get_record(Stage, stage_id).project_id)
    return lock_record(Stage, stage_id)


def _get_stage_page(project_id: UUID) -> Page[queries.StageOverview]:
    return Page(queries.list_stage_overviews(project_id, get_current_user().company.today), None)


@blueprint.get("/stages")
@blueprint.arguments(schemas.StageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, StagePageSchema)
def list_stages(project_id: UUID) -> Page[queries.StageOverview]:
    """List every stage of the project in order, on one page."""
    return _get_stage_page(project_id)


@blueprint.post("/stages/plan")
@blueprint.arguments(schemas.StagePlanSchema, as_kwargs=True)
@blueprint.response(201, StagePageSchema)
def plan_stages(
    project_id: UUID, template_id: UUID, start_date: date
) -> Page[queries.StageOverview]:
    project = lock_project_for(ProjectAction.MANAGE_STAGES, project_id)
    planning.plan_stages(project, get_record(StageTemplate, template_id), start_date)
    return _get_stage_page(project_id)


@blueprint.post("/stages/reorder")
@blueprint.arguments(schemas.StageOrderSchema, as_kwargs=True)
@blueprint.response(200, StagePageSchema)
def reorder_stages(project_id: UUID, stage_ids: list[UUID]) -> Page[queries.StageOverview]:
    """`stageIds` lists every pending stage in its new order."""
    planning.reorder_stages(lock_project_for(ProjectAction.MANAGE_STAGES, project_id), stage_ids)
    return _get_stage_page(project_id)


@blueprint.post("/stages")
@blueprint.arguments(schemas.StageCreationSchema)
@blueprint.response(201, schemas.StageSchema)
def append_stage(creation: planning.StageCreation) -> Stage:
    project = lock_project_for(ProjectAction.MANAGE_STAGES, creation["project_id"])
    return planning.append_stage(project, creation)


@blueprint.get("/stages/<uuid:stage_id>")
@blueprint.response(200, schemas.StageSchema)
def get_stage(stage_id: UUID) -> Stage:
    return get_record(Stage, stage_id)


@blueprint.get("/stages/<uuid:stage_id>/context")
@blueprint.response(200, schemas.StageContextSchema)
def get_stage_context(stage_id: UUID) -> dict[str, object]:
    """The stage's project and all its stages, for a client that knows only `stage_id`."""
    project_id = get_record(Stage, stage_id).project_id
    return {"project": get_project(project_id), "stages": _get_stage_page(project_id).items}


@blueprint.patch("/stages/<uuid:stage_id>")
@blueprint.arguments(schemas.StageUpdateSchema)
@blueprint.response(200, schemas.StageSchema)
def update_stage(update: planning.StageUpdate, stage_id: UUID) -> Stage:
    stage = _lock_stage(stage_id)
    require_fresh_record(stage, update["updated_at"], schemas.StageSchema)
    planning.update_stage(stage, update)
    return stage


@blueprint.delete("/stages/<uuid:stage_id>")
@blueprint.response(204)
def delete_stage(stage_id: UUID) -> None:
    planning.delete_stage(_lock_stage(stage_id))


@blueprint.post("/stages/<uuid:stage_id>/start")
@blueprint.arguments(schemas.StageStartSchema, as_kwargs=True)
@blueprint.response(200, schemas.StageSchema)
def start_stage(stage_id: UUID, actual_start: date | None = None) -> Stage:
    stage = _lock_stage(stage_id)
    transitions.start_stage(stage, actual_start)
    return stage


@blueprint.post("/stages/<uuid:stage_id>/set-percent")
@blueprint.arguments(schemas.StagePercentSchema, as_kwargs=True)
@blueprint.response(200, schemas.StageSchema)
def set_stage_percent(stage_id: UUID, percent: int) -> Stage:
    stage = _lock_stage(stage_id)
    transitions.set_stage_percent(stage, percent)
    return stage


@blueprint.post("/stages/<uuid:stage_id>/complete")
@blueprint.arguments(schemas.StageCompletionSchema, as_kwargs=True)
@blueprint.response(200, schemas.StageSchema)
def complete_stage(
    stage_id: UUID, accepts_unresolved_defects: bool, actual_end: date | None = None
) -> Stage:
    stage = _lock_stage(stage_id)
    transitions.complete_stage(
        stage, actual_end, accepts_unresolved_defects=accepts_unresolved_defects
    )
    return stage


@blueprint.post("/stages/<uuid:stage_id>/delay")
@blueprint.arguments(schemas.StageDelayCreationSchema, as_kwargs=True)
@blueprint.response(200, schemas.StageSchema)
def delay_stage(stage_id: UUID, days: int, reason: str, shifts_later_stages: bool) -> Stage:
    stage = _lock_stage(stage_id)
    planning.delay_stage(stage, days, reason, shifts_later_stages=shifts_later_stages)
    return stage


@blueprint.post("/stages/<uuid:stage_id>/undo")
@blueprint.arguments(schemas.StageUndoSchema, as_kwargs=True)
@blueprint.response(200, schemas.StageSchema)
def undo_stage_transition(stage_id: UUID, state: StageState, reason: str) -> Stage:
    """`state` is the state to undo, so that a repeated request cannot undo a second step."""
    stage = _lock_stage(stage_id, ProjectAction.UNDO_STAGE_TRANSITION)
    transitions.undo_transition(stage, state, reason)
    return stage
