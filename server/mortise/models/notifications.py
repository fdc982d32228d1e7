from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord
from mortise.core.localization import Language
from mortise.core.record_kinds import RecordKind
from mortise.models.companies import User


class NotificationKind(StrEnum):
    VISIT_BOOKED = auto()
    VISIT_CHANGED = auto()
    VISIT_CANCELLED = auto()
    REVIEW_SUBMITTED = auto()
    REVIEW_APPROVED = auto()
    REVIEW_REJECTED = auto()
    CUSTOMER_ASSIGNED = auto()
    PROJECT_ASSIGNED = auto()
    WARRANTY_TICKET_ASSIGNED = auto()
    INSPECTION_REQUESTED = auto()
    DEFECT_OPENED = auto()
    DEFECT_FIXED = auto()
    DEFECT_REOPENED = auto()
    FOLLOW_UP_DUE = auto()
    VISIT_DUE = auto()
    STAGE_LATE = auto()
    DEFECT_OVERDUE = auto()
    INSTALMENT_DUE = auto()


class Notification(CompanyRecord):
    __tablename__ = "notification"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notification_unread", "user_id", postgresql_where=text("NOT read")),
        Index(
            "uq_notification_reminder",
            "user_id",
            "ref_id",
            "reminder_key",
            unique=True,
            postgresql_where=text("reminder_key IS NOT NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    ref_kind: Mapped[RecordKind]
    ref_id: Mapped[UUID]
    subject: Mapped[str]
    """The name of the customer or project."""
    detail: Mapped[str] = mapped_column(default="")
    """Text such as a defect's item or `v2`, or a visit's local time in ISO 8601."""
    read: Mapped[bool] = mapped_column(default=False)
    reminder_key: Mapped[str | None] = mapped_column(default=None)
    """For a reminder, the due date or time. A record is reminded of once for each value."""


class NotificationSettings(CompanyRecord):
    """A user without a row gets every kind of notification, and no digest."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), unique=True)
    muted_kinds: Mapped[list[str]] = mapped_column(default_factory=list)
    digest_email: Mapped[str | None] = mapped_column(default=None)
    digest_language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    digest_sent_at: Mapped[datetime | None] = mapped_column(default=None)

    user: Mapped[User] = relationship(init=False)
