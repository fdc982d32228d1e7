from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from mortise.core.database import CompanyRecord
from mortise.models.companies import User
from mortise.models.projects import Project


class ReviewState(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()


class ReviewableRecord(CompanyRecord):
    """A design, budget or change order. `version` numbers them within a project."""

    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    version: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    """Who created the draft and, once it is submitted, who submitted it."""
    state: Mapped[ReviewState] = mapped_column(default=ReviewState.DRAFT)
    submitted_at: Mapped[datetime | None] = mapped_column(default=None)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id"), default=None)
    review_comment: Mapped[str] = mapped_column(default="")
    reviewed_at: Mapped[datetime | None] = mapped_column(default=None)

    @declared_attr
    @classmethod
    def project(cls) -> Mapped[Project]:
        return relationship(Project, init=False)

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[User]:
        return relationship(User, init=False, foreign_keys=f"{cls.__name__}.author_id")

    @declared_attr
    @classmethod
    def reviewer(cls) -> Mapped[User | None]:
        return relationship(User, init=False, foreign_keys=f"{cls.__name__}.reviewer_id")

    @property
    def version_label(self) -> str:
        """The record's name in notifications and history. It needs no translation."""
        return f"v{self.version}"


def create_review_constraints(table_name: str) -> tuple[UniqueConstraint, Index, Index]:
    """Return the constraints for unique versions and one draft, and the review queue's index."""
    return (
        UniqueConstraint("project_id", "version"),
        Index(
            f"uq_{table_name}_draft",
            "project_id",
            unique=True,
            postgresql_where=text("state = 'draft'"),
        ),
        Index(
            f"ix_{table_name}_submitted", "company_id", postgresql_where=text("state = 'submitted'")
        ),
    )
