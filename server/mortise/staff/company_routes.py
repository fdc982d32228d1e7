from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.records import lock_record, require_fresh_record
from mortise.models.companies import Company
from mortise.staff import companies
from mortise.staff.schemas import CompanyDeletabilitySchema, CompanySchema, CompanyUpdateSchema

blueprint = Blueprint("company", __name__)


@blueprint.patch("/company")
@blueprint.arguments(CompanyUpdateSchema)
@blueprint.response(200, CompanySchema)
def update_company(update: companies.CompanyUpdate) -> Company:
    require_company_action(CompanyAction.MANAGE_COMPANY)
    company = lock_record(Company, get_current_user().company_id)
    require_fresh_record(company, update["updated_at"], CompanySchema)
    companies.update_company(company, update)
    return company


@blueprint.get("/company/deletability")
@blueprint.response(200, CompanyDeletabilitySchema)
def get_deletability() -> dict[str, bool]:
    require_company_action(CompanyAction.MANAGE_COMPANY)
    return {"is_deletable": companies.can_delete_company(get_current_user())}


@blueprint.delete("/company")
@blueprint.response(204)
def delete_company() -> None:
    """Delete a company that has no customers and no other active member."""
    require_company_action(CompanyAction.MANAGE_COMPANY)
    companies.delete_company(get_current_user())
