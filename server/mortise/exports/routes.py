from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.exports import service
from mortise.media.schemas import MediaFileSchema
from mortise.models.media import Media

blueprint = Blueprint("exports", __name__)


@blueprint.post("/exports/price-list")
@blueprint.response(201, MediaFileSchema)
def export_price_list() -> Media:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    return service.export_price_list(get_current_user().company)


@blueprint.post("/exports/company")
@blueprint.response(201, MediaFileSchema)
def export_company_records() -> Media:
    """Export one sheet for each kind of record, and add the export to the company's history."""
    require_company_action(CompanyAction.MANAGE_COMPANY)
    return service.export_company_records(get_current_user().company)
