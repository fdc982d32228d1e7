from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access, exempt_routes
from tests.staff.factories import InviteFactory
from tests.support.api import read_body
from tests.support.factories import UserFactory

# It succeeds only in a company with one member, so tests/staff/test_company_deletion.py covers it.
exempt_routes("DELETE /company")


def create_user(team, **values):
    return team.create(UserFactory, roles=["sales"], **values)


@define_access("GET /users", EVERYONE, has_ids=False)
def list_users(team, project, member):
    return Request()


@define_access("GET /users/<user_id>", EVERYONE)
@define_access("GET /users/<user_id>/assignments", {"admin"})
def get_user(team, project, member):
    return Request({"user_id": team.owner.id})


@define_access("PATCH /users/<user_id>", {"admin"})
def update_user(team, project, member):
    user = create_user(team)
    body = {"updatedAt": user.updated_at.isoformat(), "displayName": "Li Na"}
    return Request({"user_id": user.id}, json=body)


@define_access("POST /users/<user_id>/deactivate", {"admin"})
@define_access("POST /users/<user_id>/reassign", {"admin"})
def replace_user(team, project, member):
    return Request({"user_id": create_user(team).id}, json={"ownerId": team.sales.id})


@define_access("POST /users/<user_id>/reactivate", {"admin"})
def reactivate_user(team, project, member):
    return Request({"user_id": create_user(team, active=False).id})


@define_access("GET /invites", {"admin"}, has_ids=False)
@define_access("GET /company/deletability", {"admin"}, has_ids=False)
def read_as_admin(team, project, member):
    return Request()


@define_access("POST /invites", {"admin"}, has_ids=False)
def create_invite(team, project, member):
    return Request(json={"id": uuid4(), "roles": ["sales"]})


@define_access("DELETE /invites/<invite_id>", {"admin"})
def revoke_invite(team, project, member):
    return Request({"invite_id": team.create(InviteFactory).id})


@define_access("PATCH /company", {"admin"}, has_ids=False)
def update_company(team, project, member):
    company = read_body(member.get("/me"))["membership"]["company"]
    return Request(json={"updatedAt": company["updatedAt"], "name": "Qinghe Decor"})
