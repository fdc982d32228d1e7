from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, Money
from mortise.models.projects import Project


class CostKind(StrEnum):
    MATERIAL = auto()
    LABOUR = auto()
    OTHER = auto()


class Cost(CompanyRecord):
    """What the company spent on a project. Only admins and the project's manager may read it."""

    __tablename__ = "cost"
    __table_args__ = (
        Index(None, "project_id", "incurred_on", "id"),
        CheckConstraint("amount > 0", name="amount"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    kind: Mapped[CostKind]
    category: Mapped[str]
    amount: Mapped[Money]
    incurred_on: Mapped[date]
    payee: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    receipt: Mapped[str | None] = mapped_column(default=None)

    project: Mapped[Project] = relationship(init=False)
