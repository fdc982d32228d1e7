from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, Money, TypedJson
from mortise.core.decimals import ZERO
from mortise.models.projects import Project


class InstalmentTrigger(StrEnum):
    DATE = auto()
    STAGE_START = auto()
    STAGE_COMPLETION = auto()


@dataclass(frozen=True, kw_only=True)
class ScheduleItem:
    name: str
    percentage: Decimal
    trigger: InstalmentTrigger
    days_after_signing: int = 0
    """Applies to the trigger `DATE`."""
    stage_name: str = ""
    """Applies to the stage triggers."""


class InstalmentSchedule(CompanyRecord):
    """The instalments that a company's new contracts get."""

    __tablename__ = "instalment_schedule"
    __table_args__ = (UniqueConstraint("company_id"),)

    items: Mapped[list[ScheduleItem]] = mapped_column(TypedJson(list[ScheduleItem]))


class Instalment(CompanyRecord):
    """A part of a project's current contract amount.

    `amount`, `paid_amount`, `due_on` and `needs_stage` are derived. They are stored so that
    a company's receivables can be read from an index.
    """

    __tablename__ = "instalment"
    __table_args__ = (
        Index(None, "project_id", "order"),
        Index("ix_instalment_unpaid", "company_id", "due_on", postgresql_where=text("is_unpaid")),
        Index("ix_instalment_needs_stage", "company_id", postgresql_where=text("needs_stage")),
        CheckConstraint("paid_amount BETWEEN 0 AND amount", name="paid_amount"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    change_order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("change_order.id", ondelete="CASCADE"), unique=True, default=None
    )
    """The addition that this instalment collects."""
    order: Mapped[int]
    name: Mapped[str]
    original_amount: Mapped[Money]
    amount: Mapped[Money]
    """`original_amount` less the reductions that reached this instalment."""
    paid_amount: Mapped[Money] = mapped_column(default=ZERO)
    is_unpaid: Mapped[bool] = mapped_column(
        Computed("paid_amount < amount", persisted=True), init=False
    )
    """A column, because the planner has no statistics on a comparison of two columns."""
    trigger: Mapped[InstalmentTrigger]
    trigger_date: Mapped[date | None] = mapped_column(default=None)
    stage_name: Mapped[str] = mapped_column(default="")
    stage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stage.id", ondelete="SET NULL"), index=True, default=None
    )
    due_on: Mapped[date | None] = mapped_column(default=None)
    """None until the contract is signed and, for a stage trigger, until the trigger fires."""
    needs_stage: Mapped[bool] = mapped_column(default=False)
    """The project's stages are planned, and none of them matches this stage trigger."""

    project: Mapped[Project] = relationship(init=False)

    @property
    def unpaid_amount(self) -> Decimal:
        return self.amount - self.paid_amount
