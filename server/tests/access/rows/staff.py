from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access


@define_access("GET /users", EVERYONE, has_ids=False)
def list_users(team, project, member):
    return Request()


@define_access("POST /invites", {"admin"}, has_ids=False)
def create_invite(team, project, member):
    return Request(json={"id": uuid4(), "roles": ["sales"]})
