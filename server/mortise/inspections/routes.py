from uuid import UUID

from flask_smorest import Blueprint

from mortise.core.clock import resolve_captured_at
from mortise.core.pagination import Page, create_page_schema
from mortise.inspections import queries, schemas, service
from mortise.inspections.locks import lock_record_for
from mortise.inspections.policy import InspectionAction
from mortise.inspections.report import store_inspection_report
from mortise.media.schemas import MediaFileSchema
from mortise.models.inspections import Inspection
from mortise.models.media import Media
from mortise.projects.lifecycle import lock_project_for_capture
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("inspections", __name__)


@blueprint.get("/inspections")
@blueprint.arguments(schemas.ProjectRecordQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.InspectionSummarySchema))
def list_inspections(query: queries.ProjectRecordQuery) -> Page[Inspection]:
    return queries.list_inspections(query)


@blueprint.post("/inspections")
@blueprint.arguments(schemas.InspectionCreationSchema)
@blueprint.response(201, schemas.InspectionSchema)
def submit_inspection(creation: service.InspectionCreation) -> Inspection:
    project = lock_project_for_capture(
        ProjectAction.INSPECT,
        creation["project_id"],
        resolve_captured_at(creation.get("captured_at")),
    )
    return service.submit_inspection(project, creation)


@blueprint.get("/inspections/<uuid:inspection_id>")
@blueprint.response(200, schemas.InspectionSchema)
def get_inspection(inspection_id: UUID) -> Inspection:
    return queries.get_inspection(inspection_id)


@blueprint.post("/inspections/<uuid:inspection_id>/void")
@blueprint.arguments(schemas.InspectionVoidSchema, as_kwargs=True)
@blueprint.response(200, schemas.InspectionSchema)
def void_inspection(inspection_id: UUID, reason: str) -> Inspection:
    inspection = lock_record_for(InspectionAction.VOID, Inspection, inspection_id)
    service.void_inspection(inspection, reason)
    return inspection


@blueprint.post("/inspections/<uuid:inspection_id>/report")
@blueprint.response(201, MediaFileSchema)
def create_inspection_report(inspection_id: UUID) -> Media:
    return store_inspection_report(queries.get_inspection(inspection_id))
