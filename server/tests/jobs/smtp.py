"""An SMTP relay on a free loopback port, and an app that sends through it."""

from contextlib import contextmanager
from dataclasses import replace
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from mortise import create_app
from mortise.core.extensions import db
from mortise.core.settings import MailSettings
from tests.support.processes import TIMEOUT_SECONDS, find_free_port


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.is_accepting = True

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.is_accepting:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_inbox(**smtp_options):
    inbox = SmtpInbox()
    controller = Controller(
        inbox, "127.0.0.1", inbox.port, ready_timeout=TIMEOUT_SECONDS, **smtp_options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def create_mail_settings(inbox):
    return MailSettings(
        server="127.0.0.1",
        port=inbox.port,
        use_tls=False,
        username=None,
        password=None,
        default_sender="mortise@example.com",
    )


@contextmanager
def run_mail_app(settings, mail_settings):
    app = create_app(replace(settings, mail=mail_settings))
    try:
        yield app
    finally:
        with app.app_context():
            db.engine.dispose()
