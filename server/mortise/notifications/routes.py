from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.localization import get_request_language
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import apply_changes
from mortise.models.notifications import Notification, NotificationKind, NotificationSettings
from mortise.notifications import queries, schemas, service

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.arguments(schemas.NotificationQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.NotificationSchema))
def list_notifications(query: queries.NotificationQuery) -> Page[Notification]:
    return queries.list_notifications(get_current_user(), query)


@blueprint.get("/notifications/unread-count")
@blueprint.response(200, schemas.UnreadCountSchema)
def count_unread_notifications() -> dict[str, int]:
    return {"unread_count": queries.count_unread_notifications(get_current_user())}


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.response(200, schemas.NotificationSchema)
def mark_read(notification_id: UUID) -> Notification:
    notification = queries.get_notification(get_current_user(), notification_id)
    apply_changes(notification, {"read": True})
    return notification


@blueprint.post("/notifications/read-all")
@blueprint.response(204)
def mark_all_read() -> None:
    service.mark_all_read(get_current_user())


@blueprint.get("/notification-settings")
@blueprint.response(200, schemas.NotificationSettingsSchema)
def get_notification_settings() -> NotificationSettings:
    return queries.get_notification_settings(get_current_user())


@blueprint.patch("/notification-settings/kinds")
@blueprint.arguments(schemas.KindSettingSchema, as_kwargs=True)
@blueprint.response(200, schemas.NotificationSettingsSchema)
def set_kind_enabled(kind: NotificationKind, is_enabled: bool) -> NotificationSettings:
    return service.set_kind_enabled(get_current_user(), kind, is_enabled)


@blueprint.patch("/notification-settings/digest")
@blueprint.arguments(schemas.DigestSettingSchema, as_kwargs=True)
@blueprint.response(200, schemas.NotificationSettingsSchema)
def set_digest_email(email: str | None) -> NotificationSettings:
    """The digest will be in this request's Accept-Language."""
    return service.set_digest_email(get_current_user(), email, get_request_language())
