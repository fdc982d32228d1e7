"""The price list and templates that a new company starts with, read from the JSON files here."""

from decimal import Decimal
from importlib.resources import files
from typing import TypeVar
from uuid import uuid4

import msgspec

from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.models.catalog import (
    BudgetTemplate,
    BudgetTemplateLine,
    ChecklistItem,
    ChecklistTemplate,
    PriceItem,
    StageTemplate,
    StageTemplateItem,
)
from mortise.models.companies import Company
from mortise.models.measurements import FormulaKind, RoomType

CRITICAL_ITEM_WEIGHT = 3
BUDGET_TEMPLATE_NAME = {Language.ENGLISH: "Standard flat", Language.CHINESE: "标准全屋报价"}

Translations = dict[Language, str]
EntryT = TypeVar("EntryT")


class TemplateUse(msgspec.Struct):
    """Lines of the starter budget template. None in `room_types` is the whole home."""

    room_types: list[RoomType | None]
    formula_kind: FormulaKind | None = None
    height_m: Decimal | None = None
    qty: Decimal | None = None


class StarterPrice(msgspec.Struct):
    name: Translations
    unit: Translations
    unit_price: Decimal
    note: Translations
    template_uses: list[TemplateUse] = []


class StarterCategory(msgspec.Struct):
    name: Translations
    prices: list[StarterPrice]


class StarterStage(msgspec.Struct):
    name: Translations
    duration_days: int


class StarterStageTemplate(msgspec.Struct):
    name: Translations
    stages: list[StarterStage]


class StarterChecklistItem(msgspec.Struct):
    text: Translations
    is_critical: bool = False


class StarterChecklist(msgspec.Struct):
    name: Translations
    items: list[StarterChecklistItem]


def create_starter_data(company: Company) -> None:
    """Add the starter records in `company.language`."""
    _add_prices_and_budget_template(company.language)
    _add_stage_templates(company.language)
    _add_checklists(company.language)
    db.session.flush()


def _read_entries(file_name: str, entries_type: type[list[EntryT]]) -> list[EntryT]:
    return msgspec.json.decode((files(__name__) / file_name).read_bytes(), type=entries_type)


def _add_prices_and_budget_template(language: Language) -> None:
    lines = []
    for category in _read_entries("prices.json", list[StarterCategory]):
        for price in category.prices:
            price_item = PriceItem(
                category=category.name[language],
                name=price.name[language],
                unit=price.unit[language],
                unit_price=price.unit_price,
                note=price.note[language],
            )
            db.session.add(price_item)
            lines += [
                BudgetTemplateLine(
                    price_item_id=price_item.id,
                    room_type=room_type,
                    formula_kind=use.formula_kind,
                    height_m=use.height_m,
                    qty=use.qty,
                )
                for use in price.template_uses
                for room_type in use.room_types
            ]
    db.session.add(BudgetTemplate(name=BUDGET_TEMPLATE_NAME[language], lines=lines))


def _add_stage_templates(language: Language) -> None:
    for template in _read_entries("stage_templates.json", list[StarterStageTemplate]):
        items = [
            StageTemplateItem(name=stage.name[language], duration_days=stage.duration_days)
            for stage in template.stages
        ]
        db.session.add(StageTemplate(name=template.name[language], items=items))


def _add_checklists(language: Language) -> None:
    for checklist in _read_entries("checklists.json", list[StarterChecklist]):
        items = [
            ChecklistItem(
                id=uuid4(),
                text=item.text[language],
                weight=CRITICAL_ITEM_WEIGHT if item.is_critical else 1,
                is_critical=item.is_critical,
            )
            for item in checklist.items
        ]
        db.session.add(ChecklistTemplate(name=checklist.name[language], items=items))
