from uuid import UUID

from flask_smorest import Blueprint

from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import require_fresh_record
from mortise.designs import schemas, service
from mortise.models.designs import Design
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction
from mortise.reviews import service as reviews
from mortise.reviews.queries import VersionQuery, get_version, list_versions
from mortise.reviews.schemas import ApprovalSchema, RejectionSchema, VersionQuerySchema

blueprint = Blueprint("designs", __name__)


@blueprint.get("/designs")
@blueprint.arguments(VersionQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.DesignSummarySchema))
def list_designs(query: VersionQuery) -> Page[Design]:
    return list_versions(Design, query)


@blueprint.post("/designs")
@blueprint.arguments(schemas.DesignCreationSchema)
@blueprint.response(201, schemas.DesignSchema)
def create_design(creation: service.DesignCreation) -> Design:
    """Create the project's next version as a draft. A copy repeats the keys of its source."""
    project = lock_project_for(ProjectAction.EDIT_DESIGNS, creation["project_id"])
    return service.create_design(project, creation)


@blueprint.get("/designs/<uuid:design_id>")
@blueprint.response(200, schemas.DesignSchema)
def get_design(design_id: UUID) -> Design:
    return get_version(Design, design_id)


@blueprint.patch("/designs/<uuid:design_id>")
@blueprint.arguments(schemas.DesignUpdateSchema)
@blueprint.response(200, schemas.DesignSchema)
def update_design(update: service.DesignUpdate, design_id: UUID) -> Design:
    draft = reviews.lock_draft(Design, design_id, ProjectAction.EDIT_DESIGNS)
    require_fresh_record(draft, update["updated_at"], schemas.DesignSchema)
    service.update_design(draft, update)
    return draft


@blueprint.delete("/designs/<uuid:design_id>")
@blueprint.response(204)
def delete_design(design_id: UUID) -> None:
    service.delete_design(reviews.lock_draft(Design, design_id, ProjectAction.EDIT_DESIGNS))


@blueprint.post("/designs/<uuid:design_id>/submit")
@blueprint.response(200, schemas.DesignSchema)
def submit_design(design_id: UUID) -> Design:
    draft = reviews.lock_draft(Design, design_id, ProjectAction.EDIT_DESIGNS)
    service.submit_design(draft)
    return draft


@blueprint.post("/designs/<uuid:design_id>/approve")
@blueprint.arguments(ApprovalSchema, as_kwargs=True)
@blueprint.response(200, schemas.DesignSchema)
def approve_design(design_id: UUID, comment: str) -> Design:
    design = reviews.lock_submission(Design, design_id)
    reviews.approve_submission(design, comment)
    return design


@blueprint.post("/designs/<uuid:design_id>/reject")
@blueprint.arguments(RejectionSchema, as_kwargs=True)
@blueprint.response(200, schemas.DesignSchema)
def reject_design(design_id: UUID, comment: str) -> Design:
    design = reviews.lock_submission(Design, design_id)
    reviews.reject_submission(design, comment)
    return design
