"""Drawn site pictures, stored as uploads of the current user."""

from collections.abc import Callable
from enum import Enum, auto
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw
from PIL.ImageDraw import ImageDraw as Draw

from mortise.media.service import store_upload

WIDTH, HEIGHT = 800, 600
VARIANT_COUNT = 3


class Scene(Enum):
    BARE_ROOM = auto()
    BRICKWORK = auto()
    PIPES = auto()
    WATERPROOFING = auto()
    TILES = auto()
    CRACKED_TILES = auto()
    CARPENTRY = auto()
    PAINTED_ROOM = auto()
    RECEIPT = auto()


def store_picture(scene: Scene, variant: int = 0) -> str:
    """Return the media key of a new upload. Each `variant` looks slightly different."""
    file_name = scene.name.replace("_", " ").capitalize()
    return store_upload(_render_scene(scene, variant % VARIANT_COUNT), file_name).key


def encode_image(image: Image.Image, image_format: str = "JPEG") -> bytes:
    image_file = BytesIO()
    image.save(image_file, image_format, quality=90)
    return image_file.getvalue()


@cache
def _render_scene(scene: Scene, variant: int) -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT), "#A9A8A3")
    _PAINTERS[scene](ImageDraw.Draw(image), Random(variant))
    shadow = Image.radial_gradient("L").resize(image.size).point(lambda value: value // 5)
    image.paste("#1F2430", mask=shadow)
    return encode_image(image)


def _draw_room(draw: Draw, random: Random, wall: str, side_wall: str, floor: str) -> None:
    left, right = random.randint(120, 220), random.randint(600, 700)
    draw.rectangle((0, 0, WIDTH, HEIGHT), side_wall)
    draw.polygon([(0, 0), (WIDTH, 0), (right, 90), (left, 90)], "#E9E8E4")
    draw.polygon([(0, HEIGHT), (left, 440), (right, 440), (WIDTH, HEIGHT)], floor)
    draw.rectangle((left, 90, right, 440), wall)
    window_left = left + random.randint(50, 130)
    for pane_left in (window_left, window_left + 115):
        draw.rectangle((pane_left, 160, pane_left + 122, 340), "#CFE6F7", "#3F4753", 7)


def _draw_courses(draw: Draw, random: Random, size: tuple[int, int], color: list[int]) -> None:
    width, height = size
    draw.rectangle((0, 0, WIDTH, HEIGHT), "#BDB8AD")
    for row_index, top in enumerate(range(-random.randint(0, height), HEIGHT, height)):
        offset = 0 if width == height else row_index % 2 * width // 2
        for left in range(-offset, WIDTH, width):
            shade = random.randint(-10, 10)
            fill = tuple(channel + shade for channel in color)
            draw.rectangle((left + 3, top + 3, left + width - 3, top + height - 3), fill)


def _draw_tiles(draw: Draw, random: Random) -> None:
    _draw_courses(draw, random, (180, 180), [230, 225, 214])


def _draw_cracked_tiles(draw: Draw, random: Random) -> None:
    _draw_tiles(draw, random)
    points = [(270 + index * 36, 170 + index * 32 + random.randint(-26, 26)) for index in range(8)]
    draw.line(points, "#4A453D", 5, "curve")


def _draw_pipes(draw: Draw, random: Random) -> None:
    top, right = random.randint(140, 220), random.randint(520, 620)
    for offset, color in ((0, "#C2410C"), (90, "#1D4ED8")):
        points = [(0, top + offset), (right - offset, top + offset), (right - offset, HEIGHT)]
        draw.line(points, "#83827D", 58, "curve")
        draw.line(points, color, 32, "curve")
        for left in (110, 320):
            draw.rectangle((left, top + offset - 25, left + 16, top + offset + 25), "#E5E7EB")


def _draw_carpentry(draw: Draw, random: Random) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), "#5C5348")
    for left in range(-random.randint(0, 90), WIDTH, 190):
        draw.rectangle((left, 0, left + 44, HEIGHT), "#C99A5B")
    for top in (130, 400):
        draw.rectangle((0, top, WIDTH, top + 44), "#E0B87C")


def _draw_receipt(draw: Draw, random: Random) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), "#8A6F52")
    draw.rectangle((190, 30, 610, 570), "#FBFAF5")
    draw.rectangle((320, 70, 480, 92), "#374151")
    for top in range(140, 420, 40):
        draw.rectangle((230, top, random.randint(340, 460), top + 10), "#9CA3AF")
        draw.rectangle((510, top, 570, top + 10), "#6B7280")
    draw.ellipse((450, 430, 560, 540), outline="#DC2626", width=6)


_PAINTERS: dict[Scene, Callable[[Draw, Random], None]] = {
    Scene.BARE_ROOM: lambda draw, random: _draw_room(draw, random, "#C4C2BB", "#B0AEA7", "#8C8A84"),
    Scene.BRICKWORK: lambda draw, random: _draw_courses(draw, random, (170, 70), [176, 92, 66]),
    Scene.PIPES: _draw_pipes,
    Scene.WATERPROOFING: lambda draw, random: _draw_room(
        draw, random, "#6FA8A0", "#5C968E", "#3F7770"
    ),
    Scene.TILES: _draw_tiles,
    Scene.CRACKED_TILES: _draw_cracked_tiles,
    Scene.CARPENTRY: _draw_carpentry,
    Scene.PAINTED_ROOM: lambda draw, random: _draw_room(
        draw, random, "#F5F0E6", "#E7E0D2", "#B98A58"
    ),
    Scene.RECEIPT: _draw_receipt,
}
