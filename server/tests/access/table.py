"""The access table. Each module in `rows` registers its routes with `define_access`."""

from collections.abc import Callable
from dataclasses import dataclass, field

EVERYONE = frozenset(
    {
        "admin",
        "owner",
        "project_designer",
        "project_manager",
        "sales",
        "designer",
        "reviewer",
        "pm",
        "inspector",
    }
)


@dataclass
class Request:
    path_values: dict = field(default_factory=dict)
    query: dict | None = None
    json: dict | list | None = None
    data: dict | None = None


@dataclass
class AccessRow:
    allowed_members: frozenset
    has_ids: bool
    create_request: Callable


ROWS = {}
EXEMPT_ROUTES = set()


def define_access(route, allowed_members, *, has_ids=True):
    """Register `create_request(team, project, member)`, which returns a valid `Request`.

    `route` is the method and the Flask rule without converters: `GET /customers/<customer_id>`.
    `project` is new for each call, and `member` is the one who will send the request.
    `has_ids=False` marks a request that names no record, so another company gets no 404.
    """

    def register(create_request):
        ROWS[route] = AccessRow(frozenset(allowed_members), has_ids, create_request)
        return create_request

    return register


def exempt_routes(*routes):
    """Register routes that need no company membership. They have their own tests."""
    EXEMPT_ROUTES.update(routes)
