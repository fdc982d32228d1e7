from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_current_time
from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db
from mortise.media.policy import can_view_media
from mortise.models.media import Media, MediaVisibility


def attach_media(
    keys: Iterable[str],
    field: str,
    *,
    customer_id: UUID | None = None,
    project_id: UUID | None = None,
    visibility: MediaVisibility = MediaVisibility.COMPANY,
) -> None:
    """Check `keys`, and keep their files from expiring. `field` is their JSON key."""
    distinct_keys = set(keys)
    if not distinct_keys:
        return
    media_items = db.session.scalars(select(Media).where(Media.key.in_(distinct_keys))).all()
    user = get_current_user()
    visible_keys = {media.key for media in media_items if can_view_media(user, media)}
    missing_keys = distinct_keys - visible_keys
    if missing_keys:
        message = (
            f"{field} has unknown or inaccessible media keys: {', '.join(sorted(missing_keys))}."
        )
        raise InvalidFieldError(field, "media_not_found", message)
    for media in media_items:
        if media.attached_at is None:
            media.attached_at = get_current_time()
            media.customer_id = customer_id
            media.project_id = project_id
            media.visibility = visibility
