import re
from http import HTTPStatus
from pathlib import Path, PurePath
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_current_time
from mortise.core.errors import ApiError, InvalidFieldError, NotFoundError
from mortise.core.extensions import db
from mortise.core.records import add_record
from mortise.media import images, pdf_pages, storage
from mortise.media.image_conversion import THUMBNAIL_SIDE_PIXELS
from mortise.media.policy import can_view_media
from mortise.media.storage import ORIGINAL, PAGE_VARIANT_PREFIX, THUMBNAIL
from mortise.models.media import Media

MAX_IMAGE_MB = 25
MAX_PDF_MB = 50
MAX_PDF_PAGE_COUNT = 200
# 255 bytes is the usual limit of a file name, and a character takes up to 4.
MAX_FILE_STEM_LENGTH = 60
FILE_EXTENSION_PATTERN = re.compile(r"\.[A-Za-z]{3,4}\Z")
RESERVED_CHARACTER_PATTERN = re.compile(r'[\x00-\x1f\ud800-\udfff/\\:*?"<>|]')


class FileTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, limit_mb: int) -> None:
        message = f"file exceeds the limit of {limit_mb} MB."
        super().__init__("too_large", message, {"limitMb": str(limit_mb)})


def store_upload(content: bytes, file_name: str, media_id: UUID | None = None) -> Media:
    """Store an image or a PDF for the current user. A repeated `media_id` returns the first."""
    media_id = media_id or uuid4()
    # Waits for an earlier attempt that timed out on the phone and is still running here.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(media_id), 0))))
    existing_media = db.session.scalar(
        select(Media).where(Media.id == media_id, Media.uploader_id == get_current_user().id)
    )
    if existing_media:
        return existing_media

    is_pdf = pdf_pages.is_pdf(content)
    limit_mb = MAX_PDF_MB if is_pdf else MAX_IMAGE_MB
    if len(content) > limit_mb * 2**20:
        raise FileTooLargeError(limit_mb)
    if is_pdf:
        page_count = pdf_pages.count_uploaded_pages(content)
        if page_count > MAX_PDF_PAGE_COUNT:
            message = f"file has {page_count} pages; the limit is {MAX_PDF_PAGE_COUNT}."
            raise InvalidFieldError("file", "too_many_pages", message, MAX_PDF_PAGE_COUNT)
        return _create_media(media_id, file_name, ".pdf", {ORIGINAL: content}, page_count)
    image, thumbnail = images.convert_upload(content)
    return _create_media(media_id, file_name, ".jpg", {ORIGINAL: image, THUMBNAIL: thumbnail})


def store_generated_file(content: bytes, file_name: str) -> Media:
    """Store a document or export that only the current user can read, unless it is attached.

    `file_name` ends in `.pdf`, `.xlsx`, `.csv` or `.zip`. Respond with `MediaFileSchema`.
    """
    extension = "." + file_name.rpartition(".")[2]
    page_count = pdf_pages.count_generated_pages(content) if extension == ".pdf" else 0
    return _create_media(uuid4(), file_name, extension, {ORIGINAL: content}, page_count)


def get_visible_media(key: str) -> Media:
    media = db.session.scalar(select(Media).where(Media.key == key)) if key.isprintable() else None
    if media is None or not can_view_media(get_current_user(), media):
        raise NotFoundError("Media", key)
    return media


def prepare_file(key: str, variant: str) -> Path:
    """Return the path of `variant`. A PDF's pages and thumbnail are rendered on first use."""
    path = storage.get_file_path(key, variant)
    if path.exists():
        return path
    original_path = storage.get_file_path(key, ORIGINAL)
    if PurePath(key).suffix != ".pdf" or not original_path.exists():
        raise NotFoundError("Media", key)
    if variant == THUMBNAIL:
        image = pdf_pages.render_page(original_path, 0, THUMBNAIL_SIDE_PIXELS)
    else:
        image = pdf_pages.render_page(original_path, int(variant.removeprefix(PAGE_VARIANT_PREFIX)))
    storage.write_file(key, variant, image)
    return path


def delete_expired_media() -> None:
    """Delete every company's expired media, and commit."""
    keys = db.session.scalars(
        delete(Media)
        .where(Media.expires_at <= get_current_time())
        .returning(Media.key)
        .execution_options(all_companies=True)
    ).all()
    # A row without its files would make a repeated upload succeed and store nothing.
    db.session.commit()
    for key in keys:
        storage.delete_files(key)


def _create_media(
    media_id: UUID, file_name: str, extension: str, variants: dict[str, bytes], page_count: int = 0
) -> Media:
    # The insert comes first: if another user has this id, it fails before their files change.
    media = add_record(
        Media(
            id=media_id,
            key=f"{media_id}{extension}",
            file_name=_normalize_file_name(file_name, extension),
            page_count=page_count,
            uploader_id=get_current_user().id,
        )
    )
    for variant, content in variants.items():
        storage.write_file(media.key, variant, content)
    return media


def _normalize_file_name(file_name: str, extension: str) -> str:
    """Return a name with `extension` that is valid on every file system."""
    stem = FILE_EXTENSION_PATTERN.sub("", file_name)
    safe_stem = RESERVED_CHARACTER_PATTERN.sub("_", stem).strip(" .")
    return (safe_stem[:MAX_FILE_STEM_LENGTH] or "file") + extension
