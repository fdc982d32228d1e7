from typing import NotRequired
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, PageQuery, create_page_schema, fetch_page
from mortise.models.companies import Invite, Role, User
from mortise.staff import invites
from mortise.staff.schemas import InviteCreationSchema, InviteSchema, UserQuerySchema, UserSchema


class UserQuery(PageQuery):
    role: NotRequired[Role]
    active: NotRequired[bool]


blueprint = Blueprint("staff", __name__)


@blueprint.get("/users")
@blueprint.arguments(UserQuerySchema, location="query")
@blueprint.response(200, create_page_schema(UserSchema))
def list_users(query: UserQuery) -> Page[User]:
    statement = select(User)
    if "role" in query:
        statement = statement.where(User.roles.contains([query["role"]]))
    if "active" in query:
        statement = statement.where(User.active == query["active"])
    return fetch_page(statement, query, [User.created_at, User.id], is_descending=False)


@blueprint.post("/invites")
@blueprint.arguments(InviteCreationSchema, as_kwargs=True)
@blueprint.response(201, InviteSchema)
def create_invite(id: UUID, roles: list[Role]) -> Invite:
    require_company_action(CompanyAction.MANAGE_STAFF)
    return invites.create_invite(id, roles)
