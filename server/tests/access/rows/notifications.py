from tests.access.table import EVERYONE, Request, define_access
from tests.notifications.factories import create_notification


@define_access("GET /notifications", EVERYONE, has_ids=False)
@define_access("GET /notifications/unread-count", EVERYONE, has_ids=False)
@define_access("POST /notifications/read-all", EVERYONE, has_ids=False)
@define_access("GET /notification-settings", EVERYONE, has_ids=False)
def use_own_inbox(team, project, member):
    create_notification(team.owner, ref_id=project.id)
    return Request()


@define_access("POST /notifications/<notification_id>/read", EVERYONE)
def mark_read(team, project, member):
    return Request({"notification_id": create_notification(member).id})


@define_access("PATCH /notification-settings/kinds", EVERYONE, has_ids=False)
def set_kind_enabled(team, project, member):
    return Request(json={"kind": "stage_late", "isEnabled": False})


@define_access("PATCH /notification-settings/digest", EVERYONE, has_ids=False)
def set_digest_email(team, project, member):
    return Request(json={"email": None})
