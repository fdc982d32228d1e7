"""Reads the body of a table into validated records, and an issue for each unreadable row."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError

from mortise.imports import row_kinds
from mortise.imports.fields import ColumnMapping, FieldName, ImportField
from mortise.imports.headers import Table
from mortise.spreadsheets.cells import Cell, Row, format_cell
from mortise.spreadsheets.numbers import find_decimal_mark, list_possible_values

MAX_ISSUE_VALUE_LENGTH = 60
INHERITED_FIELD_NAMES = (FieldName.CATEGORY, FieldName.ROOM)
"""A blank cell of these fields takes the value of the row above."""


@dataclass(frozen=True)
class Record:
    row_number: int
    values: dict[FieldName, Any]
    """A blank optional cell has no entry."""


@dataclass(frozen=True)
class RowIssue:
    row_number: int
    code: str
    field: FieldName | None = None
    value: str = ""
    limit: str | None = None
    other_row_number: int | None = None


@dataclass
class Reading:
    records: list[Record] = field(default_factory=list)
    issues: list[RowIssue] = field(default_factory=list)
    direct_cost: Decimal | None = None
    """The figure in the sheet's own direct cost row."""


class TableReader:
    """`section_field_name` is the field that a heading row sets for the rows below it."""

    def __init__(
        self,
        table: Table,
        delimiter: str | None,
        fields: Sequence[ImportField],
        mapping: ColumnMapping,
        section_field_name: FieldName | None,
    ) -> None:
        self.table = table
        self.fields = fields
        self.mapping = mapping
        self.section_field_name = section_field_name
        self.is_delimited = delimiter is not None
        number_indexes = [mapping.get(each.name) for each in fields if each.is_number]
        self.decimal_mark = find_decimal_mark(
            (row.get_cell(index) for row in table.body_rows for index in number_indexes), delimiter
        )
        cell_counts = Counter(len(row.cells) for row in table.body_rows)
        self.usual_cell_count = max(cell_counts, key=cell_counts.__getitem__, default=0)
        self.inherited_cells: dict[FieldName, Cell] = {}
        self.reading = Reading()

    def read_table(self) -> Reading:
        for row in self.table.body_rows:
            if self._is_repeated_header(row) or row_kinds.is_unused_numbered_row(row, self.mapping):
                continue
            if row_kinds.is_total_or_remark(row, self.mapping):
                self._read_direct_cost(row)
            elif self.section_field_name and (title := self._find_section_title(row)):
                self.inherited_cells = {self.section_field_name: title}
            elif self._has_extra_cells(row):
                self.reading.issues.append(RowIssue(row.number, "extra_cells"))
            else:
                self._read_record(row)
        return self.reading

    def _is_repeated_header(self, row: Row) -> bool:
        return any(row.cells == header_row.cells for header_row in self.table.header_rows)

    def _find_section_title(self, row: Row) -> str | None:
        has_section_column = self.section_field_name in self.mapping
        return row_kinds.find_section_title(row, self.mapping, has_section_column)

    def _has_extra_cells(self, row: Row) -> bool:
        """An unquoted delimiter shifts the cells, which would read 1,450.00 as the price 1."""
        if not self.is_delimited or not self.table.header_rows:
            return False
        header_cell_count = max(len(each.cells) for each in self.table.header_rows)
        has_untitled_value = any(row.cells[header_cell_count:])
        return has_untitled_value or len(row.cells) > max(header_cell_count, self.usual_cell_count)

    def _read_direct_cost(self, row: Row) -> None:
        if row_kinds.DIRECT_COST_LABEL_PATTERN.search(row_kinds.get_label(row, self.mapping)):
            for cell in row.cells:
                values = list_possible_values(cell, self.decimal_mark)
                if len(values) == 1:
                    self.reading.direct_cost = values.pop()

    def _read_record(self, row: Row) -> None:
        cells = {name: row.get_cell(index) for name, index in self.mapping.items()}
        for name in INHERITED_FIELD_NAMES:
            if cells.get(name, "") != "":
                self.inherited_cells[name] = cells[name]
        cells |= self.inherited_cells

        values = {}
        for import_field in self.fields:
            cell = cells.get(import_field.name, "")
            try:
                value = import_field.read_value(cell, self.decimal_mark)
            except ValidationError as error:
                self.reading.issues.append(_create_issue(row, import_field.name, cell, error))
                return
            if value is not None:
                values[import_field.name] = value
        self.reading.records.append(Record(row.number, values))


def _create_issue(row: Row, field_name: FieldName, cell: Cell, error: ValidationError) -> RowIssue:
    message: Any = next(iter(error.messages))
    value = format_cell(cell)[:MAX_ISSUE_VALUE_LENGTH]
    return RowIssue(row.number, message.code, field_name, value, message.limit)
