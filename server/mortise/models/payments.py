from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, case
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import Money
from mortise.models.companies import User
from mortise.models.contracts import VoidableRecord
from mortise.models.projects import Project


class PaymentKind(StrEnum):
    PAYMENT = auto()
    DEPOSIT = auto()
    REFUND = auto()


class PaymentMethod(StrEnum):
    BANK_TRANSFER = auto()
    WECHAT = auto()
    ALIPAY = auto()
    CASH = auto()
    CARD = auto()
    OTHER = auto()


class Payment(VoidableRecord):
    """Money received from or refunded to the customer. It belongs to the project, so a deposit
    can precede the contract."""

    __tablename__ = "payment"
    __table_args__ = (
        Index(None, "project_id", "paid_on"),
        Index(None, "company_id", "paid_on", "id"),
        CheckConstraint("amount > 0", name="amount"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    kind: Mapped[PaymentKind]
    amount: Mapped[Money]
    paid_on: Mapped[date]
    method: Mapped[PaymentMethod]
    note: Mapped[str] = mapped_column(default="")
    voucher: Mapped[str | None] = mapped_column(default=None)

    project: Mapped[Project] = relationship(init=False)
    author: Mapped[User] = relationship(init=False)

    @hybrid_property
    def signed_amount(self) -> Decimal:
        """`amount`, negative for a refund."""
        return -self.amount if self.kind == PaymentKind.REFUND else self.amount

    @signed_amount.inplace.expression
    @classmethod
    def _signed_amount_expression(cls) -> ColumnElement[Decimal]:
        return case((cls.kind == PaymentKind.REFUND, -cls.amount), else_=cls.amount)
