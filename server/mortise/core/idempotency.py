"""Replays the stored response of a write that carries a known `Idempotency-Key`."""

import hashlib
from datetime import datetime
from uuid import UUID

from flask import Response, g, request
from sqlalchemy import ForeignKey, bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.clock import get_current_time
from mortise.core.database import Base
from mortise.core.errors import ConflictError, InvalidInputError
from mortise.core.extensions import db

MAX_KEY_LENGTH = 100


class IdempotencyKey(Base):
    __tablename__ = "idempotency_key"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    path: Mapped[str]
    request_hash: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(index=True)
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    record_id: Mapped[UUID | None]
    """The `id` in the response, if it has one."""


_CLAIM_STATEMENT = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)
_STORE_STATEMENT = update(IdempotencyKey).where(
    IdempotencyKey.user_id == bindparam("claimed_user_id"),
    IdempotencyKey.key == bindparam("claimed_key"),
)


def claim_idempotency_key(user_id: UUID) -> Response | None:
    """Reserve the request's key in this transaction, or return the response stored under it.

    The insert waits for a concurrent request with the same key to commit or roll back.
    Multipart uploads are not buffered for hashing; they are idempotent by their own `id`.
    """
    key = request.headers.get("Idempotency-Key")
    if not key or request.method == "GET" or request.mimetype == "multipart/form-data":
        return None
    if len(key) > MAX_KEY_LENGTH or not (key.isascii() and key.isprintable()):
        message = f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable ASCII characters."
        raise InvalidInputError("invalid_input", message)

    request_line = f"{request.method} {request.full_path}\n".encode()
    request_hash = hashlib.sha256(request_line + request.get_data()).digest()
    claimed_key = db.session.connection().scalar(
        _CLAIM_STATEMENT,
        {
            "user_id": user_id,
            "key": key,
            "path": request.path,
            "request_hash": request_hash,
            "created_at": get_current_time(),
        },
    )
    if claimed_key:
        g.claimed_idempotency_key = (user_id, key)
        return None

    stored = db.session.get_one(IdempotencyKey, (user_id, key))
    if stored.request_hash != request_hash:
        message = f"Idempotency-Key={key} was already used for a different request."
        raise ConflictError("idempotency_key_reused", message)
    return Response(stored.response_body, stored.response_status, mimetype="application/json")


def store_idempotent_response(response: Response) -> None:
    if "claimed_idempotency_key" not in g:
        return
    user_id, key = g.claimed_idempotency_key
    body = response.get_json(silent=True)
    record_id = body.get("id") if isinstance(body, dict) else None
    db.session.connection().execute(
        _STORE_STATEMENT,
        {
            "claimed_user_id": user_id,
            "claimed_key": key,
            "response_status": response.status_code,
            "response_body": response.get_data(),
            "record_id": record_id and UUID(record_id),
        },
    )
