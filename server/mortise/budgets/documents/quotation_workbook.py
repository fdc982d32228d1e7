from collections.abc import Iterator
from functools import partial

from mortise.budgets.documents import labels
from mortise.budgets.documents.common import (
    format_item_name,
    format_subject,
    format_version,
    is_unapproved,
    list_project_facts,
)
from mortise.budgets.documents.quotation import format_uppercase_total, list_sections, list_totals
from mortise.core.labels import translate_content
from mortise.media.service import store_generated_file
from mortise.media.storage import THUMBNAIL, get_file_path
from mortise.models.budgets import Budget
from mortise.models.media import Media
from mortise.spreadsheets.writer import MONEY_FORMAT, BoldRow, Column, Row, Sheet, write_workbook

QUANTITY_FORMAT = "#,##0.00#"


def store_quotation_workbook(budget: Budget) -> Media:
    translate = partial(translate_content, language=budget.company.language)
    columns = [
        Column(translate(labels.NUMBER), 6),
        Column(translate(labels.ITEM), 36, is_wrapped=True),
        Column(translate(labels.UNIT), 8),
        Column(translate(labels.QUANTITY), 11, QUANTITY_FORMAT),
        Column(translate(labels.UNIT_PRICE), 13, MONEY_FORMAT),
        Column(translate(labels.AMOUNT), 15, MONEY_FORMAT),
        Column(translate(labels.NOTE), 48, is_wrapped=True),
    ]
    rows = [*_create_line_rows(budget), *_create_closing_rows(budget)]
    title_rows = list(_create_title_rows(budget))
    title = translate(labels.QUOTATION)
    logo_key = budget.company.logo_key
    logo_path = get_file_path(logo_key, THUMBNAIL) if logo_key else None
    content = write_workbook([Sheet(title, columns, rows, title_rows, logo_path=logo_path)])
    return store_generated_file(content, f"{title} {format_subject(budget)}.xlsx")


def _create_title_rows(budget: Budget) -> Iterator[Row]:
    translate = partial(translate_content, language=budget.company.language)
    yield BoldRow([f"{budget.company.name} · {translate(labels.QUOTATION)}"])
    yield [translate(format_version(budget))]
    if is_unapproved(budget):
        yield BoldRow([translate(labels.DRAFT_NOTICE)])
    # Title rows stay frozen with the header, so the facts share two rows.
    facts = [
        f"{translate(label)}: {translate(value)}"
        for label, value in list_project_facts(budget)
        if value
    ]
    yield ["    ".join(facts[:3])]
    yield ["    ".join(facts[3:])]


def _create_line_rows(budget: Budget) -> Iterator[Row]:
    translate = partial(translate_content, language=budget.company.language)
    for section in list_sections(budget):
        yield BoldRow([None, translate(section.title)])
        for number, line in section.lines_by_number.items():
            name = translate(format_item_name(line.name, line.is_owner_supplied))
            yield [number, name, line.unit, line.qty, line.unit_price, line.amount, line.note]
        yield BoldRow([None, translate(labels.GROUP_SUBTOTAL), None, None, None, section.subtotal])


def _create_closing_rows(budget: Budget) -> Iterator[Row]:
    translate = partial(translate_content, language=budget.company.language)
    yield []
    for label, amount in list_totals(budget):
        yield BoldRow([None, translate(label), None, None, None, amount])
    yield BoldRow([translate(format_uppercase_total(budget))])
    if terms := budget.company.quotation_terms:
        yield []
        yield BoldRow([translate(labels.TERMS)])
        yield from ([paragraph] for paragraph in terms.splitlines())
    for signature in (labels.CUSTOMER_SIGNATURE, labels.COMPANY_SIGNATURE):
        yield []
        yield [translate(signature), None, None, None, translate(labels.SIGNATURE_DATE)]
