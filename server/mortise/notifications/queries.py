from collections.abc import Collection
from typing import NotRequired
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from mortise.core.errors import NotFoundError
from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.models.companies import User
from mortise.models.notifications import Notification, NotificationKind, NotificationSettings


class NotificationQuery(PageQuery):
    read: NotRequired[bool]


_IS_FOR_USER = Notification.user_id == bindparam("user_id")
_NOTIFICATIONS = select(Notification).where(_IS_FOR_USER)
_UNREAD_COUNT = select(func.count(Notification.id)).where(_IS_FOR_USER, ~Notification.read)


def list_notifications(user: User, query: NotificationQuery) -> Page[Notification]:
    statement = _NOTIFICATIONS
    if "read" in query:
        statement = statement.where(Notification.read if query["read"] else ~Notification.read)
    sort_columns = [Notification.created_at, Notification.id]
    return fetch_page(statement, query, sort_columns, parameters={"user_id": user.id})


def count_unread_notifications(user: User) -> int:
    return db.session.execute(_UNREAD_COUNT, {"user_id": user.id}).scalar_one()


def get_notification(user: User, notification_id: UUID) -> Notification:
    """Return the notification, or raise 404 if it is missing or is another user's."""
    statement = select(Notification).filter_by(id=notification_id, user_id=user.id)
    notification = db.session.scalar(statement)
    if notification is None:
        raise NotFoundError("Notification", notification_id)
    return notification


def filter_recipient_ids(user_ids: Collection[UUID], kind: NotificationKind) -> set[UUID]:
    """Return those of `user_ids` who are active and have not muted `kind`."""
    if not user_ids:
        return set()
    has_muted_kind = exists().where(
        NotificationSettings.user_id == User.id, NotificationSettings.muted_kinds.contains([kind])
    )
    statement = select(User.id).where(User.id.in_(user_ids), User.active, ~has_muted_kind)
    # The caller may be in the middle of a change that is not valid yet.
    return set(db.session.scalars(statement, execution_options={"autoflush": False}))


def get_notification_settings(user: User) -> NotificationSettings:
    """Return the settings of `user`, or unsaved defaults."""
    settings = db.session.scalar(select(NotificationSettings).filter_by(user_id=user.id))
    return settings or NotificationSettings(user_id=user.id)
