"""Binds the channels that deliver notifications to the app."""

from flask import Flask
from flask_mail import Mail

from mortise.core.extensions import socketio
from mortise.core.settings import MailSettings, Settings
from mortise.live.changes import track_changes
from mortise.live.server import set_up_socket_server
from mortise.notifications.socket_authentication import authenticate_socket


def set_up_notifications(app: Flask) -> None:
    settings: Settings = app.config["SETTINGS"]
    set_up_socket_server(app, settings)
    socketio.on_event("connect", authenticate_socket)
    track_changes()
    if settings.mail:
        _set_up_mail(app, settings.mail)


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
