"""The fields that a column can be mapped to, and how a cell becomes a field's value."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any

from marshmallow import ValidationError, fields

from mortise.core.fields import create_field_error
from mortise.spreadsheets.cells import ERROR_VALUES, Cell, format_cell
from mortise.spreadsheets.numbers import list_possible_values

UNITS_BY_SPELLING = {
    spelling: unit
    for unit, spellings in {
        "m²": "m2 m^2 sqm sq.m 平米 平方 平方米 平",
        "m": "m lm metre meter 米 延米 延长米",
        "m³": "m3 m^3 立方 立方米",
    }.items()
    for spelling in spellings.split()
}
# A spreadsheet program saves a phone as 13800138001.0, ="13800138001" or '13800138001.
PHONE_DECORATION_PATTERN = re.compile(r"""^[='"]+|"$|\.0+$""")
FOREIGN_CURRENCY_PATTERN = re.compile(r"[$€£]|USD|EUR|美元|港币")


class FieldName(StrEnum):
    CATEGORY = auto()
    ROOM = auto()
    NAME = auto()
    UNIT = auto()
    QTY = auto()
    UNIT_PRICE = auto()
    NOTE = auto()
    WASTAGE_RATE = auto()
    COVERAGE_PER_UNIT = auto()
    PHONE = auto()
    ADDRESS = auto()
    AREA_M2 = auto()
    SOURCE = auto()
    BUDGET_RANGE = auto()


ColumnMapping = dict[FieldName, int]
"""The 0-based column index of each mapped field."""


@dataclass(frozen=True)
class ImportField:
    name: FieldName
    titles: str
    """The column titles that mean this field, separated by commas."""
    validator: fields.Field[Any]
    """The field of the API's schema, so that an import has the same limits as a form."""
    is_required: bool = False
    is_number: bool = False
    normalize_text: Callable[[str], str] = str

    def read_value(self, cell: Cell, decimal_mark: str | None) -> Any:
        """Return the value, or None for a blank optional cell. Raises `ValidationError`."""
        if cell == "":
            if self.is_required:
                raise create_field_error("required", "The cell is blank.")
            return None
        if cell in ERROR_VALUES:
            raise create_field_error("formula_error", f"The cell holds the error {cell}.")
        if self.is_number:
            return self.validator.deserialize(f"{self._read_number(cell, decimal_mark):f}")
        return self.validator.deserialize(self.normalize_text(format_cell(cell)))

    def _read_number(self, cell: Cell, decimal_mark: str | None) -> Decimal:
        if self.name == FieldName.WASTAGE_RATE and str(cell).endswith(("%", "％")):
            return self._read_number(str(cell)[:-1], decimal_mark) / 100
        values = list_possible_values(cell, decimal_mark)
        if len(values) != 1:
            raise _create_number_error(cell, values)
        # Adding 0 turns -0 into 0.
        return values.pop() + 0


def _create_number_error(cell: Cell, values: set[Decimal]) -> ValidationError:
    if values:
        return create_field_error("ambiguous_number", f"The decimal mark of {cell} is ambiguous.")
    if FOREIGN_CURRENCY_PATTERN.search(str(cell)):
        return create_field_error("foreign_currency", f"{cell} is not in CNY.")
    return create_field_error("invalid_number", f"{cell} is not a number.")


def normalize_unit(unit: str) -> str:
    """Return the standard spelling of `unit`, without the currency of a title like `元/㎡`."""
    bare_unit = unit.removeprefix("元/") or unit
    spelling = "".join(unicodedata.normalize("NFKC", bare_unit).casefold().split())
    return UNITS_BY_SPELLING.get(spelling, bare_unit)


def remove_phone_decoration(text: str) -> str:
    return PHONE_DECORATION_PATTERN.sub("", text)
