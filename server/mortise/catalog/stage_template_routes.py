from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.catalog import template_schemas as schemas
from mortise.catalog import templates
from mortise.core.pagination import Page, PageQuery, PageQuerySchema, create_page_schema
from mortise.core.records import add_record, delete_record, get_record, lock_record
from mortise.models.catalog import StageTemplate

blueprint = Blueprint("stage_templates", __name__)


@blueprint.get("/stage-templates")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.StageTemplateSchema))
def list_stage_templates(query: PageQuery) -> Page[StageTemplate]:
    return templates.list_templates(StageTemplate, query)


@blueprint.post("/stage-templates")
@blueprint.arguments(schemas.StageTemplateCreationSchema)
@blueprint.response(201, schemas.StageTemplateSchema)
def create_stage_template(creation: dict[str, Any]) -> StageTemplate:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    return add_record(StageTemplate(**creation))


@blueprint.get("/stage-templates/<uuid:template_id>")
@blueprint.response(200, schemas.StageTemplateSchema)
def get_stage_template(template_id: UUID) -> StageTemplate:
    return get_record(StageTemplate, template_id)


@blueprint.patch("/stage-templates/<uuid:template_id>")
@blueprint.arguments(schemas.StageTemplateUpdateSchema)
@blueprint.response(200, schemas.StageTemplateSchema)
def update_stage_template(update: dict[str, Any], template_id: UUID) -> StageTemplate:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    return templates.update_template(
        StageTemplate, template_id, update, schemas.StageTemplateSchema
    )


@blueprint.delete("/stage-templates/<uuid:template_id>")
@blueprint.response(204)
def delete_stage_template(template_id: UUID) -> None:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    delete_record(lock_record(StageTemplate, template_id))
