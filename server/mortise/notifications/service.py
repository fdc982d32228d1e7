from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import update

from mortise.core.database import CompanyRecord
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.core.record_kinds import RecordKind
from mortise.core.records import add_record, apply_changes, lock_record
from mortise.live.outbox import get_outbox
from mortise.live.rooms import get_user_room
from mortise.models.companies import User, find_current_user
from mortise.models.notifications import Notification, NotificationKind, NotificationSettings
from mortise.notifications.queries import filter_recipient_ids, get_notification_settings


def notify_users(
    user_ids: Iterable[UUID | None],
    kind: NotificationKind,
    record: CompanyRecord,
    subject: str,
    detail: str = "",
) -> None:
    """Notify each of `user_ids` once about `record`.

    The user who caused the event, deactivated users and those who muted `kind` are skipped.
    """
    actor = find_current_user()
    candidate_ids = {
        user_id for user_id in user_ids if user_id and not (actor and actor.id == user_id)
    }
    db.session.add_all(
        Notification(
            user_id=user_id,
            kind=kind,
            ref_kind=RecordKind(record.__tablename__),
            ref_id=record.id,
            subject=subject,
            detail=detail,
        )
        for user_id in filter_recipient_ids(candidate_ids, kind)
    )


def mark_all_read(user: User) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.read)
        .values(read=True)
    )
    get_outbox().add_change(get_user_room(user.id), RecordKind.NOTIFICATION)


def set_kind_enabled(user: User, kind: NotificationKind, is_enabled: bool) -> NotificationSettings:
    settings = _lock_settings(user)
    other_kinds = [other for other in settings.muted_kinds if other != kind]
    apply_changes(settings, {"muted_kinds": other_kinds if is_enabled else [*other_kinds, kind]})
    return settings


def set_digest_email(user: User, email: str | None, language: Language) -> NotificationSettings:
    settings = _lock_settings(user)
    apply_changes(settings, {"digest_email": email, "digest_language": language})
    return settings


def _lock_settings(user: User) -> NotificationSettings:
    """The row may not exist yet, so the user's lock guards it."""
    lock_record(User, user.id)
    return add_record(get_notification_settings(user))
