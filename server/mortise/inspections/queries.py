from dataclasses import dataclass
from datetime import date
from typing import NotRequired, TypeVar
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload, undefer

from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.models.inspections import (
    UNRESOLVED_DEFECT_STATES,
    Defect,
    DefectState,
    Inspection,
    InspectionRequest,
    InspectionRequestState,
)
from mortise.models.projects import Project, ProjectStage

RecordT = TypeVar("RecordT", Inspection, Defect, InspectionRequest)


class ProjectRecordQuery(PageQuery):
    project_id: NotRequired[UUID]


class DefectQuery(ProjectRecordQuery):
    state: NotRequired[DefectState]
    is_unresolved: bool


@dataclass(frozen=True)
class DefectCounts:
    open: int
    fixed: int
    overdue: int


def get_inspection(inspection_id: UUID) -> Inspection:
    return get_record(
        Inspection,
        inspection_id,
        undefer(Inspection.customer_signature),
        joinedload(Inspection.project).joinedload(Project.customer),
        joinedload(Inspection.inspector),
        joinedload(Inspection.stage),
        selectinload(Inspection.defects),
    )


def list_inspections(query: ProjectRecordQuery) -> Page[Inspection]:
    statement = _select_with_project(Inspection, query).options(
        joinedload(Inspection.inspector), joinedload(Inspection.stage)
    )
    return fetch_page(statement, query, [Inspection.at, Inspection.id])


def get_defect(defect_id: UUID) -> Defect:
    return get_record(
        Defect,
        defect_id,
        joinedload(Defect.project).joinedload(Project.customer),
        joinedload(Defect.inspection).load_only(Inspection.template_name),
    )


def list_defects(query: DefectQuery) -> Page[Defect]:
    """Unresolved defects are sorted by the earliest due date, and other lists by the latest."""
    statement = _select_with_project(Defect, query).options(
        joinedload(Defect.inspection).load_only(Inspection.template_name)
    )
    if "state" in query:
        statement = statement.where(Defect.state == query["state"])
    if query["is_unresolved"]:
        statement = statement.where(Defect.state.in_(UNRESOLVED_DEFECT_STATES))
    is_unresolved = query["is_unresolved"] or query.get("state") in UNRESOLVED_DEFECT_STATES
    sort_columns = (Defect.due_date, Defect.id)
    return fetch_page(statement, query, sort_columns, is_descending=not is_unresolved)


def count_defects(today: date) -> DefectCounts:
    statement = (
        select(
            func.count().filter(Defect.state == DefectState.OPEN),
            func.count().filter(Defect.state == DefectState.FIXED),
            func.count().filter(Defect.due_date < today),
        )
        .select_from(Defect)
        .join(Defect.project)
        .where(Defect.state.in_(UNRESOLVED_DEFECT_STATES), Project.stage != ProjectStage.CANCELLED)
    )
    return DefectCounts(*db.session.execute(statement).one())


def list_open_requests(query: ProjectRecordQuery) -> Page[InspectionRequest]:
    statement = (
        _select_with_project(InspectionRequest, query)
        .where(InspectionRequest.state == InspectionRequestState.OPEN)
        .options(
            joinedload(InspectionRequest.stage),
            joinedload(InspectionRequest.requester),
            joinedload(InspectionRequest.inspector),
        )
    )
    sort_columns = (InspectionRequest.due_date, InspectionRequest.id)
    return fetch_page(statement, query, sort_columns, is_descending=False)


def _select_with_project(model: type[RecordT], query: ProjectRecordQuery) -> Select[RecordT]:
    """Select the records of `project_id`, or without it those of every project not cancelled."""
    statement = (
        select(model)
        .join(model.project)
        .options(contains_eager(model.project).joinedload(Project.customer))
    )
    if "project_id" in query:
        return statement.where(model.project_id == get_record(Project, query["project_id"]).id)
    return statement.where(Project.stage != ProjectStage.CANCELLED)
