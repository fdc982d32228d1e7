"""Deferred attributes of `Project` that summarise its records within its own statement."""

from dataclasses import dataclass, fields
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func, literal_column, select, type_coerce
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import column_property

from mortise.core.database import TypedJson
from mortise.models.budgets import Budget
from mortise.models.designs import Design
from mortise.models.inspections import UNRESOLVED_DEFECT_STATES, Defect
from mortise.models.measurements import Measurement
from mortise.models.projects import Project
from mortise.models.reviews import ReviewState
from mortise.models.stages import Stage, StageState


@dataclass(frozen=True, kw_only=True)
class StageSnapshot:
    name: str
    state: StageState
    percent: int
    planned_start: date
    planned_end: date
    original_start: date | None
    original_end: date | None
    actual_start: date | None
    actual_end: date | None


@dataclass(frozen=True, kw_only=True)
class VersionSnapshot:
    version: int
    state: ReviewState
    amount: Decimal | None = None


@dataclass(frozen=True, kw_only=True)
class StatusSnapshot:
    """A list is None where SQL aggregated no row."""

    stages: list[StageSnapshot] | None
    latest_design: VersionSnapshot | None
    latest_budget: VersionSnapshot | None
    defect_due_dates: list[date] | None
    """One for each unresolved defect."""


def _build_json(**columns: ColumnElement[Any]) -> ColumnElement[Any]:
    arguments: list[ColumnElement[Any]] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments)


def _select_stages() -> ColumnElement[Any]:
    stage = Stage.__table__.alias().c
    snapshot = _build_json(**{field.name: stage[field.name] for field in fields(StageSnapshot)})
    statement = select(func.json_agg(aggregate_order_by(snapshot, stage.order)))
    return statement.where(stage.project_id == Project.id).correlate(Project).scalar_subquery()


def _select_latest_version(model: type[Design | Budget]) -> ColumnElement[Any]:
    record = model.__table__.alias().c
    columns: dict[str, ColumnElement[Any]] = {"version": record.version, "state": record.state}
    if model is Budget:
        columns["amount"] = cast(record.total - record.discount, Text)
    statement = select(_build_json(**columns)).where(record.project_id == Project.id)
    return statement.order_by(record.version.desc()).limit(1).correlate(Project).scalar_subquery()


def _select_defect_due_dates() -> ColumnElement[Any]:
    defect = Defect.__table__.alias().c
    statement = select(func.json_agg(defect.due_date)).where(
        defect.project_id == Project.id, defect.state.in_(UNRESOLVED_DEFECT_STATES)
    )
    return statement.correlate(Project).scalar_subquery()


def _select_room_names() -> ColumnElement[Any]:
    measurement = Measurement.__table__.alias().c
    names = func.jsonb_path_query_array(measurement.rooms, literal_column("'$[*].name'"))
    statement = select(names).where(measurement.project_id == Project.id)
    return statement.correlate(Project).scalar_subquery()


Project.measured_room_names = column_property(_select_room_names(), deferred=True)
Project.status_snapshot = column_property(
    type_coerce(
        _build_json(
            stages=_select_stages(),
            latest_design=_select_latest_version(Design),
            latest_budget=_select_latest_version(Budget),
            defect_due_dates=_select_defect_due_dates(),
        ),
        TypedJson(StatusSnapshot),
    ),
    deferred=True,
)
