from sqlalchemy import select

from mortise.models.notifications import Notification
from tests.support.factories import session


def list_notification_kinds(member):
    """Return the kinds of the member's notifications, oldest first."""
    statement = select(Notification.kind).filter_by(user_id=member.id)
    return session.scalars(statement.order_by(Notification.created_at)).all()
