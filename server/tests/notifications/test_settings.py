import pytest

from tests.notifications.factories import list_texts, set_kind_enabled
from tests.support.api import read_body, read_field_errors, send_concurrently


def assign_customer(team, member):
    body = {"customerIds": [team.create_customer(name="Wang Lei").id], "ownerId": member.id}
    read_body(team.admin.post("/customers/reassign", body))


def test_defaults_have_no_muted_kind_and_no_digest(team):
    settings = read_body(team.sales.get("/notification-settings"))

    assert settings == {"mutedKinds": [], "digestEmail": None, "isDigestAvailable": False}


def test_muted_kind_is_not_delivered(team):
    set_kind_enabled(team.sales, "customer_assigned", False)

    assign_customer(team, team.sales)

    assert list_texts(team.sales) == []


def test_enabled_kind_is_delivered_again(team):
    set_kind_enabled(team.sales, "customer_assigned", False)
    set_kind_enabled(team.sales, "stage_late", False)
    set_kind_enabled(team.sales, "customer_assigned", True)

    assign_customer(team, team.sales)

    assert list_texts(team.sales) == ["Customer assigned to you: Wang Lei"]


def test_own_action_sends_no_notification(team):
    assign_customer(team, team.admin)

    assert list_texts(team.admin) == []


def test_simultaneous_changes_are_both_kept(team):
    member = team.sales

    send_concurrently(
        lambda: set_kind_enabled(member, "stage_late", False),
        lambda: set_kind_enabled(member, "visit_due", False),
    )

    muted_kinds = read_body(member.get("/notification-settings"))["mutedKinds"]
    assert sorted(muted_kinds) == ["stage_late", "visit_due"]


@pytest.mark.parametrize("email", ["", "li.na", "li@example.com\nBcc: wang@example.com"])
def test_invalid_digest_address_is_refused(team, email):
    response = team.sales.patch("/notification-settings/digest", {"email": email})

    assert read_field_errors(response) == {"email": "invalid"}
