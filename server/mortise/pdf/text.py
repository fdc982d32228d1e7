"""Fonts, and paragraphs that print users' text literally."""

import re
import unicodedata
from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

from mortise.pdf.theme import BODY_SIZE, LINE_HEIGHT, Tone

FONT_DIRECTORY = Path(__file__).with_name("fonts")
REGULAR_FONT = "NotoSansSC-Regular"
BOLD_FONT = "NotoSansSC-SemiBold"

CJK_PATTERN = re.compile("[\u2e80-\u9fff\uff00-\uffef]")
# Zero-width joiners, direction marks and variation selectors, which have no shape of their own.
INVISIBLE_PATTERN = re.compile("[\u200b-\u200f\ufe00-\ufe0f\ufeff]")


class _MeasuredParagraph(Paragraph):
    """Breaks its lines once per width. A table measures each cell several times."""

    _measured_width: float | None = None

    def wrap(self, width: float, available_height: float) -> tuple[float, float]:
        # `Paragraph.split` deletes `blPara`, the result of line breaking, when nothing fits.
        if width != self._measured_width or not hasattr(self, "blPara"):
            super().wrap(width, available_height)
            self._measured_width = width
        return self.width, self.height


@cache
def register_fonts() -> frozenset[int]:
    """Load the fonts on first use, and return the code points that they can print."""
    fonts = [TTFont(name, FONT_DIRECTORY / f"{name}.ttf") for name in (REGULAR_FONT, BOLD_FONT)]
    for font in fonts:
        pdfmetrics.registerFont(font)
    return frozenset(fonts[0].face.charToGlyph)


def replace_missing_glyphs(text: str) -> str:
    """ReportLab drops a character that the font lacks, so print its code point: `[U+1F600]`."""
    code_points = register_fonts()

    def convert_character(character: str) -> str:
        if character.isspace():
            return "\n" if character == "\n" else " "
        return character if ord(character) in code_points else f"[U+{ord(character):04X}]"

    visible_text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
    return "".join(map(convert_character, visible_text))


def create_paragraph(
    text: str,
    *,
    size: float = BODY_SIZE,
    tone: Tone = Tone.DEFAULT,
    is_bold: bool = False,
    is_right_aligned: bool = False,
) -> Paragraph:
    markup = escape(replace_missing_glyphs(text)).replace("\n", "<br/>")
    has_cjk = CJK_PATTERN.search(text) is not None
    return _MeasuredParagraph(markup, _create_style(size, tone, is_bold, is_right_aligned, has_cjk))


@cache
def _create_style(
    size: float, tone: Tone, is_bold: bool, is_right_aligned: bool, has_cjk: bool
) -> ParagraphStyle:
    return ParagraphStyle(
        "text",
        fontName=BOLD_FONT if is_bold else REGULAR_FONT,
        fontSize=size,
        leading=size * LINE_HEIGHT,
        textColor=tone.value,
        alignment=TA_RIGHT if is_right_aligned else TA_LEFT,
        wordWrap="CJK" if has_cjk else None,
    )
