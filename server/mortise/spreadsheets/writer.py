"""Writes XLSX workbooks in which a string is always a text cell, never a formula."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from pathlib import Path
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import Cell
from openpyxl.drawing.image import Image
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter

MONEY_FORMAT = "#,##0.00"
LOGO_HEIGHT_PIXELS = 60
POINTS_PER_PIXEL = 0.75
# One of these makes the whole workbook unreadable.
NON_XML_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

_BOLD_FONT = Font(bold=True)
_HEADER_FILL = PatternFill("solid", fgColor="E8F0FE")
_WRAPPED_ALIGNMENT = Alignment(wrap_text=True, vertical="top")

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
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        _write_sheet(workbook.create_sheet(sheet.name), sheet)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _write_sheet(worksheet: Any, sheet: Sheet) -> None:
    header_row_number = len(sheet.title_rows) + 1
    worksheet.freeze_panes = f"A{header_row_number + 1}"
    worksheet.print_title_rows = f"{header_row_number}:{header_row_number}"
    worksheet.sheet_properties.pageSetUpPr.fitToPage = True
    worksheet.page_setup.fitToHeight = 0
    worksheet.oddFooter.center.text = "&P / &N"
    if sheet.logo_path:
        _add_logo(worksheet, sheet.logo_path, len(sheet.columns))
    for number, column in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(number)].width = column.width

    for row in sheet.title_rows:
        worksheet.append(_create_cells(worksheet, row))
    header_cells = _create_cells(worksheet, BoldRow([column.title for column in sheet.columns]))
    for cell in header_cells:
        cell.fill = _HEADER_FILL
    worksheet.append(header_cells)

    for row in sheet.rows:
        worksheet.append(_create_body_row(worksheet, row, sheet.columns))


def _add_logo(worksheet: Any, logo_path: Path, column_number: int) -> None:
    logo = Image(logo_path)
    logo.width = round(logo.width * LOGO_HEIGHT_PIXELS / logo.height)
    logo.height = LOGO_HEIGHT_PIXELS
    worksheet.row_dimensions[1].height = LOGO_HEIGHT_PIXELS * POINTS_PER_PIXEL
    worksheet.add_image(logo, f"{get_column_letter(column_number)}1")


def _create_body_row(worksheet: Any, row: Row, columns: Sequence[Column]) -> list[Cell]:
    cells = _create_cells(worksheet, row)
    for cell, column in zip(cells, columns, strict=False):
        if column.number_format:
            cell.number_format = column.number_format
        if column.is_wrapped:
            cell.alignment = _WRAPPED_ALIGNMENT
    return cells


def _create_cells(worksheet: Any, row: Row) -> list[Cell]:
    if not isinstance(row, BoldRow):
        return [_create_cell(worksheet, value) for value in row]
    cells = _create_cells(worksheet, row.values)
    for cell in cells:
        cell.font = _BOLD_FONT
    return cells


def _create_cell(worksheet: Any, value: CellValue) -> Cell:
    cell = WriteOnlyCell(worksheet)
    if isinstance(value, str):
        # openpyxl would type "=A1" as a formula.
        cell.value = NON_XML_CHARACTER_PATTERN.sub(" ", value)
        cell.data_type = "s"
    elif isinstance(value, datetime):
        cell.value = value.replace(tzinfo=None, microsecond=0)
    else:
        cell.value = value
    return cell
