"""Expands a budget template over the rooms of a measurement."""

from collections.abc import Sequence
from decimal import Decimal

from mortise.models.budgets import BudgetLine, LineFormula
from mortise.models.catalog import BudgetTemplate, BudgetTemplateLine, PriceItem
from mortise.models.measurements import FormulaKind, Room
from mortise.quantities.formulas import calculate_base_quantity

COUNT_KINDS = (FormulaKind.DOOR_COUNT, FormulaKind.WINDOW_COUNT)


def create_template_lines(template: BudgetTemplate, rooms: Sequence[Room]) -> list[BudgetLine]:
    """Return the lines of each room in order, then the whole-home lines."""
    price_items = {item.id: item for item in template.price_items}
    return [
        _create_line(template_line, price_items[template_line.price_item_id], room)
        for room in [*rooms, None]
        for template_line in template.lines
        if template_line.price_item_id in price_items and _applies_to_room(template_line, room)
    ]


def _applies_to_room(template_line: BudgetTemplateLine, room: Room | None) -> bool:
    """`room=None` is the whole home. A room without doors or windows gets no line for them."""
    if room is None:
        return template_line.room_type is None
    kind = template_line.formula_kind
    is_empty_count = kind in COUNT_KINDS and calculate_base_quantity(kind, [room]) == 0
    return template_line.room_type == room.type and not is_empty_count


def _create_line(
    template_line: BudgetTemplateLine, price_item: PriceItem, room: Room | None
) -> BudgetLine:
    room_id = room.id if room else None
    kind = template_line.formula_kind
    return BudgetLine(
        category=price_item.category,
        name=price_item.name,
        note=price_item.note,
        unit=price_item.unit,
        unit_price=price_item.unit_price,
        price_item_id=price_item.id,
        wastage_rate=price_item.wastage_rate,
        coverage_per_unit=price_item.coverage_per_unit,
        room_id=room_id,
        formula=(
            LineFormula(kind=kind, room_id=room_id, height_m=template_line.height_m)
            if kind
            else None
        ),
        qty=Decimal(1) if template_line.qty is None else template_line.qty,
    )
