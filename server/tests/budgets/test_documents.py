from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from tests.budgets.factories import (
    create_approved_budget,
    create_draft,
    create_line,
    fetch_budget,
    post_budget,
)
from tests.imports.flow import import_file
from tests.media.files import create_image, upload_file
from tests.support.api import read_body, read_items
from tests.support.factories import update_record
from tests.support.pdf import read_pdf_pages


@pytest.fixture(autouse=True)
def use_english(team):
    update_record(team.company, language="en")


def download_document(member, budget, path="quotation", **body):
    media = read_body(member.post(f"/budgets/{budget['id']}/{path}", body))
    return member.get(media["url"]).data


def read_quotation_text(member, budget):
    return "\n".join(read_pdf_pages(download_document(member, budget)))


def read_quotation_sheet(member, budget, data_only=False):
    """With `data_only`, a formula is read as its stored result."""
    content = download_document(member, budget, format="xlsx")
    return load_workbook(BytesIO(content), data_only=data_only).active


def test_quotation_prints_the_totals_and_the_uppercase_amount(team, project):
    text = read_quotation_text(team.admin, create_approved_budget(team, project))

    expected_texts = ["¥1,680.00", "¥134.40", "¥54.43", "¥1,868.83", "壹仟捌佰陆拾捌元捌角叁分"]
    assert [expected for expected in expected_texts if expected not in text] == []


def test_uppercase_amount_is_the_amount_payable(team, project):
    text = read_quotation_text(team.admin, create_draft(team, project, discount="68.83"))

    assert "壹仟捌佰元整" in text


def test_quotation_without_lines_prints_zero(team, project):
    assert "零元整" in read_quotation_text(team.admin, read_body(post_budget(team, project)))


def test_quotation_uses_the_company_language(team, project):
    update_record(team.company, language="zh")

    assert "管理费（8%）" in read_quotation_text(team.admin, create_draft(team, project))


def test_quotation_prints_the_company_terms(team, project):
    update_record(team.company, quotation_terms="Valid for 30 days.")

    assert "Valid for 30 days." in read_quotation_text(team.admin, create_draft(team, project))


def test_only_an_unapproved_version_is_marked_as_a_draft(team, project):
    budgets = [create_approved_budget(team, project), create_draft(team, project)]

    marks = ["DRAFT" in read_quotation_text(team.admin, budget) for budget in budgets]

    assert marks == [False, True]


def test_whole_home_lines_follow_the_rooms(team, project):
    draft = create_draft(team, project, create_line(), create_line(groupName="Kitchen"))

    text = read_quotation_text(team.admin, draft)

    assert text.index("Kitchen") < text.index("Whole home")


def test_table_header_repeats_on_each_page(team, project):
    draft = create_draft(team, project, *(create_line() for _ in range(45)))

    pages = read_pdf_pages(download_document(team.admin, draft))

    assert ["Unit price" in page for page in pages] == [True, True]


def test_markup_is_printed_literally(team, project):
    draft = create_draft(team, project, create_line(name="<b>Tile</b> & {grout}"))

    assert "<b>Tile</b> & {grout}" in read_quotation_text(team.admin, draft)


def test_quotation_masks_the_phone_for_other_staff(team, project):
    phone = project.customer.phone

    text = read_quotation_text(team.sales, create_draft(team, project))

    assert f"{phone[:3]}****{phone[-4:]}" in text
    assert phone not in text


def test_stored_quotation_is_private_to_its_requester(team, project):
    draft = create_draft(team, project)

    media = read_body(team.admin.post(f"/budgets/{draft['id']}/quotation", {}))

    assert team.sales.get(f"/media/{media['key']}").status_code == 404


def test_workbook_holds_each_line_as_numbers(team, project):
    draft = create_draft(team, project, create_line(note="Grout"))

    sheet = read_quotation_sheet(team.admin, draft, data_only=True)

    assert (1, "Lay floor tiles", "m²", 14, 120, 1680, "Grout") in list(sheet.values)


def test_workbook_calculates_its_amounts_and_totals(team, project):
    sheet = read_quotation_sheet(team.admin, create_draft(team, project, discount="68.83"))

    assert {cell.coordinate: cell.value for cell in sheet["F"] if cell.data_type == "f"} == {
        "F8": "=ROUND(D8*E8,2)",
        "F9": "=SUBTOTAL(9,F7:F8)",
        "F11": "=SUBTOTAL(9,F6:F10)",
        "F12": "=ROUND(F11*0.0800,2)",
        "F13": "=ROUND((F11+F12)*0.0300,2)",
        "F14": "=F11+F12+F13",
        "F15": "=-68.83",
        "F16": "=F14+F15",
    }


def test_workbook_carries_the_company_logo(team, project):
    update_record(team.company, logo_key=read_body(upload_file(team.admin, create_image()))["key"])

    workbook = download_document(team.admin, create_draft(team, project), format="xlsx")

    assert "xl/media/image1.jpeg" in ZipFile(BytesIO(workbook)).namelist()


def test_workbook_keeps_a_formula_as_text(team, project):
    sheet = read_quotation_sheet(team.admin, create_draft(team, project, create_line(name="=1+1")))

    cells = [cell for row in sheet.rows for cell in row if cell.value == "=1+1"]
    assert [cell.data_type for cell in cells] == ["s"]


@pytest.mark.parametrize("language", ["en", "zh"])
def test_workbook_imports_into_another_draft(team, project, language):
    update_record(team.company, language=language, quotation_terms="1. Valid for 30 days.")
    lines = [create_line(groupName="Kitchen", note="Grout"), create_line(qty="2.125")]
    source = create_draft(team, project, *lines, discount="10")
    workbook = download_document(team.admin, source, format="xlsx")
    target = read_body(post_budget(team, team.create_project()))

    import_file(team.project_designer, workbook, "budget", budgetId=target["id"])

    assert fetch_budget(team, target)["subtotal"] == source["subtotal"]


def test_take_off_sums_an_item_across_rooms(team, project):
    lines = [create_line(groupName="Kitchen", qty="6.48"), create_line(groupName="Bath", qty="4")]
    draft = create_draft(team, project, *lines)

    (item,) = read_items(team.pm.get(f"/budgets/{draft['id']}/take-off"))

    assert item["qty"] == "10.480"


def test_take_off_lists_owner_supplied_quantities_apart(team, project):
    draft = create_draft(team, project, create_line(), create_line(isOwnerSupplied=True))

    items = read_items(team.pm.get(f"/budgets/{draft['id']}/take-off"))

    assert [item["isOwnerSupplied"] for item in items] == [False, True]


@pytest.fixture
def take_off_text(team, project):
    draft = create_draft(team, project)
    (page,) = read_pdf_pages(download_document(team.admin, draft, "take-off-sheet"))
    return page


def test_take_off_sheet_has_quantities(take_off_text):
    assert "14.00" in take_off_text


def test_take_off_sheet_has_no_price(take_off_text):
    assert "120.00" not in take_off_text


def test_take_off_sheet_has_no_phone(project, take_off_text):
    assert project.customer.phone not in take_off_text
