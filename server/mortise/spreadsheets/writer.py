"""Writes XLSX workbooks in which a string is always a text cell, never a formula."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto
from functools import cache
from io import BytesIO
from itertools import zip_longest
from math import ceil
from pathlib import Path
from typing import Any
from unicodedata import east_asian_width

from PIL import Image
from xlsxwriter import Workbook

MONEY_FORMAT = "#,##0.00"
DATE_FORMATS: dict[type, str] = {date: "yyyy-mm-dd", datetime: "yyyy-mm-dd h:mm:ss"}
# One of these makes the whole workbook unreadable.
NON_XML_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

A4_PAPER_INDEX = 9
MAX_PORTRAIT_WIDTH = 140
"""The sum of the column widths above which a sheet is printed in landscape."""
LOGO_HEIGHT_PIXELS = 60
FONT_SIZE = 11
LINE_HEIGHT_RATIO = 1.5
MAX_ROW_HEIGHT = 409
INDENT_WIDTH = 2


class RowStyle(Enum):
    PLAIN = auto()
    TITLE = auto()
    BOLD = auto()
    HEADER = auto()
    BODY = auto()
    SECTION = auto()


ROW_PROPERTIES: dict[RowStyle, dict[str, Any]] = {
    RowStyle.PLAIN: {},
    RowStyle.TITLE: {"bold": True, "font_size": 16},
    RowStyle.BOLD: {"bold": True},
    RowStyle.HEADER: {"bold": True, "bg_color": "#E8F0FE"},
    RowStyle.BODY: {"bottom": 1, "bottom_color": "#E2E8F0"},
    RowStyle.SECTION: {"bold": True, "bg_color": "#F1F5F9"},
}


@dataclass(frozen=True)
class Formula:
    expression: str
    """Never contains a user's text."""
    value: Decimal
    """The stored result, which a viewer that does not calculate shows."""


CellValue = str | int | Decimal | date | datetime | Formula | None
"""A datetime is written as the wall-clock time of its own time zone."""


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 16
    """In characters."""
    number_format: str | None = None
    """A column with a number format is aligned to the right."""


@dataclass(frozen=True)
class StyledRow:
    values: Sequence[CellValue]
    style: RowStyle


@dataclass(frozen=True)
class Paragraph:
    """A row with one text that spans every column."""

    text: str
    style: RowStyle = RowStyle.PLAIN


Row = Sequence[CellValue] | StyledRow | Paragraph
"""A bare sequence has the style `BODY`."""


@dataclass(frozen=True)
class Sheet:
    name: str
    """At most 31 characters, and never a user's text."""
    columns: Sequence[Column]
    rows: Iterable[Row]
    title_rows: Sequence[Paragraph] = ()
    """Rows above the header row."""
    logo_path: Path | None = None
    """An image for the last column of the title rows."""


def write_workbook(sheets: Iterable[Sheet]) -> bytes:
    """Return the XLSX file. Rows are streamed, so `Sheet.rows` can be a generator."""
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, sheet)
    return output.getvalue()


def _write_sheet(workbook: Any, sheet: Sheet) -> None:
    @cache
    def get_format(style: RowStyle, number_format: str | None, date_format: str | None) -> Any:
        properties: dict[str, Any] = {
            "valign": "vcenter",
            "text_wrap": True,
            "align": "left",
            "indent": 1,
        }
        if number_format:
            properties |= {"num_format": number_format, "align": "right"}
        elif date_format:
            properties["num_format"] = date_format
        return workbook.add_format(properties | ROW_PROPERTIES[style])

    def set_height(row_index: int, line_count: int, font_size: int = FONT_SIZE) -> None:
        """Not every program fits a row to its wrapped text, and none to a merged cell."""
        height = line_count * font_size * LINE_HEIGHT_RATIO
        worksheet.set_row(row_index, min(height, MAX_ROW_HEIGHT))

    def write_values(row_index: int, values: Sequence[CellValue], style: RowStyle) -> None:
        line_counts = [
            _count_lines(value, column.width)
            for column, value in zip(sheet.columns, values, strict=False)
            if isinstance(value, str)
        ]
        if (line_count := max(line_counts, default=1)) > 1:
            set_height(row_index, line_count)
        for index, (column, value) in enumerate(zip_longest(sheet.columns, values)):
            cell_format = get_format(style, column.number_format, DATE_FORMATS.get(type(value)))
            _write_cell(worksheet, row_index, index, value, cell_format)

    def write_paragraph(row_index: int, paragraph: Paragraph, columns: Sequence[Column]) -> None:
        cell_format = get_format(paragraph.style, None, None)
        font_size = ROW_PROPERTIES[paragraph.style].get("font_size", FONT_SIZE)
        width = sum(column.width for column in columns) * FONT_SIZE / font_size
        set_height(row_index, _count_lines(paragraph.text, width), font_size)
        if len(columns) > 1:
            worksheet.merge_range(row_index, 0, row_index, len(columns) - 1, "", cell_format)
        _write_cell(worksheet, row_index, 0, paragraph.text, cell_format)

    worksheet = workbook.add_worksheet(sheet.name)
    _set_up_page(worksheet, sheet)
    title_columns = sheet.columns[:-1] if sheet.logo_path else sheet.columns
    for row_index, paragraph in enumerate(sheet.title_rows):
        write_paragraph(row_index, paragraph, title_columns)
    header_index = len(sheet.title_rows)
    write_values(header_index, [column.title for column in sheet.columns], RowStyle.HEADER)
    for row_index, row in enumerate(sheet.rows, start=header_index + 1):
        if isinstance(row, Paragraph):
            write_paragraph(row_index, row, sheet.columns)
        elif isinstance(row, StyledRow):
            write_values(row_index, row.values, row.style)
        else:
            write_values(row_index, row, RowStyle.BODY)


def _count_lines(text: str, width: float) -> int:
    """Estimate the lines of `text` in a cell that is `width` digits wide."""
    line_width = width - INDENT_WIDTH
    if 2 * len(text) <= line_width and "\n" not in text:
        return 1
    return sum(max(1, ceil(_measure_width(line) / line_width)) for line in text.split("\n"))


def _measure_width(text: str) -> int:
    """A Chinese character is twice as wide as a digit."""
    if text.isascii():
        return len(text)
    return sum(2 if east_asian_width(character) in "WF" else 1 for character in text)


def _set_up_page(worksheet: Any, sheet: Sheet) -> None:
    header_index = len(sheet.title_rows)
    worksheet.freeze_panes(header_index + 1, 0)
    worksheet.repeat_rows(header_index)
    worksheet.set_paper(A4_PAPER_INDEX)
    if sum(column.width for column in sheet.columns) > MAX_PORTRAIT_WIDTH:
        worksheet.set_landscape()
    worksheet.set_margins(left=0.5, right=0.5)
    worksheet.fit_to_pages(1, 0)
    worksheet.set_footer("&L&A&R&P / &N")
    for index, column in enumerate(sheet.columns):
        worksheet.set_column(index, index, column.width)
    if sheet.logo_path:
        with Image.open(sheet.logo_path) as logo:
            # A stored image has no resolution, so one of its pixels is one screen pixel.
            scale = LOGO_HEIGHT_PIXELS / logo.height
        options = {"x_scale": scale, "y_scale": scale}
        worksheet.insert_image(0, len(sheet.columns) - 1, str(sheet.logo_path), options)


def _write_cell(
    worksheet: Any, row_index: int, column_index: int, value: CellValue, cell_format: Any
) -> None:
    if isinstance(value, Formula):
        worksheet.write_formula(row_index, column_index, value.expression, cell_format, value.value)
        return
    if isinstance(value, datetime):
        value = value.replace(microsecond=0)
    if not (value and isinstance(value, str)):
        worksheet.write(row_index, column_index, value, cell_format)
        return
    text = NON_XML_CHARACTER_PATTERN.sub(" ", value)
    if text.startswith("<r>"):
        # `write_string` would take such a text for XML. Rich text escapes its fragments.
        worksheet.write_rich_string(row_index, column_index, "<", "r", text[2:], cell_format)
    else:
        worksheet.write_string(row_index, column_index, text, cell_format)
