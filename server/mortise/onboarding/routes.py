from flask_smorest import Blueprint

from mortise.accounts.authentication import allow_without_company, get_current_account_id
from mortise.accounts.policy import get_company_actions, get_tabs
from mortise.core.localization import get_request_language
from mortise.models.companies import Role, User, find_current_user
from mortise.onboarding import service
from mortise.onboarding.schemas import (
    CompanyCreationSchema,
    InviteRedemptionSchema,
    MembershipSchema,
    MeSchema,
)

blueprint = Blueprint("onboarding", __name__)


@blueprint.get("/me")
@allow_without_company
@blueprint.response(200, MeSchema)
def get_me() -> dict[str, object]:
    user = find_current_user()
    return {"membership": _describe_membership(user) if user else None}


@blueprint.post("/companies")
@allow_without_company
@blueprint.arguments(CompanyCreationSchema, as_kwargs=True)
@blueprint.response(201, MembershipSchema)
def create_company(name: str, display_name: str, roles: list[Role]) -> dict[str, object]:
    """Create a company. Its starter data is in the request's Accept-Language."""
    account_id = get_current_account_id()
    founder = service.create_company(account_id, name, display_name, roles, get_request_language())
    return _describe_membership(founder)


@blueprint.post("/invites/redeem")
@allow_without_company
@blueprint.arguments(InviteRedemptionSchema, as_kwargs=True)
@blueprint.response(201, MembershipSchema)
def redeem_invite(code: str, display_name: str) -> dict[str, object]:
    return _describe_membership(service.redeem_invite(get_current_account_id(), code, display_name))


def _describe_membership(user: User) -> dict[str, object]:
    return {
        "user": user,
        "company": user.company,
        "tabs": get_tabs(user),
        "allowed_actions": get_company_actions(user),
    }
