"""Writes XLSX workbooks in which a string is always a text cell, never a formula."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import Image
from xlsxwriter import Workbook

MONEY_FORMAT = "#,##0.00"
LOGO_HEIGHT_PIXELS = 60
# One of these makes the whole workbook unreadable.
NON_XML_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

DATE_FORMATS: dict[type, str] = {date: "yyyy-mm-dd", datetime: "yyyy-mm-dd h:mm:ss"}
HEADER_COLOR = "#E8F0FE"

CellValue = str | int | Decimal | date | datetime | None
"""A datetime is written as the wall-clock time of its own time zone."""


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 16
    number_format: str | None = None
    is_wrapped: bool = False


@dataclass(frozen=True)
class BoldRow:
    """A title, section or total row."""

    values: Sequence[CellValue]


Row = Sequence[CellValue] | BoldRow


@dataclass(frozen=True)
class Sheet:
    name: str
    """At most 31 characters, and never a user's text."""
    columns: Sequence[Column]
    rows: Iterable[Row]
    title_rows: Sequence[Row] = ()
    """Rows above the header row."""
    logo_path: Path | None = None
    """An image for the last column of the first title row."""


def write_workbook(sheets: Iterable[Sheet]) -> bytes:
    """Return the XLSX file. Rows are streamed, so `Sheet.rows` can be a generator."""
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, sheet)
    return output.getvalue()


def _write_sheet(workbook: Any, sheet: Sheet) -> None:
    @cache
    def get_format(column: Column | None, date_format: str | None, is_bold: bool) -> Any:
        properties: dict[str, object] = {"bold": is_bold}
        if number_format := (column and column.number_format) or date_format:
            properties["num_format"] = number_format
        if column and column.is_wrapped:
            properties |= {"text_wrap": True, "valign": "top"}
        return workbook.add_format(properties)

    def write_row(row_index: int, row: Row, columns: Sequence[Column]) -> None:
        values = row.values if isinstance(row, BoldRow) else row
        for index, value in enumerate(values):
            column = columns[index] if index < len(columns) else None
            cell_format = get_format(
                column, DATE_FORMATS.get(type(value)), isinstance(row, BoldRow)
            )
            _write_cell(worksheet, row_index, index, value, cell_format)

    worksheet = workbook.add_worksheet(sheet.name)
    _set_up_page(worksheet, sheet)
    for row_index, row in enumerate(sheet.title_rows):
        write_row(row_index, row, ())
    header_index = len(sheet.title_rows)
    header_format = workbook.add_format({"bold": True, "bg_color": HEADER_COLOR})
    for index, column in enumerate(sheet.columns):
        _write_cell(worksheet, header_index, index, column.title, header_format)
    for row_index, row in enumerate(sheet.rows, start=header_index + 1):
        write_row(row_index, row, sheet.columns)


def _set_up_page(worksheet: Any, sheet: Sheet) -> None:
    header_index = len(sheet.title_rows)
    worksheet.freeze_panes(header_index + 1, 0)
    worksheet.repeat_rows(header_index)
    worksheet.fit_to_pages(1, 0)
    worksheet.set_footer("&C&P / &N")
    for index, column in enumerate(sheet.columns):
        worksheet.set_column(index, index, column.width)
    if sheet.logo_path:
        with Image.open(sheet.logo_path) as logo:
            # A stored image has no resolution, so one of its pixels is one screen pixel.
            scale = LOGO_HEIGHT_PIXELS / logo.height
        worksheet.set_row_pixels(0, LOGO_HEIGHT_PIXELS)
        options = {"x_scale": scale, "y_scale": scale}
        worksheet.insert_image(0, len(sheet.columns) - 1, str(sheet.logo_path), options)


def _write_cell(
    worksheet: Any, row_index: int, column_index: int, value: CellValue, cell_format: Any
) -> None:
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
