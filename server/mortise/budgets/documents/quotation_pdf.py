from collections.abc import Iterator, Sequence

from mortise import pdf
from mortise.budgets.documents import labels
from mortise.budgets.documents.common import format_item_name, list_project_facts, store_budget_pdf
from mortise.budgets.documents.quotation import (
    QuotationSection,
    format_uppercase_total,
    list_sections,
    list_totals,
)
from mortise.models.budgets import Budget, BudgetLine
from mortise.models.media import Media

COLUMNS = [
    pdf.Column(labels.NUMBER, 6.5),
    pdf.Column(labels.ITEM, 46),
    pdf.Column(labels.UNIT, 8),
    pdf.Column(labels.QUANTITY, 11, is_numeric=True),
    pdf.Column(labels.UNIT_PRICE, 13, is_numeric=True),
    pdf.Column(labels.AMOUNT, 15.5, is_numeric=True),
]
SUMMARY_COLUMNS = [pdf.Column(labels.SECTION, 3), pdf.Column(labels.AMOUNT, 1, is_numeric=True)]
# Enough for the summary of a usual home, the totals, short terms and the signatures.
SIGNATURE_PAGE_HEIGHT = 480
SIGNATURES = pdf.Signatures(
    [
        pdf.Signature(labels.CUSTOMER_SIGNATURE, caption=labels.SIGNATURE_DATE),
        pdf.Signature(labels.COMPANY_SIGNATURE, caption=labels.SIGNATURE_DATE),
    ]
)


def store_quotation_pdf(budget: Budget) -> Media:
    sections = list_sections(budget)
    blocks: list[pdf.Block] = [
        pdf.Facts(list_project_facts(budget)),
        pdf.Table(COLUMNS, list(_create_rows(sections))),
        *_create_summary(sections),
        _create_totals(budget),
    ]
    if terms := budget.company.quotation_terms:
        blocks += [pdf.Heading(labels.TERMS), pdf.Text(terms)]
    return store_budget_pdf(labels.QUOTATION, budget, [*blocks, SIGNATURES])


def _create_rows(sections: Sequence[QuotationSection]) -> Iterator[pdf.Row]:
    for section in sections:
        yield pdf.GroupRow(section.title)
        for number, line in section.lines_by_number.items():
            yield _create_line_row(number, line)
        yield pdf.TotalRow(labels.GROUP_SUBTOTAL, [pdf.format_money(section.subtotal)])


def _create_line_row(number: int, line: BudgetLine) -> pdf.Row:
    return [
        str(number),
        pdf.Cell(format_item_name(line.name, line.is_owner_supplied), note=line.note),
        line.unit,
        pdf.format_number(line.qty),
        pdf.format_number(line.unit_price),
        pdf.format_number(line.amount),
    ]


def _create_summary(sections: Sequence[QuotationSection]) -> list[pdf.Block]:
    """Repeat the subtotals on the page that the customer signs."""
    if len(sections) < 2:
        return []
    rows: list[pdf.Row] = [
        [section.title, pdf.format_money(section.subtotal)] for section in sections
    ]
    return [pdf.Heading(labels.SUMMARY, SIGNATURE_PAGE_HEIGHT), pdf.Table(SUMMARY_COLUMNS, rows)]


def _create_totals(budget: Budget) -> pdf.Totals:
    totals = list_totals(budget)
    return pdf.Totals(
        [
            pdf.Total(label, pdf.format_money(amount), is_emphasized=number == len(totals))
            for number, (label, amount) in enumerate(totals, start=1)
        ],
        note=format_uppercase_total(budget),
    )
