"""Keyset pagination."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Any, Generic, NotRequired, TypedDict, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields
from sqlalchemy import Result, Select, Text, bindparam, cast, literal_column, tuple_
from sqlalchemy.orm import QueryableAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db, get_settings
from mortise.core.fields import MAX_NAME_LENGTH, IntegerField, TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SortColumns = Sequence[QueryableAttribute[Any] | KeyedColumnElement[Any]]


class PageQuery(TypedDict):
    limit: int
    cursor: NotRequired[str]


class SearchQuery(PageQuery):
    search_text: NotRequired[str]


class PageQuerySchema(CamelCaseSchema):
    limit = IntegerField(1, MAX_PAGE_SIZE, strict=False, load_default=DEFAULT_PAGE_SIZE)
    cursor = fields.String()


class SearchQuerySchema(PageQuerySchema):
    search_text = TextField(MAX_NAME_LENGTH)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


@cache
def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    return ResponseSchema.from_dict(
        {
            "items": fields.Nested(item_schema, many=True),
            "next_cursor": fields.String(allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "Page",
    )


def fetch_page(
    statement: Select[ItemT],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    is_descending: bool = True,
    parameters: Mapping[str, object] | None = None,
) -> Page[ItemT]:
    """Return one page of records. `sort_columns` are non-null and together unique.

    The values of `query` and `parameters` fill the bind parameters of the same names.
    """
    result = _execute_page(statement, query, sort_columns, is_descending, parameters or {})
    return _create_page(result.scalars().all(), query, sort_columns)


def fetch_row_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    is_descending: bool = True,
) -> Page[Any]:
    """Like `fetch_page`, for a statement of columns that include `sort_columns`."""
    result = _execute_page(statement, query, sort_columns, is_descending, {})
    return _create_page(result.all(), query, sort_columns)


def _execute_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: SortColumns,
    is_descending: bool,
    parameters: Mapping[str, object],
) -> Result[*tuple[Any, ...]]:
    page_statement = _select_page(
        statement, tuple(sort_columns), is_descending, query["limit"], "cursor" in query
    )
    return db.session.execute(
        page_statement,
        {**query, **parameters, **_read_cursor(query, sort_columns)},
        # One character matches either few records or a tenth of them, and no plan suits both.
        execution_options={"needs_custom_plan": len(str(query.get("search_text", ""))) == 1},
    )


@lru_cache
def _select_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    is_descending: bool,
    limit: int,
    has_cursor: bool,
) -> Select[*tuple[Any, ...]]:
    """Select one item more than `limit`, which shows whether a next page exists."""
    if has_cursor:
        position = tuple_(
            *(
                cast(bindparam(f"cursor_{column.key}", type_=Text), column.type)
                for column in sort_columns
            )
        )
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < position if is_descending else sort_key > position)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    # With the limit as a parameter, PostgreSQL would plan every execution again.
    return statement.order_by(*ordering).limit(literal_column(f"{limit + 1:d}"))


def _read_cursor(query: PageQuery, sort_columns: SortColumns) -> dict[str, str]:
    if "cursor" not in query:
        return {}
    try:
        values = _create_cursor_serializer(sort_columns).loads(query["cursor"])
    except BadData as error:
        raise InvalidFieldError("cursor", "invalid", "cursor is not from this list.") from error
    return {
        f"cursor_{column.key}": value for column, value in zip(sort_columns, values, strict=True)
    }


def _create_page(
    items: Sequence[ItemT], query: PageQuery, sort_columns: SortColumns
) -> Page[ItemT]:
    limit = query["limit"]
    if len(items) <= limit:
        return Page(items, None)
    values = [str(getattr(items[limit - 1], column.key)) for column in sort_columns]
    return Page(items[:limit], _create_cursor_serializer(sort_columns).dumps(values))


def _create_cursor_serializer(sort_columns: SortColumns) -> URLSafeSerializer:
    # The salt makes a cursor valid only for the sort order that issued it.
    salt = "cursor:" + ",".join(column.key for column in sort_columns)
    return URLSafeSerializer(get_settings().secret_key, salt=salt)
