import pytest

from mortise.core.localization import Language
from tests.budgets.factories import create_submitted_budget, fetch_budget, post_budget
from tests.catalog.factories import PriceItemFactory
from tests.imports.flow import (
    create_csv,
    import_file,
    list_issues,
    preview_file,
    read_sample,
    send_step,
    upload_file,
)
from tests.media.files import download_file
from tests.support.api import read_body, read_error, send_concurrently
from tests.support.factories import update_record

HEADER = "item,unit,quantity,unit price"
QUOTATION = read_sample("quotation-by-room.xlsx")


@pytest.fixture
def draft(team):
    return read_body(post_budget(team, team.create_project()))


def import_lines(team, draft, content):
    import_file(team.project_designer, content, "budget", budgetId=draft["id"])
    return fetch_budget(team, draft)


def preview_lines(team, draft, content):
    return preview_file(team.project_designer, content, "budget", budgetId=draft["id"])


def upload_lines(team, budget, content):
    return upload_file(team.project_designer, content, "budget", budgetId=budget["id"])


def test_sample_gives_its_lines_by_room(team, draft):
    lines = import_lines(team, draft, QUOTATION)["lines"]

    assert [(line["groupName"], line["name"], line["amount"], line["note"]) for line in lines] == [
        ("厨房", "地面找平", "211.25", ""),
        ("厨房", "墙砖铺贴", "2274.08", "瓷砖甲供"),
        ("阳台", "地砖铺贴", "173.08", ""),
        ("阳台", "包立管", "0.00", ""),
    ]


def test_sample_gives_its_totals(team, draft):
    budget = import_lines(team, draft, QUOTATION)

    assert (budget["subtotal"], budget["total"]) == ("2658.41", "2957.21")


def test_preview_reports_that_the_sheets_direct_cost_differs(team, draft):
    preview = preview_lines(team, draft, QUOTATION)

    assert preview["issues"] == []
    assert preview["budget"] == {
        "roomCount": 2,
        "subtotal": "2658.41",
        "total": "2957.21",
        "differingDirectCost": "2485.33",
    }


@pytest.mark.parametrize("language", Language)
def test_exported_quotation_imports_with_the_same_rooms_and_total(team, draft, language):
    update_record(team.company, language=language)
    source = import_lines(team, read_body(post_budget(team, team.create_project())), QUOTATION)
    quotation = team.admin.post(f"/budgets/{source['id']}/quotation", {"format": "xlsx"})

    preview = preview_lines(team, draft, download_file(team.app, read_body(quotation)["url"]).data)

    assert preview["issues"] == []
    assert [row["details"][0] for row in preview["rows"]] == ["厨房", "厨房", "阳台", "阳台"]
    assert preview["budget"]["total"] == source["total"]


def test_equal_direct_cost_is_not_reported(team, draft):
    preview = preview_lines(team, draft, create_csv(HEADER, "Screed,m2,2,35", "Direct cost,,,70"))

    assert preview["budget"]["differingDirectCost"] is None


def test_repeated_rows_are_kept(team, draft):
    budget = import_lines(team, draft, create_csv(HEADER, "Screed,m2,2,35", "Screed,m2,2,35"))

    assert len(budget["lines"]) == 2


def test_blank_quantity_is_reported(team, draft):
    preview = preview_lines(team, draft, create_csv(HEADER, "Screed,m2,,35"))

    assert list_issues(preview) == [(2, "qty", "required")]


def test_line_takes_the_category_but_not_the_price_of_a_matching_item(team, draft):
    team.create(PriceItemFactory, name="Screed")

    line = import_lines(team, draft, create_csv(HEADER, "Screed,m2,2,35"))["lines"][0]

    assert (line["category"], line["unitPrice"]) == ("Tiling", "35.00")


def test_submitted_budget_takes_no_import(team):
    budget = create_submitted_budget(team, team.create_project())

    assert upload_lines(team, budget, QUOTATION).status_code == 409


def test_designer_of_another_project_cannot_import(team, draft):
    assert upload_file(team.designer, QUOTATION, "budget", budgetId=draft["id"]).status_code == 403


@pytest.mark.parametrize(
    ("line_count", "expected"), [(2000, (200, None)), (2001, (422, "import_too_many_lines"))]
)
def test_line_limit(team, draft, line_count, expected):
    content = create_csv(HEADER, *["Screed,m2,2,35"] * line_count)
    proposal = read_body(upload_lines(team, draft, content))

    assert read_error(send_step(team.project_designer, proposal, "confirm")) == expected


def test_two_confirmations_of_one_upload_add_its_lines_once(team, draft):
    proposal = read_body(upload_lines(team, draft, QUOTATION))

    send_concurrently(*[lambda: send_step(team.project_designer, proposal, "confirm")] * 2)

    assert len(fetch_budget(team, draft)["lines"]) == 4
