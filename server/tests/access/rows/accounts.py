from tests.access.table import EVERYONE, Request, define_access, exempt_routes

exempt_routes(
    "GET /health",
    "POST /auth/request-code",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /companies",
    "POST /invites/redeem",
)


@define_access("GET /me", EVERYONE, has_ids=False)
def get_me(team, project, member):
    return Request()
