"""The opt-in daily email that lists a user's unread notifications."""

from collections.abc import Sequence
from datetime import time

from flask import current_app
from flask_mail import Message
from sqlalchemy import select

from mortise.core.clock import get_current_time, get_start_of_day
from mortise.core.extensions import db, get_settings
from mortise.core.labels import Label
from mortise.core.localization import Language
from mortise.jobs.companies import get_local_time
from mortise.jobs.mail import send_mail
from mortise.models.companies import Company, User
from mortise.models.notifications import Notification, NotificationSettings
from mortise.notifications.texts import format_text

# After the daily reminders, so that it includes them.
DIGEST_TIME = time(8, 30)
MAX_LISTED_COUNT = 50

SUBJECT = Label("{company}: your summary for {date}", "{company}：{date} 每日摘要")
REMAINDER = Label("More are waiting in the app.", "更多通知请在应用中查看。")
FOOTER = Label(
    "To stop these emails, open Mortise and go to Me > Notification settings.",
    "如需退订，请打开榫卯，进入“我的 > 通知设置”。",
)


def send_digests(company: Company) -> None:
    if get_settings().mail is None or get_local_time(company).time() < DIGEST_TIME:
        return
    start_of_today = get_start_of_day(company.today, company.time_zone)
    sent_at = NotificationSettings.digest_sent_at
    due_settings = (
        select(NotificationSettings)
        .join(NotificationSettings.user)
        .where(
            User.active,
            NotificationSettings.digest_email.is_not(None),
            sent_at.is_(None) | (sent_at < start_of_today),
        )
    )
    for settings_id in db.session.scalars(
        due_settings.with_only_columns(NotificationSettings.id)
    ).all():
        # The lock and the repeated condition keep a concurrent run from sending a second copy.
        settings = db.session.scalar(
            due_settings.where(NotificationSettings.id == settings_id).with_for_update(
                of=NotificationSettings, skip_locked=True
            )
        )
        if settings:
            _send_digest(company, settings)
        db.session.commit()


def _send_digest(company: Company, settings: NotificationSettings) -> None:
    """After a failure `digest_sent_at` is unchanged, so the next run tries again."""
    now = get_current_time()
    notifications = _list_new_notifications(settings)
    if settings.digest_email and notifications:
        language = settings.digest_language
        subject = SUBJECT.format(company=company.name, date=company.today.isoformat())
        message = Message(
            subject=_join_lines(subject.translate(language)),
            recipients=[settings.digest_email],
            body=_format_body(notifications, language),
        )
        try:
            send_mail(message)
        except OSError as error:
            current_app.logger.error(
                "The digest for user_id=%s failed with %s.", settings.user_id, type(error).__name__
            )
            return
    settings.digest_sent_at = now


def _list_new_notifications(settings: NotificationSettings) -> Sequence[Notification]:
    statement = select(Notification).where(
        Notification.user_id == settings.user_id, ~Notification.read
    )
    if settings.digest_sent_at:
        statement = statement.where(Notification.created_at > settings.digest_sent_at)
    return db.session.scalars(
        statement.order_by(Notification.created_at.desc()).limit(MAX_LISTED_COUNT + 1)
    ).all()


def _format_body(notifications: Sequence[Notification], language: Language) -> str:
    lines = [
        f"- {_join_lines(format_text(notification, language))}"
        for notification in notifications[:MAX_LISTED_COUNT]
    ]
    if len(notifications) > MAX_LISTED_COUNT:
        lines.append(REMAINDER.translate(language))
    return "\n".join([*lines, "", FOOTER.translate(language)])


def _join_lines(text: str) -> str:
    return " ".join(text.split())
