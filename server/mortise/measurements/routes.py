from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import lock_record, require_fresh_record
from mortise.measurements import queries, schemas, service
from mortise.measurements.sheet import store_measurement_sheet
from mortise.media.schemas import MediaFileSchema
from mortise.models.customers import Customer
from mortise.models.measurements import Measurement
from mortise.models.media import Media
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("measurements", __name__)


@blueprint.get("/measurements")
@blueprint.arguments(schemas.MeasurementQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.MeasurementSchema))
def list_measurements(query: queries.MeasurementQuery) -> Page[Measurement]:
    return queries.list_measurements(query)


@blueprint.post("/measurements")
@blueprint.arguments(schemas.MeasurementCreationSchema)
@blueprint.response(201, schemas.MeasurementSchema)
def create_measurement(creation: service.MeasurementCreation) -> Measurement:
    """`isSubmitted: true` also submits it."""
    customer = lock_record(Customer, creation["customer_id"])
    require_company_action(CompanyAction.MEASURE)
    return service.create_measurement(customer, creation)


@blueprint.get("/measurements/<uuid:measurement_id>")
@blueprint.response(200, schemas.MeasurementSchema)
def get_measurement(measurement_id: UUID) -> Measurement:
    return queries.get_measurement(measurement_id)


@blueprint.patch("/measurements/<uuid:measurement_id>")
@blueprint.arguments(schemas.MeasurementUpdateSchema)
@blueprint.response(200, schemas.MeasurementSchema)
def update_measurement(update: service.MeasurementUpdate, measurement_id: UUID) -> Measurement:
    """`isSubmitted: true` also submits it; `false` never withdraws a submission."""
    measurement = service.lock_measurement(measurement_id)
    require_company_action(CompanyAction.MEASURE)
    require_fresh_record(measurement, update["updated_at"], schemas.MeasurementSchema)
    service.update_measurement(measurement, update)
    return measurement


@blueprint.delete("/measurements/<uuid:measurement_id>")
@blueprint.response(204)
def delete_measurement(measurement_id: UUID) -> None:
    measurement = lock_record(Measurement, measurement_id)
    require_company_action(CompanyAction.MEASURE)
    service.delete_measurement(measurement)


@blueprint.post("/measurements/<uuid:measurement_id>/link")
@blueprint.arguments(schemas.MeasurementLinkSchema, as_kwargs=True)
@blueprint.response(200, schemas.MeasurementSchema)
def link_measurement(measurement_id: UUID, project_id: UUID) -> Measurement:
    """Make this the measurement that the project's draft budget follows."""
    project = lock_project_for(ProjectAction.LINK_MEASUREMENT, project_id)
    measurement = lock_record(Measurement, measurement_id)
    service.link_measurement(project, measurement)
    return measurement


@blueprint.post("/measurements/<uuid:measurement_id>/sheet")
@blueprint.response(201, MediaFileSchema)
def create_measurement_sheet(measurement_id: UUID) -> Media:
    return store_measurement_sheet(queries.get_measurement(measurement_id))
