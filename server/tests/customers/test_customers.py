import pytest

from mortise.models.customers import CustomerStatus
from tests.customers.factories import post_customer
from tests.support.api import count_queries, read_body, read_error, read_field_errors, read_items
from tests.support.vectors import VECTORS

VALID_PHONES = [vector for vector in VECTORS["phones"] if vector["expected"]]
INVALID_PHONES = [vector for vector in VECTORS["phones"] if not vector["expected"]]


def test_new_customer_belongs_to_its_creator(team):
    customer = read_body(post_customer(team.sales))

    assert (customer["ownerId"], customer["status"]) == (str(team.sales.id), "new")


@pytest.mark.parametrize("vector", VALID_PHONES)
def test_phone_is_normalized(team, vector):
    customer = read_body(post_customer(team.sales, phone=vector["input"]))

    assert customer["phone"] == vector["expected"]


@pytest.mark.parametrize("vector", INVALID_PHONES)
def test_invalid_phone_is_rejected(team, vector):
    response = post_customer(team.sales, phone=vector["input"])

    assert read_field_errors(response) == {"phone": "invalid_phone"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "  ", "required"),
        ("name", "x" * 201, "too_long"),
        ("name", "a\x00b", "invalid"),
        ("notes", "x" * 5001, "too_long"),
        ("areaM2", "89.123", "too_many_decimals"),
        ("areaM2", "1e12", "invalid_number"),
        ("areaM2", "0", "too_small"),
        ("source", "radio", "invalid"),
    ],
)
def test_invalid_field_is_named(team, field, value, expected_code):
    assert read_field_errors(post_customer(team.sales, **{field: value})) == {field: expected_code}


@pytest.mark.parametrize(("field", "length"), [("name", 200), ("notes", 5000)])
def test_text_at_its_length_limit_is_kept(team, field, length):
    assert read_body(post_customer(team.sales, **{field: "字" * length}))[field] == "字" * length


def test_stale_update_returns_the_current_record(team):
    customer = read_body(post_customer(team.sales))
    path = f"/customers/{customer['id']}"
    read_body(team.sales.patch(path, {"updatedAt": customer["updatedAt"], "name": "First"}))

    response = team.sales.patch(path, {"updatedAt": customer["updatedAt"], "name": "Second"})

    assert read_error(response) == (409, "stale_write")
    assert response.json["currentRecord"]["name"] == "First"


def test_list_filters_by_status(team):
    team.create_customer()
    lost_customer = team.create_customer(status=CustomerStatus.LOST)

    items = read_items(team.sales.get("/customers", status="lost"))

    assert [item["id"] for item in items] == [str(lost_customer.id)]


def test_counts_are_per_status(team):
    for status in (CustomerStatus.NEW, CustomerStatus.NEW, CustomerStatus.LOST):
        team.create_customer(status=status)

    counts = read_body(team.sales.get("/customers/counts"))

    assert {status: count for status, count in counts.items() if count} == {"new": 2, "lost": 1}


def test_list_query_count_is_independent_of_page_size(team):
    for _ in range(3):
        team.create_project()

    assert count_queries(team.sales, "/customers", limit=1) == count_queries(
        team.sales, "/customers"
    )


def test_reassignment_changes_every_owner(team):
    customer_ids = [team.create_customer().id for _ in range(2)]
    body = {"customerIds": customer_ids, "ownerId": team.sales.id}

    read_body(team.admin.post("/customers/reassign", body))

    assert len(read_items(team.admin.get("/customers", ownerId=team.sales.id))) == 2


def test_reassignment_requires_a_sales_role(team):
    body = {"customerIds": [team.create_customer().id], "ownerId": team.inspector.id}

    response = team.admin.post("/customers/reassign", body)

    assert read_field_errors(response) == {"ownerId": "user_not_assignable"}
