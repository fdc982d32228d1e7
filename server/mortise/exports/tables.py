"""Turns a query's columns into a sheet in the company's language and time zone."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Select, TableValuedAlias, func
from sqlalchemy import column as sql_column
from sqlalchemy.types import TypeEngine

from mortise.core.extensions import db
from mortise.exports.value_labels import BOOLEAN_LABELS, ROLE_LABELS, VALUE_LABELS
from mortise.models.companies import Company, Role
from mortise.pdf import Label
from mortise.spreadsheets.writer import MONEY_FORMAT, CellValue, Column, Sheet

# Other requests of the worker run only while a batch is being fetched.
BATCH_ROW_COUNT = 200
WIDE_COLUMN_WIDTH = 36
NUMBER_FORMAT = "0.00##"


@dataclass(frozen=True)
class ExportColumn:
    title: Label
    expression: Any
    width: int = 20
    number_format: str | None = None


@dataclass(frozen=True)
class ExportTable:
    name: Label
    statement: Select[Any]
    """Gives the joins, filter and order. Its columns are replaced with `columns`."""
    columns: Sequence[ExportColumn]


def define_column(english: str, chinese: str, expression: Any) -> ExportColumn:
    return ExportColumn(Label(english, chinese), expression)


def define_wide_column(english: str, chinese: str, expression: Any) -> ExportColumn:
    return ExportColumn(Label(english, chinese), expression, WIDE_COLUMN_WIDTH)


def define_money_column(english: str, chinese: str, expression: Any) -> ExportColumn:
    return ExportColumn(Label(english, chinese), expression, number_format=MONEY_FORMAT)


def define_number_column(english: str, chinese: str, expression: Any) -> ExportColumn:
    return ExportColumn(Label(english, chinese), expression, number_format=NUMBER_FORMAT)


def create_sheet(table: ExportTable, company: Company) -> Sheet:
    columns = [
        Column(column.title.translate(company.language), column.width, column.number_format)
        for column in table.columns
    ]
    return Sheet(table.name.translate(company.language), columns, _stream_rows(table, company))


def _stream_rows(table: ExportTable, company: Company) -> Iterator[list[CellValue]]:
    time_zone = ZoneInfo(company.time_zone)

    def convert_value(value: Any) -> Any:
        if isinstance(value, StrEnum):
            return VALUE_LABELS[value].translate(company.language)
        if isinstance(value, bool):
            return BOOLEAN_LABELS[value].translate(company.language)
        # `User.roles` is the only exported array.
        if isinstance(value, list):
            return ", ".join(ROLE_LABELS[Role(role)].translate(company.language) for role in value)
        return value.astimezone(time_zone) if isinstance(value, datetime) else value

    statement = table.statement.with_only_columns(
        *(column.expression for column in table.columns), maintain_column_froms=True
    )
    for row in db.session.execute(statement.execution_options(yield_per=BATCH_ROW_COUNT)):
        yield [convert_value(value) for value in row]


def unnest_documents(json_column: Any, **types: type[TypeEngine[Any]]) -> TableValuedAlias:
    """Return a table with a row for each object in `json_column`, and a column for each key."""
    columns = [sql_column(key, column_type) for key, column_type in types.items()]
    table = func.jsonb_to_recordset(json_column).table_valued(*columns)
    return table.render_derived(with_types=True)
