from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from mortise import create_app
from mortise.core.company_scope import set_company_scope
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


@pytest.fixture
def smtp_inbox():
    inbox = SmtpInbox()
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def mail_app(settings, smtp_inbox):
    mail = MailSettings(
        server="127.0.0.1",
        port=smtp_inbox.port,
        use_tls=False,
        username=None,
        password=None,
        default_sender="mortise@example.com",
    )
    app = create_app(replace(settings, mail=mail))
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def run_job(team):
    """Run a job for the test's company only, because other tests share the database."""

    def run_company_job(job, app=team.app):
        with app.app_context():
            set_company_scope(team.company.id)
            job(team.company)
            db.session.commit()

    return run_company_job
