import pytest

from tests.catalog.bodies import (
    create_checklist_item_body,
    create_line_body,
    create_stage_body,
    create_template_body,
)
from tests.catalog.factories import PriceItemFactory
from tests.support.api import read_body, read_error, read_field_errors


def post_stages(team, *items):
    return team.admin.post("/stage-templates", create_template_body(items=items))


def post_checklist(team, *items):
    return team.admin.post("/checklist-templates", create_template_body(items=items))


def post_budget_template(team, *lines):
    return team.admin.post("/budget-templates", create_template_body(lines=lines))


def test_edit_stores_the_new_order_of_stages(team):
    template = read_body(
        post_stages(team, create_stage_body(name="A"), create_stage_body(name="B"))
    )
    body = {"updatedAt": template["updatedAt"], "items": template["items"][::-1]}

    edited = read_body(team.admin.patch(f"/stage-templates/{template['id']}", body))

    assert [item["name"] for item in edited["items"]] == ["B", "A"]


def test_stale_edit_is_refused(team):
    template = read_body(post_stages(team, create_stage_body()))
    path, body = f"/stage-templates/{template['id']}", {"updatedAt": template["updatedAt"]}
    team.admin.patch(path, body | {"name": "First"})

    assert read_error(team.admin.patch(path, body | {"name": "Second"})) == (409, "stale_write")


def test_template_needs_an_item(team):
    assert read_field_errors(post_stages(team)) == {"items": "required"}


@pytest.mark.parametrize(("days", "expected_status"), [(0, 422), (1, 201), (365, 201), (366, 422)])
def test_stage_duration_limits(team, days, expected_status):
    assert post_stages(team, create_stage_body(durationDays=days)).status_code == expected_status


@pytest.mark.parametrize(
    ("weight", "expected_status"), [(0, 422), (1, 201), (1.5, 422), (100, 201), (101, 422)]
)
def test_weight_is_an_integer_from_1_to_100(team, weight, expected_status):
    response = post_checklist(team, create_checklist_item_body(weight=weight))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("item_count", "expected_status"), [(200, 201), (201, 422)])
def test_checklist_item_limit(team, item_count, expected_status):
    items = [create_checklist_item_body() for _ in range(item_count)]

    assert post_checklist(team, *items).status_code == expected_status


def test_checklist_items_need_distinct_ids(team):
    item = create_checklist_item_body()

    assert read_field_errors(post_checklist(team, item, item)) == {"items": "invalid"}


def test_budget_template_includes_its_price_items(team):
    item = team.create(PriceItemFactory, name="Screed")

    template = read_body(post_budget_template(team, create_line_body(item)))

    assert [each["name"] for each in template["priceItems"]] == ["Screed"]


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"formulaKind": None}, {"lines.0.qty": "required"}),
        ({"formulaKind": "wall_to_height"}, {"lines.0.heightM": "required"}),
        ({"formulaKind": "property_area"}, {"lines.0.formulaKind": "invalid"}),
        ({"roomType": None}, {"lines.0.formulaKind": "invalid"}),
    ],
)
def test_template_line_needs_a_quantity_source_that_applies(team, values, expected_errors):
    line = create_line_body(team.create(PriceItemFactory), **values)

    assert read_field_errors(post_budget_template(team, line)) == expected_errors
