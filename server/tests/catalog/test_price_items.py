import pytest

from tests.catalog.bodies import create_line_body, create_price_item_body, create_template_body
from tests.catalog.factories import PriceItemFactory
from tests.support.api import (
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)


def post_item(team, **values):
    return team.admin.post("/price-items", create_price_item_body(**values))


def patch_item(team, item, **changes):
    body = {"updatedAt": item["updatedAt"]} | changes
    return team.admin.patch(f"/price-items/{item['id']}", body)


def list_names(team, **query):
    return [item["name"] for item in read_items(team.admin.get("/price-items", **query))]


def test_list_is_ordered_by_category_and_name(team):
    for category, name in [("Tiling", "Screed"), ("Painting", "Putty"), ("Tiling", "Grout")]:
        team.create(PriceItemFactory, category=category, name=name)

    assert list_names(team) == ["Putty", "Grout", "Screed"]


def test_list_is_filtered_by_category(team):
    team.create(PriceItemFactory, category="Painting", name="Putty")
    team.create(PriceItemFactory, category="Tiling")

    assert list_names(team, category="Painting") == ["Putty"]


def test_categories_are_listed_with_their_counts(team):
    for category in ["Tiling", "Painting", "Tiling"]:
        team.create(PriceItemFactory, category=category)

    assert read_items(team.admin.get("/price-items/categories")) == [
        {"name": "Painting", "itemCount": 1},
        {"name": "Tiling", "itemCount": 2},
    ]


def test_renamed_item_is_found_by_its_new_name(team):
    read_body(patch_item(team, read_body(post_item(team)), name="地砖铺贴"))

    assert list_names(team, searchText="地砖") == ["地砖铺贴"]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "required"),
        ("name", "x" * 201, "too_long"),
        ("note", "x" * 501, "too_long"),
        ("unit", "x" * 21, "too_long"),
        ("unitPrice", "1.005", "too_many_decimals"),
        ("unitPrice", "-1", "too_small"),
        ("wastageRate", "1.01", "too_large"),
        ("coveragePerUnit", "0", "too_small"),
    ],
)
def test_invalid_value_is_reported_at_its_field(team, field, value, expected_code):
    assert read_field_errors(post_item(team, **{field: value})) == {field: expected_code}


def test_values_at_their_length_limits_are_stored(team):
    values = {"category": "类" * 200, "name": "名" * 200, "unit": "樘" * 20, "note": "注" * 500}

    assert read_body(post_item(team, **values)).items() >= values.items()


def test_item_cannot_be_renamed_to_a_duplicate(team):
    post_item(team, name="Screed")

    response = patch_item(team, read_body(post_item(team)), name="Screed")

    assert read_field_errors(response) == {"name": "duplicate_price_item"}


def test_items_that_differ_only_by_note_are_distinct(team):
    post_item(team, name="Tiling", note="600×600")

    assert post_item(team, name="Tiling", note="800×800").status_code == 201


def test_one_of_two_simultaneous_duplicates_is_created(team):
    admin = team.admin

    responses = send_concurrently(
        *[lambda: admin.post("/price-items", create_price_item_body(name="Screed"))] * 2
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_stale_edit_is_refused(team):
    item = read_body(post_item(team))
    patch_item(team, item, unitPrice="90")

    assert read_error(patch_item(team, item, unitPrice="95")) == (409, "stale_write")


def test_deleting_an_item_removes_its_template_lines(team):
    deleted_item, kept_item = team.create(PriceItemFactory), team.create(PriceItemFactory)
    body = create_template_body(lines=[create_line_body(deleted_item), create_line_body(kept_item)])
    read_body(team.admin.post("/budget-templates", body))

    read_body(team.admin.delete(f"/price-items/{deleted_item.id}"))

    lines = read_body(team.admin.get(f"/budget-templates/{body['id']}"))["lines"]
    assert [line["priceItemId"] for line in lines] == [str(kept_item.id)]
