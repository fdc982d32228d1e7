"""Reads numbers as people type them: `¥1,450.00`, `80,5`, `２２.４`, `96㎡`."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Context, Decimal

from mortise.spreadsheets.cells import Cell

# Removes binary floating-point noise, as in 22.400000000000002.
CELL_PRECISION = Context(prec=12)

AFFIXED_NUMBER_PATTERN = re.compile(
    r"""'?(?P<sign>[-+]?)\s*(?:cn¥|¥|rmb|cny|人民币)?\s*
    (?P<number>-?[0-9.,][0-9.,' ]*?(?:e[-+]?[0-9]{1,2})?)\s*
    (?:(?:元|¥|rmb|cny|yuan)\s*)?
    (?:/\s*[^\s0-9/][^\s/]*|m2|sqm|平方米|平米|平方|平)?""",
    re.VERBOSE,
)


def _compile_number_pattern(decimal_mark: str, group_mark: str) -> re.Pattern[str]:
    grouped_integer = rf"[1-9][0-9]{{0,2}}(?:[{group_mark}' ][0-9]{{3}})+"
    fraction = rf"[{decimal_mark}][0-9]+"
    integer = rf"(?:{grouped_integer}|[0-9]+)"
    return re.compile(rf"-?(?:{integer}(?:{fraction})?|{fraction})(?:e[-+]?[0-9]+)?")


NUMBER_PATTERNS_BY_DECIMAL_MARK = {
    ".": _compile_number_pattern(".", ","),
    ",": _compile_number_pattern(",", "."),
}


def list_readings(cell: Cell) -> dict[str, Decimal]:
    """Return the value of `cell` for each decimal mark with which it is a number."""
    if not isinstance(cell, str):
        return dict.fromkeys(NUMBER_PATTERNS_BY_DECIMAL_MARK, CELL_PRECISION.create_decimal(cell))
    text = unicodedata.normalize("NFKC", cell).casefold().replace("。", ".").replace("−", "-")
    match = AFFIXED_NUMBER_PATTERN.fullmatch(" ".join(text.replace("’", "'").split()))
    if match is None:
        return {}
    number = match["sign"].lstrip("+") + match["number"]
    return {
        mark: CELL_PRECISION.create_decimal(
            re.sub(rf"[^0-9e{mark}-]", "", number).replace(",", ".")
        )
        for mark, pattern in NUMBER_PATTERNS_BY_DECIMAL_MARK.items()
        if pattern.fullmatch(number)
    }


def is_number(cell: Cell) -> bool:
    return bool(list_readings(cell))


def find_decimal_mark(cells: Iterable[Cell], delimiter: str | None) -> str | None:
    """Return the decimal mark of a sheet with these number `cells`, or None if it is unknown.

    `80,5` settles the mark and `1,450` does not. Programs write semicolons where the decimal
    mark is a comma, so only other files default to the point.
    """
    all_readings = (list_readings(cell) for cell in set(cells))
    marks = {next(iter(readings)) for readings in all_readings if len(readings) == 1}
    if not marks:
        return None if delimiter == ";" else "."
    return marks.pop() if len(marks) == 1 else None


def list_possible_values(cell: Cell, decimal_mark: str | None) -> set[Decimal]:
    """Return no value if `cell` is not a number, and two if its decimal mark is ambiguous."""
    readings = list_readings(cell)
    return {readings[decimal_mark]} if decimal_mark in readings else set(readings.values())
