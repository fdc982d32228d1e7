"""Room formulas. Intermediate values are unrounded, and each result is rounded once."""

from dataclasses import dataclass
from decimal import Decimal

from mortise.core.decimals import ZERO, round_to_hundredths
from mortise.models.measurements import AdjustmentOperation, Opening, OpeningKind, Room

# Openings have no recorded position, so the wall area to a height assumes the usual sill.
WINDOW_SILL_HEIGHT_M = Decimal("0.9")


@dataclass(frozen=True, kw_only=True)
class RoomFigures:
    floor: Decimal
    ceiling: Decimal
    perimeter: Decimal
    wall: Decimal


def calculate_room_figures(room: Room) -> RoomFigures:
    floor = round_to_hundredths(calculate_exact_floor_area(room))
    return RoomFigures(
        floor=floor,
        ceiling=floor,
        perimeter=round_to_hundredths(_calculate_exact_perimeter(room)),
        wall=round_to_hundredths(calculate_exact_wall_area(room)),
    )


def calculate_exact_floor_area(room: Room) -> Decimal:
    floor_area = room.length_m * room.width_m
    for adjustment in room.floor_adjustments:
        sign = 1 if adjustment.operation == AdjustmentOperation.ADD else -1
        floor_area += sign * adjustment.length_m * adjustment.width_m
    return floor_area


def calculate_exact_wall_area(room: Room) -> Decimal:
    opening_area = sum(opening.width_m * opening.height_m for opening in room.openings)
    return _calculate_exact_perimeter(room) * room.height_m - opening_area


def calculate_skirting_length(room: Room) -> Decimal:
    door_width = sum(door.width_m for door in filter_openings(room, OpeningKind.DOOR))
    return round_to_hundredths(max(ZERO, _calculate_exact_perimeter(room) - door_width))


def calculate_wall_area_to_height(room: Room, height_m: Decimal) -> Decimal:
    """Return the wall area below `height_m`, less the part of each opening below it."""
    if height_m >= room.height_m:
        return round_to_hundredths(calculate_exact_wall_area(room))
    opening_area = sum(
        opening.width_m * _calculate_height_below(opening, room, height_m)
        for opening in room.openings
    )
    gross_area = _calculate_exact_perimeter(room) * height_m
    return round_to_hundredths(max(ZERO, gross_area - opening_area))


def filter_openings(room: Room, kind: OpeningKind) -> list[Opening]:
    return [opening for opening in room.openings if opening.kind == kind]


def _calculate_exact_perimeter(room: Room) -> Decimal:
    return room.measured_perimeter_m or 2 * (room.length_m + room.width_m)


def _calculate_height_below(opening: Opening, room: Room, height_m: Decimal) -> Decimal:
    sill_height = ZERO
    if opening.kind == OpeningKind.WINDOW:
        # A window too tall for the usual sill ends at the ceiling.
        sill_height = max(ZERO, min(WINDOW_SILL_HEIGHT_M, room.height_m - opening.height_m))
    return max(ZERO, min(opening.height_m, height_m - sill_height))
