import pytest

from mortise.accounts.authentication import set_current_user
from mortise.core.extensions import db
from mortise.customers.status import advance_status
from mortise.models.customers import CustomerStatus
from mortise.models.projects import ProjectStage
from tests.customers.factories import create_visit
from tests.measurements.factories import post_measurement
from tests.support.api import read_body, read_field_errors, read_items
from tests.support.factories import reload_record


def change_status(team, customer, status, **values):
    return team.owner.post(f"/customers/{customer.id}/change-status", {"status": status} | values)


def test_lost_status_requires_a_reason(team):
    response = change_status(team, team.create_customer(), "lost")

    assert read_field_errors(response) == {"reason": "required"}


def test_status_change_is_on_the_timeline(team):
    customer = team.create_customer()
    read_body(change_status(team, customer, "lost", reason="Chose a cheaper offer"))

    [entry] = read_items(team.sales.get("/activity", customerId=customer.id, isTimeline=True))

    assert (entry["newStatus"], entry["note"]) == ("lost", "Chose a cheaper offer")


@pytest.mark.parametrize(
    ("status", "expected_state"), [("lost", "cancelled"), ("quoted", "booked")]
)
def test_only_the_lost_status_cancels_a_booked_visit(team, status, expected_state):
    customer = team.create_customer()
    visit = create_visit(team, customer.id)

    read_body(change_status(team, customer, status, reason="Phoned the customer"))

    assert reload_record(visit).state == expected_state


@pytest.mark.parametrize(
    ("stage", "has_signed_contract", "expected_status"),
    [
        ("quoting", False, "quoted"),
        ("quoting", True, "signed"),
        ("construction", False, "signed"),
        ("completed", True, "quoted"),
        ("cancelled", True, "quoted"),
    ],
)
def test_committed_project_keeps_the_customer_signed(
    app, team, stage, has_signed_contract, expected_status
):
    customer = team.create_customer(status=CustomerStatus.SIGNED)
    team.create_project(
        customer_id=customer.id, stage=ProjectStage(stage), has_signed_contract=has_signed_contract
    )

    with app.app_context():
        set_current_user(team.admin.user)
        advance_status(customer.id, CustomerStatus.QUOTED)
        db.session.commit()

    assert reload_record(customer).status == expected_status


def test_automatic_change_is_on_the_timeline(team):
    customer = team.create_customer()
    read_body(post_measurement(team.designer, customer.id, isSubmitted=True))

    entries = read_items(team.sales.get("/activity", customerId=customer.id, isTimeline=True))

    assert [entry["newStatus"] for entry in entries if entry["newStatus"]] == ["measured"]
