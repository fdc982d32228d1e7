from collections.abc import Callable, Sequence
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import Image as PillowImage
from reportlab.platypus import Flowable, Image, Spacer

from mortise.core.labels import Content, translate_content
from mortise.core.localization import Language
from mortise.pdf.grid import ALL_CELLS, create_grid, split_into_rows
from mortise.pdf.text import create_paragraph
from mortise.pdf.theme import BLOCK_GAP, CONTENT_WIDTH, SMALL_SIZE, Tone

PHOTO_GAP = 8
PIXELS_PER_POINT = 3
JPEG_QUALITY = 80


@dataclass(frozen=True)
class Photo:
    path: Path
    caption: Content = ""
    annotate: Callable[[PillowImage.Image], None] | None = None
    """Draws on the scaled-down RGB image before it is embedded."""


@dataclass(frozen=True)
class Photos:
    items: Sequence[Photo]
    column_count: int = 3

    def create_flowables(self, language: Language) -> list[Flowable]:
        if not self.items:
            return []
        column_width = CONTENT_WIDTH / self.column_count
        photo_width = column_width - PHOTO_GAP
        cells = [
            [
                create_image(photo, photo_width, photo_width),
                Spacer(0, 2),
                create_paragraph(
                    translate_content(photo.caption, language), size=SMALL_SIZE, tone=Tone.MUTED
                ),
            ]
            for photo in self.items
        ]
        grid = create_grid(
            split_into_rows(cells, self.column_count),
            [column_width] * self.column_count,
            ("RIGHTPADDING", *ALL_CELLS, PHOTO_GAP),
            ("BOTTOMPADDING", *ALL_CELLS, PHOTO_GAP),
        )
        return [grid, Spacer(0, BLOCK_GAP - PHOTO_GAP)]


def create_image(photo: Photo, max_width: float, max_height: float) -> Image:
    """Return `photo` fitted into the box, with no more pixels than printing needs."""
    with PillowImage.open(photo.path) as source:
        source.thumbnail((max_width * PIXELS_PER_POINT, max_height * PIXELS_PER_POINT))
        pixels = source.convert("RGBA")
    image = PillowImage.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    if photo.annotate:
        photo.annotate(image)
    jpeg_file = BytesIO()
    image.save(jpeg_file, "JPEG", quality=JPEG_QUALITY)
    jpeg_file.seek(0)
    scale = min(max_width / image.width, max_height / image.height)
    return Image(jpeg_file, image.width * scale, image.height * scale, hAlign="LEFT")
