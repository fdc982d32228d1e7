from io import BytesIO

import pytest

from tests.access.table import EVERYONE
from tests.media.files import create_image
from tests.support.api import ApiClient, read_body, read_error
from tests.support.factories import AccountFactory
from tests.support.team import create_signed_in_client


@pytest.fixture
def founder(team):
    client = create_signed_in_client(team.app, AccountFactory().id)
    read_body(client.post("/companies", {"name": "Test Decor", "displayName": "Zhang Wei"}))
    return client


def test_only_member_returns_to_onboarding(founder):
    read_body(founder.delete("/company", headers={"Idempotency-Key": "deletion"}))

    assert read_body(founder.get("/me")) == {"membership": None}


def test_deletion_removes_the_logo(founder):
    upload = {"file": (BytesIO(create_image()), "logo.jpg")}
    logo = read_body(founder.request("POST", "/media", data=upload))
    company = read_body(founder.get("/me"))["membership"]["company"]
    read_body(founder.patch("/company", {"updatedAt": company["updatedAt"], "logo": logo["key"]}))

    read_body(founder.delete("/company"))

    assert founder.request("GET", logo["url"]).status_code == 404


def test_deletion_keeps_other_companies(founder, team):
    customer = team.create_customer()

    read_body(founder.delete("/company"))

    assert team.admin.get(f"/customers/{customer.id}").status_code == 200


def test_company_with_a_customer_is_kept(team):
    team.create_customer(owner_id=team.admin.id)

    assert read_error(team.admin.delete("/company")) == (409, "company_not_empty")


def test_company_with_another_member_is_kept(team):
    team.add_member("sales")

    assert read_error(team.admin.delete("/company")) == (409, "company_not_empty")


def test_deactivated_member_does_not_prevent_deletion(team):
    team.add_member("sales", active=False)

    assert read_body(team.admin.get("/company/deletability")) == {"isDeletable": True}


@pytest.mark.parametrize("member_name", sorted(EVERYONE - {"admin"}))
def test_deletion_requires_an_admin(team, member_name):
    assert getattr(team, member_name).delete("/company").status_code == 403


def test_deletion_requires_a_token(app):
    assert ApiClient(app).delete("/company").status_code == 401
