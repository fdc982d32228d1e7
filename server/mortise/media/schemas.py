from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, pre_dump

from mortise.core.fields import TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.media.signed_urls import create_signed_url
from mortise.media.storage import ORIGINAL, THUMBNAIL, get_mime_type, get_page_variant
from mortise.models.media import Media


def _create_urls(key: str) -> dict[str, Any]:
    return {
        "key": key,
        "url": create_signed_url(key, ORIGINAL),
        "thumbnail_url": create_signed_url(key, THUMBNAIL),
    }


class MediaKeyField(TextField):
    """Input: the key that `POST /media` returned."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(64, allow_blank=False, **kwargs)


class MediaSchema(ResponseSchema):
    """URLs are relative to the server's address."""

    key = fields.String()
    url = fields.String()
    thumbnail_url = fields.String()

    @pre_dump
    def add_signed_urls(self, key: Any, /, **_: Any) -> dict[str, Any]:
        return _create_urls(key)


class MediaField(fields.Nested):
    """Output: expands a stored media key into signed URLs, with no query."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MediaSchema, **kwargs)


class MediaFileSchema(MediaSchema):
    """Dumps a `Media` row with everything that previewing and sharing need."""

    file_name = fields.String()
    mime_type = fields.String()
    page_urls = fields.List(fields.String())

    @pre_dump
    def add_signed_urls(self, media: Media, /, **_: Any) -> dict[str, Any]:
        return _create_urls(media.key) | {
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
