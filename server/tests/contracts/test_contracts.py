from datetime import timedelta
from decimal import Decimal

import pytest

from tests.contracts.job import SIGNATURE, create_line
from tests.support.api import count_queries, read_body, read_error, read_field_errors
from tests.support.factories import reload_record, update_record


def send_existing_contract(job, **values):
    admin = job.team.admin
    body = {"amount": "80000", "photos": [admin.create_media_key()]} | values
    return admin.post("/contracts/record-existing", job.create_contract_body(**body))


def test_contract_takes_the_amount_payable_of_the_highest_approved_budget(job):
    job.approve_budget(unit_price="50")

    contract = job.draft_contract(fee_rate="0.08", tax_rate="0.03", discount="124")

    assert (contract["amount"], contract["budgetVersion"]) == ("11000.00", 2)


def test_contract_needs_an_approved_budget(job):
    assert read_error(job.send_contract()) == (409, "approved_budget_required")


def test_project_has_one_contract(job):
    job.draft_contract()

    assert read_error(job.send_contract()) == (409, "contract_exists")


@pytest.mark.parametrize(("days", "status"), [(0, 422), (1, 201), (1000, 201), (1001, 422)])
def test_duration_limits(job, days, status):
    job.approve_budget()

    assert job.send_contract(durationDays=days).status_code == status


def test_draft_leaves_the_typed_contract_amount(job):
    update_record(job.project, contract_amount=Decimal(9000))

    job.draft_contract()

    assert job.get_ledger()["contractAmount"] == "9000.00"
    assert not reload_record(job.project).has_signed_contract


def test_deleting_a_draft_removes_its_instalments(job):
    draft = job.draft_contract()

    read_body(job.team.owner.delete(f"/contracts/{draft['id']}"))

    ledger = job.get_ledger()
    assert (ledger["contract"], ledger["instalments"]) == (None, [])


def test_signing_sets_the_project_contract_amount(job, contract):
    project = reload_record(job.project)

    assert (project.contract_amount, project.has_signed_contract) == (10000, True)


def test_signing_sets_the_customer_status(job, contract):
    assert reload_record(job.project.customer).status == "signed"


def test_signing_needs_a_signature_or_a_photo(job):
    response = job.send_signature(job.draft_contract(), photos=[])

    assert read_field_errors(response) == {"signature": "required"}


@pytest.mark.parametrize("signature", [[], [[]], [[[0.5]]], [[[0.5, 1.1]]], [[[0, 0]]] * 201])
def test_malformed_signature_is_refused(job, signature):
    assert job.send_signature(job.draft_contract(), signature=signature).status_code == 422


def test_completion_date_is_the_signing_date_plus_the_duration(job, contract):
    assert job.get_ledger()["completionDate"] == str(job.today + timedelta(days=90))


def test_signed_contract_cannot_be_deleted(job, contract):
    response = job.team.admin.delete(f"/contracts/{contract['id']}")

    assert read_error(response) == (409, "already_signed")


def test_later_budget_does_not_alter_the_contract(job, contract):
    job.approve_budget(unit_price="200")

    assert job.get_ledger()["contractAmount"] == "10000.00"


def test_existing_contract_is_signed_at_once(job):
    contract = read_body(send_existing_contract(job))

    assert (contract["state"], contract["budgetVersion"]) == ("signed", None)
    assert job.list_instalment_values("amount") == ["24000.00", "28000.00", "24000.00", "4000.00"]


def test_existing_contract_needs_a_photo(job):
    assert "photos" in read_field_errors(send_existing_contract(job, photos=[]))


@pytest.mark.parametrize(("member_name", "photo_count"), [("project_manager", 1), ("sales", 0)])
def test_evidence_is_only_for_those_who_see_the_phone(job, member_name, photo_count):
    photos = [job.team.owner.create_media_key()]
    contract = read_body(
        job.send_signature(job.draft_contract(), signature=SIGNATURE, photos=photos)
    )

    body = read_body(getattr(job.team, member_name).get(f"/contracts/{contract['id']}"))

    assert len(body["photos"]) == photo_count
    assert body["signature"] == (SIGNATURE if photo_count else None)


def test_contract_photo_is_not_served_to_other_staff(job):
    key = job.team.owner.create_media_key()
    read_body(job.send_signature(job.draft_contract(), photos=[key]))

    assert job.team.sales.get(f"/media/{key}").status_code in (403, 404)


def test_voiding_clears_the_project_contract_amount(job, contract):
    read_body(job.send_void("contracts", contract))

    project = reload_record(job.project)
    assert (project.contract_amount, project.has_signed_contract) == (None, False)


def test_voiding_voids_the_change_orders_and_deletes_the_draft(job, contract):
    job.confirm_change(create_line(1, 100))
    job.submit_change(create_line(1, 200))
    read_body(job.send_change(create_line(1, 300)))

    read_body(job.send_void("contracts", contract))

    assert [each["status"] for each in job.get_ledger()["changeOrders"]] == ["voided", "voided"]


def test_payments_settle_the_contract_that_replaces_a_voided_one(job, contract):
    job.record_payment(1000)
    read_body(job.send_void("contracts", contract))

    job.sign_contract(unit_price="200")

    assert job.list_instalment_values("paidAmount")[0] == "1000.00"


def test_draft_cannot_be_voided(job):
    response = job.send_void("contracts", job.draft_contract())

    assert read_error(response) == (409, "contract_not_signed")


def test_cancelled_project_cannot_be_signed(job):
    draft = job.draft_contract()
    update_record(job.project, stage="cancelled")

    assert read_error(job.send_signature(draft)) == (409, "project_cancelled")


def test_ledger_query_count_does_not_grow_with_its_entries(job, contract):
    path = f"/projects/{job.project.id}/ledger"
    initial_count = count_queries(job.team.admin, path)

    for _ in range(3):
        job.record_payment(100)
        job.confirm_change(create_line(1, 100))

    assert count_queries(job.team.admin, path) == initial_count
