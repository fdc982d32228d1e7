"""Ties uploaded files to the customer or project whose records use them."""

from collections.abc import Iterable
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_current_time
from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db
from mortise.media.policy import can_view_media
from mortise.models.media import UNATTACHED_LIFETIME, Media, MediaVisibility

IMAGE_EXTENSIONS = (".jpg",)

# The lock keeps a concurrent `release_media` from expiring a file that is being attached.
_LOCKED_MEDIA_STATEMENT = (
    select(Media)
    .where(Media.key.in_(bindparam("keys")))
    .order_by(Media.key)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def attach_media(
    keys: Iterable[str],
    field: str,
    *,
    record_id: UUID | None = None,
    customer_id: UUID | None = None,
    project_id: UUID | None = None,
    visibility: MediaVisibility = MediaVisibility.COMPANY,
    extensions: tuple[str, ...] = IMAGE_EXTENSIONS,
) -> None:
    """Check `keys`, and keep their files from expiring. `field` is their JSON key.

    A record that calls `release_media` passes its id as `record_id`. A record that phones edit
    offline must not: a queued edit or conflict copy can attach a removed key at any later time.
    """
    for media in _list_attachable_media(set(keys), field, visibility):
        if PurePath(media.key).suffix not in extensions:
            message = f"{field} has the key {media.key}, but accepts only {', '.join(extensions)}."
            raise InvalidFieldError(field, "invalid", message)
        if media.expires_at:
            media.expires_at = None
            media.record_id = record_id
            media.customer_id = customer_id
            media.project_id = project_id
            media.visibility = visibility
            continue
        if media.record_id != record_id:
            media.record_id = None
        if (media.customer_id, media.project_id) != (customer_id, project_id):
            media.is_shared = True


def release_media(record_id: UUID, kept_keys: Iterable[str | None] = ()) -> None:
    """Let the files that only `record_id` attached expire, except `kept_keys`.

    `kept_keys` are the keys in every field of the record after an update; none after a deletion.
    """
    db.session.execute(
        update(Media)
        .where(Media.record_id == record_id, Media.key.not_in([key for key in kept_keys if key]))
        .values(record_id=None, expires_at=get_current_time() + UNATTACHED_LIFETIME)
    )


def detach_media(condition: ColumnElement[bool]) -> None:
    """Hide the files of a customer or project that is being deleted, and let them expire."""
    db.session.execute(
        update(Media)
        .where(condition, ~Media.is_shared)
        .values(
            expires_at=Media.created_at + UNATTACHED_LIFETIME, visibility=MediaVisibility.UPLOADER
        )
    )


def _list_attachable_media(keys: set[str], field: str, visibility: MediaVisibility) -> list[Media]:
    """A file keeps the audience of its first record, so a receipt never appears on a site log."""
    if not keys:
        return []
    user = get_current_user()
    media_items = [
        media
        for media in db.session.scalars(_LOCKED_MEDIA_STATEMENT, {"keys": list(keys)}).all()
        if can_view_media(user, media)
        and media.visibility in (MediaVisibility.UPLOADER, visibility)
    ]
    if missing_keys := keys - {media.key for media in media_items}:
        message = (
            f"{field} has unknown or inaccessible media keys: {', '.join(sorted(missing_keys))}."
        )
        raise InvalidFieldError(field, "media_not_found", message)
    return media_items
