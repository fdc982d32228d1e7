import pytest

from tests.contracts.job import create_line
from tests.media.files import is_stored_after
from tests.support.api import read_body, read_error, read_items
from tests.support.factories import update_record


def get_summary(job):
    return read_body(job.team.project_manager.get(f"/projects/{job.project.id}/cost-summary"))


def list_categories(job):
    return [
        (each["category"], each["budgetAmount"], each["actualAmount"])
        for each in get_summary(job)["categories"]
    ]


def test_summary_compares_the_contract_and_its_changes_with_costs(job, contract):
    job.confirm_change(job.create_revision(-10), create_line(2, 150, category="Wiring"))
    job.record_cost("4000")
    job.record_cost("1500.50", kind="labour")
    job.record_cost("80", kind="other", category="Transport")

    assert list_categories(job) == [
        ("Tiling", "9000.00", "5500.50"),
        ("Wiring", "300.00", "0.00"),
        ("Transport", "0.00", "80.00"),
    ]


def test_summary_uses_the_approved_budget_before_signing(job):
    job.approve_budget()

    assert list_categories(job) == [("Tiling", "10000.00", "0.00")]


def test_margin_is_the_contract_amount_less_costs(job, contract):
    job.record_cost("7250")

    summary = get_summary(job)
    assert (summary["margin"], summary["marginPercent"]) == ("2750.00", "27.50")


def test_margin_needs_a_contract_amount(job):
    job.record_cost()

    assert get_summary(job)["margin"] is None


def test_edited_cost_changes_the_total(job):
    cost = job.record_cost("100")

    body = job.create_cost_body("250", updatedAt=cost["updatedAt"])
    read_body(job.team.admin.patch(f"/costs/{cost['id']}", body))

    assert get_summary(job)["totalCost"] == "250.00"


def test_stale_edit_is_refused(job):
    cost = job.record_cost()

    body = job.create_cost_body("250", updatedAt="2020-01-01T00:00:00Z")

    assert read_error(job.team.admin.patch(f"/costs/{cost['id']}", body)) == (409, "stale_write")


def test_deleted_cost_leaves_the_list(job):
    read_body(job.team.admin.delete(f"/costs/{job.record_cost()['id']}"))

    assert read_items(job.team.admin.get("/costs", projectId=job.project.id)) == []


def test_cancelled_project_accepts_a_cost(job):
    update_record(job.project, stage="cancelled")

    assert job.send_cost().status_code == 201


@pytest.mark.parametrize(
    ("member_name", "entry_count"), [("admin", 1), ("project_manager", 1), ("owner", 0), ("pm", 0)]
)
def test_history_shows_costs_only_to_their_readers(job, member_name, entry_count):
    job.record_cost()

    response = getattr(job.team, member_name).get("/activity", customerId=job.project.customer_id)

    assert len(read_items(response)) == entry_count


def test_receipt_is_not_served_to_the_customer_owner(job):
    key = job.team.project_manager.create_media_key()
    job.record_cost(receipt=key)

    assert job.team.owner.get(f"/media/{key}").status_code in (403, 404)


def test_removed_receipt_expires(job):
    key = job.team.project_manager.create_media_key()
    cost = job.record_cost(receipt=key)

    body = job.create_cost_body(updatedAt=cost["updatedAt"], receipt=None)
    read_body(job.team.admin.patch(f"/costs/{cost['id']}", body))

    assert not is_stored_after(job.team.admin, key, days=31)


def test_receipt_outlasts_an_edit_of_the_amount(job):
    key = job.team.project_manager.create_media_key()
    cost = job.record_cost(receipt=key)

    body = job.create_cost_body("250", updatedAt=cost["updatedAt"], receipt=key)
    read_body(job.team.admin.patch(f"/costs/{cost['id']}", body))

    assert is_stored_after(job.team.admin, key, days=31)


def test_receipt_of_a_deleted_cost_expires(job):
    key = job.team.project_manager.create_media_key()

    read_body(job.team.admin.delete(f"/costs/{job.record_cost(receipt=key)['id']}"))

    assert not is_stored_after(job.team.admin, key, days=31)
