from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.catalog import template_schemas as schemas
from mortise.catalog import templates
from mortise.core.pagination import Page, PageQuery, PageQuerySchema, create_page_schema
from mortise.core.records import add_record, delete_record, get_record, lock_record
from mortise.models.catalog import ChecklistTemplate

blueprint = Blueprint("checklist_templates", __name__)


@blueprint.get("/checklist-templates")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.ChecklistTemplateSchema))
def list_checklist_templates(query: PageQuery) -> Page[ChecklistTemplate]:
    return templates.list_templates(ChecklistTemplate, query)


@blueprint.post("/checklist-templates")
@blueprint.arguments(schemas.ChecklistTemplateCreationSchema)
@blueprint.response(201, schemas.ChecklistTemplateSchema)
def create_checklist_template(creation: dict[str, Any]) -> ChecklistTemplate:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    return add_record(ChecklistTemplate(**creation))


@blueprint.get("/checklist-templates/<uuid:template_id>")
@blueprint.response(200, schemas.ChecklistTemplateSchema)
def get_checklist_template(template_id: UUID) -> ChecklistTemplate:
    return get_record(ChecklistTemplate, template_id)


@blueprint.patch("/checklist-templates/<uuid:template_id>")
@blueprint.arguments(schemas.ChecklistTemplateUpdateSchema)
@blueprint.response(200, schemas.ChecklistTemplateSchema)
def update_checklist_template(update: dict[str, Any], template_id: UUID) -> ChecklistTemplate:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    return templates.update_template(
        ChecklistTemplate, template_id, update, schemas.ChecklistTemplateSchema
    )


@blueprint.delete("/checklist-templates/<uuid:template_id>")
@blueprint.response(204)
def delete_checklist_template(template_id: UUID) -> None:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    delete_record(lock_record(ChecklistTemplate, template_id))
