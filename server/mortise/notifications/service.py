from collections.abc import Iterable
from uuid import UUID

from mortise.core.database import CompanyRecord
from mortise.core.extensions import db
from mortise.core.record_kinds import RecordKind
from mortise.models.companies import find_current_user
from mortise.models.notifications import Notification, NotificationKind


def notify_users(
    user_ids: Iterable[UUID | None],
    kind: NotificationKind,
    record: CompanyRecord,
    subject: str,
    detail: str = "",
) -> None:
    """Notify each of `user_ids` once about `record`, except the user who caused the event."""
    actor = find_current_user()
    db.session.add_all(
        Notification(
            user_id=user_id,
            kind=kind,
            ref_kind=RecordKind(record.__tablename__),
            ref_id=record.id,
            subject=subject,
            detail=detail,
        )
        for user_id in set(user_ids)
        if user_id and not (actor and actor.id == user_id)
    )
