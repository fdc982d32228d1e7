"""The quotation as a workbook, whose amounts and totals are formulas."""

from collections.abc import Callable, Iterator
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
from mortise.core.labels import Content, translate_content
from mortise.media.service import store_generated_file
from mortise.media.storage import THUMBNAIL, get_file_path
from mortise.models.budgets import Budget
from mortise.models.media import Media
from mortise.spreadsheets.writer import (
    MONEY_FORMAT,
    Column,
    Formula,
    Paragraph,
    Row,
    RowStyle,
    Sheet,
    StyledRow,
    write_workbook,
)

QUANTITY_FORMAT = "#,##0.00#"
# The formulas refer to the quantity as D, the unit price as E and the amount as F.
COLUMNS = [
    (labels.NUMBER, 6, None),
    (labels.ITEM, 32, None),
    (labels.UNIT, 8, None),
    (labels.QUANTITY, 15, QUANTITY_FORMAT),
    (labels.UNIT_PRICE, 17, MONEY_FORMAT),
    (labels.AMOUNT, 19, MONEY_FORMAT),
    (labels.NOTE, 42, None),
]
BLANK_ROW = Paragraph("")

Translator = Callable[[Content], str]


def store_quotation_workbook(budget: Budget) -> Media:
    translate = partial(translate_content, language=budget.company.language)
    columns = [
        Column(translate(label), width, number_format) for label, width, number_format in COLUMNS
    ]
    title_rows = list(_create_title_rows(budget, translate))
    header_row_number = len(title_rows) + 1
    rows = _create_line_rows(budget, translate, header_row_number + 1)
    rows.append(BLANK_ROW)
    rows += _create_total_rows(budget, translate, header_row_number, header_row_number + len(rows))
    rows += _create_closing_rows(budget, translate)
    title = translate(labels.QUOTATION)
    logo_key = budget.company.logo_key
    logo_path = get_file_path(logo_key, THUMBNAIL) if logo_key else None
    content = write_workbook([Sheet(title, columns, rows, title_rows, logo_path=logo_path)])
    return store_generated_file(content, f"{title} {format_subject(budget)}.xlsx")


def _create_title_rows(budget: Budget, translate: Translator) -> Iterator[Paragraph]:
    yield Paragraph(f"{budget.company.name} · {translate(labels.QUOTATION)}", RowStyle.TITLE)
    yield Paragraph(translate(format_version(budget)))
    if is_unapproved(budget):
        yield Paragraph(translate(labels.DRAFT_NOTICE), RowStyle.BOLD)
    # Title rows stay frozen with the header, so the facts share two rows.
    facts = [
        f"{translate(label)}: {translate(value)}"
        for label, value in list_project_facts(budget)
        if value
    ]
    yield Paragraph("    ".join(facts[:3]))
    yield Paragraph("    ".join(facts[3:]))


def _create_line_rows(budget: Budget, translate: Translator, first_row_number: int) -> list[Row]:
    rows: list[Row] = []
    for section in list_sections(budget):
        section_row_number = first_row_number + len(rows)
        rows.append(StyledRow([None, translate(section.title)], RowStyle.SECTION))
        for number, line in section.lines_by_number.items():
            row_number = first_row_number + len(rows)
            name = translate(format_item_name(line.name, line.is_owner_supplied))
            amount = Formula(f"=ROUND(D{row_number}*E{row_number},2)", line.amount)
            rows.append([number, name, line.unit, line.qty, line.unit_price, amount, line.note])
        subtotal = Formula(_format_sum(section_row_number, row_number), section.subtotal)
        rows.append(_create_total_row(translate(labels.GROUP_SUBTOTAL), subtotal))
    return rows


def _create_total_rows(
    budget: Budget, translate: Translator, header_row_number: int, blank_row_number: int
) -> Iterator[Row]:
    """The totals follow the blank row, in the order of `list_totals`."""
    subtotal, fee, tax, total, discount = (f"F{blank_row_number + index}" for index in range(1, 6))
    expressions = [
        _format_sum(header_row_number, blank_row_number),
        f"=ROUND({subtotal}*{budget.fee_rate:f},2)",
        f"=ROUND(({subtotal}+{fee})*{budget.tax_rate:f},2)",
        f"={subtotal}+{fee}+{tax}",
        f"=-{budget.discount:f}",
        f"={total}+{discount}",
    ]
    # Without a discount, the last two expressions have no row.
    for (label, amount), expression in zip(list_totals(budget), expressions, strict=False):
        yield _create_total_row(translate(label), Formula(expression, amount))


def _format_sum(first_row_number: int, last_row_number: int) -> str:
    """Function 9 of SUBTOTAL is a sum that skips the other subtotals in its range."""
    return f"=SUBTOTAL(9,F{first_row_number}:F{last_row_number})"


def _create_total_row(label: str, amount: Formula) -> Row:
    return StyledRow([None, label, None, None, None, amount], RowStyle.BOLD)


def _create_closing_rows(budget: Budget, translate: Translator) -> Iterator[Row]:
    yield Paragraph(translate(format_uppercase_total(budget)), RowStyle.BOLD)
    if terms := budget.company.quotation_terms:
        yield BLANK_ROW
        yield Paragraph(translate(labels.TERMS), RowStyle.BOLD)
        yield from map(Paragraph, terms.splitlines())
    date_label = translate(labels.SIGNATURE_DATE)
    for signature in (labels.CUSTOMER_SIGNATURE, labels.COMPANY_SIGNATURE):
        yield BLANK_ROW
        yield [None, translate(signature), None, None, None, date_label]
