from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import joinedload

from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.core.statements import add_filters
from mortise.models.inspections import UNRESOLVED_DEFECT_STATES, Defect, Inspection
from mortise.models.projects import Project
from mortise.models.stages import SiteLog, Stage, StageState
from mortise.projects.schedule import DateRange, forecast_stages

_PROJECT_ID = bindparam("project_id", type_=Uuid)
_STAGES = select(Stage).where(Stage.project_id == _PROJECT_ID).order_by(Stage.order)
_SITE_LOGS = select(SiteLog).options(joinedload(SiteLog.author))
_LATEST_SITE_LOGS = (
    select(SiteLog, func.count().over(partition_by=SiteLog.stage_id))
    .join(SiteLog.stage)
    .where(Stage.project_id == _PROJECT_ID)
    .ext(distinct_on(SiteLog.stage_id))
    .order_by(SiteLog.stage_id, SiteLog.created_at.desc())
    .options(joinedload(SiteLog.author))
)
_INSPECTIONS = (
    select(Inspection.stage_id, Inspection.id, Inspection.score, Inspection.has_critical_failure)
    .where(Inspection.project_id == _PROJECT_ID, Inspection.voided_at.is_(None))
    .order_by(Inspection.at)
)
_UNRESOLVED_DEFECTS = (
    select(Defect, Inspection.stage_id)
    .join(Defect.inspection)
    .where(Defect.project_id == _PROJECT_ID, Defect.state.in_(UNRESOLVED_DEFECT_STATES))
    .order_by(Defect.due_date, Defect.id)
)


class SiteLogQuery(PageQuery):
    stage_id: UUID


@dataclass(frozen=True)
class StageInspection:
    id: UUID
    score: Decimal | None
    has_critical_failure: bool


@dataclass(frozen=True, kw_only=True)
class StageOverview:
    stage: Stage
    forecast: DateRange
    site_log_count: int
    latest_site_log: SiteLog | None
    latest_inspection: StageInspection | None
    unresolved_defects: list[Defect]


def list_stages(project_id: UUID) -> list[Stage]:
    return list(db.session.scalars(_STAGES, {"project_id": project_id}))


def list_stage_overviews(project_id: UUID, today: date) -> list[StageOverview]:
    stages = list_stages(get_record(Project, project_id).id)
    site_logs = _get_latest_site_logs(project_id)
    inspections = _get_latest_inspections(project_id)
    defects = list_unresolved_defects(project_id)
    return [
        StageOverview(
            stage=stage,
            forecast=forecast,
            latest_site_log=site_logs[stage.id][0] if stage.id in site_logs else None,
            site_log_count=site_logs[stage.id][1] if stage.id in site_logs else 0,
            latest_inspection=inspections.get(stage.id),
            unresolved_defects=[defect for defect, stage_id in defects if stage_id == stage.id],
        )
        for stage, forecast in zip(stages, forecast_stages(stages, today), strict=True)
    ]


def list_unresolved_defects(project_id: UUID) -> list[tuple[Defect, UUID | None]]:
    """Return each open or fixed defect with the id of the stage that it was found in."""
    rows = db.session.execute(_UNRESOLVED_DEFECTS, {"project_id": project_id})
    return [(defect, stage_id) for defect, stage_id in rows]


def list_site_logs(query: SiteLogQuery) -> Page[SiteLog]:
    get_record(Stage, query["stage_id"])
    statement = add_filters(_SITE_LOGS, query, SiteLog.stage_id)
    return fetch_page(statement, query, [SiteLog.created_at, SiteLog.id])


def get_pending_stages(stages: Sequence[Stage]) -> list[Stage]:
    return [stage for stage in stages if stage.state == StageState.PENDING]


def _get_latest_site_logs(project_id: UUID) -> dict[UUID, tuple[SiteLog, int]]:
    """Return each stage's latest site log and its number of site logs."""
    rows = db.session.execute(_LATEST_SITE_LOGS, {"project_id": project_id})
    return {log.stage_id: (log, count) for log, count in rows}


def _get_latest_inspections(project_id: UUID) -> dict[UUID | None, StageInspection]:
    rows = db.session.execute(_INSPECTIONS, {"project_id": project_id})
    return {
        stage_id: StageInspection(inspection_id, score, has_critical_failure)
        for stage_id, inspection_id, score, has_critical_failure in rows
    }
