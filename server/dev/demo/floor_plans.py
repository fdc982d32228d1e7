"""A drawn floor plan, as a picture and as a PDF."""

from functools import cache

from PIL import Image, ImageDraw, ImageFont

from dev.demo.pictures import encode_image
from mortise.media.service import store_upload

SIZE = (1200, 800)
WALL_COLOR = "#1E293B"
FURNITURE_COLOR = "#64748B"
# Name, box and colour.
ROOMS = [
    ("Living room", (100, 90, 600, 500), "#F6EBD9"),
    ("Main bedroom", (740, 90, 1100, 420), "#E3EAF8"),
    ("Bedroom", (740, 420, 1100, 710), "#E3EAF8"),
    ("Hall", (600, 90, 740, 500), "#F6EBD9"),
    ("Kitchen", (100, 500, 480, 710), "#E2F1E6"),
    ("Bathroom", (480, 500, 740, 710), "#DDF1F5"),
]
FURNITURE = [
    (125, 160, 195, 400),
    (235, 220, 295, 340),
    (550, 170, 585, 360),
    (900, 150, 1080, 310),
    (920, 480, 1080, 610),
    (120, 650, 460, 692),
    (650, 620, 722, 692),
]
WINDOWS = [(230, 83, 470, 97), (830, 83, 1010, 97), (840, 703, 1000, 717), (220, 703, 360, 717)]
# The gap in the wall, the hinge, and the start angle of the swing.
DOORS = [
    ((730, 330, 750, 400), (740, 400), 270),
    ((730, 430, 750, 490), (740, 430), 0),
    ((620, 490, 690, 510), (620, 500), 0),
    ((630, 80, 700, 100), (630, 90), 0),
]
LIVING_ROOM_PASSAGE = (590, 380, 610, 492)
KITCHEN_DOORWAY = (370, 490, 450, 510)
OPEN_KITCHEN_PASSAGE = (150, 490, 450, 510)


def store_floor_plan(*, has_open_kitchen: bool, is_pdf: bool = False) -> str:
    """Return the media key of a new upload by the current user."""
    content = _render_floor_plan(has_open_kitchen, "PDF" if is_pdf else "JPEG")
    return store_upload(content, "Construction drawings" if is_pdf else "Floor plan").key


@cache
def _render_floor_plan(has_open_kitchen: bool, image_format: str) -> bytes:
    image = Image.new("RGB", SIZE, "white")
    draw = ImageDraw.Draw(image)
    for _, (left, top, right, bottom), color in ROOMS:
        draw.rectangle((left - 5, top - 5, right + 5, bottom + 5), color, WALL_COLOR, 11)
    draw.rectangle(LIVING_ROOM_PASSAGE, "#F6EBD9")
    draw.rectangle(OPEN_KITCHEN_PASSAGE if has_open_kitchen else KITCHEN_DOORWAY, "#F6EBD9")
    for gap, (x, y), angle in DOORS:
        draw.rectangle(gap, "#F6EBD9")
        draw.pieslice((x - 66, y - 66, x + 66, y + 66), angle, angle + 90, None, FURNITURE_COLOR, 2)
    for box in FURNITURE:
        draw.rounded_rectangle(box, 10, "white", FURNITURE_COLOR, 3)
    for box in WINDOWS:
        draw.rectangle(box, "white", "#2563EB", 3)
    font = ImageFont.load_default(24)
    for name, (left, top, right, bottom), _ in ROOMS:
        y = (top + bottom) // 2 if bottom - top < 250 else bottom - 55
        draw.text(((left + right) / 2, y), name, WALL_COLOR, font, anchor="mm")
    return encode_image(image, image_format)
