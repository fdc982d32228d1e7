"""A table whose header repeats on every page."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, Spacer
from reportlab.platypus import Table as Grid

from mortise.core.labels import Content, translate_content
from mortise.core.localization import Language
from mortise.pdf.grid import ALL_CELLS, StyleCommand, create_grid
from mortise.pdf.pagination import PaginatedRows
from mortise.pdf.text import REGULAR_FONT, create_paragraph, replace_missing_glyphs
from mortise.pdf.theme import (
    BLOCK_GAP,
    BODY_SIZE,
    BORDER,
    CONTENT_WIDTH,
    FOREGROUND,
    LINE_HEIGHT,
    MUTED,
    SMALL_SIZE,
    Tone,
)

CELL_PADDING = (5, 4)


@dataclass(frozen=True)
class Column:
    title: Content
    weight: float
    """The column's share of the page's width, relative to the other columns."""
    is_numeric: bool = False


@dataclass(frozen=True)
class Cell:
    """A cell with a small second line, a colour or bold text."""

    content: Content
    note: Content = ""
    tone: Tone = Tone.DEFAULT
    is_bold: bool = False


@dataclass(frozen=True)
class GroupRow:
    title: Content


@dataclass(frozen=True)
class TotalRow:
    """`label` spans the columns before `values`, which fill the last columns."""

    label: Content
    values: Sequence[Content]


Row = Sequence[Content | Cell] | GroupRow | TotalRow


@dataclass(frozen=True)
class Table:
    columns: Sequence[Column]
    rows: Sequence[Row]

    def create_flowables(self, language: Language) -> list[Flowable]:
        total_weight = sum(column.weight for column in self.columns)
        widths = [CONTENT_WIDTH * column.weight / total_weight for column in self.columns]
        header = [Cell(column.title, tone=Tone.MUTED, is_bold=True) for column in self.columns]
        header_row = self._create_line_row(header, widths, language)
        header_row.setStyle([("LINEBELOW", *ALL_CELLS, 0.9, FOREGROUND)])
        rows = [self._create_row(row, widths, language) for row in self.rows]
        return [PaginatedRows(header_row, rows), Spacer(0, BLOCK_GAP)]

    def _create_row(self, row: Row, widths: Sequence[float], language: Language) -> Grid:
        if isinstance(row, GroupRow):
            return _create_group_row(row, language)
        if isinstance(row, TotalRow):
            return _create_total_row(row, widths, language)
        return self._create_line_row(row, widths, language)

    def _create_line_row(
        self, row: Sequence[Content | Cell], widths: Sequence[float], language: Language
    ) -> Grid:
        cells = [
            _create_cell(cell, column, width, language)
            for cell, column, width in zip(row, self.columns, widths, strict=True)
        ]
        alignments: list[StyleCommand] = [
            ("ALIGN", (index, 0), (index, 0), "RIGHT")
            for index, column in enumerate(self.columns)
            if column.is_numeric
        ]
        return _create_row_grid(cells, widths, *alignments)


def _create_group_row(row: GroupRow, language: Language) -> Grid:
    title = create_paragraph(translate_content(row.title, language), is_bold=True)
    grid = _create_row_grid([title], [CONTENT_WIDTH], ("BACKGROUND", *ALL_CELLS, MUTED))
    grid.keepWithNext = True
    return grid


def _create_total_row(row: TotalRow, widths: Sequence[float], language: Language) -> Grid:
    label_column_count = len(widths) - len(row.values)
    cells = [
        create_paragraph(translate_content(content, language), is_bold=True, is_right_aligned=True)
        for content in [row.label, *row.values]
    ]
    return _create_row_grid(cells, [sum(widths[:label_column_count]), *widths[label_column_count:]])


def _create_row_grid(cells: list[Any], widths: Sequence[float], *commands: StyleCommand) -> Grid:
    return create_grid(
        [cells],
        widths,
        ("FONT", *ALL_CELLS, REGULAR_FONT, BODY_SIZE, BODY_SIZE * LINE_HEIGHT),
        ("TEXTCOLOR", *ALL_CELLS, FOREGROUND),
        ("LINEBELOW", *ALL_CELLS, 0.4, BORDER),
        *commands,
        padding=CELL_PADDING,
        splitInRow=1,
    )


def _create_cell(cell: Content | Cell, column: Column, width: float, language: Language) -> Any:
    if not isinstance(cell, Cell):
        # A string that needs no wrapping is drawn several times faster than a paragraph.
        text = replace_missing_glyphs(translate_content(cell, language))
        if stringWidth(text, REGULAR_FONT, BODY_SIZE) <= width - 2 * CELL_PADDING[0]:
            return text
        cell = Cell(cell)
    paragraph = create_paragraph(
        translate_content(cell.content, language),
        tone=cell.tone,
        is_bold=cell.is_bold,
        is_right_aligned=column.is_numeric,
    )
    note = translate_content(cell.note, language)
    if not note:
        return paragraph
    return [
        paragraph,
        create_paragraph(
            note, size=SMALL_SIZE, tone=Tone.MUTED, is_right_aligned=column.is_numeric
        ),
    ]
