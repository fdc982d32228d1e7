from functools import partial
from uuid import uuid4

from tests.contracts.job import create_line
from tests.support.api import send_concurrently

REQUEST_COUNT = 4


def list_statuses(send_request):
    responses = send_concurrently(*[send_request] * REQUEST_COUNT)
    return sorted(response.status_code for response in responses)


def test_contract_is_created_once(job):
    job.approve_budget()

    assert list_statuses(job.send_contract) == [201, 409, 409, 409]


def test_contract_is_signed_once(job):
    draft = job.draft_contract()

    assert list_statuses(partial(job.send_signature, draft)) == [200, 409, 409, 409]


def test_change_order_is_confirmed_once(job, contract):
    change_order = job.approve_change(create_line(1, 100))

    assert list_statuses(partial(job.send_confirmation, change_order)) == [200, 409, 409, 409]
    assert job.list_instalment_values("changeOrderId").count(change_order["id"]) == 1


def test_change_order_number_is_not_reused(job, contract):
    job.submit_change(create_line(1, 100))

    assert list_statuses(partial(job.send_change, create_line(1, 100))) == [201, 409, 409, 409]
    assert [each["version"] for each in job.get_ledger()["changeOrders"]] == [1, 2]


def test_simultaneous_requests_with_one_id_record_one_payment(job, contract):
    assert list_statuses(partial(job.send_payment, 100, id=uuid4())) == [201] * REQUEST_COUNT
    assert job.get_ledger()["receivedAmount"] == "100.00"


def test_simultaneous_payments_all_reach_the_instalments(job, contract):
    list_statuses(partial(job.send_payment, 100))

    assert job.list_instalment_values("paidAmount")[0] == "400.00"


def test_simultaneous_refunds_cannot_exceed_the_amount_received(job):
    job.record_payment(100)

    assert list_statuses(partial(job.send_payment, 60, kind="refund")) == [201, 422, 422, 422]
