from uuid import uuid4

import factory

from mortise.core.record_kinds import RecordKind
from mortise.models.notifications import Notification, NotificationKind
from tests.support.api import read_body, read_items
from tests.support.factories import RecordFactory


class NotificationFactory(RecordFactory):
    class Meta:
        model = Notification

    kind = NotificationKind.REVIEW_REJECTED
    ref_kind = RecordKind.DESIGN
    ref_id = factory.LazyFunction(uuid4)
    subject = "Riverside"
    detail = "v2"


def create_notification(member, **values):
    return NotificationFactory(company_id=member.user.company_id, user_id=member.id, **values)


def list_texts(member):
    return [notification["text"] for notification in read_items(member.get("/notifications"))]


def set_kind_enabled(member, kind, is_enabled):
    body = {"kind": kind, "isEnabled": is_enabled}
    return read_body(member.patch("/notification-settings/kinds", body))
