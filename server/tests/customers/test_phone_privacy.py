from uuid import uuid4

import pytest

from mortise.core.clock import get_current_time
from tests.customers.factories import create_visit
from tests.measurements.factories import patch_measurement, post_measurement
from tests.support.api import read_body, read_error, read_items

PHONE = "13812345678"


@pytest.fixture
def customer(team):
    return team.create_customer(phone=PHONE)


@pytest.mark.parametrize("member_name", ["admin", "owner", "project_designer", "project_manager"])
def test_related_member_sees_the_phone(team, customer, member_name):
    team.create_project(customer_id=customer.id)

    assert read_body(getattr(team, member_name).get(f"/customers/{customer.id}"))["phone"] == PHONE


def test_unrelated_member_sees_a_masked_phone(team, customer):
    assert read_body(team.sales.get(f"/customers/{customer.id}"))["phone"] == "138****5678"


def test_booked_designer_sees_a_masked_phone(team, customer):
    visit = create_visit(team, customer.id)

    body = read_body(team.designer.get(f"/appointments/{visit.id}"))

    assert body["customer"]["phone"] == "138****5678"


@pytest.mark.parametrize(
    ("search_text", "expected_count"),
    [
        ("5678", 1),
        (PHONE, 1),
        ("13800005678", 1),
        ("1234", 0),
        ("45678", 0),
        ("1381", 0),
        ("123", 0),
    ],
)
def test_search_ignores_masked_digits(team, customer, search_text, expected_count):
    assert len(read_items(team.sales.get("/customers", searchText=search_text))) == expected_count


@pytest.mark.parametrize(
    ("search_text", "expected_count"), [("1234", 1), ("138 1234 5678", 1), ("13800005678", 0)]
)
def test_owner_searches_every_digit(team, customer, search_text, expected_count):
    assert len(read_items(team.owner.get("/customers", searchText=search_text))) == expected_count


def test_conflict_body_masks_the_phone(team, customer):
    measurement = read_body(post_measurement(team.admin, customer.id))

    response = patch_measurement(team.designer, measurement, updatedAt="2020-01-01T00:00:00Z")

    assert response.json["currentRecord"]["customer"]["phone"] == "138****5678"


def test_removed_team_member_sees_a_masked_phone(team, customer):
    project = team.create_project(customer_id=customer.id)
    body = {"updatedAt": project.updated_at.isoformat(), "pmId": None}
    read_body(team.owner.patch(f"/projects/{project.id}", body))

    assert (
        read_body(team.project_manager.get(f"/customers/{customer.id}"))["phone"] == "138****5678"
    )


def test_previous_owner_sees_a_masked_phone(team, customer):
    body = {"customerIds": [customer.id], "ownerId": team.sales.id}
    read_body(team.admin.post("/customers/reassign", body))

    assert read_body(team.owner.get(f"/customers/{customer.id}"))["phone"] == "138****5678"


@pytest.mark.parametrize("path", ["/notifications", "/workbench"])
def test_booking_gives_the_designer_no_phone(team, customer, path):
    body = {"id": uuid4(), "customerId": customer.id, "designerId": team.designer.id}
    read_body(team.owner.post("/appointments", body | {"at": get_current_time().isoformat()}))

    text = team.designer.get(path).text

    assert (customer.name in text, PHONE in text) == (True, False)


def test_phone_check_names_only_the_owner(team, customer):
    body = read_body(team.sales.post("/customers/check-phone", {"phone": PHONE}))

    assert body == {
        "owners": [{"id": str(team.owner.id), "displayName": team.owner.user.display_name}]
    }


def test_phone_check_skips_the_edited_customer(team, customer):
    request = {"phone": PHONE, "excludedCustomerId": customer.id}

    assert read_body(team.owner.post("/customers/check-phone", request)) == {"owners": []}


def test_phone_check_is_rate_limited(team):
    for _ in range(100):
        read_body(team.sales.post("/customers/check-phone", {"phone": PHONE}))

    response = team.sales.post("/customers/check-phone", {"phone": PHONE})

    assert read_error(response) == (429, "rate_limited")
