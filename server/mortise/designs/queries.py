from sqlalchemy import select

from mortise.core.extensions import db
from mortise.models.designs import Design
from mortise.models.media import Media


def list_design_files(design: Design) -> list[Media]:
    """Return the media of `design.files`, in that order."""
    media_items = db.session.scalars(select(Media).where(Media.key.in_(design.files)))
    return sorted(media_items, key=lambda media: design.files.index(media.key))
