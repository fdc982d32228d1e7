from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import Row, func, select

from mortise.accounts.authentication import get_current_user
from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db
from mortise.core.pagination import Page, SearchQuery, fetch_page
from mortise.core.records import add_record, apply_changes, delete_record
from mortise.core.search import create_text_parameters
from mortise.core.statements import add_condition, add_filters
from mortise.models.catalog import BudgetTemplate, PriceItem

_PRICE_ITEMS = select(PriceItem)
_MATCHES_TEXT = PriceItem.match_text()


class PriceItemQuery(SearchQuery):
    category: NotRequired[str]


class PriceItemDetails(TypedDict, total=False):
    note: str
    wastage_rate: Decimal | None
    coverage_per_unit: Decimal | None


class PriceItemCreation(PriceItemDetails):
    id: UUID
    category: str
    name: str
    unit: str
    unit_price: Decimal


class PriceItemUpdate(PriceItemDetails):
    updated_at: datetime
    category: NotRequired[str]
    name: NotRequired[str]
    unit: NotRequired[str]
    unit_price: NotRequired[Decimal]


def lock_price_list() -> None:
    """Serialise writes to the company's price list and budget templates until commit.

    The lock keeps each `PriceItemKey` unique: the key can exceed the size of a B-tree entry,
    so no unique index covers it.
    """
    lock_name = f"price_list:{get_current_user().company_id}"
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def list_price_items(query: PriceItemQuery) -> Page[PriceItem]:
    statement = add_filters(_PRICE_ITEMS, query, PriceItem.category)
    parameters = None
    if search_text := query.get("search_text"):
        statement = add_condition(statement, _MATCHES_TEXT)
        parameters = create_text_parameters(search_text)
    sort_columns = [PriceItem.category, PriceItem.name, PriceItem.id]
    return fetch_page(statement, query, sort_columns, is_descending=False, parameters=parameters)


def list_categories() -> Sequence[Row[str, int]]:
    statement = (
        select(PriceItem.category.label("name"), func.count().label("item_count"))
        .group_by(PriceItem.category)
        .order_by(PriceItem.category)
    )
    return db.session.execute(statement).all()


def create_price_item(creation: PriceItemCreation) -> PriceItem:
    price_item = add_record(PriceItem(**creation))
    _require_unique_key(price_item)
    return price_item


def update_price_item(price_item: PriceItem, update: PriceItemUpdate) -> None:
    if apply_changes(price_item, update):
        price_item.update_search_index()
        _require_unique_key(price_item)


def delete_price_item(price_item: PriceItem) -> None:
    """Delete `price_item` and its template lines. Budget lines keep their own copy."""
    for template in db.session.scalars(select(BudgetTemplate)).all():
        lines = [line for line in template.lines if line.price_item_id != price_item.id]
        apply_changes(template, {"lines": lines})
    delete_record(price_item)


def _require_unique_key(price_item: PriceItem) -> None:
    duplicate_id = db.session.scalar(
        select(PriceItem.id)
        .filter_by(**price_item.key._asdict())
        .where(PriceItem.id != price_item.id)
    )
    if duplicate_id:
        message = f"PriceItem id={duplicate_id} has the same category, name, unit and note."
        raise InvalidFieldError("name", "duplicate_price_item", message)
