from collections.abc import Sequence
from typing import Any

from reportlab.platypus import Table

from mortise.pdf.text import REGULAR_FONT

StyleCommand = tuple[Any, ...]
ALL_CELLS = ((0, 0), (-1, -1))


def create_grid(
    rows: Sequence[list[Any]],
    column_widths: Sequence[float],
    *commands: StyleCommand,
    padding: tuple[float, float] = (0, 0),
    **options: Any,
) -> Table:
    """Return a ReportLab table with top-aligned cells. `padding` is (horizontal, vertical)."""
    horizontal_padding, vertical_padding = padding
    style: list[Any] = [
        ("FONTNAME", *ALL_CELLS, REGULAR_FONT),
        ("VALIGN", *ALL_CELLS, "TOP"),
        ("LEFTPADDING", *ALL_CELLS, horizontal_padding),
        ("RIGHTPADDING", *ALL_CELLS, horizontal_padding),
        ("TOPPADDING", *ALL_CELLS, vertical_padding),
        ("BOTTOMPADDING", *ALL_CELLS, vertical_padding),
        *commands,
    ]
    return Table(rows, colWidths=column_widths, style=style, **options)


def split_into_rows(cells: Sequence[Any], column_count: int) -> list[list[Any]]:
    """Return `cells` in rows of `column_count`, the last one padded with empty cells."""
    padded_cells = [*cells, *[""] * (-len(cells) % column_count)]
    return [
        padded_cells[index : index + column_count] for index in range(0, len(cells), column_count)
    ]
