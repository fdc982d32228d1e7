from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import CompanyRecord
from mortise.core.record_kinds import RecordKind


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
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    ref_kind: Mapped[RecordKind]
    ref_id: Mapped[UUID]
    subject: Mapped[str]
    """The name of the customer or project."""
    detail: Mapped[str] = mapped_column(default="")
    """Text that needs no translation, such as a defect's item, `v2` or a visit's time."""
    read: Mapped[bool] = mapped_column(default=False)
