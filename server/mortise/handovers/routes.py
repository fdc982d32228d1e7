from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record
from mortise.handovers import queries, schemas, service
from mortise.handovers.certificate import store_handover_certificate
from mortise.media.schemas import MediaFileSchema
from mortise.models.handovers import Handover
from mortise.models.media import Media
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("handovers", __name__)


@blueprint.get("/handovers")
@blueprint.arguments(schemas.HandoverQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.HandoverSchema))
def list_handovers(query: queries.HandoverQuery) -> Page[Handover]:
    return queries.list_handovers(query)


@blueprint.get("/handovers/terms")
@blueprint.response(200, schemas.HandoverTermsSchema)
def get_handover_terms() -> service.HandoverTerms:
    return service.calculate_terms(get_current_user().company)


@blueprint.post("/handovers")
@blueprint.arguments(schemas.HandoverCreationSchema)
@blueprint.response(201, schemas.HandoverSchema)
def hand_over_project(creation: service.HandoverCreation) -> Handover:
    project = lock_project_for(ProjectAction.HAND_OVER, creation["project_id"])
    return service.hand_over_project(project, creation)


@blueprint.post("/handovers/<uuid:handover_id>/certificate")
@blueprint.response(201, MediaFileSchema)
def create_handover_certificate(handover_id: UUID) -> Media:
    return store_handover_certificate(get_record(Handover, handover_id))
