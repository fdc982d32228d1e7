from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, TypedJson
from mortise.models.companies import User
from mortise.models.projects import Project


class Handover(CompanyRecord):
    """Warranty end dates are the last covered days, fixed when the customer signs."""

    __tablename__ = "handover"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("project.id", ondelete="CASCADE"), unique=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    handed_over_on: Mapped[date]
    warranty_ends_on: Mapped[date]
    waterproofing_warranty_ends_on: Mapped[date]
    customer_signature: Mapped[list[list[list[float]]]] = mapped_column(
        TypedJson(list[list[list[float]]]), deferred=True
    )
    note: Mapped[str] = mapped_column(default="")

    project: Mapped[Project] = relationship(init=False)
    author: Mapped[User] = relationship(init=False)


class WarrantyCategory(StrEnum):
    GENERAL = auto()
    WATERPROOFING = auto()


class WarrantyTicketState(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class WarrantyTicket(CompanyRecord):
    __tablename__ = "warranty_ticket"
    __table_args__ = (
        Index(None, "company_id", "state", "due_date", "id"),
        Index(None, "project_id", "created_at", "id"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    handover_id: Mapped[UUID] = mapped_column(
        ForeignKey("handover.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"), index=True)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[WarrantyCategory] = mapped_column(default=WarrantyCategory.GENERAL)
    photos: Mapped[list[str]] = mapped_column(default_factory=list)
    reported_on: Mapped[date]
    due_date: Mapped[date]
    state: Mapped[WarrantyTicketState] = mapped_column(default=WarrantyTicketState.OPEN)
    resolved_at: Mapped[datetime | None] = mapped_column(default=None)
    resolution_note: Mapped[str] = mapped_column(default="")
    resolution_photos: Mapped[list[str]] = mapped_column(default_factory=list)
    reopening_reason: Mapped[str] = mapped_column(default="")

    project: Mapped[Project] = relationship(init=False)
    handover: Mapped[Handover] = relationship(init=False)
    author: Mapped[User] = relationship(init=False, foreign_keys=[author_id])
    assignee: Mapped[User] = relationship(init=False, foreign_keys=[assignee_id])

    @property
    def warranty_ends_on(self) -> date:
        if self.category == WarrantyCategory.WATERPROOFING:
            return self.handover.waterproofing_warranty_ends_on
        return self.handover.warranty_ends_on

    @property
    def is_under_warranty(self) -> bool:
        return self.reported_on <= self.warranty_ends_on
