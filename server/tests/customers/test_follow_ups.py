from datetime import UTC, datetime

import pytest

from mortise.models.customers import CustomerStatus
from tests.customers.factories import create_visit, post_follow_up
from tests.support.api import read_body, read_items
from tests.support.factories import reload_record


@pytest.mark.parametrize(
    ("status", "expected_status"), [("new", "contacted"), ("measured", "measured")]
)
def test_follow_up_moves_only_a_new_customer_to_contacted(team, status, expected_status):
    customer = team.create_customer(status=CustomerStatus(status))

    read_body(post_follow_up(team.owner, customer))

    assert reload_record(customer).status == expected_status


def test_designer_with_a_visit_can_add_a_follow_up(team):
    customer = team.create_customer()
    create_visit(team, customer.id)

    assert post_follow_up(team.designer, customer).status_code == 201


def test_latest_capture_decides_the_next_follow_up(team):
    customer = team.create_customer()
    read_body(post_follow_up(team.owner, customer, nextAt="2031-01-01T00:00:00Z"))

    read_body(post_follow_up(team.owner, customer, nextAt=None, capturedAt="2020-01-01T00:00:00Z"))

    assert reload_record(customer).next_follow_up_at == datetime(2031, 1, 1, tzinfo=UTC)


def test_captured_at_is_capped_at_the_time_of_receipt(team):
    response = post_follow_up(team.owner, team.create_customer(), capturedAt="2099-01-01T00:00:00Z")

    assert datetime.fromisoformat(read_body(response)["createdAt"]) <= datetime.now(UTC)


def test_timeline_shows_the_follow_up_text(team):
    customer = team.create_customer(status=CustomerStatus.CONTACTED)
    read_body(post_follow_up(team.owner, customer, text="想要开放式厨房"))

    [entry] = read_items(team.sales.get("/activity", customerId=customer.id, isTimeline=True))

    assert entry["followUp"]["text"] == "想要开放式厨房"
