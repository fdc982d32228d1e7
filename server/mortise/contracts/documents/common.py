from datetime import datetime
from decimal import Decimal

from mortise import pdf
from mortise.accounts.authentication import get_current_user
from mortise.budgets.documents import labels as quotation_labels
from mortise.contracts.documents import labels
from mortise.core.clock import get_local_date
from mortise.models.contracts import Contract


def list_contract_facts(contract: Contract) -> list[tuple[pdf.Content, pdf.Content]]:
    customer = contract.project.customer
    return [
        (quotation_labels.CUSTOMER, customer.name),
        (quotation_labels.PHONE, customer.visible_phone),
        (quotation_labels.ADDRESS, customer.address),
        (quotation_labels.PROJECT, contract.project.name),
        (labels.SIGNING_DATE, pdf.format_date(contract.signing_date)),
    ]


def format_local_date(instant: datetime) -> pdf.Label:
    return pdf.format_date(get_local_date(instant, get_current_user().company.time_zone))


def create_totals(
    figures: list[tuple[pdf.Label, Decimal]], result_label: pdf.Label, result: Decimal
) -> pdf.Totals:
    """`result` is printed without its sign, which `result_label` states."""
    uppercase_amount = pdf.format_uppercase_amount(abs(result))
    return pdf.Totals(
        [
            *(pdf.Total(label, pdf.format_money(amount)) for label, amount in figures),
            pdf.Total(result_label, pdf.format_money(abs(result)), is_emphasized=True),
        ],
        note=quotation_labels.UPPERCASE_AMOUNT.format(amount=uppercase_amount),
    )
