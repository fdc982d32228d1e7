"""Each test makes its own company, so tests share one migrated database without cleaning it."""

import os
import secrets

import flask_migrate
import pytest

from mortise import create_app
from mortise.core.extensions import db
from mortise.core.settings import Settings
from tests.support import factories
from tests.support.api import RecordingCodeSender
from tests.support.databases import create_throwaway_database
from tests.support.team import Team


@pytest.fixture(scope="session")
def database_url():
    with create_throwaway_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        media_directory=tmp_path_factory.mktemp("media"),
        redis_url=os.environ.get("REDIS_URL", Settings.redis_url),
        redis_key_prefix=f"mortise-test-{secrets.token_hex(6)}",
    )


@pytest.fixture(scope="session")
def code_sender():
    return RecordingCodeSender()


@pytest.fixture(scope="session")
def app(settings, code_sender):
    app = create_app(settings, code_sender)
    app.testing = True
    with app.app_context():
        flask_migrate.upgrade()
        factories.session.configure(bind=db.engine)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def team(app):
    """A company whose members are created on first use."""
    yield Team(app)
    factories.session.remove()


@pytest.fixture
def other_team(app, team):
    return Team(app)
