"""A script that parses the spreadsheet on stdin and writes `reader.ParserOutput` to stdout.

It runs as a child process because python-calamine allocates the whole used range of a sheet and
aborts when memory runs out. It imports nothing from `mortise`, which would load the whole server.
"""

import csv
import io
import sys
import unicodedata
from collections.abc import Iterable, Sequence
from itertools import islice
from typing import Any

import charset_normalizer
import msgspec
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

MAX_OUTPUT_BYTES = 32 * 2**20
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
DELIMITER_SAMPLE_ROW_COUNT = 100

WORKBOOK_SIGNATURES = (b"PK", b"\xd0\xcf\x11\xe0")
DOCUMENT_PREFIXES = ("<", "%PDF", "{\\rtf")
ENCODINGS = ["utf_8", "utf_16", "gb18030", "cp1252"]
DELIMITERS = ",;\t|"
TEXT_REPLACEMENTS = str.maketrans({"\xa0": " ", "\u200b": "", "\ufeff": "", "\0": "", "\r": "\n"})


class ParserError(Exception):
    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(message)
        self.body = {
            "code": code,
            "message": message,
            "details": {name: str(value) for name, value in details.items()},
        }


def convert_cell(value: object) -> str | float:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, int | float) and not isinstance(value, bool):
        return float(value)
    text = str(value).replace("\r\n", "\n").translate(TEXT_REPLACEMENTS)
    return unicodedata.normalize("NFC", text).strip()


def convert_rows(rows: Iterable[Sequence[object]]) -> list[dict[str, Any]]:
    """Return the rows that are not blank, each with its 1-based number."""
    converted_rows = []
    for number, row in enumerate(rows, start=1):
        cells = [convert_cell(value) if value != "" else "" for value in row[:MAX_COLUMN_COUNT]]
        if any(cell != "" for cell in cells):
            converted_rows.append({"number": number, "cells": cells})
        require_row_count(len(converted_rows))
    return converted_rows


def require_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        message = f"file exceeds the limit of {MAX_ROW_COUNT} non-blank rows."
        raise ParserError("spreadsheet_too_many_rows", message, limit=MAX_ROW_COUNT)


def read_worksheet(sheet: CalamineSheet) -> dict[str, Any]:
    rows: list[list[Any]] = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    # The value of a range that is merged vertically applies to each of its rows.
    for (top, left), (bottom, _) in sheet.merged_cell_ranges:
        for row in rows[top + 1 : bottom + 1]:
            if left < len(row):
                row[left] = rows[top][left]
    return {"name": sheet.name, "rows": convert_rows(rows)}


def read_workbook(content: bytes) -> list[dict[str, Any]]:
    try:
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        return [
            read_worksheet(workbook.get_sheet_by_name(sheet.name, load_merged_cells=True))
            for sheet in workbook.sheets_metadata
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
        ]
    except PasswordError as error:
        raise ParserError("spreadsheet_encrypted", "file is password-protected.") from error
    except CalamineError as error:
        # calamine has no error type for a used range that it refuses to allocate.
        if "Cell limit exceeded" in str(error):
            raise MemoryError(str(error)) from error
        message = f"file is not a readable XLSX or XLS workbook: {error}"
        raise ParserError("spreadsheet_unreadable", message) from error


def find_delimiter(text: str) -> str:
    """Return the delimiter that splits the most rows. `csv.Sniffer` fails on title rows."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        lines = islice(io.StringIO(text), DELIMITER_SAMPLE_ROW_COUNT)
        cell_counts = [len(row) for row in csv.reader(lines, delimiter=delimiter)]
        return sum(count > 1 for count in cell_counts), sum(cell_counts)

    return max(DELIMITERS, key=score_delimiter)


def read_delimited_text(content: bytes) -> dict[str, Any]:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or str(match).lstrip().startswith(DOCUMENT_PREFIXES):
        raise ParserError("spreadsheet_unreadable", "file is not XLSX, XLS or CSV text.")
    text = io.StringIO(str(match), newline=None).read()
    csv.field_size_limit(len(text))
    delimiter = find_delimiter(text)
    # Without `strict`, an unclosed quote would silently join every later row into one cell.
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    rows: list[list[str]] = []
    try:
        rows.extend(reader)
    except csv.Error as error:
        message = f"Row {len(rows) + 1} has an unbalanced quotation mark: {error}."
        raise ParserError("spreadsheet_unbalanced_quote", message, row=len(rows) + 1) from error
    return {"name": "CSV", "rows": convert_rows(rows), "delimiter": delimiter}


def parse_spreadsheet(content: bytes) -> bytes:
    is_workbook = content.startswith(WORKBOOK_SIGNATURES)
    sheets = read_workbook(content) if is_workbook else [read_delimited_text(content)]
    sheets = [sheet for sheet in sheets if sheet["rows"]]
    if not sheets:
        raise ParserError("spreadsheet_empty", "file has no visible sheet with content.")
    require_row_count(sum(len(sheet["rows"]) for sheet in sheets))
    output = msgspec.json.encode({"sheets": sheets})
    if len(output) > MAX_OUTPUT_BYTES:
        raise MemoryError(f"The cells take {len(output)} bytes; the limit is {MAX_OUTPUT_BYTES}.")
    return output


def main() -> None:
    try:
        output = parse_spreadsheet(sys.stdin.buffer.read())
    except ParserError as error:
        output = msgspec.json.encode({"error": error.body})
    sys.stdout.buffer.write(output)


if __name__ == "__main__":
    main()
