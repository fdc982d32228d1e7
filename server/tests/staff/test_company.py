from uuid import uuid4

import pytest

from tests.media.files import is_stored_after
from tests.support.api import read_body, read_error, read_field_errors
from tests.support.factories import MediaFactory


def update_company(team, **changes):
    body = {"updatedAt": team.company.updated_at.isoformat(), **changes}
    return team.admin.patch("/company", body)


def read_company(member):
    return read_body(member.get("/me"))["membership"]["company"]


def test_members_see_the_changed_settings(team):
    changes = {
        "name": "清禾装饰",
        "feeRate": "0.1000",
        "taxRate": "0.0341",
        "timeZone": "Asia/Urumqi",
        "language": "en",
        "quotationTerms": "Valid for 30 days.",
        "warrantyYears": 1,
        "waterproofingWarrantyYears": 50,
    }

    read_body(update_company(team, **changes))

    assert read_company(team.sales).items() >= changes.items()


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", "", "required"),
        ("feeRate", "1.0001", "too_large"),
        ("taxRate", "0.03415", "too_many_decimals"),
        ("timeZone", "Asia/Nowhere", "invalid"),
        ("timeZone", "localtime", "invalid"),
        ("warrantyYears", 0, "too_small"),
        ("waterproofingWarrantyYears", 51, "too_large"),
        pytest.param("quotationTerms", "x" * 5001, "too_long", id="long-terms"),
        ("logo", "missing.jpg", "media_not_found"),
    ],
)
def test_invalid_value_is_refused(team, field, value, code):
    assert read_field_errors(update_company(team, **{field: value})) == {field: code}


def test_stale_edit_is_refused(team):
    read_body(update_company(team, name="First"))

    assert read_error(update_company(team, name="Second")) == (409, "stale_write")


def test_logo_is_visible_to_every_member(team):
    key = team.admin.create_media_key()

    read_body(update_company(team, logo=key))

    assert read_company(team.sales)["logo"]["key"] == key
    assert team.sales.get(f"/media/{key}").status_code == 200


def test_removed_logo_expires(team):
    key = team.admin.create_media_key()
    company = read_body(update_company(team, logo=key))

    read_body(update_company(team, logo=None, updatedAt=company["updatedAt"]))

    assert not is_stored_after(team.admin, key, days=31)


def test_pdf_is_refused_as_a_logo(team):
    media = team.create(MediaFactory, uploader_id=team.admin.id, key=f"{uuid4()}.pdf")

    assert read_field_errors(update_company(team, logo=media.key)) == {"logo": "invalid"}


def test_draft_budget_follows_the_new_rates(team):
    line = {"id": uuid4(), "category": "Tiling", "name": "Floor", "unit": "m²"}
    line |= {"unitPrice": "100", "qtyMode": "manual", "qty": "10"}
    body = {"id": uuid4(), "projectId": team.create_project().id}
    draft = read_body(team.admin.post("/budgets", body))
    path = f"/budgets/{draft['id']}"
    read_body(team.admin.patch(path, {"updatedAt": draft["updatedAt"], "lines": [line]}))

    read_body(update_company(team, feeRate="0.1", taxRate="0"))

    assert read_body(team.admin.get(path))["total"] == "1100.00"
