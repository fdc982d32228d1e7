from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import Money, Rate
from mortise.core.decimals import ZERO
from mortise.models.reviews import ReviewableRecord, create_review_constraints


class Budget(ReviewableRecord):
    __tablename__ = "budget"
    __table_args__ = create_review_constraints("budget")

    fee_rate: Mapped[Rate]
    tax_rate: Mapped[Rate]
    subtotal: Mapped[Money] = mapped_column(default=ZERO)
    fee: Mapped[Money] = mapped_column(default=ZERO)
    tax: Mapped[Money] = mapped_column(default=ZERO)
    total: Mapped[Money] = mapped_column(default=ZERO)
    discount: Mapped[Money] = mapped_column(default=ZERO)

    @property
    def amount_payable(self) -> Decimal:
        return self.total - self.discount
