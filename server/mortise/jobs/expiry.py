"""Deletes what has expired, in every company."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, or_

from mortise.core.clock import get_current_time
from mortise.core.extensions import db
from mortise.core.idempotency import IdempotencyKey
from mortise.core.rate_limits import RateLimitCounter
from mortise.media.service import delete_expired_media
from mortise.models.accounts import AuthSession, SignInCode
from mortise.models.companies import Invite
from mortise.models.customers import FollowUp
from mortise.models.imports import PendingImport
from mortise.models.inspections import Inspection
from mortise.models.measurements import Measurement
from mortise.models.sockets import SocketConnection
from mortise.models.stages import SiteLog

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)
PENDING_IMPORT_LIFETIME = timedelta(days=1)
QUEUED_MODELS = (Measurement, FollowUp, Inspection, SiteLog)


def delete_expired_records() -> None:
    now = get_current_time()
    statements = [
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(Invite).where(Invite.expires_at <= now),
        delete(SocketConnection).where(SocketConnection.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(PendingImport).where(PendingImport.created_at <= now - PENDING_IMPORT_LIFETIME),
        delete(IdempotencyKey).where(_match_expired_idempotency_keys(now)),
    ]
    for statement in statements:
        db.session.execute(
            statement, execution_options={"all_companies": True, "synchronize_session": False}
        )
        db.session.commit()
    delete_expired_media()


def _match_expired_idempotency_keys(now: datetime) -> ColumnElement[bool]:
    """A phone can replay a queued write at any time, so its key lasts as long as its record."""
    has_queued_record = or_(
        *(exists().where(model.id == IdempotencyKey.record_id) for model in QUEUED_MODELS)
    )
    return and_(IdempotencyKey.created_at <= now - IDEMPOTENCY_KEY_LIFETIME, ~has_queued_record)
