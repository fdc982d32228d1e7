"""A room's plan as a PDF drawing. Sizes are to scale; positions are schematic."""

from collections.abc import Iterator, Sequence

from reportlab.graphics.shapes import Drawing, Group, Line, Polygon, Rect, String, Wedge
from reportlab.lib.colors import white

from mortise.models.measurements import AdjustmentOperation, Opening, OpeningKind, Room
from mortise.pdf import format_number
from mortise.pdf.text import REGULAR_FONT
from mortise.pdf.theme import FOREGROUND, MUTED_FOREGROUND, PRIMARY, PRIMARY_SURFACE, SMALL_SIZE
from mortise.quantities.rooms import filter_openings

WALL_WIDTH = 2.5
LEFT_MARGIN = 42
MARGIN = 20

Point = tuple[float, float]


def draw_room(room: Room, width: float, height: float) -> Drawing:
    outline = _create_outline(room)
    room_length, room_width = float(room.length_m), float(room.width_m)
    scale = min(
        (width - LEFT_MARGIN - MARGIN) / max(room_length, *(x for x, _ in outline)),
        (height - 2 * MARGIN) / room_width,
    )
    points = [(x * scale, (room_width - y) * scale) for x, y in outline]
    plan_length, plan_width = room_length * scale, room_width * scale
    plan = Group(
        Polygon(
            [coordinate for point in points for coordinate in point],
            fillColor=PRIMARY_SURFACE,
            strokeColor=FOREGROUND,
            strokeWidth=WALL_WIDTH,
        ),
        _create_label(plan_length / 2, plan_width + 8, f"{format_number(room.length_m)} m"),
        _create_label(-LEFT_MARGIN / 2, plan_width / 2, f"{format_number(room.width_m)} m"),
    )
    windows = filter_openings(room, OpeningKind.WINDOW)
    for left, size in _spread_openings(windows, points[1][0], scale):
        plan.add(Rect(left, plan_width - 2, size, 4, fillColor=white, strokeColor=PRIMARY))
    doors = filter_openings(room, OpeningKind.DOOR)
    for left, size in _spread_openings(doors, points[-2][0], scale):
        plan.add(Line(left, 0, left + size, 0, strokeColor=white, strokeWidth=WALL_WIDTH + 0.5))
        swing = min(size, plan_width)
        plan.add(Wedge(left, 0, swing, 0, 90, fillColor=None, strokeColor=PRIMARY, strokeWidth=0.6))
    plan.translate(LEFT_MARGIN, (height - plan_width) / 2)
    return Drawing(width, height, plan)


def _create_outline(room: Room) -> list[Point]:
    """Return the corners in metres, clockwise from the top left.

    Adjustments are stacked down the right wall. One that does not fit there is not drawn.
    """
    length, width = float(room.length_m), float(room.width_m)
    right_wall: list[Point] = []
    top = 0.0
    for adjustment in room.floor_adjustments:
        sign = 1 if adjustment.operation == AdjustmentOperation.ADD else -1
        right = length + sign * float(adjustment.length_m)
        bottom = top + float(adjustment.width_m)
        if right > 0 and bottom <= width:
            right_wall += [(right, top), (right, bottom)]
            top = bottom
    if top < width:
        right_wall += [(length, top), (length, width)]
    return [(0, 0), *right_wall, (0, width)]


def _spread_openings(
    openings: Sequence[Opening], wall_length: float, scale: float
) -> Iterator[tuple[float, float]]:
    """Yield (left, size) of the openings that fit on a wall, with equal gaps."""
    sizes: list[float] = []
    for opening in openings:
        size = float(opening.width_m) * scale
        if sum(sizes) + size <= wall_length:
            sizes.append(size)
    gap = (wall_length - sum(sizes)) / (len(sizes) + 1)
    for index, size in enumerate(sizes):
        yield gap * (index + 1) + sum(sizes[:index]), size


def _create_label(x: float, y: float, text: str) -> String:
    return String(
        x,
        y,
        text,
        fontName=REGULAR_FONT,
        fontSize=SMALL_SIZE,
        fillColor=MUTED_FOREGROUND,
        textAnchor="middle",
    )
