from marshmallow import fields, validate

from mortise.core.extensions import get_settings
from mortise.core.fields import EnumField, TextField
from mortise.core.localization import get_request_language
from mortise.core.pagination import PageQuerySchema
from mortise.core.record_kinds import RecordKind
from mortise.core.schemas import CamelCaseSchema, RecordSchema, ResponseSchema
from mortise.models.notifications import NotificationKind
from mortise.notifications.texts import format_body, format_text, format_title

MAX_EMAIL_LENGTH = 254


class NotificationSchema(RecordSchema):
    """`text` is `title` and `body` on one line, in the request's Accept-Language."""

    user_id = fields.UUID()
    kind = EnumField(NotificationKind)
    ref_kind = EnumField(RecordKind)
    ref_id = fields.UUID()
    read = fields.Boolean()
    title = fields.Function(
        lambda notification: format_title(notification, get_request_language()),
        metadata={"type": "string"},
    )
    body = fields.Function(
        lambda notification: format_body(notification, get_request_language()),
        metadata={"type": "string"},
    )
    text = fields.Function(
        lambda notification: format_text(notification, get_request_language()),
        metadata={"type": "string"},
    )


class NotificationQuerySchema(PageQuerySchema):
    read = fields.Boolean()


class UnreadCountSchema(ResponseSchema):
    unread_count = fields.Integer()


class NotificationSettingsSchema(ResponseSchema):
    muted_kinds = fields.List(
        fields.String(validate=validate.OneOf([kind.value for kind in NotificationKind]))
    )
    digest_email = fields.String(allow_none=True)
    is_digest_available = fields.Function(
        lambda _: get_settings().mail is not None, metadata={"type": "boolean"}
    )


class KindSettingSchema(CamelCaseSchema):
    kind = EnumField(NotificationKind, required=True)
    is_enabled = fields.Boolean(required=True)


class DigestSettingSchema(CamelCaseSchema):
    """An `email` of null turns the digest off."""

    email = TextField(MAX_EMAIL_LENGTH, required=True, allow_none=True, validate=validate.Email())
