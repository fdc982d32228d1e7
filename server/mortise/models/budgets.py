from dataclasses import dataclass, field
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import Money, Rate, TypedJson
from mortise.core.decimals import ZERO
from mortise.models.companies import Company
from mortise.models.measurements import FormulaKind, Measurement, Room
from mortise.models.reviews import ReviewableRecord, create_review_constraints

MAX_BUDGET_LINES = 2000
MAX_QUANTITY = Decimal("9999999.999")
MAX_UNIT_LENGTH = 20


class QuantityMode(StrEnum):
    MANUAL = auto()
    FORMULA = auto()


@dataclass(frozen=True, kw_only=True)
class LineFormula:
    kind: FormulaKind
    room_id: UUID | None = None
    """None applies the formula to the whole home."""
    height_m: Decimal | None = None
    """The height of a `WALL_TO_HEIGHT` formula."""


@dataclass(frozen=True, kw_only=True)
class BudgetLine:
    """A line keeps its own copy of the price item's name, note, unit and price."""

    id: UUID = field(default_factory=uuid4)
    category: str
    name: str
    note: str = ""
    unit: str
    unit_price: Decimal
    price_item_id: UUID | None = None
    room_id: UUID | None = None
    group_name: str = ""
    """The name of the room or of a named group. Blank for a whole-home line."""
    is_owner_supplied: bool = False

    formula: LineFormula | None = None
    wastage_rate: Decimal | None = None
    coverage_per_unit: Decimal | None = None
    base_qty: Decimal | None = None
    """The formula's result before wastage and coverage."""
    is_room_deleted: bool = False
    """The line became manual because its formula's room left the measurement."""

    qty: Decimal = ZERO
    amount: Decimal = ZERO

    @property
    def qty_mode(self) -> QuantityMode:
        return QuantityMode.FORMULA if self.formula else QuantityMode.MANUAL


class Budget(ReviewableRecord):
    __tablename__ = "budget"
    __table_args__ = create_review_constraints("budget")

    lines: Mapped[list[BudgetLine]] = mapped_column(
        TypedJson(list[BudgetLine]), default_factory=list, deferred=True
    )
    """Deferred, so that lists and project cards do not decode it."""
    line_count: Mapped[int] = mapped_column(default=0)

    fee_rate: Mapped[Rate]
    """The rate in effect: the override, or else the company's rate while the budget is a draft."""
    tax_rate: Mapped[Rate]
    fee_rate_override: Mapped[Rate | None] = mapped_column(default=None)
    tax_rate_override: Mapped[Rate | None] = mapped_column(default=None)

    subtotal: Mapped[Money] = mapped_column(default=ZERO)
    fee: Mapped[Money] = mapped_column(default=ZERO)
    tax: Mapped[Money] = mapped_column(default=ZERO)
    total: Mapped[Money] = mapped_column(default=ZERO)
    discount: Mapped[Money] = mapped_column(default=ZERO)

    company: Mapped[Company] = relationship(init=False)
    measurement: Mapped[Measurement | None] = relationship(
        init=False,
        primaryjoin="Budget.project_id == foreign(Measurement.project_id)",
        viewonly=True,
        uselist=False,
    )

    @property
    def rooms(self) -> list[Room]:
        """The rooms of the project's measurement as they are now."""
        return self.measurement.rooms if self.measurement else []

    @property
    def amount_payable(self) -> Decimal:
        return self.total - self.discount
