"""What each kind of import implements."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar

from mortise.imports.fields import FieldName, ImportField
from mortise.imports.records import Reading, RowIssue

PREVIEW_ROW_COUNT = 100
INSERT_BATCH_SIZE = 500

ItemT = TypeVar("ItemT")


@dataclass(frozen=True, kw_only=True)
class PreviewRow:
    row_number: int
    name: str
    details: list[str]
    unit: str | None = None
    qty: Decimal | None = None
    unit_price: Decimal | None = None
    previous_unit_price: Decimal | None = None


@dataclass(frozen=True, kw_only=True)
class BudgetPreview:
    room_count: int
    subtotal: Decimal
    total: Decimal
    differing_direct_cost: Decimal | None
    """The sheet's own direct cost, if it is not `subtotal`."""


@dataclass(frozen=True, kw_only=True)
class ImportPlan:
    """What an import would do. Nothing is written until `write_records` is called."""

    created_count: int
    updated_count: int = 0
    unchanged_count: int = 0
    rows: list[PreviewRow]
    """The first `PREVIEW_ROW_COUNT` records."""
    issues: list[RowIssue]
    budget: BudgetPreview | None = None
    write_records: Callable[[], None]


class ImportTarget(ABC):
    """The constructor checks the current user's permission."""

    fields: Sequence[ImportField]
    section_field_name: FieldName | None = None

    @abstractmethod
    def plan_import(self, reading: Reading) -> ImportPlan: ...


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    """Flushing each batch lets the session release its records, which bounds the memory."""
    for start in range(0, len(items), INSERT_BATCH_SIZE):
        yield items[start : start + INSERT_BATCH_SIZE]
