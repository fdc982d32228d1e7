from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, PageQuery, PageQuerySchema, create_page_schema
from mortise.core.records import lock_record
from mortise.models.companies import Invite, Role
from mortise.staff import invites, queries
from mortise.staff.schemas import InviteCreationSchema, InviteSchema

blueprint = Blueprint("invites", __name__)


@blueprint.get("/invites")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(InviteSchema))
def list_invites(query: PageQuery) -> Page[Invite]:
    """List the invites that are neither used nor expired."""
    require_company_action(CompanyAction.MANAGE_STAFF)
    return queries.list_redeemable_invites(query)


@blueprint.post("/invites")
@blueprint.arguments(InviteCreationSchema, as_kwargs=True)
@blueprint.response(201, InviteSchema)
def create_invite(id: UUID, roles: list[Role]) -> Invite:
    require_company_action(CompanyAction.MANAGE_STAFF)
    return invites.create_invite(id, roles)


@blueprint.delete("/invites/<uuid:invite_id>")
@blueprint.response(204)
def revoke_invite(invite_id: UUID) -> None:
    require_company_action(CompanyAction.MANAGE_STAFF)
    invites.revoke_invite(lock_record(Invite, invite_id))
