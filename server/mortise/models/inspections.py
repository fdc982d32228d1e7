from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord
from mortise.models.companies import User
from mortise.models.projects import Project


class Inspection(CompanyRecord):
    __tablename__ = "inspection"
    __table_args__ = (Index(None, "company_id", "at", "id"), Index(None, "project_id", "at", "id"))

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    inspector_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    stage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stage.id", ondelete="SET NULL"), index=True, default=None
    )
    at: Mapped[datetime]
    score: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    has_critical_failure: Mapped[bool] = mapped_column(default=False)
    voided_at: Mapped[datetime | None] = mapped_column(default=None)

    project: Mapped[Project] = relationship(init=False)
    inspector: Mapped[User] = relationship(init=False, foreign_keys=[inspector_id])


class DefectState(StrEnum):
    OPEN = auto()
    FIXED = auto()
    VERIFIED = auto()
    VOIDED = auto()


UNRESOLVED_DEFECT_STATES = (DefectState.OPEN, DefectState.FIXED)


class Defect(CompanyRecord):
    __tablename__ = "defect"
    __table_args__ = (Index(None, "company_id", "state", "due_date", "id"),)

    inspection_id: Mapped[UUID] = mapped_column(
        ForeignKey("inspection.id", ondelete="CASCADE"), index=True
    )
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("project.id", ondelete="CASCADE"), index=True
    )
    item_text: Mapped[str]
    photo: Mapped[str]
    note: Mapped[str]
    due_date: Mapped[date]
    fix_photo: Mapped[str | None] = mapped_column(default=None)
    state: Mapped[DefectState] = mapped_column(default=DefectState.OPEN)

    inspection: Mapped[Inspection] = relationship(init=False)
    project: Mapped[Project] = relationship(init=False)
