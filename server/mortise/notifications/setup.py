"""Binds the channels that deliver notifications to the app."""

import logging

from flask import Flask
from flask_mail import Mail
from socketio import RedisManager

from mortise.core.extensions import socketio
from mortise.core.settings import MailSettings, Settings
from mortise.live.changes import track_changes
from mortise.notifications.socket_authentication import authenticate_socket

REDIS_CONNECT_TIMEOUT_SECONDS = 2
# A client sends only its handshake.
MAX_SOCKET_MESSAGE_BYTES = 4096


def set_up_notifications(app: Flask) -> None:
    settings: Settings = app.config["SETTINGS"]
    _set_up_sockets(app, settings)
    if settings.mail:
        _set_up_mail(app, settings.mail)


def _set_up_sockets(app: Flask, settings: Settings) -> None:
    client_manager = RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:live",
        logger=logging.getLogger("mortise.live"),
        redis_options={
            "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
    )
    socketio.init_app(  # type: ignore[call-arg]
        app,
        client_manager=client_manager,
        async_mode="gevent",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # No cookie authenticates a socket, so another origin gains nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", authenticate_socket)
    track_changes()


def _set_up_mail(app: Flask, mail: MailSettings) -> None:
    app.config.update(
        MAIL_SERVER=mail.server,
        MAIL_PORT=mail.port,
        MAIL_USE_TLS=mail.use_tls,
        MAIL_USERNAME=mail.username,
        MAIL_PASSWORD=mail.password,
        MAIL_DEFAULT_SENDER=mail.default_sender,
    )
    Mail(app)
