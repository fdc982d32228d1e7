"""Keyset pagination."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, NotRequired, TypedDict, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields
from sqlalchemy import Select, cast, literal, tuple_
from sqlalchemy.orm import QueryableAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db, get_settings
from mortise.core.fields import MAX_NAME_LENGTH, IntegerField, TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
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
) -> Page[ItemT]:
    """Return one page of records. `sort_columns` are non-null and together unique."""
    page_statement = _select_page(statement, query, sort_columns, is_descending)
    return _create_page(db.session.scalars(page_statement).all(), query, sort_columns)


def fetch_row_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    is_descending: bool = True,
) -> Page[Any]:
    """Like `fetch_page`, for a statement of columns that include `sort_columns`."""
    page_statement = _select_page(statement, query, sort_columns, is_descending)
    return _create_page(db.session.execute(page_statement).all(), query, sort_columns)


def _select_page(
    statement: SelectT, query: PageQuery, sort_columns: SortColumns, is_descending: bool
) -> SelectT:
    """Select one item more than the limit, which shows whether a next page exists."""
    if "cursor" in query:
        try:
            values = _create_cursor_serializer(sort_columns).loads(query["cursor"])
        except BadData as error:
            raise InvalidFieldError("cursor", "invalid", "cursor is not from this list.") from error
        position = tuple_(
            *(
                cast(literal(value), column.type)
                for value, column in zip(values, sort_columns, strict=True)
            )
        )
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < position if is_descending else sort_key > position)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(query["limit"] + 1)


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
