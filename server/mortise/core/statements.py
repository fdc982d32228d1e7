"""Reusable statements, for the busiest queries.

Building a statement and its cache key takes longer than executing it. These functions return
the same object for the same arguments, so pass module constants that use bind parameters.
"""

from collections.abc import Container
from enum import StrEnum
from functools import lru_cache
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Engine, Select, bindparam, event, literal_column
from sqlalchemy.engine.interfaces import ExecutionContext
from sqlalchemy.orm import QueryableAttribute

MAX_CACHED_STATEMENTS = 512

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


def add_condition(statement: SelectT, condition: ColumnElement[bool]) -> SelectT:
    restricted_statement: SelectT = _add_condition(statement, condition)
    return restricted_statement


def add_filters(
    statement: SelectT, query: Container[str], *columns: QueryableAttribute[Any]
) -> SelectT:
    """Compare each of `columns` that `query` names with the bind parameter of that name."""
    for column in columns:
        if column.key in query:
            statement = add_condition(statement, _match_parameter(column))
    return statement


def inline_member(member: StrEnum) -> ColumnElement[Any]:
    """Write `member` into the SQL, where a cached plan can match it with a partial index."""
    return literal_column(f"'{member.value}'")


@lru_cache(MAX_CACHED_STATEMENTS)
def _add_condition(statement: Select[*tuple[Any, ...]], condition: ColumnElement[bool]) -> Any:
    return statement.where(condition)


@lru_cache(MAX_CACHED_STATEMENTS)
def _match_parameter(column: QueryableAttribute[Any]) -> ColumnElement[bool]:
    return column == bindparam(column.key)


@event.listens_for(Engine, "do_execute")
def _execute_unprepared(
    cursor: Any, statement: str, parameters: Any, context: ExecutionContext
) -> bool:
    """With the option `needs_custom_plan=True`, PostgreSQL plans for the parameters' values."""
    if not context.execution_options.get("needs_custom_plan"):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True
