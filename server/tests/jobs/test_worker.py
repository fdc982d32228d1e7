"""The jobs in a real Celery worker, with Redis as the broker."""

import subprocess
import sys
from datetime import UTC, datetime

import pytest
import redis

from dev.server_process import SERVER_DIRECTORY
from mortise.jobs.scheduler import create_celery_app
from tests.notifications.factories import list_texts
from tests.support.api import read_body
from tests.support.factories import update_record
from tests.support.processes import create_environment, wait_until


@pytest.fixture
def celery_app(app, settings, smtp_inbox):
    environment = create_environment(
        settings,
        MAIL_SERVER="127.0.0.1",
        MAIL_PORT=str(smtp_inbox.port),
        MAIL_USE_TLS="false",
        MAIL_DEFAULT_SENDER="mortise@example.com",
    )
    arguments = ["--app=mortise.worker:celery_app", "--quiet", "worker", "--pool=solo"]
    worker = subprocess.Popen(
        [sys.executable, "-m", "celery", *arguments], cwd=SERVER_DIRECTORY, env=environment
    )
    yield create_celery_app(app)
    worker.kill()
    worker.wait()
    client = redis.Redis.from_url(settings.redis_url)
    for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
        client.delete(key)


def find_time_zone_at_noon():
    """The worker has the real clock. The sign of an `Etc/GMT` name is the reverse of its offset."""
    return f"Etc/GMT{datetime.now(UTC).hour - 12:+d}"


def test_scheduled_jobs_send_the_reminder_and_its_digest(team, celery_app, smtp_inbox):
    update_record(team.company, time_zone=find_time_zone_at_noon())
    team.create_customer(name="Wang Lei", next_follow_up_at=datetime.now(UTC))
    read_body(team.owner.patch("/notification-settings/digest", {"email": "li@example.com"}))

    for entry in celery_app.conf.beat_schedule.values():
        celery_app.send_task(entry["task"])

    [digest] = wait_until(
        lambda: [message for message in smtp_inbox.messages if message["To"] == "li@example.com"]
    )
    assert list_texts(team.owner) == ["Follow-up due: Wang Lei"]
    assert "- Follow-up due: Wang Lei" in digest.get_content()
