"""The record list that a report figure opens."""

from datetime import date
from enum import StrEnum, auto
from typing import Any, NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.core.errors import InvalidFieldError
from mortise.core.pagination import Page, PageQuery, fetch_row_page
from mortise.core.records import get_record
from mortise.models.companies import User
from mortise.models.customers import CustomerSource
from mortise.reports import sources
from mortise.reports.sources import Period, Source


class Metric(StrEnum):
    LEADS = auto()
    MEASURED = auto()
    QUOTED = auto()
    SIGNED = auto()
    SIGNED_VALUE = auto()
    RECEIVED = auto()
    OVERDUE = auto()
    MARGIN = auto()
    STAGES = auto()
    INSPECTIONS = auto()


class PeriodQuery(TypedDict):
    start_date: date
    end_date: date


class RecordQuery(PeriodQuery, PageQuery):
    metric: Metric
    source: NotRequired[CustomerSource]
    user_id: NotRequired[UUID]


_FUNNEL_STEPS = {
    Metric.LEADS: sources.LEAD_STEP,
    Metric.MEASURED: sources.MEASURED_STEP,
    Metric.QUOTED: sources.QUOTED_STEP,
    Metric.SIGNED: sources.SIGNED_STEP,
}
_PERIOD_SOURCES = {
    Metric.SIGNED_VALUE: sources.select_signed_contracts,
    Metric.RECEIVED: sources.select_payments,
    Metric.MARGIN: sources.select_margins,
    Metric.STAGES: sources.select_completed_stages,
    Metric.INSPECTIONS: sources.select_scored_inspections,
}


def list_records(query: RecordQuery, period: Period, today: date) -> Page[Any]:
    metric = query["metric"]
    record = _select_source(metric, period, today).subquery().c
    statement = select(*record)
    if metric in _FUNNEL_STEPS:
        statement = statement.where(record.step >= _FUNNEL_STEPS[metric])
    if "source" in query:
        _require_filter("source", "source" in record, metric)
        statement = statement.where(record.source == query["source"])
    if "user_id" in query:
        _require_filter("userId", "user_id" in record, metric)
        statement = statement.where(record.user_id == get_record(User, query["user_id"]).id)
    return fetch_row_page(statement, query, [record.date, record.id])


def _select_source(metric: Metric, period: Period, today: date) -> Source:
    if metric in _FUNNEL_STEPS:
        return sources.select_leads(period)
    if metric == Metric.OVERDUE:
        return sources.select_overdue_instalments(today)
    return _PERIOD_SOURCES[metric](period)


def _require_filter(field: str, is_supported: bool, metric: Metric) -> None:
    if not is_supported:
        raise InvalidFieldError(field, "invalid", f"{field} does not apply to metric={metric}.")
