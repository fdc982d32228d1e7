"""The quantity of a formula line: a figure of the measurement, then wastage and coverage."""

from collections.abc import Iterable
from decimal import ROUND_CEILING, Decimal

from mortise.core.decimals import ZERO, round_to_hundredths
from mortise.models.measurements import FormulaKind, OpeningKind, Room
from mortise.quantities.rooms import (
    calculate_room_figures,
    calculate_skirting_length,
    calculate_wall_area_to_height,
    filter_openings,
)


def calculate_base_quantity(
    kind: FormulaKind,
    rooms: Iterable[Room],
    *,
    height_m: Decimal | None = None,
    property_area_m2: Decimal | None = None,
) -> Decimal:
    """Return the sum of the rounded figure `kind` over `rooms`: one room, or the whole home.

    `WALL_TO_HEIGHT` without `height_m` is the whole wall. `PROPERTY_AREA` is the customer's
    `property_area_m2` or, if that is None, the floor area of `rooms`.
    """
    if kind == FormulaKind.PROPERTY_AREA and property_area_m2 is not None:
        return round_to_hundredths(property_area_m2)
    return sum((_calculate_room_quantity(kind, room, height_m) for room in rooms), ZERO)


def calculate_order_quantity(
    base_quantity: Decimal, wastage_rate: Decimal | None, coverage_per_unit: Decimal | None
) -> Decimal:
    """Add wastage to `base_quantity`. With `coverage_per_unit`, round up to whole units."""
    quantity = base_quantity * (1 + (wastage_rate or ZERO))
    if coverage_per_unit:
        quantity = (quantity / coverage_per_unit).to_integral_value(ROUND_CEILING)
    return round_to_hundredths(quantity)


def _calculate_room_quantity(kind: FormulaKind, room: Room, height_m: Decimal | None) -> Decimal:
    match kind:
        case FormulaKind.FLOOR | FormulaKind.PROPERTY_AREA:
            return calculate_room_figures(room).floor
        case FormulaKind.CEILING:
            return calculate_room_figures(room).ceiling
        case FormulaKind.WALL:
            return calculate_room_figures(room).wall
        case FormulaKind.PERIMETER:
            return calculate_room_figures(room).perimeter
        case FormulaKind.SKIRTING:
            return calculate_skirting_length(room)
        case FormulaKind.WALL_TO_HEIGHT:
            return calculate_wall_area_to_height(room, height_m or room.height_m)
        case FormulaKind.DOOR_COUNT:
            return Decimal(len(filter_openings(room, OpeningKind.DOOR)))
        case FormulaKind.WINDOW_COUNT:
            return Decimal(len(filter_openings(room, OpeningKind.WINDOW)))
