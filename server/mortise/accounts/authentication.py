"""Authenticates every request. A route requires a company member unless it opts out."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any, TypeVar
from uuid import UUID

from flask import Response, current_app, g, request
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import joinedload

from mortise.core.clock import get_current_time
from mortise.core.company_scope import set_company_scope
from mortise.core.errors import ForbiddenError, UnauthorizedError
from mortise.core.extensions import db, get_settings
from mortise.core.idempotency import claim_idempotency_key
from mortise.models.accounts import AuthSession
from mortise.models.companies import User, find_current_user

MAX_CACHED_TOKENS = 1024
INVALID_TOKEN_MESSAGE = "The bearer token is missing, invalid or expired."

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

_SESSION_USER_STATEMENT = (
    select(AuthSession.account_id, User)
    .outerjoin(User, and_(User.auth_subject == AuthSession.account_id, User.active))
    .where(AuthSession.id == bindparam("session_id"))
    .options(joinedload(User.company))
    .execution_options(all_companies=True)
)


def allow_anonymous(view: ViewT) -> ViewT:
    """Place directly under the route decorator."""
    view.allows_anonymous = True  # type: ignore[attr-defined]
    return view


def allow_without_company(view: ViewT) -> ViewT:
    """Place directly under the route decorator."""
    view.allows_without_company = True  # type: ignore[attr-defined]
    return view


def authenticate_request() -> Response | None:
    """Set the current user and company scope. Return a stored response for a replayed write."""
    view = current_app.view_functions.get(request.endpoint or "")
    if view is None or request.method == "OPTIONS" or hasattr(view, "allows_anonymous"):
        return None
    g.session_id = _read_session_id()
    g.account_id, user = load_session(g.session_id)
    if user:
        set_current_user(user)
    if hasattr(view, "allows_without_company"):
        return None
    if user is None:
        raise ForbiddenError("company_required", "The account is not a member of a company.")
    return claim_idempotency_key(user.id)


def _read_session_id() -> UUID:
    header = request.headers.get("Authorization")
    session_id, expiry_timestamp = _verify_access_token(header, get_settings().secret_key)
    if expiry_timestamp <= get_current_time().timestamp():
        raise UnauthorizedError(INVALID_TOKEN_MESSAGE)
    return session_id


@lru_cache(MAX_CACHED_TOKENS)
def _verify_access_token(_header: str | None, _secret_key: str) -> tuple[UUID, int]:
    """Verify the request's token. The parameters are the cache key; a failure is not cached.

    Only the signature check is saved: each request still reads its session and user.
    """
    claims = read_token_claims()
    return UUID(claims["sid"]), claims["exp"]


def read_token_claims(*, is_refresh_token: bool = False) -> dict[str, Any]:
    try:
        verify_jwt_in_request(refresh=is_refresh_token)
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError(INVALID_TOKEN_MESSAGE) from error
    return get_jwt()


def load_session(session_id: UUID) -> tuple[UUID, User | None]:
    """Return the session's account id and that account's active user, if it has one."""
    row = db.session.execute(_SESSION_USER_STATEMENT, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError("The session has ended.")
    account_id, user = row
    return account_id, user


def set_current_user(user: User) -> None:
    g.user = user
    g.user_id = user.id
    set_company_scope(user.company_id)


def get_current_user() -> User:
    user = find_current_user()
    if user is None:
        raise RuntimeError("get_current_user requires an earlier call of set_current_user.")
    return user


def get_current_account_id() -> UUID:
    account_id: UUID = g.account_id
    return account_id
