"""The Socket.IO server of an app, joined to the other server processes through Redis."""

import logging
from typing import Any

from flask import Flask, current_app
from socketio import RedisManager  # type: ignore[import-untyped]

from mortise.core.extensions import socketio
from mortise.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2
# A client sends only its handshake.
MAX_MESSAGE_BYTES = 4096


def set_up_socket_server(app: Flask, settings: Settings) -> None:
    client_manager = RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:live",
        logger=logging.getLogger("mortise.live"),
        redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_keepalive": True},
    )
    socketio.init_app(  # type: ignore[call-arg]
        app,
        client_manager=client_manager,
        async_mode="gevent",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # No cookie authenticates a socket, so another origin gains nothing.
        cors_allowed_origins="*",
    )
    app.extensions["socket_server"] = client_manager.server


def get_socket_server() -> Any:
    """Return the current app's `socketio.Server`, which has no type annotations."""
    return current_app.extensions["socket_server"]
