"""A project's contract and its change orders."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, Money, Rate, TypedJson
from mortise.core.decimals import ZERO
from mortise.models.budgets import Budget
from mortise.models.projects import Project
from mortise.models.reviews import ReviewableRecord, ReviewState, create_review_constraints


class VoidableRecord(CompanyRecord):
    """A record that an admin voids instead of editing or deleting it."""

    __abstract__ = True

    voided_at: Mapped[datetime | None] = mapped_column(default=None)
    void_reason: Mapped[str] = mapped_column(default="")


class Agreement(VoidableRecord):
    """A record that counts once the customer has signed it, on the phone or on paper."""

    __abstract__ = True

    signed_at: Mapped[datetime | None] = mapped_column(default=None)
    signature: Mapped[list[list[list[float]]] | None] = mapped_column(
        JSONB(none_as_null=True), default=None, deferred=True
    )
    """Strokes of `[x, y]` points. Like `photos`, only for those who see the customer's phone."""
    photos: Mapped[list[str]] = mapped_column(default_factory=list)

    @property
    def is_in_force(self) -> bool:
        return self.signed_at is not None and self.voided_at is None


class ContractState(StrEnum):
    DRAFT = auto()
    SIGNED = auto()
    VOIDED = auto()


class Contract(Agreement):
    __tablename__ = "contract"
    __table_args__ = (
        Index(
            "uq_contract_current",
            "project_id",
            unique=True,
            postgresql_where=text("voided_at IS NULL"),
        ),
        Index(None, "company_id", "signing_date"),
        CheckConstraint("amount >= 0", name="amount"),
    )

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("project.id", ondelete="CASCADE"), index=True
    )
    budget_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("budget.id", ondelete="SET NULL"), index=True, default=None
    )
    """None for an existing contract that was recorded from an amount."""
    amount: Mapped[Money]
    """The original amount, without change orders."""
    subtotal: Mapped[Money] = mapped_column(default=ZERO)
    discount: Mapped[Money] = mapped_column(default=ZERO)
    fee_rate: Mapped[Rate]
    tax_rate: Mapped[Rate]
    signing_date: Mapped[date]
    duration_days: Mapped[int]

    project: Mapped[Project] = relationship(init=False)
    budget: Mapped[Budget | None] = relationship(init=False)

    @property
    def state(self) -> ContractState:
        if self.voided_at:
            return ContractState.VOIDED
        return ContractState.SIGNED if self.signed_at else ContractState.DRAFT

    @property
    def original_completion_date(self) -> date:
        return self.signing_date + timedelta(days=self.duration_days)


@dataclass(frozen=True, kw_only=True)
class ChangeOrderLine:
    id: UUID
    contract_line_id: UUID | None
    """The line of the contract's budget whose quantity this line revises."""
    group_name: str = ""
    """The room or group of that budget line."""
    category: str
    name: str
    unit: str
    unit_price: Decimal
    qty: Decimal
    """The change in quantity: negative for a removal."""
    amount: Decimal


class ChangeOrderStatus(StrEnum):
    """The review state, continued by the customer's confirmation and by voiding."""

    DRAFT = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()
    CONFIRMED = auto()
    VOIDED = auto()


class ChangeOrder(ReviewableRecord, Agreement):
    """`version` is the change order's number within its project."""

    __tablename__ = "change_order"
    __table_args__ = create_review_constraints("change_order")

    contract_id: Mapped[UUID] = mapped_column(
        ForeignKey("contract.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[str]
    added_days: Mapped[int] = mapped_column(default=0)
    lines: Mapped[list[ChangeOrderLine]] = mapped_column(
        TypedJson(list[ChangeOrderLine]), default_factory=list
    )
    subtotal: Mapped[Money] = mapped_column(default=ZERO)
    fee: Mapped[Money] = mapped_column(default=ZERO)
    tax: Mapped[Money] = mapped_column(default=ZERO)
    returned_discount: Mapped[Money] = mapped_column(default=ZERO)
    """The removed lines' share of the contract's discount, which the customer gives up."""
    amount: Mapped[Money] = mapped_column(default=ZERO)
    """The change to the contract amount."""

    contract: Mapped[Contract] = relationship(init=False)

    @property
    def version_label(self) -> str:
        return f"#{self.version}"

    @property
    def status(self) -> ChangeOrderStatus:
        if self.voided_at:
            return ChangeOrderStatus.VOIDED
        if self.state == ReviewState.APPROVED and self.signed_at:
            return ChangeOrderStatus.CONFIRMED
        return ChangeOrderStatus(self.state)
