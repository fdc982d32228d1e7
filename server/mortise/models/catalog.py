from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Index, Numeric, select
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import CompanyRecord, Money, Rate, TypedJson
from mortise.core.extensions import db
from mortise.core.search import SearchableRecord, create_search_index
from mortise.models.measurements import FormulaKind, RoomType


class PriceItemKey(NamedTuple):
    """The values that identify a price item within a company."""

    category: str
    name: str
    unit: str
    note: str


class PriceItem(SearchableRecord):
    __tablename__ = "price_item"
    __table_args__ = (
        Index(None, "company_id", "category", "name", "id"),
        create_search_index("price_item"),
    )

    category: Mapped[str]
    name: Mapped[str]
    unit: Mapped[str]
    unit_price: Mapped[Money]
    note: Mapped[str] = mapped_column(default="")
    wastage_rate: Mapped[Rate | None] = mapped_column(default=None)
    coverage_per_unit: Mapped[Decimal | None] = mapped_column(Numeric(9, 3), default=None)

    @property
    def key(self) -> PriceItemKey:
        return PriceItemKey(self.category, self.name, self.unit, self.note)

    def __post_init__(self) -> None:
        self.update_search_index()

    def update_search_index(self) -> None:
        self.index_text(self.name, self.category)


@dataclass(frozen=True, kw_only=True)
class StageTemplateItem:
    name: str
    duration_days: int


class StageTemplate(CompanyRecord):
    __tablename__ = "stage_template"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    items: Mapped[list[StageTemplateItem]] = mapped_column(TypedJson(list[StageTemplateItem]))


@dataclass(frozen=True, kw_only=True)
class ChecklistItem:
    id: UUID
    text: str
    weight: int
    is_critical: bool = False


class ChecklistTemplate(CompanyRecord):
    __tablename__ = "checklist_template"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    items: Mapped[list[ChecklistItem]] = mapped_column(TypedJson(list[ChecklistItem]))


@dataclass(frozen=True, kw_only=True)
class BudgetTemplateLine:
    """A line for each room of `room_type`, or one whole-home line if `room_type` is None."""

    price_item_id: UUID
    room_type: RoomType | None
    formula_kind: FormulaKind | None
    """None for a line with the fixed quantity `qty`."""
    height_m: Decimal | None = None
    """The height of a `WALL_TO_HEIGHT` formula."""
    qty: Decimal | None = None


class BudgetTemplate(CompanyRecord):
    __tablename__ = "budget_template"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    lines: Mapped[list[BudgetTemplateLine]] = mapped_column(TypedJson(list[BudgetTemplateLine]))

    @property
    def price_items(self) -> Sequence[PriceItem]:
        """The price items that `lines` refer to, loaded by one query."""
        price_item_ids = {line.price_item_id for line in self.lines}
        return db.session.scalars(select(PriceItem).where(PriceItem.id.in_(price_item_ids))).all()
