from typing import NotRequired

from sqlalchemy import select

from mortise.core.clock import get_current_time
from mortise.core.pagination import Page, PageQuery, SearchQuery, fetch_page
from mortise.models.companies import Invite, Role, User


class UserQuery(SearchQuery):
    role: NotRequired[Role]
    active: NotRequired[bool]


def list_users(query: UserQuery) -> Page[User]:
    statement = select(User)
    if "role" in query:
        statement = statement.where(User.roles.contains([query["role"]]))
    if "active" in query:
        statement = statement.where(User.active == query["active"])
    if search_text := query.get("search_text"):
        statement = statement.where(
            User.display_name.icontains(search_text, autoescape=True)
            | User.phone.contains(search_text, autoescape=True)
        )
    return fetch_page(statement, query, [User.created_at, User.id], is_descending=False)


def list_redeemable_invites(query: PageQuery) -> Page[Invite]:
    statement = select(Invite).where(
        Invite.used_by.is_(None), Invite.expires_at > get_current_time()
    )
    return fetch_page(statement, query, [Invite.created_at, Invite.id])
