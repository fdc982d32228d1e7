from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, TypedJson
from mortise.models.companies import User
from mortise.models.projects import Project


class StageState(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    DONE = auto()


@dataclass(frozen=True, kw_only=True)
class StageDelay:
    days: int
    reason: str
    recorded_on: date
    author_name: str


class Stage(CompanyRecord):
    """`order` counts from 0 within a project. Date ranges include both ends."""

    __tablename__ = "stage"
    __table_args__ = (
        Index(None, "project_id", "order"),
        Index(None, "company_id", "state", "planned_end"),
        Index(None, "company_id", "state", "planned_start"),
        Index(None, "company_id", "actual_end"),
        Index(
            "uq_stage_active", "project_id", unique=True, postgresql_where=text("state = 'active'")
        ),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    order: Mapped[int]
    name: Mapped[str]
    planned_start: Mapped[date]
    planned_end: Mapped[date]
    original_start: Mapped[date | None] = mapped_column(default=None)
    original_end: Mapped[date | None] = mapped_column(default=None)
    """The planned dates before the first delay that moved the stage, or None if none has."""
    actual_start: Mapped[date | None] = mapped_column(default=None)
    actual_end: Mapped[date | None] = mapped_column(default=None)
    percent: Mapped[int] = mapped_column(default=0)
    percent_before_completion: Mapped[int] = mapped_column(default=0)
    """Restored when the completion is undone."""
    state: Mapped[StageState] = mapped_column(default=StageState.PENDING)
    delays: Mapped[list[StageDelay]] = mapped_column(
        TypedJson(list[StageDelay]), default_factory=list
    )

    project: Mapped[Project] = relationship(init=False)


class SiteLog(CompanyRecord):
    """`created_at` is the time of capture."""

    __tablename__ = "site_log"
    __table_args__ = (Index(None, "stage_id", "created_at", "id"),)

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stage.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    text: Mapped[str]
    photos: Mapped[list[str]] = mapped_column(default_factory=list)
    room_name: Mapped[str] = mapped_column(default="")

    stage: Mapped[Stage] = relationship(init=False)
    author: Mapped[User] = relationship(init=False)
