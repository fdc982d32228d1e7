import pytest

from mortise.core.company_scope import set_company_scope
from mortise.core.extensions import db
from tests.jobs.smtp import create_mail_settings, run_mail_app, run_smtp_inbox


@pytest.fixture
def smtp_inbox():
    with run_smtp_inbox() as inbox:
        yield inbox


@pytest.fixture
def mail_app(settings, smtp_inbox):
    with run_mail_app(settings, create_mail_settings(smtp_inbox)) as app:
        yield app


@pytest.fixture
def run_job(team):
    """Run a job for the test's company only, because other tests share the database."""

    def run_company_job(job, app=team.app):
        with app.app_context():
            set_company_scope(team.company.id)
            job(team.company)
            db.session.commit()

    return run_company_job
