from collections.abc import Sequence
from dataclasses import dataclass
from typing import Final

from reportlab.graphics.shapes import Drawing, Line, PolyLine
from reportlab.platypus import Flowable, Spacer

from mortise.core.labels import Content, translate_content
from mortise.core.localization import Language
from mortise.pdf.grid import create_grid
from mortise.pdf.text import create_paragraph
from mortise.pdf.theme import BLOCK_GAP, CONTENT_WIDTH, FOREGROUND, MUTED_FOREGROUND, Tone

# The app's signature pad is twice as wide as it is high.
PAD_WIDTH = 120
PAD_HEIGHT = 60
COLUMN_GAP = 28
ROUND: Final = 1

Stroke = Sequence[Sequence[float]]


@dataclass(frozen=True)
class Signature:
    label: Content
    strokes: Sequence[Stroke] = ()
    """Points as [x, y] from 0 to 1, with y downward. Without any, the line is left blank."""
    caption: Content = ""
    """The signer's name or the date."""


@dataclass(frozen=True)
class Signatures:
    """Signature lines side by side."""

    items: Sequence[Signature]

    def create_flowables(self, language: Language) -> list[Flowable]:
        column_width = CONTENT_WIDTH / max(len(self.items), 2)
        cells = [
            [
                _draw_signature(signature.strokes, column_width - COLUMN_GAP),
                Spacer(0, 3),
                create_paragraph(translate_content(signature.label, language), is_bold=True),
                create_paragraph(translate_content(signature.caption, language), tone=Tone.MUTED),
            ]
            for signature in self.items
        ]
        grid = create_grid([cells], [column_width] * len(cells), hAlign="LEFT")
        return [grid, Spacer(0, BLOCK_GAP)]


def _draw_signature(strokes: Sequence[Stroke], line_width: float) -> Drawing:
    drawing = Drawing(line_width, PAD_HEIGHT)
    drawing.add(Line(0, 0, line_width, 0, strokeColor=MUTED_FOREGROUND, strokeWidth=0.6))
    for stroke in filter(None, strokes):
        # Repeating the first point draws a single tap as a dot.
        points = [(x * PAD_WIDTH, (1 - y) * PAD_HEIGHT) for x, y in [stroke[0], *stroke]]
        drawing.add(
            PolyLine(
                [coordinate for point in points for coordinate in point],
                strokeColor=FOREGROUND,
                strokeWidth=1.2,
                strokeLineCap=ROUND,
                strokeLineJoin=ROUND,
            )
        )
    return drawing
