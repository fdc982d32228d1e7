from typing import NotRequired
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.core.statements import add_filters
from mortise.models.customers import Customer
from mortise.models.measurements import Measurement
from mortise.models.projects import Project


class MeasurementQuery(PageQuery):
    customer_id: NotRequired[UUID]
    project_id: NotRequired[UUID]


_LOAD_OPTIONS = (
    joinedload(Measurement.customer),
    joinedload(Measurement.author),
    joinedload(Measurement.project),
)
_MEASUREMENTS = select(Measurement).options(*_LOAD_OPTIONS)


def get_measurement(measurement_id: UUID) -> Measurement:
    return get_record(Measurement, measurement_id, *_LOAD_OPTIONS)


def list_measurements(query: MeasurementQuery) -> Page[Measurement]:
    if "customer_id" in query:
        get_record(Customer, query["customer_id"])
    if "project_id" in query:
        get_record(Project, query["project_id"])
    statement = add_filters(_MEASUREMENTS, query, Measurement.customer_id, Measurement.project_id)
    return fetch_page(statement, query, [Measurement.created_at, Measurement.id])
