"""Sends mail through the company's SMTP relay."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 20


class _RelayConnection(Connection):
    """Adds a timeout and certificate verification, which Flask-Mail has no setting for."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_mail(message: Message) -> None:
    """Raise `OSError`, which includes `SMTPException`, if the relay does not accept `message`."""
    with _RelayConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
