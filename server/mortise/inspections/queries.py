from dataclasses import dataclass
from datetime import date
from typing import NotRequired, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload, undefer

from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.core.statements import add_condition, add_filters, inline_member
from mortise.customers.queries import REFERENCE_COLUMNS
from mortise.models.companies import User
from mortise.models.inspections import (
    UNRESOLVED_DEFECT_STATES,
    Defect,
    DefectState,
    Inspection,
    InspectionRequest,
    InspectionRequestState,
)
from mortise.models.projects import Project
from mortise.models.stages import Stage
from mortise.projects.queries import IS_NOT_CANCELLED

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


def _select_with_project(model: type[RecordT]) -> Select[RecordT]:
    load_customer = contains_eager(model.project).joinedload(Project.customer)
    return select(model).join(model.project).options(load_customer.load_only(*REFERENCE_COLUMNS))


_INSPECTION_OPTIONS = (
    undefer(Inspection.customer_signature),
    joinedload(Inspection.project).joinedload(Project.customer),
    joinedload(Inspection.inspector),
    joinedload(Inspection.stage),
    selectinload(Inspection.defects),
)
_INSPECTIONS = _select_with_project(Inspection).options(
    joinedload(Inspection.inspector).load_only(User.display_name),
    joinedload(Inspection.stage).load_only(Stage.name),
)
_LOAD_TEMPLATE_NAME = joinedload(Defect.inspection).load_only(Inspection.template_name)
_LOAD_DEFECT_CUSTOMER = joinedload(Defect.project).joinedload(Project.customer)
_DEFECTS = _select_with_project(Defect).options(_LOAD_TEMPLATE_NAME)
_IS_UNRESOLVED = Defect.state.in_([inline_member(state) for state in UNRESOLVED_DEFECT_STATES])
_DEFECT_COUNTS = (
    select(
        func.count().filter(Defect.state == DefectState.OPEN),
        func.count().filter(Defect.state == DefectState.FIXED),
        func.count().filter(Defect.due_date < bindparam("today")),
    )
    .select_from(Defect)
    .join(Defect.project)
    .where(_IS_UNRESOLVED, IS_NOT_CANCELLED)
)
_OPEN_REQUESTS = (
    _select_with_project(InspectionRequest)
    .where(InspectionRequest.state == inline_member(InspectionRequestState.OPEN))
    .options(
        joinedload(InspectionRequest.stage).load_only(Stage.name),
        joinedload(InspectionRequest.requester).load_only(User.display_name),
        joinedload(InspectionRequest.inspector).load_only(User.display_name),
    )
)


def get_inspection(inspection_id: UUID) -> Inspection:
    return get_record(Inspection, inspection_id, *_INSPECTION_OPTIONS)


def list_inspections(query: ProjectRecordQuery) -> Page[Inspection]:
    statement = _filter_by_project(_INSPECTIONS, Inspection, query)
    return fetch_page(statement, query, [Inspection.at, Inspection.id])


def get_defect(defect_id: UUID) -> Defect:
    return get_record(Defect, defect_id, _LOAD_DEFECT_CUSTOMER, _LOAD_TEMPLATE_NAME)


def list_defects(query: DefectQuery) -> Page[Defect]:
    """Unresolved defects are sorted by the earliest due date, and other lists by the latest."""
    statement = add_filters(_filter_by_project(_DEFECTS, Defect, query), query, Defect.state)
    is_unresolved = query["is_unresolved"] or query.get("state") in UNRESOLVED_DEFECT_STATES
    if is_unresolved:
        statement = add_condition(statement, _IS_UNRESOLVED)
    sort_columns = (Defect.due_date, Defect.id)
    return fetch_page(statement, query, sort_columns, is_descending=not is_unresolved)


def count_defects(today: date) -> DefectCounts:
    return DefectCounts(*db.session.execute(_DEFECT_COUNTS, {"today": today}).one())


def list_open_requests(query: ProjectRecordQuery) -> Page[InspectionRequest]:
    statement = _filter_by_project(_OPEN_REQUESTS, InspectionRequest, query)
    sort_columns = (InspectionRequest.due_date, InspectionRequest.id)
    return fetch_page(statement, query, sort_columns, is_descending=False)


def _filter_by_project(
    statement: Select[RecordT], model: type[RecordT], query: ProjectRecordQuery
) -> Select[RecordT]:
    """Keep the records of `project_id`, or without it those of every project not cancelled."""
    if "project_id" not in query:
        return add_condition(statement, IS_NOT_CANCELLED)
    get_record(Project, query["project_id"])
    return add_filters(statement, query, model.project_id)
