"""Sessions and their rotating tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select

from mortise.core.clock import get_current_time
from mortise.core.errors import UnauthorizedError
from mortise.core.extensions import db
from mortise.core.records import add_record
from mortise.live.connections import close_session_sockets
from mortise.models.accounts import Account, AuthSession

REFRESH_TOKEN_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class Tokens:
    access_token: str
    refresh_token: str


def get_or_create_account(phone: str) -> Account:
    account = db.session.scalar(select(Account).where(Account.phone == phone))
    return account or add_record(Account(phone=phone))


def start_session(account_id: UUID) -> Tokens:
    expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return _issue_tokens(add_record(AuthSession(account_id=account_id, expires_at=expires_at)))


def refresh_session(session_id: UUID, generation: int) -> Tokens:
    """Rotate the tokens. A refresh can be repeated until its successor is first used."""
    session = db.session.get(AuthSession, session_id, with_for_update=True)
    if session is None:
        raise UnauthorizedError("The session has ended.")
    if generation < session.used_generation:
        end_session(session_id)
        db.session.commit()
        raise UnauthorizedError("The refresh token was reused, so its session is revoked.")
    session.used_generation = generation
    session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return _issue_tokens(session)


def end_session(session_id: UUID) -> None:
    close_session_sockets(session_id)
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def end_account_sessions(account_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.account_id == account_id))


def _issue_tokens(session: AuthSession) -> Tokens:
    subject = str(session.account_id)
    claims = {"sid": str(session.id)}
    return Tokens(
        access_token=create_access_token(subject, additional_claims=claims),
        refresh_token=create_refresh_token(
            subject, additional_claims={**claims, "generation": session.used_generation + 1}
        ),
    )
