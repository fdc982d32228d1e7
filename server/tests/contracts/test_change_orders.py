from datetime import timedelta

import pytest

from tests.contracts.job import create_line
from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import reload_record, update_record


def test_change_order_needs_a_signed_contract(job):
    job.draft_contract()

    assert read_error(job.send_change(create_line(1, 100))) == (409, "contract_not_signed")


def test_change_orders_are_numbered_per_project(job, contract):
    numbers = [job.submit_change(create_line(1, 100))["version"] for _ in range(2)]

    assert numbers == [1, 2]


def test_change_order_uses_the_contract_rates(job):
    job.sign_contract(fee_rate="0.05", tax_rate="0.01")

    assert read_body(job.send_change(create_line(1, 1000)))["amount"] == "1060.50"


def test_revision_uses_the_contract_price(job, contract):
    revision = job.create_revision(2) | {"unitPrice": "999"}

    assert read_body(job.send_change(revision))["amount"] == "200.00"


def test_revision_cannot_remove_more_than_remains(job, contract):
    job.confirm_change(job.create_revision(-60))

    response = job.send_change(job.create_revision("-40.001"))

    assert read_field_errors(response) == {"lines.0.qty": "quantity_exceeds_contract"}


def test_contract_line_is_revised_once_in_a_change_order(job, contract):
    response = job.send_change(job.create_revision(-60), job.create_revision(-60))

    assert read_field_errors(response) == {"lines.1.contractLineId": "invalid"}


def test_two_approved_orders_cannot_remove_the_same_quantity(job, contract):
    first, second = (job.approve_change(job.create_revision(-60)) for _ in range(2))
    read_body(job.send_confirmation(first))

    assert read_error(job.send_confirmation(second)) == (409, "contract_quantity_negative")


def test_contract_lines_show_the_revised_quantity(job, contract):
    job.confirm_change(job.create_revision("2.5"))

    lines = read_items(job.team.admin.get(f"/contracts/{contract['id']}/lines"))

    assert [line["qty"] for line in lines] == ["102.500"]


def test_zero_quantity_is_refused(job, contract):
    response = job.send_change(create_line(0, 100))

    assert read_field_errors(response) == {"lines.0.qty": "quantity_unchanged"}


@pytest.mark.parametrize(("line_count", "status"), [(200, 201), (201, 422)])
def test_line_limit(job, contract, line_count, status):
    lines = [create_line(1, 1) for _ in range(line_count)]

    assert job.send_change(*lines).status_code == status


def test_editing_a_draft_recalculates_it(job, contract):
    draft = read_body(job.send_change(create_line(1, 100)))
    body = {"updatedAt": draft["updatedAt"], "reason": "More", "addedDays": 1}

    response = job.team.admin.patch(
        f"/change-orders/{draft['id']}", body | {"lines": [create_line(3, 100)]}
    )

    assert read_body(response)["amount"] == "300.00"


def test_submitted_change_order_is_read_only(job, contract):
    submission = job.submit_change(create_line(1, 100))

    response = job.team.admin.delete(f"/change-orders/{submission['id']}")

    assert read_error(response) == (409, "version_not_draft")


def test_empty_change_order_cannot_be_submitted(job, contract):
    draft = read_body(job.send_change())

    response = job.team.admin.post(f"/change-orders/{draft['id']}/submit")

    assert read_error(response) == (409, "change_order_empty")


def test_unreviewed_change_order_cannot_be_confirmed(job, contract):
    response = job.send_confirmation(job.submit_change(create_line(1, 100)))

    assert read_error(response) == (409, "change_order_not_approved")


def test_approved_change_order_does_not_count_before_confirmation(job, contract):
    job.approve_change(create_line(1, 100))

    assert job.get_ledger()["contractAmount"] == "10000.00"


def test_photo_of_the_agreement_confirms(job, contract):
    change_order = job.approve_change(create_line(1, 100))

    read_body(
        job.send_confirmation(change_order, photos=[job.team.project_manager.create_media_key()])
    )

    assert reload_record(job.project).contract_amount == 10100


def test_addition_becomes_an_instalment_due_today(job, contract):
    job.confirm_change(create_line(2, 400))

    instalment = job.get_ledger()["instalments"][1]
    assert (instalment["amount"], instalment["status"]) == ("800.00", "due")


def test_paying_what_is_due_settles_an_addition_before_later_instalments(job, contract):
    job.confirm_change(create_line(2, 400))

    job.record_payment(3800)

    assert job.list_instalment_values("status") == ["settled"] * 2 + ["upcoming"] * 3


def test_reduction_lowers_instalments_from_the_last(job, contract):
    job.confirm_change(create_line(1, 200))

    job.confirm_change(job.create_revision(-10))

    expected_amounts = ["3000.00", "200.00", "3500.00", "2500.00", "0.00"]
    assert job.list_instalment_values("amount") == expected_amounts


def test_reduction_of_paid_instalments_makes_a_refund_due(job, contract):
    job.record_payment(10000)

    job.confirm_change(job.create_revision(-10))

    assert job.get_ledger()["balance"] == "-1000.00"


def test_reduction_cannot_exceed_the_contract_amount(job, contract):
    response = job.send_confirmation(job.approve_change(create_line(-1, "10000.01")))

    assert read_error(response) == (409, "contract_amount_negative")


def test_added_days_move_the_completion_date(job, contract):
    job.confirm_change(addedDays=5)

    assert job.get_ledger()["completionDate"] == str(job.today + timedelta(days=95))


@pytest.mark.parametrize("qty", [10, -10])
def test_voiding_restores_the_instalments(job, contract, qty):
    change_order = job.confirm_change(job.create_revision(qty))

    read_body(job.send_void("change-orders", change_order))

    assert job.list_instalment_values("amount") == ["3000.00", "3500.00", "3000.00", "500.00"]


def test_voided_change_order_cannot_be_confirmed(job, contract):
    change_order = job.approve_change(create_line(1, 100))
    read_body(job.send_void("change-orders", change_order))

    assert read_error(job.send_confirmation(change_order)) == (409, "record_voided")


def test_voided_submission_cannot_be_approved(job, contract):
    submission = job.submit_change(create_line(1, 100))
    read_body(job.send_void("change-orders", submission))

    response = job.team.reviewer.post(f"/change-orders/{submission['id']}/approve", {})

    assert read_error(response) == (409, "version_not_submitted")


def test_cancelled_project_takes_no_change_order(job, contract):
    update_record(job.project, stage="cancelled")

    assert read_error(job.send_change(create_line(1, 100))) == (409, "project_cancelled")
