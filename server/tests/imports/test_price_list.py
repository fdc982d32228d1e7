from decimal import Decimal

import pytest

from tests.catalog.factories import PriceItemFactory
from tests.imports.flow import (
    PRICE_HEADER,
    create_csv,
    import_file,
    list_issues,
    preview_file,
    read_sample,
    send_step,
    upload_file,
)
from tests.support.api import read_body, read_error, read_items, send_concurrently

EXPECTED_ITEMS_BY_SAMPLE = {
    "prices.csv": {
        ("Tiling", "Lay floor tiles", "m²", "80.50", ""),
        ("Tiling", "Tile skirting", "m", "26.70", ""),
        ("Painting", "Café-white emulsion", "m²", "22.40", ""),
        ("Installation", "Interior door", "set", "1450.00", ""),
    },
    "prices-gb18030.csv": {
        ("瓦工", "地砖铺贴", "m²", "80.50", ""),
        ("瓦工", "踢脚线", "m", "26.70", ""),
        ("油漆", "墙面乳胶漆", "m²", "22.40", ""),
        ("安装", "室内门", "樘", "1450.00", ""),
    },
    "prices-merged-header.xlsx": {
        ("瓦工工程", "地砖铺贴", "m²", "80.50", "600×600"),
        ("瓦工工程", "地砖铺贴", "m²", "95.00", "800×800"),
        ("油漆工程", "墙面乳胶漆", "m²", "22.40", "一底两面"),
    },
}


def list_price_items(team):
    keys = ("category", "name", "unit", "unitPrice", "note")
    return [tuple(item[key] for key in keys) for item in read_items(team.admin.get("/price-items"))]


@pytest.mark.parametrize("file_name", EXPECTED_ITEMS_BY_SAMPLE)
def test_sample_gives_its_items(team, file_name):
    import_file(team.admin, read_sample(file_name))

    assert set(list_price_items(team)) == EXPECTED_ITEMS_BY_SAMPLE[file_name]


def test_xls_copy_gives_the_same_items_as_the_xlsx(team):
    import_file(team.admin, read_sample("prices-merged-header.xls"))

    assert set(list_price_items(team)) == EXPECTED_ITEMS_BY_SAMPLE["prices-merged-header.xlsx"]


def test_price_that_is_not_a_number_is_reported_with_its_row(team):
    preview = preview_file(team.admin, read_sample("prices-merged-header.xlsx"))

    assert [(each["rowNumber"], each["code"], each["value"]) for each in preview["issues"]] == [
        (7, "invalid_number", "200-500"),
        (11, "invalid_number", "按直接费2%"),
    ]


def test_preview_writes_nothing(team):
    preview_file(team.admin, read_sample("prices.csv"))

    assert list_price_items(team) == []


def test_second_import_updates_prices_and_creates_no_duplicate(team):
    import_file(team.admin, read_sample("prices.csv"))

    result = import_file(team.admin, read_sample("prices.csv").replace(b"80.50", b"85"))

    assert result == {"createdCount": 0, "updatedCount": 1, "unchangedCount": 3}
    assert ("Tiling", "Lay floor tiles", "m²", "85.00", "") in list_price_items(team)
    assert len(list_price_items(team)) == 4


def test_preview_shows_the_price_that_would_be_replaced(team):
    team.create(PriceItemFactory, name="Screed", unit="㎡", unit_price=Decimal(30))

    preview = preview_file(team.admin, create_csv(PRICE_HEADER, "Tiling,Screed,m2,35"))

    assert preview["rows"][0]["previousUnitPrice"] == "30.00"


def test_import_keeps_the_wastage_of_an_existing_item(team):
    team.create(PriceItemFactory, name="Tiles", wastage_rate=Decimal("0.05"))

    import_file(team.admin, create_csv(PRICE_HEADER, "Tiling,Tiles,m²,35"))

    assert read_items(team.admin.get("/price-items"))[0]["wastageRate"] == "0.0500"


def test_item_with_two_prices_is_not_imported(team):
    content = create_csv(PRICE_HEADER, "Tiling,Screed,m²,35", "Tiling,Screed,m²,40")

    preview = preview_file(team.admin, content)

    assert preview["rows"] == []
    assert list_issues(preview) == [(2, None, "conflicting_price"), (3, None, "conflicting_price")]


def test_repeated_item_is_imported_once(team):
    content = create_csv(PRICE_HEADER, "Tiling,Screed,m²,35", "Tiling,Screed,m²,35.00")

    preview = preview_file(team.admin, content)

    assert (preview["createdCount"], list_issues(preview)) == (1, [(3, None, "duplicate_row")])


def test_item_without_a_category_gets_the_default_one(team):
    import_file(team.admin, create_csv("name,unit,price", "Screed,m²,35"))

    assert list_price_items(team)[0][0] == "其他"


def test_imported_item_is_searchable_by_pinyin(team):
    import_file(team.admin, read_sample("prices-gb18030.csv"))

    items = read_items(team.admin.get("/price-items", searchText="tijiao"))

    assert [item["name"] for item in items] == ["踢脚线"]


def test_file_without_a_readable_row_cannot_be_confirmed(team):
    proposal = read_body(upload_file(team.admin, create_csv(PRICE_HEADER, "Tiling,Screed,m²,")))

    assert read_error(send_step(team.admin, proposal, "confirm")) == (422, "import_has_no_rows")


def test_simultaneous_imports_create_each_item_once(team):
    first, second = (read_body(upload_file(team.admin, read_sample("prices.csv"))) for _ in "12")

    send_concurrently(
        lambda: send_step(team.admin, first, "confirm"),
        lambda: send_step(team.admin, second, "confirm"),
    )

    assert len(list_price_items(team)) == 4
