import pytest

from tests.imports.flow import create_csv, import_file, list_issues, preview_file, read_sample
from tests.support.api import read_body, read_items

PHONE = "13800138001"


def import_customers(member, content):
    import_file(member, content, "customers")
    summaries = sorted(read_items(member.get("/customers")), key=lambda each: each["phone"])
    return [read_body(member.get(f"/customers/{summary['id']}")) for summary in summaries]


def preview_phone(member, phone):
    return preview_file(member, create_csv("name,phone", f"Wang Lei,{phone}"), "customers")


def test_sample_gives_its_customers(team):
    customers = import_customers(team.sales, read_sample("customers.xlsx"))

    assert [
        (each["phone"], each["areaM2"], each["source"], each["notes"]) for each in customers
    ] == [
        ("13800138001", "89.00", "referral", ""),
        ("13800138002", "96.00", "walk-in", ""),
        ("13800138003", None, "other", "+2间卧室要改"),
    ]


def test_sample_reports_its_invalid_and_duplicate_rows(team):
    preview = preview_file(team.sales, read_sample("customers.xlsx"), "customers")

    assert list_issues(preview) == [(7, "phone", "invalid_phone"), (8, None, "duplicate_row")]


def test_importer_owns_the_customers(team):
    customers = import_customers(team.sales, read_sample("customers.xlsx"))

    assert {customer["ownerId"] for customer in customers} == {str(team.sales.id)}


def test_import_is_in_each_customers_history(team):
    customer = import_customers(team.sales, read_sample("customers.xlsx"))[0]

    entries = read_items(team.sales.get("/activity", customerId=customer["id"]))

    assert [entry["verb"] for entry in entries] == ["imported"]


@pytest.mark.parametrize("member_name", ["admin", "owner"])
def test_phone_that_the_user_sees_unmasked_is_a_duplicate(team, member_name):
    team.create_customer(phone=PHONE)

    preview = preview_phone(getattr(team, member_name), PHONE)

    assert list_issues(preview) == [(2, None, "existing_customer")]


def test_phone_that_the_user_sees_masked_is_not_revealed_as_a_duplicate(team):
    team.create_customer(phone=PHONE)

    preview = preview_phone(team.sales, PHONE)

    assert (preview["createdCount"], preview["issues"]) == (1, [])


@pytest.mark.parametrize("cell", [f"{PHONE}.0", f"'{PHONE}", f'="{PHONE}"'])
def test_phone_is_read_as_spreadsheet_programs_save_it(team, cell):
    assert preview_phone(team.sales, cell)["rows"][0]["details"][0] == PHONE


def test_phone_that_lost_digits_to_scientific_notation_is_reported(team):
    assert list_issues(preview_phone(team.sales, "1.38E+10")) == [(2, "phone", "invalid_phone")]
