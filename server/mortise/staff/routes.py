from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, PageQuery, PageQuerySchema, create_page_schema, fetch_page
from mortise.models.companies import Invite, Role, User
from mortise.staff import invites
from mortise.staff.schemas import InviteCreationSchema, InviteSchema, UserSchema

blueprint = Blueprint("staff", __name__)


@blueprint.get("/users")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(UserSchema))
def list_users(query: PageQuery) -> Page[User]:
    return fetch_page(select(User), query, [User.created_at, User.id], is_descending=False)


@blueprint.post("/invites")
@blueprint.arguments(InviteCreationSchema, as_kwargs=True)
@blueprint.response(201, InviteSchema)
def create_invite(id: UUID, roles: list[Role]) -> Invite:
    require_company_action(CompanyAction.MANAGE_STAFF)
    return invites.create_invite(id, roles)
