from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, Money
from mortise.core.record_kinds import RecordKind
from mortise.models.companies import User
from mortise.models.customers import FollowUp


class ActivityVerb(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    DELETED = auto()
    STATUS_CHANGED = auto()
    ASSIGNED = auto()
    ARCHIVED = auto()
    RESTORED = auto()
    CANCELLED = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()
    PLANNED = auto()
    STARTED = auto()
    COMPLETED = auto()
    DELAYED = auto()
    UNDONE = auto()
    FIXED = auto()
    VERIFIED = auto()
    REOPENED = auto()
    SIGNED = auto()
    REFUNDED = auto()
    VOIDED = auto()
    IMPORTED = auto()
    EXPORTED = auto()


class ActivityEntry(CompanyRecord):
    """Who did `verb` to which record. It never holds a phone number."""

    __tablename__ = "activity_entry"
    __table_args__ = (
        Index(None, "company_id", "created_at", "id"),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "project_id", "created_at", "id"),
    )

    actor_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    verb: Mapped[ActivityVerb]
    ref_kind: Mapped[RecordKind]
    ref_id: Mapped[UUID]
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customer.id", ondelete="CASCADE"))
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    subject: Mapped[str]
    """Text that names the record and needs no translation, such as a stage's name or `v2`."""
    note: Mapped[str]
    """The user's reason or comment."""
    amount: Mapped[Money | None]
    scheduled_at: Mapped[datetime | None]
    """The time of a visit after this entry's change."""
    new_status: Mapped[str | None]
    """The customer's status or the project's stage after `STATUS_CHANGED`."""
    changed_fields: Mapped[list[str]]
    """JSON names of the fields that `UPDATED` changed."""

    actor: Mapped[User] = relationship(init=False)
    follow_up: Mapped[FollowUp | None] = relationship(
        init=False, primaryjoin="foreign(ActivityEntry.ref_id) == FollowUp.id", viewonly=True
    )
