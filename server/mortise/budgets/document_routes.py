from uuid import UUID

from flask_smorest import Blueprint

from mortise.budgets import schemas
from mortise.budgets.documents.quotation_pdf import store_quotation_pdf
from mortise.budgets.documents.quotation_workbook import store_quotation_workbook
from mortise.budgets.documents.take_off_pdf import store_take_off_pdf
from mortise.budgets.queries import get_budget_with_lines
from mortise.budgets.take_off import TakeOffItem, calculate_take_off
from mortise.media.schemas import MediaFileSchema
from mortise.models.media import Media

blueprint = Blueprint("budget_documents", __name__)


@blueprint.post("/budgets/<uuid:budget_id>/quotation")
@blueprint.arguments(schemas.QuotationRequestSchema, as_kwargs=True)
@blueprint.response(201, MediaFileSchema)
def create_quotation(budget_id: UUID, file_format: schemas.QuotationFormat) -> Media:
    budget = get_budget_with_lines(budget_id)
    if file_format == schemas.QuotationFormat.XLSX:
        return store_quotation_workbook(budget)
    return store_quotation_pdf(budget)


@blueprint.get("/budgets/<uuid:budget_id>/take-off")
@blueprint.response(200, schemas.TakeOffSchema)
def get_take_off(budget_id: UUID) -> dict[str, list[TakeOffItem]]:
    return {"items": calculate_take_off(get_budget_with_lines(budget_id).lines)}


@blueprint.post("/budgets/<uuid:budget_id>/take-off-sheet")
@blueprint.response(201, MediaFileSchema)
def create_take_off_sheet(budget_id: UUID) -> Media:
    return store_take_off_pdf(get_budget_with_lines(budget_id))
