from datetime import timedelta

import pytest

from tests.support.api import read_body, read_error, read_field_errors
from tests.support.factories import update_record


def test_payments_settle_instalments_in_order(job, contract):
    job.record_payment(1000)
    job.record_payment(3000)

    assert job.list_instalment_values("paidAmount") == ["3000.00", "1000.00", "0.00", "0.00"]


def test_deposit_before_the_contract_counts_toward_the_first_instalment(job):
    job.record_payment(500, kind="deposit")

    job.sign_contract()

    assert job.list_instalment_values("unpaidAmount")[0] == "2500.00"


def test_deposit_without_a_contract_amount_gives_no_balance(job):
    job.record_payment(500, kind="deposit")

    ledger = job.get_ledger()
    assert (ledger["receivedAmount"], ledger["balance"]) == ("500.00", None)


def test_overpayment_gives_a_negative_balance(job, contract):
    job.record_payment("10000.01")

    assert job.get_ledger()["balance"] == "-0.01"


def test_refund_reopens_instalments_from_the_last_paid(job, contract):
    job.record_payment(4000)

    job.record_payment(1500, kind="refund")

    assert job.list_instalment_values("paidAmount") == ["2500.00", "0.00", "0.00", "0.00"]


def test_refund_cannot_exceed_the_amount_received(job):
    job.record_payment(100)

    response = job.send_payment("100.01", kind="refund")

    assert read_field_errors(response) == {"amount": "refund_exceeds_received"}


def test_voided_payment_stays_listed_and_no_longer_counts(job, contract):
    read_body(job.send_void("payments", job.record_payment(3000)))

    ledger = job.get_ledger()
    assert [payment["voidReason"] for payment in ledger["payments"]] == ["Mistake"]
    assert (ledger["receivedAmount"], ledger["instalments"][0]["paidAmount"]) == ("0.00", "0.00")


def test_voiding_cannot_make_the_amount_received_negative(job):
    payment = job.record_payment(100)
    job.record_payment(60, kind="refund")

    assert read_error(job.send_void("payments", payment)) == (409, "received_amount_negative")
    assert job.get_ledger()["receivedAmount"] == "40.00"


def test_voiding_needs_a_reason(job):
    payment = job.record_payment(100)

    response = job.team.admin.post(f"/payments/{payment['id']}/void", {"reason": " "})

    assert read_field_errors(response) == {"reason": "required"}


def test_payment_is_voided_once(job):
    payment = job.record_payment(100)
    read_body(job.send_void("payments", payment))

    assert read_error(job.send_void("payments", payment)) == (409, "record_voided")


@pytest.mark.parametrize("method", ["PATCH", "PUT", "DELETE"])
def test_payment_cannot_be_edited_or_deleted(job, method):
    payment = job.record_payment(100)

    assert job.team.admin.request(method, f"/payments/{payment['id']}").status_code == 405


def test_retry_records_the_payment_once(job):
    payment = job.record_payment(100)

    assert job.record_payment(100, id=payment["id"])["id"] == payment["id"]
    assert job.get_ledger()["receivedAmount"] == "100.00"


def test_reused_id_with_another_amount_is_refused(job):
    payment = job.record_payment(100)

    assert read_error(job.send_payment(200, id=payment["id"])) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("amount", "status"),
    [("0", 422), ("0.01", 201), ("1.001", 422), ("999999999.99", 201), ("1000000000", 422)],
)
def test_amount_limits(job, amount, status):
    assert job.send_payment(amount).status_code == status


def test_payment_date_cannot_be_in_the_future(job):
    response = job.send_payment(100, paidOn=str(job.today + timedelta(days=1)))

    assert read_field_errors(response) == {"paidOn": "date_in_future"}


def test_cancelled_project_accepts_a_refund(job, contract):
    job.record_payment(3000)
    update_record(job.project, stage="cancelled")

    assert job.send_payment(3000, kind="refund").status_code == 201


def test_voucher_is_only_for_those_who_see_the_phone(job):
    payment = job.record_payment(100, voucher=job.team.owner.create_media_key())

    assert payment["voucher"] is not None
    assert read_body(job.team.sales.get(f"/payments/{payment['id']}"))["voucher"] is None
