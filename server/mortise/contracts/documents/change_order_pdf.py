from collections.abc import Iterator
from itertools import count

from mortise import pdf
from mortise.budgets.documents import labels as quotation_labels
from mortise.budgets.documents.quotation_pdf import COLUMNS, SIGNATURES
from mortise.contracts.documents import labels
from mortise.contracts.documents.common import (
    create_totals,
    format_local_date,
    list_contract_facts,
)
from mortise.documents.service import store_company_pdf
from mortise.models.contracts import ChangeOrder
from mortise.models.media import Media
from mortise.models.reviews import ReviewState


def store_change_order_pdf(change_order: ChangeOrder) -> Media:
    facts = list_contract_facts(change_order.contract)
    blocks: list[pdf.Block] = [
        pdf.Facts([*facts, (labels.ADDED_DAYS, str(change_order.added_days))]),
        pdf.Heading(labels.REASON),
        pdf.Text(change_order.reason),
    ]
    if change_order.lines:
        blocks += [pdf.Table(COLUMNS, [*_create_rows(change_order)]), _create_totals(change_order)]
    if change_order.voided_at:
        notice = labels.VOID_NOTICE.format(reason=change_order.void_reason)
        blocks.insert(0, pdf.Text(notice, pdf.Tone.DESTRUCTIVE, is_bold=True))
    return store_company_pdf(
        labels.VOIDED_CHANGE_ORDER if change_order.voided_at else labels.CHANGE_ORDER,
        f"{change_order.version} {change_order.project.name}",
        [*blocks, _create_signatures(change_order)],
        subtitle=labels.CHANGE_ORDER_SUBTITLE.format(
            number=change_order.version,
            date=format_local_date(change_order.submitted_at or change_order.updated_at),
        ),
        is_draft=change_order.state != ReviewState.APPROVED,
    )


def _create_rows(change_order: ChangeOrder) -> Iterator[pdf.Row]:
    numbers = count(1)
    additions = [line for line in change_order.lines if line.qty > 0]
    removals = [line for line in change_order.lines if line.qty < 0]
    for title, lines in [(labels.ADDITIONS, additions), (labels.REMOVALS, removals)]:
        if lines:
            yield pdf.GroupRow(title)
        for line in lines:
            yield [
                str(next(numbers)),
                pdf.Cell(line.name, note=line.group_name),
                line.unit,
                *map(pdf.format_number, [line.qty, line.unit_price, line.amount]),
            ]


def _create_totals(change_order: ChangeOrder) -> pdf.Totals:
    contract = change_order.contract
    fee_label = quotation_labels.FEE.format(rate=pdf.format_percentage(contract.fee_rate))
    tax_label = quotation_labels.TAX.format(rate=pdf.format_percentage(contract.tax_rate))
    figures = [
        (quotation_labels.DIRECT_COST, change_order.subtotal),
        (fee_label, change_order.fee),
        (tax_label, change_order.tax),
    ]
    if change_order.returned_discount:
        figures.append((labels.RETURNED_DISCOUNT, change_order.returned_discount))
    result_label = labels.AMOUNT_DEDUCTED if change_order.amount < 0 else labels.AMOUNT_ADDED
    return create_totals(figures, result_label, change_order.amount)


def _create_signatures(change_order: ChangeOrder) -> pdf.Signatures:
    if change_order.signed_at is None:
        return SIGNATURES
    strokes = change_order.signature if change_order.project.customer.can_view_phone else None
    caption = labels.SIGNED_NOTICE.format(date=format_local_date(change_order.signed_at))
    return pdf.Signatures(
        [
            pdf.Signature(quotation_labels.CUSTOMER_SIGNATURE, strokes or (), caption),
            pdf.Signature(
                quotation_labels.COMPANY_SIGNATURE, caption=quotation_labels.SIGNATURE_DATE
            ),
        ]
    )
