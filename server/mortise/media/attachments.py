"""Ties uploaded files to the customer or project whose records use them."""

from collections.abc import Iterable
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_current_time
from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db
from mortise.media.policy import can_view_media
from mortise.models.media import Media, MediaVisibility

IMAGE_EXTENSIONS = (".jpg",)


def attach_media(
    keys: Iterable[str],
    field: str,
    *,
    customer_id: UUID | None = None,
    project_id: UUID | None = None,
    visibility: MediaVisibility = MediaVisibility.COMPANY,
    extensions: tuple[str, ...] = IMAGE_EXTENSIONS,
) -> None:
    """Check `keys`, and keep their files from expiring. `field` is their JSON key."""
    for media in _list_attachable_media(set(keys), field, visibility):
        if PurePath(media.key).suffix not in extensions:
            message = f"{field} has the key {media.key}, but accepts only {', '.join(extensions)}."
            raise InvalidFieldError(field, "invalid", message)
        if media.attached_at is None:
            media.attached_at = get_current_time()
            media.customer_id = customer_id
            media.project_id = project_id
            media.visibility = visibility
        elif (media.customer_id, media.project_id) != (customer_id, project_id):
            media.is_shared = True


def detach_media(condition: ColumnElement[bool]) -> None:
    """Hide the files of a customer or project that is being deleted, and let them expire."""
    db.session.execute(
        update(Media)
        .where(condition, ~Media.is_shared)
        .values(attached_at=None, visibility=MediaVisibility.UPLOADER)
    )


def _list_attachable_media(keys: set[str], field: str, visibility: MediaVisibility) -> list[Media]:
    """A file keeps the audience of its first record, so a receipt never appears on a site log."""
    if not keys:
        return []
    user = get_current_user()
    media_items = [
        media
        for media in db.session.scalars(select(Media).where(Media.key.in_(keys))).all()
        if can_view_media(user, media)
        and media.visibility in (MediaVisibility.UPLOADER, visibility)
    ]
    if missing_keys := keys - {media.key for media in media_items}:
        message = (
            f"{field} has unknown or inaccessible media keys: {', '.join(sorted(missing_keys))}."
        )
        raise InvalidFieldError(field, "media_not_found", message)
    return media_items
