from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.api import read_body, read_error, read_items, send_concurrently
from tests.support.factories import AccountFactory
from tests.support.team import create_signed_in_client


@pytest.fixture
def create_client(app, team):
    """Return a function that signs in a new account, which has no company."""
    return lambda: create_signed_in_client(app, AccountFactory().id)


@pytest.fixture
def invite_code(team):
    return read_body(team.admin.post("/invites", {"id": uuid4(), "roles": ["designer"]}))["code"]


def create_company(client, **values):
    return client.post("/companies", {"name": "Test Decor", "displayName": "Founder"} | values)


def redeem_invite(client, code):
    return client.post("/invites/redeem", {"code": code, "displayName": "Zhao Yi"})


def test_founder_is_admin_with_the_chosen_roles(create_client):
    membership = read_body(create_company(create_client(), roles=["reviewer"]))

    assert membership["user"]["roles"] == ["admin", "reviewer"]


@pytest.mark.parametrize(
    ("field", "expected"),
    [("feeRate", "0.0800"), ("taxRate", "0.0300"), ("timeZone", "Asia/Shanghai")],
)
def test_new_company_has_default_settings(create_client, field, expected):
    assert read_body(create_company(create_client()))["company"][field] == expected


@pytest.mark.parametrize("path", ["/customers", "/projects"])
def test_new_company_has_no_records(create_client, path):
    founder = create_client()
    read_body(create_company(founder))

    assert read_items(founder.get(path)) == []


def test_member_cannot_create_a_second_company(team):
    assert read_error(create_company(team.sales)) == (409, "already_member")


def test_account_without_a_company_cannot_read_records(create_client):
    assert read_error(create_client().get("/customers")) == (403, "company_required")


def test_invite_grants_its_roles(create_client, invite_code):
    membership = read_body(redeem_invite(create_client(), invite_code))

    assert membership["user"]["roles"] == ["designer"]


def test_invite_code_ignores_letter_case(team, create_client, invite_code):
    membership = read_body(redeem_invite(create_client(), invite_code.lower()))

    assert membership["company"]["id"] == str(team.company.id)


def test_invite_works_once(create_client, invite_code):
    read_body(redeem_invite(create_client(), invite_code))

    assert read_error(redeem_invite(create_client(), invite_code)) == (400, "invalid_code")


@pytest.mark.parametrize(("hours", "expected_status"), [(7 * 24 - 1, 201), (7 * 24 + 1, 400)])
def test_invite_expires_after_seven_days(
    create_client, invite_code, time_machine, hours, expected_status
):
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=hours))

    assert redeem_invite(create_client(), invite_code).status_code == expected_status


def test_one_of_two_simultaneous_redemptions_succeeds(create_client, invite_code):
    first, second = create_client(), create_client()

    responses = send_concurrently(
        lambda: redeem_invite(first, invite_code), lambda: redeem_invite(second, invite_code)
    )

    assert sorted(response.status_code for response in responses) == [201, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 201), (10, 429)])
def test_account_gets_ten_failed_attempts_an_hour(
    create_client, invite_code, failure_count, expected_status
):
    client = create_client()
    for _ in range(failure_count):
        redeem_invite(client, "000000")

    assert redeem_invite(client, invite_code).status_code == expected_status


@pytest.mark.parametrize(
    ("role", "expected_tabs"),
    [
        ("admin", ["workbench", "customers", "projects", "inspections", "me"]),
        ("sales", ["workbench", "customers", "projects", "me"]),
        ("designer", ["workbench", "customers", "projects", "me"]),
        ("reviewer", ["workbench", "projects", "inspections", "me"]),
        ("pm", ["workbench", "projects", "inspections", "me"]),
        ("inspector", ["workbench", "projects", "inspections", "me"]),
    ],
)
def test_tabs_follow_the_role(team, role, expected_tabs):
    assert read_body(team.add_member(role).get("/me"))["membership"]["tabs"] == expected_tabs
