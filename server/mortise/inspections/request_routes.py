from uuid import UUID

from flask_smorest import Blueprint

from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record
from mortise.inspections import queries, requests, schemas
from mortise.inspections.locks import lock_record_for
from mortise.inspections.policy import InspectionRequestAction
from mortise.models.inspections import InspectionRequest
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("inspection-requests", __name__)


@blueprint.get("/inspection-requests")
@blueprint.arguments(schemas.ProjectRecordQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.InspectionRequestSchema))
def list_open_inspection_requests(query: queries.ProjectRecordQuery) -> Page[InspectionRequest]:
    return queries.list_open_requests(query)


@blueprint.post("/inspection-requests")
@blueprint.arguments(schemas.InspectionRequestCreationSchema)
@blueprint.response(201, schemas.InspectionRequestSchema)
def create_inspection_request(creation: requests.RequestCreation) -> InspectionRequest:
    project = lock_project_for(ProjectAction.REQUEST_INSPECTION, creation["project_id"])
    return requests.create_request(project, creation)


@blueprint.get("/inspection-requests/<uuid:request_id>")
@blueprint.response(200, schemas.InspectionRequestSchema)
def get_inspection_request(request_id: UUID) -> InspectionRequest:
    return get_record(InspectionRequest, request_id)


@blueprint.post("/inspection-requests/<uuid:request_id>/cancel")
@blueprint.response(200, schemas.InspectionRequestSchema)
def cancel_inspection_request(request_id: UUID) -> InspectionRequest:
    request = lock_record_for(InspectionRequestAction.CANCEL, InspectionRequest, request_id)
    requests.cancel_request(request)
    return request
