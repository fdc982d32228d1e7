from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.clock import get_current_time
from mortise.core.database import CompanyRecord

UNATTACHED_LIFETIME = timedelta(days=30)


class MediaVisibility(StrEnum):
    UPLOADER = auto()
    """Not attached to a record yet."""
    COMPANY = auto()
    PHONE_VIEWERS = auto()
    """Those who see the customer's phone unmasked."""
    COST_VIEWERS = auto()
    """Admins and the project's manager."""


class Media(CompanyRecord):
    __tablename__ = "media"
    __table_args__ = (
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
        Index(None, "record_id", postgresql_where=text("record_id IS NOT NULL")),
    )

    key: Mapped[str] = mapped_column(unique=True)
    """A UUID and the extension of the stored format. Every image is stored as `.jpg`."""
    file_name: Mapped[str] = mapped_column(default="")
    page_count: Mapped[int] = mapped_column(default=0)
    """0 unless the file is a PDF."""
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    visibility: Mapped[MediaVisibility] = mapped_column(default=MediaVisibility.UPLOADER)
    expires_at: Mapped[datetime | None] = mapped_column(
        default_factory=lambda: get_current_time() + UNATTACHED_LIFETIME
    )
    """None while the file is attached."""
    record_id: Mapped[UUID | None] = mapped_column(default=None)
    """The record that may release the file. None once a second record has attached it."""
    customer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("customer.id", ondelete="SET NULL"), index=True, default=None
    )
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("project.id", ondelete="SET NULL"), index=True, default=None
    )
    is_shared: Mapped[bool] = mapped_column(default=False)
    """A record of another customer or project uses the file too, so it outlasts its first one."""
