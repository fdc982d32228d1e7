from typing import Any

from marshmallow import fields

from mortise.core.fields import TextField
from mortise.core.schemas import ResponseSchema
from mortise.media.signed_urls import create_signed_url


class MediaKeyField(TextField):
    """Input: the key that `POST /media` returned."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(64, allow_blank=False, **kwargs)


class MediaSchema(ResponseSchema):
    """URLs are relative to the server's address."""

    key = fields.String()
    url = fields.String()
    thumbnail_url = fields.String()


class MediaField(fields.Nested):
    """Output: expands a stored media key into signed URLs, with no query."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MediaSchema, **kwargs)

    def _serialize(self, value: str | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        if value is None:
            return None
        return {
            "key": value,
            "url": create_signed_url(value, "original"),
            "thumbnailUrl": create_signed_url(value, "thumbnail"),
        }
