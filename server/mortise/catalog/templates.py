"""Upkeep of stage, checklist and budget templates."""

from collections.abc import Iterable, Mapping
from typing import Any, TypeVar
from uuid import UUID

from marshmallow import Schema
from sqlalchemy import select

from mortise.core.errors import NotFoundError
from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import apply_changes, lock_record, require_fresh_record
from mortise.models.catalog import (
    BudgetTemplate,
    BudgetTemplateLine,
    ChecklistTemplate,
    PriceItem,
    StageTemplate,
)

TemplateT = TypeVar("TemplateT", StageTemplate, ChecklistTemplate, BudgetTemplate)


def list_templates(model: type[TemplateT], query: PageQuery) -> Page[TemplateT]:
    return fetch_page(select(model), query, [model.created_at, model.id], is_descending=False)


def update_template(
    model: type[TemplateT], template_id: UUID, update: Mapping[str, Any], schema: type[Schema]
) -> TemplateT:
    """Apply `update`. `schema` serialises the server's copy if the update is stale."""
    template = lock_record(model, template_id)
    require_fresh_record(template, update["updated_at"], schema)
    apply_changes(template, update)
    return template


def require_price_items(lines: Iterable[BudgetTemplateLine]) -> None:
    """Raise 404 unless every line refers to a price item of the company."""
    expected_ids = {line.price_item_id for line in lines}
    found_ids = db.session.scalars(select(PriceItem.id).where(PriceItem.id.in_(expected_ids)))
    if missing_ids := expected_ids.difference(found_ids):
        raise NotFoundError("PriceItem", missing_ids.pop())
