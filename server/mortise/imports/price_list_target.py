from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.catalog.price_items import lock_price_list
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.imports import item_fields
from mortise.imports.fields import FieldName, ImportField, normalize_unit
from mortise.imports.records import Reading, Record, RowIssue
from mortise.imports.target import (
    PREVIEW_ROW_COUNT,
    ImportPlan,
    ImportTarget,
    PreviewRow,
    split_batches,
)
from mortise.models.catalog import PriceItem, PriceItemKey

DEFAULT_CATEGORY = {Language.ENGLISH: "Other", Language.CHINESE: "其他"}
UPDATED_FIELD_NAMES = (FieldName.UNIT_PRICE, FieldName.WASTAGE_RATE, FieldName.COVERAGE_PER_UNIT)


class PriceListTarget(ImportTarget):
    section_field_name = FieldName.CATEGORY
    fields = (
        item_fields.ITEM_NAME_FIELD,
        item_fields.UNIT_PRICE_FIELD,
        item_fields.UNIT_FIELD,
        item_fields.CATEGORY_FIELD,
        item_fields.ITEM_NOTE_FIELD,
        ImportField(
            FieldName.WASTAGE_RATE,
            "损耗率,wastage,wastage rate",
            item_fields.PRICE_ITEM_VALIDATORS["wastage_rate"],
            is_number=True,
        ),
        ImportField(
            FieldName.COVERAGE_PER_UNIT,
            "每单位覆盖量,覆盖量,coverage,coverage per unit",
            item_fields.PRICE_ITEM_VALIDATORS["coverage_per_unit"],
            is_number=True,
        ),
    )

    def __init__(self) -> None:
        require_company_action(CompanyAction.MANAGE_CATALOG)

    def plan_import(self, reading: Reading) -> ImportPlan:
        records, duplicate_issues = _remove_duplicates(reading.records)
        lock_price_list()
        existing_items = {
            item.key._replace(unit=normalize_unit(item.unit)): item
            for item in db.session.scalars(select(PriceItem))
        }
        new_keys = [key for key in records if key not in existing_items]
        updates = [
            (existing_items[key], changes)
            for key, record in records.items()
            if key in existing_items and (changes := _find_changes(existing_items[key], record))
        ]

        def write_records() -> None:
            for keys in split_batches(new_keys):
                db.session.add_all(
                    PriceItem(**key._asdict(), **_get_updated_values(records[key])) for key in keys
                )
                db.session.flush()
            for item, changes in updates:
                for name, value in changes.items():
                    setattr(item, name, value)

        return ImportPlan(
            created_count=len(new_keys),
            updated_count=len(updates),
            unchanged_count=len(records) - len(new_keys) - len(updates),
            rows=[
                _create_preview_row(key, records[key], existing_items.get(key))
                for key in list(records)[:PREVIEW_ROW_COUNT]
            ],
            issues=reading.issues + duplicate_issues,
            write_records=write_records,
        )


def _remove_duplicates(
    records: Iterable[Record],
) -> tuple[dict[PriceItemKey, Record], list[RowIssue]]:
    """Keep the first row of each item. If its rows have different prices, keep none."""
    default_category = DEFAULT_CATEGORY[get_current_user().company.language]
    records_by_key = defaultdict(list)
    for record in records:
        key = PriceItemKey(
            category=record.values.get(FieldName.CATEGORY, default_category),
            name=record.values[FieldName.NAME],
            unit=record.values[FieldName.UNIT],
            note=record.values.get(FieldName.NOTE, ""),
        )
        records_by_key[key].append(record)

    unique_records = {}
    issues = []
    for key, (first, *others) in records_by_key.items():
        if any(_get_price(other) != _get_price(first) for other in others):
            issues.append(_create_issue("conflicting_price", first, others[0]))
            issues += [_create_issue("conflicting_price", other, first) for other in others]
        else:
            unique_records[key] = first
            issues += [_create_issue("duplicate_row", other, first) for other in others]
    return unique_records, issues


def _get_price(record: Record) -> Decimal:
    unit_price: Decimal = record.values[FieldName.UNIT_PRICE]
    return unit_price


def _create_issue(code: str, record: Record, other_record: Record) -> RowIssue:
    name = record.values[FieldName.NAME]
    return RowIssue(record.row_number, code, value=name, other_row_number=other_record.row_number)


def _get_updated_values(record: Record) -> dict[str, Any]:
    return {
        name.value: record.values[name] for name in UPDATED_FIELD_NAMES if name in record.values
    }


def _find_changes(item: PriceItem, record: Record) -> dict[str, Any]:
    values = _get_updated_values(record)
    return {name: value for name, value in values.items() if getattr(item, name) != value}


def _create_preview_row(key: PriceItemKey, record: Record, item: PriceItem | None) -> PreviewRow:
    unit_price = _get_price(record)
    return PreviewRow(
        row_number=record.row_number,
        name=key.name,
        details=[key.category, key.note],
        unit=key.unit,
        unit_price=unit_price,
        previous_unit_price=item.unit_price if item and item.unit_price != unit_price else None,
    )
