"""Payments and refunds. Every function needs the project to be locked."""

from datetime import date
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.contracts.agreements import mark_voided
from mortise.contracts.instalments import allocate_payments
from mortise.contracts.queries import get_received_amount
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import add_record
from mortise.media.attachments import attach_media
from mortise.models.activity import ActivityVerb
from mortise.models.media import MediaVisibility
from mortise.models.payments import Payment, PaymentKind, PaymentMethod
from mortise.models.projects import Project
from mortise.projects.receivables import list_instalments


class PaymentCreation(TypedDict):
    id: UUID
    project_id: UUID
    kind: PaymentKind
    amount: Decimal
    paid_on: date
    method: PaymentMethod
    note: str
    voucher: str | None


def record_payment(project: Project, creation: PaymentCreation) -> Payment:
    """Repeating a `creation` returns the payment that it recorded, with no second effect."""
    recorded_payment = db.session.scalar(select(Payment).filter_by(**creation))
    if recorded_payment:
        return recorded_payment
    require_not_in_future(creation["paid_on"], "paidOn")
    is_refund = creation["kind"] == PaymentKind.REFUND
    received_amount = get_received_amount(project)
    if is_refund and creation["amount"] > received_amount:
        message = f"amount={creation['amount']} exceeds the received amount of {received_amount}."
        raise InvalidFieldError("amount", "refund_exceeds_received", message, received_amount)
    attach_media(
        [creation["voucher"]] if creation["voucher"] else [],
        "voucher",
        customer_id=project.customer_id,
        project_id=project.id,
        visibility=MediaVisibility.PHONE_VIEWERS,
    )
    payment = add_record(Payment(**creation, author_id=get_current_user().id))
    allocate_payments(list_instalments(project), received_amount + payment.signed_amount)
    verb = ActivityVerb.REFUNDED if is_refund else ActivityVerb.CREATED
    record_activity(verb, payment, project, amount=payment.amount)
    return payment


def void_payment(payment: Payment, reason: str) -> None:
    project = payment.project
    mark_voided(payment, reason)
    received_amount = get_received_amount(project)
    if received_amount < 0:
        message = f"Voiding Payment id={payment.id} would make {received_amount} received."
        raise ConflictError("received_amount_negative", message)
    allocate_payments(list_instalments(project), received_amount)
    record_activity(
        ActivityVerb.VOIDED, payment, project, note=reason, amount=payment.signed_amount
    )


def require_not_in_future(day: date, field: str) -> None:
    today = get_current_user().company.today
    if day > today:
        raise InvalidFieldError(field, "date_in_future", f"{field}={day} is after today, {today}.")
