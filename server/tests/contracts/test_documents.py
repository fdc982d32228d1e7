from tests.contracts.job import create_line, read_document_text
from tests.support.api import read_body, read_error
from tests.support.factories import update_record


def read_change_order_text(job, change_order):
    return read_document_text(job.team.admin, f"/change-orders/{change_order['id']}/document")


def list_missing_texts(text, *expected_texts):
    return [expected for expected in expected_texts if expected not in text]


def test_change_order_prints_its_lines_and_totals(job):
    job.sign_contract(fee_rate="0.08", tax_rate="0.03", discount="500")
    change_order = job.confirm_change(job.create_revision(-10), create_line(2, 100))

    missing_texts = list_missing_texts(
        read_change_order_text(job, change_order),
        "Extra socket piece 2.00 100.00 200.00",
        "Floor tiles m² -10.00 100.00 -1,000.00",
        "Management fee (8%) -¥64.00",
        "Discount on removed work ¥50.00",
        "Price reduction ¥839.92",
        "捌佰叁拾玖元玖角贰分",
    )

    assert missing_texts == []


def test_only_an_unapproved_change_order_is_marked_as_a_draft(job, contract):
    orders = [job.approve_change(addedDays=1), job.submit_change(addedDays=1)]

    assert ["DRAFT" in read_change_order_text(job, order) for order in orders] == [False, True]


def test_voided_change_order_says_so(job, contract):
    change_order = job.confirm_change(addedDays=1)
    read_body(job.send_void("change-orders", change_order))

    assert "Voided: Mistake" in read_change_order_text(job, change_order)


def test_reason_is_printed_literally(job, contract):
    change_order = job.submit_change(addedDays=1, reason="<b>Rain</b> & {wind}")

    assert "<b>Rain</b> & {wind}" in read_change_order_text(job, change_order)


def test_settlement_lists_the_contract_changes_payments_and_balance(job, contract):
    job.confirm_change(create_line(1, 800))
    job.record_payment(3000, kind="deposit")
    job.record_payment(250, kind="refund")

    missing_texts = list_missing_texts(
        job.read_settlement_text(),
        "Original contract 90 10,000.00",
        "Change order #1",
        "Deposit WeChat Pay 3,000.00",
        "Refund WeChat Pay -250.00",
        "Outstanding ¥8,050.00",
    )

    assert missing_texts == []


def test_settlement_fits_a_reason_that_is_longer_than_a_page(job, contract):
    job.confirm_change(addedDays=1, reason="雨\n" * 2499 + "止")

    assert "止" in job.read_settlement_text()


def test_settled_project_has_nothing_outstanding(job, contract):
    job.record_payment(10000)

    assert "Outstanding ¥0.00 Amount in uppercase (CNY): 零元整" in job.read_settlement_text()


def test_settlement_leaves_out_what_does_not_count(job, contract):
    job.approve_change(create_line(1, 777))
    read_body(job.send_void("payments", job.record_payment(777)))

    assert "777.00" not in job.read_settlement_text()


def test_settlement_uses_the_company_language(job, contract):
    job.record_payment(10100)
    update_record(job.team.company, language="zh")

    assert "应退金额 ¥100.00" in job.read_settlement_text()


def test_settlement_masks_the_phone_for_other_staff(job, contract):
    phone = job.project.customer.phone

    assert f"{phone[:3]}****{phone[-4:]}" in job.read_settlement_text(job.team.sales)


def test_settlement_needs_a_signed_contract(job):
    response = job.team.admin.post(f"/projects/{job.project.id}/settlement-statement")

    assert read_error(response) == (409, "contract_not_signed")
