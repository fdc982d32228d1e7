"""Notifies people of due work, once for each record and due date."""

from collections.abc import Iterable
from datetime import time
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert

from mortise.core.clock import get_current_time
from mortise.core.extensions import db
from mortise.core.record_kinds import RecordKind
from mortise.jobs import reminder_sources as sources
from mortise.jobs.companies import get_local_time
from mortise.live.outbox import get_outbox
from mortise.live.rooms import get_user_room
from mortise.models.companies import Company
from mortise.models.notifications import Notification, NotificationKind
from mortise.notifications.queries import filter_recipient_ids

DAILY_REMINDER_TIME = time(8)
DAILY_SOURCES = {
    NotificationKind.FOLLOW_UP_DUE: sources.find_due_follow_ups,
    NotificationKind.STAGE_LATE: sources.find_late_stages,
    NotificationKind.DEFECT_OVERDUE: sources.find_overdue_defects,
    NotificationKind.INSTALMENT_DUE: sources.find_due_instalments,
}


def send_reminders(company: Company) -> None:
    _insert_reminders(company, NotificationKind.VISIT_DUE, sources.find_upcoming_visits(company))
    if get_local_time(company).time() >= DAILY_REMINDER_TIME:
        for kind, find_reminders in DAILY_SOURCES.items():
            _insert_reminders(company, kind, find_reminders(company))


def _insert_reminders(
    company: Company, kind: NotificationKind, reminders: Iterable[sources.Reminder]
) -> None:
    """The unique index on `reminder_key` skips those that an earlier or concurrent run sent."""
    deliveries = [
        (user_id, reminder) for reminder in reminders for user_id in reminder.user_ids if user_id
    ]
    recipient_ids = filter_recipient_ids({user_id for user_id, _ in deliveries}, kind)
    if not recipient_ids:
        return
    now = get_current_time()
    rows = [
        {
            "id": uuid4(),
            "company_id": company.id,
            "created_at": now,
            "updated_at": now,
            "user_id": user_id,
            "kind": kind,
            "ref_kind": RecordKind(reminder.record.__tablename__),
            "ref_id": reminder.record.id,
            "subject": reminder.subject,
            "detail": reminder.detail,
            "read": False,
            "reminder_key": reminder.due.isoformat(),
        }
        for user_id, reminder in deliveries
        if user_id in recipient_ids
    ]
    statement = (
        insert(Notification)
        .on_conflict_do_nothing()
        .returning(Notification.id, Notification.user_id)
    )
    for notification_id, user_id in db.session.execute(statement, rows):
        get_outbox().add_change(get_user_room(user_id), RecordKind.NOTIFICATION, notification_id)
