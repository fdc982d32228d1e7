from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord
from mortise.models.companies import User
from mortise.models.projects import Project


class StageState(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    DONE = auto()


class Stage(CompanyRecord):
    __tablename__ = "stage"
    __table_args__ = (
        Index(None, "project_id", "order"),
        Index(
            "uq_stage_active", "project_id", unique=True, postgresql_where=text("state = 'active'")
        ),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    order: Mapped[int]
    name: Mapped[str]
    planned_start: Mapped[date]
    planned_end: Mapped[date]
    actual_start: Mapped[date | None] = mapped_column(default=None)
    actual_end: Mapped[date | None] = mapped_column(default=None)
    percent: Mapped[int] = mapped_column(default=0)
    state: Mapped[StageState] = mapped_column(default=StageState.PENDING)

    project: Mapped[Project] = relationship(init=False)


class SiteLog(CompanyRecord):
    """`created_at` is the time of capture."""

    __tablename__ = "site_log"
    __table_args__ = (Index(None, "stage_id", "created_at", "id"),)

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stage.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    text: Mapped[str]
    photos: Mapped[list[str]] = mapped_column(default_factory=list)

    author: Mapped[User] = relationship(init=False)
