from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.catalog import price_item_schemas as schemas
from mortise.catalog import price_items
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, lock_record, require_fresh_record
from mortise.models.catalog import PriceItem

blueprint = Blueprint("price_items", __name__)


@blueprint.get("/price-items")
@blueprint.arguments(schemas.PriceItemQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.PriceItemSchema))
def list_price_items(query: price_items.PriceItemQuery) -> Page[PriceItem]:
    return price_items.list_price_items(query)


@blueprint.get("/price-items/categories")
@blueprint.response(200, schemas.PriceCategoryListSchema)
def list_price_categories() -> dict[str, object]:
    return {"items": [row._asdict() for row in price_items.list_categories()]}


@blueprint.post("/price-items")
@blueprint.arguments(schemas.PriceItemCreationSchema)
@blueprint.response(201, schemas.PriceItemSchema)
def create_price_item(creation: price_items.PriceItemCreation) -> PriceItem:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    price_items.lock_price_list()
    return price_items.create_price_item(creation)


@blueprint.get("/price-items/<uuid:price_item_id>")
@blueprint.response(200, schemas.PriceItemSchema)
def get_price_item(price_item_id: UUID) -> PriceItem:
    return get_record(PriceItem, price_item_id)


@blueprint.patch("/price-items/<uuid:price_item_id>")
@blueprint.arguments(schemas.PriceItemUpdateSchema)
@blueprint.response(200, schemas.PriceItemSchema)
def update_price_item(update: price_items.PriceItemUpdate, price_item_id: UUID) -> PriceItem:
    require_company_action(CompanyAction.MANAGE_CATALOG)
    price_items.lock_price_list()
    price_item = lock_record(PriceItem, price_item_id)
    require_fresh_record(price_item, update["updated_at"], schemas.PriceItemSchema)
    price_items.update_price_item(price_item, update)
    return price_item


@blueprint.delete("/price-items/<uuid:price_item_id>")
@blueprint.response(204)
def delete_price_item(price_item_id: UUID) -> None:
    """Delete the price item, and the lines of budget templates that refer to it."""
    require_company_action(CompanyAction.MANAGE_CATALOG)
    price_items.lock_price_list()
    price_items.delete_price_item(lock_record(PriceItem, price_item_id))
