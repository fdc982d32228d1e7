import pytest

from tests.customers.factories import post_customer
from tests.support.api import read_body, read_items

NEW_PHONE = "13900139000"


@pytest.fixture
def edited_customer_id(team):
    customer = read_body(post_customer(team.sales))
    changes = {"updatedAt": customer["updatedAt"], "phone": NEW_PHONE}
    read_body(team.sales.patch(f"/customers/{customer['id']}", changes))
    return customer["id"]


def list_verbs(member, **query):
    return [entry["verb"] for entry in read_items(member.get("/activity", **query))]


def test_history_names_a_changed_phone_without_its_value(team, edited_customer_id):
    response = team.admin.get("/activity", customerId=edited_customer_id)

    assert read_items(response)[0]["changedFields"] == ["phone"]
    assert NEW_PHONE not in response.text


def test_history_lists_the_latest_entry_first(team, edited_customer_id):
    assert list_verbs(team.sales, customerId=edited_customer_id) == ["updated", "created"]


def test_timeline_omits_edits(team, edited_customer_id):
    assert list_verbs(team.sales, customerId=edited_customer_id, isTimeline=True) == ["created"]
