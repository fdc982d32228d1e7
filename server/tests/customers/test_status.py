import pytest

from mortise.accounts.authentication import set_current_user
from mortise.core.extensions import db
from mortise.customers.status import advance_status
from mortise.models.customers import CustomerStatus
from mortise.models.projects import ProjectStage
from tests.measurements.factories import post_measurement
from tests.support.api import read_body, read_items
from tests.support.factories import reload_record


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
