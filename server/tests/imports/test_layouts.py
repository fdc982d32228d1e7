"""Files as companies and spreadsheet programs save them."""

import pytest

from tests.imports.flow import (
    PRICE_HEADER,
    create_csv,
    create_workbook,
    list_issues,
    preview_file,
    read_sample,
    save_workbook,
    send_step,
    upload_file,
)
from tests.support.api import read_body, read_field_errors

CLEAN_TEXT = read_sample("prices.csv").decode()
RESAVED_FILES = {
    "byte order mark": CLEAN_TEXT.encode("utf-8-sig"),
    "UTF-16 with tabs": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "Windows-1252": CLEAN_TEXT.encode("cp1252"),
    "carriage returns": CLEAN_TEXT.replace("\n", "\r").encode(),
    "semicolons and decimal commas": CLEAN_TEXT.replace(",", ";").replace(".", ",").encode(),
    "title and blank rows": f"Prices 2027\nUpdated:,January\n\n{CLEAN_TEXT}\n,,,\n".encode(),
    "repeated header": CLEAN_TEXT.replace("Painting", f"{PRICE_HEADER}\nPainting").encode(),
    "total and remark": f"{CLEAN_TEXT}Total,,,1579.60\nNote: tax excluded".encode(),
    "empty first column": "".join(f",{line}\n" for line in CLEAN_TEXT.splitlines()).encode(),
}


def list_rows(preview):
    return [
        (row["details"][0], row["name"], row["unit"], row["unitPrice"]) for row in preview["rows"]
    ]


def get_price_proposal(team, content):
    sheet = read_body(upload_file(team.admin, content))["sheets"][0]
    price = next(each for each in sheet["fieldProposals"] if each["field"] == "unit_price")
    return price["columnIndex"], price["candidateIndexes"]


@pytest.mark.parametrize("variant", RESAVED_FILES)
def test_resaved_file_reads_like_the_clean_one(team, variant):
    preview = preview_file(team.admin, RESAVED_FILES[variant])

    assert preview["issues"] == []
    assert list_rows(preview) == [
        ("Tiling", "Lay floor tiles", "m²", "80.50"),
        ("Tiling", "Tile skirting", "m", "26.70"),
        ("Painting", "Café-white emulsion", "m²", "22.40"),
        ("Installation", "Interior door", "set", "1450.00"),
    ]


def test_two_row_header_is_read_without_merged_cells(team):
    content = create_csv("项目,单位,单价,,", ",,人工,材料,合计", "地砖铺贴,㎡,45,15,60")

    assert list_rows(preview_file(team.admin, content)) == [("其他", "地砖铺贴", "m²", "60.00")]


def test_vertically_merged_cell_applies_to_each_of_its_rows(team):
    workbook = create_workbook(
        [["name", "unit", "price"], ["Putty", "m2", 30], ["Paint", None, 16]]
    )
    workbook.active.merge_cells("B2:B3")

    preview = preview_file(team.admin, save_workbook(workbook))

    assert [row["unit"] for row in preview["rows"]] == ["m²", "m²"]


@pytest.mark.parametrize("heading", ["一、瓦工,,,,已核对", "瓦工,,,,已核对", ",瓦工,,,"])
def test_section_heading_gives_the_category(team, heading):
    content = create_csv("序号,项目,单位,单价,核对", heading, "1,地砖铺贴,㎡,60,")

    assert list_rows(preview_file(team.admin, content)) == [("瓦工", "地砖铺贴", "m²", "60.00")]


def test_section_number_in_its_own_column_is_not_part_of_the_category(team):
    content = create_csv("序号,项目,单位,单价", "一,瓦工,,", "1,地砖铺贴,㎡,60", "2,,,")

    preview = preview_file(team.admin, content)

    assert (list_rows(preview), preview["issues"]) == ([("瓦工", "地砖铺贴", "m²", "60.00")], [])


@pytest.mark.parametrize(
    ("line", "expected_issue"),
    [
        ("Tiling,Screed,m²,", ("unit_price", "required")),
        (",Screed,,", ("unit_price", "required")),
        ("Tiling,,m²,35", ("name", "required")),
        ("Tiling,Screed,,35", ("unit", "required")),
        ("Tiling,Screed,m²,35.125", ("unit_price", "too_many_decimals")),
        ("Tiling,Screed,m²,$35", ("unit_price", "foreign_currency")),
        ("Tiling,Screed,m²,-35", ("unit_price", "too_small")),
        ("Tiling,Screed,m²,1e12", ("unit_price", "too_large")),
        ("Tiling,#REF!,m²,35", ("name", "formula_error")),
        (f"Tiling,{'x' * 201},m²,35", ("name", "too_long")),
        ("Installation,Door,set,1,450.00", (None, "extra_cells")),
    ],
)
def test_unreadable_row_is_reported_with_its_cause(team, line, expected_issue):
    preview = preview_file(team.admin, create_csv(PRICE_HEADER, "", line))

    assert (preview["rows"], list_issues(preview)) == ([], [(3, *expected_issue)])


def test_number_with_an_unknown_decimal_mark_is_reported(team):
    preview = preview_file(team.admin, create_csv("name;unit;price", "Door;set;1.450"))

    assert list_issues(preview) == [(2, "unit_price", "ambiguous_number")]


def test_two_price_columns_are_put_to_the_user(team):
    content = create_csv("名称,单位,单价,报价", "室内门,樘,1200,1450")

    assert get_price_proposal(team, content) == (None, [2, 3])


def test_cost_column_is_never_proposed_as_the_price(team):
    content = create_csv("名称,单位,单价(成本)", "室内门,樘,900")

    assert get_price_proposal(team, content) == (None, [2])


def test_required_field_must_have_a_column(team):
    proposal = read_body(upload_file(team.admin, create_csv("name,unit,A", "Door,set,900")))

    assert read_field_errors(send_step(team.admin, proposal, "preview")) == {"columns": "required"}


def test_file_without_a_header_is_read_with_the_users_mapping(team):
    proposal = read_body(upload_file(team.admin, create_csv("Door,set,900", "Sill,m,80")))
    fields = ("name", "unit", "unit_price")
    columns = [{"field": field, "columnIndex": index} for index, field in enumerate(fields)]

    options = {"sheetIndex": 0, "columns": columns}
    preview = read_body(team.admin.post(f"/imports/{proposal['id']}/preview", options))

    assert [row["name"] for row in preview["rows"]] == ["Door", "Sill"]


def test_sheet_with_the_table_is_proposed_over_a_cover_sheet(team):
    workbook = create_workbook([["Price list"]], [["name", "unit", "price"], ["Door", "set", 900]])

    assert read_body(upload_file(team.admin, save_workbook(workbook)))["sheetIndex"] == 1
