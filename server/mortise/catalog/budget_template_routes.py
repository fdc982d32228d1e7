from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.catalog import template_schemas as schemas
from mortise.catalog import templates
from mortise.catalog.price_items import lock_price_list
from mortise.core.pagination import Page, PageQuery, PageQuerySchema, create_page_schema
from mortise.core.records import add_record, delete_record, get_record, lock_record
from mortise.models.catalog import BudgetTemplate

blueprint = Blueprint("budget_templates", __name__)


@blueprint.get("/budget-templates")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.BudgetTemplateSummarySchema))
def list_budget_templates(query: PageQuery) -> Page[BudgetTemplate]:
    return templates.list_templates(BudgetTemplate, query)


@blueprint.post("/budget-templates")
@blueprint.arguments(schemas.BudgetTemplateCreationSchema)
@blueprint.response(201, schemas.BudgetTemplateSchema)
def create_budget_template(creation: dict[str, Any]) -> BudgetTemplate:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    lock_price_list()
    templates.require_price_items(creation["lines"])
    return add_record(BudgetTemplate(**creation))


@blueprint.get("/budget-templates/<uuid:template_id>")
@blueprint.response(200, schemas.BudgetTemplateSchema)
def get_budget_template(template_id: UUID) -> BudgetTemplate:
    return get_record(BudgetTemplate, template_id)


@blueprint.patch("/budget-templates/<uuid:template_id>")
@blueprint.arguments(schemas.BudgetTemplateUpdateSchema)
@blueprint.response(200, schemas.BudgetTemplateSchema)
def update_budget_template(update: dict[str, Any], template_id: UUID) -> BudgetTemplate:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    lock_price_list()
    templates.require_price_items(update.get("lines", []))
    return templates.update_template(
        BudgetTemplate, template_id, update, schemas.BudgetTemplateSchema
    )


@blueprint.delete("/budget-templates/<uuid:template_id>")
@blueprint.response(204)
def delete_budget_template(template_id: UUID) -> None:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    delete_record(lock_record(BudgetTemplate, template_id))
