"""Keyset pagination."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, NotRequired, TypedDict, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields
from sqlalchemy import Select, cast, literal, tuple_
from sqlalchemy.orm import QueryableAttribute

from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db, get_settings
from mortise.core.fields import MAX_NAME_LENGTH, IntegerField, TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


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
    sort_columns: Sequence[QueryableAttribute[Any]],
    *,
    is_descending: bool = True,
) -> Page[ItemT]:
    """Return one page of `statement`. `sort_columns` are non-null and together unique."""
    # The salt makes a cursor valid only for the sort order that issued it.
    serializer = URLSafeSerializer(
        get_settings().secret_key, salt=str(list(map(str, sort_columns)))
    )
    if "cursor" in query:
        try:
            values = serializer.loads(query["cursor"])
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

    limit = query["limit"]
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    items = db.session.scalars(statement.order_by(*ordering).limit(limit + 1)).all()
    if len(items) <= limit:
        return Page(items, None)
    last_item = items[limit - 1]
    cursor = serializer.dumps([str(getattr(last_item, column.key)) for column in sort_columns])
    return Page(items[:limit], cursor)
