from collections import defaultdict
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from mortise.budgets.arithmetic import calculate_line_amount, calculate_totals
from mortise.budgets.service import append_lines, lock_draft_budget
from mortise.core.decimals import round_to_hundredths
from mortise.core.errors import InvalidInputError
from mortise.core.extensions import db
from mortise.core.fields import DecimalField, NameField
from mortise.imports import item_fields
from mortise.imports.fields import FieldName, ImportField
from mortise.imports.records import Reading, Record
from mortise.imports.target import (
    PREVIEW_ROW_COUNT,
    BudgetPreview,
    ImportPlan,
    ImportTarget,
    PreviewRow,
)
from mortise.models.budgets import MAX_BUDGET_LINES, MAX_QUANTITY, BudgetLine
from mortise.models.catalog import PriceItem

# No real direct cost is larger, and rounding a far larger one exceeds the decimal precision.
MAX_DIRECT_COST = 10**14


class BudgetTarget(ImportTarget):
    section_field_name = FieldName.ROOM
    fields = (
        item_fields.ITEM_NAME_FIELD,
        item_fields.UNIT_PRICE_FIELD,
        ImportField(
            FieldName.QTY,
            "数量,工程量,用量,quantity,qty",
            DecimalField(3, 0, MAX_QUANTITY),
            is_required=True,
            is_number=True,
        ),
        replace(item_fields.UNIT_FIELD, is_required=False),
        ImportField(FieldName.ROOM, "房间,区域,空间,位置,部位,room,location,space", NameField()),
        item_fields.CATEGORY_FIELD,
        item_fields.ITEM_NOTE_FIELD,
    )

    def __init__(self, budget_id: UUID) -> None:
        self.budget = lock_draft_budget(budget_id)

    def plan_import(self, reading: Reading) -> ImportPlan:
        line_count = self.budget.line_count + len(reading.records)
        if line_count > MAX_BUDGET_LINES:
            message = f"The budget would have {line_count} lines; the limit is {MAX_BUDGET_LINES}."
            raise InvalidInputError(
                "import_too_many_lines", message, {"limit": str(MAX_BUDGET_LINES)}
            )
        lines = _link_price_items([_create_line(record) for record in reading.records])
        return ImportPlan(
            created_count=len(lines),
            rows=[
                _create_preview_row(record, line)
                for record, line in zip(reading.records[:PREVIEW_ROW_COUNT], lines, strict=False)
            ],
            issues=reading.issues,
            budget=self._create_budget_preview(lines, reading),
            write_records=lambda: append_lines(self.budget, lines),
        )

    def _create_budget_preview(self, lines: list[BudgetLine], reading: Reading) -> BudgetPreview:
        amounts = (calculate_line_amount(line.qty, line.unit_price) for line in lines)
        totals = calculate_totals(amounts, self.budget.fee_rate, self.budget.tax_rate)
        direct_cost = None
        if reading.direct_cost is not None and abs(reading.direct_cost) < MAX_DIRECT_COST:
            direct_cost = round_to_hundredths(reading.direct_cost)
        return BudgetPreview(
            room_count=len({line.group_name for line in lines if line.group_name}),
            subtotal=totals.subtotal,
            total=totals.total,
            differing_direct_cost=None if direct_cost == totals.subtotal else direct_cost,
        )


def _create_line(record: Record) -> BudgetLine:
    return BudgetLine(
        category=record.values.get(FieldName.CATEGORY, ""),
        name=record.values[FieldName.NAME],
        note=record.values.get(FieldName.NOTE, ""),
        unit=record.values.get(FieldName.UNIT, ""),
        unit_price=record.values[FieldName.UNIT_PRICE],
        qty=record.values[FieldName.QTY],
        group_name=record.values.get(FieldName.ROOM, ""),
    )


def _link_price_items(lines: list[BudgetLine]) -> list[BudgetLine]:
    """Link each line to the only price item of its name and unit. The line keeps its price."""
    items_by_name_and_unit = defaultdict(list)
    names = {line.name for line in lines}
    for item in db.session.scalars(select(PriceItem).where(PriceItem.name.in_(names))):
        items_by_name_and_unit[item.name, item.unit].append(item)

    def link_line(line: BudgetLine) -> BudgetLine:
        items = items_by_name_and_unit[line.name, line.unit]
        if len(items) != 1:
            return line
        return replace(line, price_item_id=items[0].id, category=line.category or items[0].category)

    return [link_line(line) for line in lines]


def _create_preview_row(record: Record, line: BudgetLine) -> PreviewRow:
    return PreviewRow(
        row_number=record.row_number,
        name=line.name,
        details=[line.group_name, line.note],
        unit=line.unit,
        qty=line.qty,
        unit_price=line.unit_price,
    )
