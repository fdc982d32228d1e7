from collections.abc import Iterator

from mortise import pdf
from mortise.accounts.authentication import get_current_user
from mortise.budgets.documents import labels as quotation_labels
from mortise.budgets.documents.quotation_pdf import SIGNATURES
from mortise.contracts.documents import labels
from mortise.contracts.documents.common import (
    create_totals,
    format_local_date,
    list_contract_facts,
)
from mortise.contracts.ledger import Ledger
from mortise.contracts.queries import get_signed_contract
from mortise.core.decimals import ZERO
from mortise.documents.service import store_company_pdf
from mortise.models.contracts import Contract
from mortise.models.media import Media

CONTRACT_COLUMNS = [
    pdf.Column(labels.DATE, 18),
    pdf.Column(quotation_labels.ITEM, 46),
    pdf.Column(labels.DURATION, 18, is_numeric=True),
    pdf.Column(quotation_labels.AMOUNT, 18, is_numeric=True),
]
PAYMENT_COLUMNS = [
    pdf.Column(labels.DATE, 18),
    pdf.Column(quotation_labels.ITEM, 46),
    pdf.Column(labels.METHOD, 18),
    pdf.Column(quotation_labels.AMOUNT, 18, is_numeric=True),
]


def store_settlement_pdf(ledger: Ledger) -> Media:
    """Voided entries and unconfirmed change orders are left out."""
    contract = get_signed_contract(ledger.project)
    completion_date = pdf.format_date(ledger.completion_date) if ledger.completion_date else ""
    balance = ledger.balance or ZERO
    figures = [
        (labels.CONTRACT_AMOUNT, ledger.contract_amount or ZERO),
        (labels.RECEIVED, ledger.received_amount),
    ]
    blocks: list[pdf.Block] = [
        pdf.Facts([*list_contract_facts(contract), (labels.COMPLETION_DATE, completion_date)]),
        pdf.Heading(labels.CONTRACT_AND_CHANGES),
        pdf.Table(CONTRACT_COLUMNS, [*_create_contract_rows(ledger, contract)]),
        pdf.Heading(labels.PAYMENTS),
        _create_payment_table(ledger),
        create_totals(figures, labels.REFUND_DUE if balance < 0 else labels.OUTSTANDING, balance),
        SIGNATURES,
    ]
    today = pdf.format_date(get_current_user().company.today)
    return store_company_pdf(
        labels.SETTLEMENT,
        ledger.project.name,
        blocks,
        subtitle=labels.SETTLEMENT_SUBTITLE.format(date=today),
    )


def _create_contract_rows(ledger: Ledger, contract: Contract) -> Iterator[pdf.Row]:
    yield [
        pdf.format_date(contract.signing_date),
        labels.ORIGINAL_CONTRACT,
        str(contract.duration_days),
        pdf.format_number(contract.amount),
    ]
    for order in ledger.confirmed_change_orders:
        yield [
            format_local_date(order.signed_at) if order.signed_at else "",
            pdf.Cell(labels.NUMBERED_CHANGE_ORDER.format(number=order.version), order.reason),
            f"+{order.added_days}" if order.added_days else "",
            pdf.format_number(order.amount),
        ]
    total_days = contract.duration_days + ledger.added_days
    yield pdf.TotalRow(
        labels.CONTRACT_AMOUNT, [str(total_days), pdf.format_money(ledger.contract_amount or ZERO)]
    )


def _create_payment_table(ledger: Ledger) -> pdf.Block:
    rows: list[pdf.Row] = [
        [
            pdf.format_date(payment.paid_on),
            pdf.Cell(labels.PAYMENT_KINDS[payment.kind], payment.note),
            labels.PAYMENT_METHODS[payment.method],
            pdf.format_number(payment.signed_amount),
        ]
        for payment in ledger.payments
        if payment.voided_at is None
    ]
    if not rows:
        return pdf.Text(labels.NO_PAYMENTS, pdf.Tone.MUTED)
    total_row = pdf.TotalRow(labels.RECEIVED, [pdf.format_money(ledger.received_amount)])
    return pdf.Table(PAYMENT_COLUMNS, [*rows, total_row])
