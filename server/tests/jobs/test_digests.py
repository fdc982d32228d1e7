from datetime import UTC, datetime, timedelta

import pytest

from mortise.jobs.digests import send_digests
from tests.notifications.factories import create_notification
from tests.support.api import ApiClient, read_body
from tests.support.factories import update_record

# 08:30 in Asia/Shanghai.
NOW = datetime(2030, 3, 10, 0, 30, tzinfo=UTC)


@pytest.fixture
def subscriber(team, time_machine):
    time_machine.move_to(NOW, tick=False)
    body = {"email": "zhao@example.com"}
    read_body(
        team.designer.patch(
            "/notification-settings/digest", body, headers={"Accept-Language": "zh"}
        )
    )
    create_notification(team.designer)
    return team.designer


@pytest.fixture
def send_due_digests(run_job, mail_app, smtp_inbox, subscriber):
    def run_digest_job():
        run_job(send_digests, mail_app)
        return smtp_inbox.messages

    return run_digest_job


def test_setting_is_available_with_a_relay(team, mail_app):
    settings = read_body(ApiClient(mail_app, team.sales.token).get("/notification-settings"))

    assert settings["isDigestAvailable"] is True


def test_digest_lists_unread_notifications_as_plain_text(subscriber, send_due_digests):
    create_notification(subscriber, subject="Lakeview", read=True)

    [message] = send_due_digests()

    assert (message["To"], message.get_content_type()) == ("zhao@example.com", "text/plain")
    assert message.get_content().splitlines()[:2] == ["- 设计方案被驳回：Riverside · v2", ""]


def test_digest_is_sent_once_a_day(subscriber, send_due_digests, time_machine):
    send_due_digests()
    time_machine.shift(timedelta(hours=1))
    create_notification(subscriber)

    assert len(send_due_digests()) == 1


def test_day_without_new_notifications_has_no_digest(send_due_digests, time_machine):
    send_due_digests()
    time_machine.shift(timedelta(days=1))

    assert len(send_due_digests()) == 1


def test_digest_waits_for_the_morning(send_due_digests, time_machine):
    time_machine.shift(timedelta(minutes=-1))

    assert send_due_digests() == []


def test_deactivated_user_gets_no_digest(subscriber, send_due_digests):
    update_record(subscriber.user, active=False)

    assert send_due_digests() == []


def test_refused_digest_is_sent_by_the_next_run(send_due_digests, smtp_inbox):
    smtp_inbox.is_accepting = False
    send_due_digests()
    smtp_inbox.is_accepting = True

    assert len(send_due_digests()) == 1


def test_line_break_in_the_company_name_adds_no_header(team, send_due_digests):
    update_record(team.company, name="Decor\r\nBcc: wang@example.com")

    [message] = send_due_digests()

    assert message["Subject"] == "Decor Bcc: wang@example.com：2030-03-10 每日摘要"
