"""The content of a parsed spreadsheet."""

import msgspec

Cell = str | float
"""Trimmed text, or a number. A blank cell is the empty string."""

ERROR_VALUES = frozenset(
    {"#REF!", "#N/A", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!", "#CALC!"}
)


class Row(msgspec.Struct, frozen=True):
    number: int
    """1-based, as a spreadsheet program shows it."""
    cells: list[Cell]

    def get_cell(self, column_index: int | None) -> Cell:
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]


class Sheet(msgspec.Struct, frozen=True):
    name: str
    rows: list[Row]
    """Blank rows are omitted."""
    delimiter: str | None = None
    """None unless the file is delimited text."""


def format_cell(cell: Cell) -> str:
    """Return `cell` as text. Spreadsheet programs show 15 significant digits."""
    return cell if isinstance(cell, str) else f"{cell:.15g}"
