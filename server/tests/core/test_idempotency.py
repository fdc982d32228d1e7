from uuid import uuid4

import pytest

from tests.support.api import read_body, read_error, read_items, send_concurrently

HEADERS = {"Idempotency-Key": "first-save"}


@pytest.fixture
def body():
    return {"id": uuid4(), "name": "Wang Lei", "phone": "13800138000"}


def test_replay_returns_the_original_response(team, body):
    original = team.sales.post("/customers", body, headers=HEADERS)

    replay = team.sales.post("/customers", body, headers=HEADERS)

    assert (replay.status_code, replay.json) == (201, original.json)


def test_simultaneous_requests_have_one_effect(team, body):
    sales = team.sales

    responses = send_concurrently(*[lambda: sales.post("/customers", body, headers=HEADERS)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert len(read_items(sales.get("/customers"))) == 1


def test_key_with_a_different_body_conflicts(team, body):
    read_body(team.sales.post("/customers", body, headers=HEADERS))

    response = team.sales.post("/customers", body | {"name": "Li Na"}, headers=HEADERS)

    assert read_error(response) == (409, "idempotency_key_reused")


def test_key_is_checked_before_updated_at(team):
    customer = team.create_customer()
    path = f"/customers/{customer.id}"
    update = {"updatedAt": customer.updated_at.isoformat(), "name": "Li Na"}
    read_body(team.owner.patch(path, update, headers=HEADERS))

    assert team.owner.patch(path, update, headers=HEADERS).status_code == 200


def test_failed_request_does_not_use_up_its_key(team, body):
    team.sales.post("/customers", body | {"phone": "1"}, headers=HEADERS)

    assert team.sales.post("/customers", body, headers=HEADERS).status_code == 201


def test_keys_of_different_users_are_independent(team, body):
    read_body(team.sales.post("/customers", body, headers=HEADERS))

    response = team.owner.post("/customers", body | {"id": uuid4()}, headers=HEADERS)

    assert read_body(response)["ownerId"] == str(team.owner.id)


def test_repeated_id_without_a_key_conflicts(team, body):
    read_body(team.sales.post("/customers", body))

    assert read_error(team.sales.post("/customers", body)) == (409, "duplicate_id")
