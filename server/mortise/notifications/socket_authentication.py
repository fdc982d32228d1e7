"""Accepts a socket whose handshake has the access token of an active user."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from flask import request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from mortise.accounts.authentication import load_session
from mortise.core.errors import UnauthorizedError
from mortise.live.connections import open_socket
from mortise.models.sockets import SocketConnection


def authenticate_socket(handshake: object) -> bool:
    """Handle the `connect` event, whose payload is `{token}`. False refuses the socket."""
    try:
        claims = _read_access_token_claims(handshake)
        session_id = UUID(claims["sid"])
        _, user = load_session(session_id)
    except (UnauthorizedError, JWTExtendedException, PyJWTError):
        return False
    if user is None:
        return False
    connection = SocketConnection(
        id=request.sid,  # type: ignore[attr-defined]
        user_id=user.id,
        session_id=session_id,
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
    open_socket(connection, user.company_id)
    return True


def _read_access_token_claims(handshake: object) -> dict[str, Any]:
    token = handshake.get("token") if isinstance(handshake, dict) else None
    if not isinstance(token, str):
        raise UnauthorizedError("The handshake has no token.")
    claims = decode_token(token)
    if claims["type"] != "access":
        raise UnauthorizedError(f"The token has type={claims['type']}, not access.")
    return claims
