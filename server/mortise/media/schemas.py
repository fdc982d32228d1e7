from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, pre_dump

from mortise.core.fields import TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.media.signed_urls import create_signed_url
from mortise.media.storage import ORIGINAL, THUMBNAIL, get_mime_type, get_page_variant
from mortise.models.media import Media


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

    def _serialize(self, key: str | None, *_: Any, **__: Any) -> Any:  # type: ignore[override]
        """Build the output of `MediaSchema` directly, because a list can hold hundreds of keys."""
        if key is None:
            return None
        url, thumbnail_url = create_signed_url(key, ORIGINAL), create_signed_url(key, THUMBNAIL)
        return {"key": key, "url": url, "thumbnailUrl": thumbnail_url}


class MediaFileSchema(MediaSchema):
    """Dumps a `Media` row with everything that previewing and sharing need."""

    file_name = fields.String()
    mime_type = fields.String()
    page_urls = fields.List(fields.String())

    @pre_dump
    def add_signed_urls(self, media: Media, /, **_: Any) -> dict[str, Any]:
        return {
            "key": media.key,
            "url": create_signed_url(media.key, ORIGINAL),
            "thumbnail_url": create_signed_url(media.key, THUMBNAIL),
            "file_name": media.file_name,
            "mime_type": get_mime_type(media.key),
            "page_urls": [
                create_signed_url(media.key, get_page_variant(index))
                for index in range(media.page_count)
            ],
        }


class UploadFormSchema(CamelCaseSchema):
    id = fields.UUID()
    file_name = TextField(255)


class UploadFilesSchema(CamelCaseSchema):
    file = Upload(required=True)
