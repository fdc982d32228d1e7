"""Files that cannot be read, and the limits."""

import pytest

from tests.imports.flow import (
    PRICE_HEADER,
    create_csv,
    create_workbook,
    read_sample,
    save_workbook,
    send_step,
    upload_file,
)
from tests.support.api import read_body, read_error

MAX_FILE_BYTES = 10 * 2**20
UNREADABLE_FILES = {
    "empty": (b"", "spreadsheet_empty"),
    "blank workbook": (save_workbook(create_workbook([])), "spreadsheet_empty"),
    "truncated workbook": (read_sample("customers.xlsx")[:2000], "spreadsheet_unreadable"),
    "web page": (b"<html><table><tr><td>80</td></tr></table></html>", "spreadsheet_unreadable"),
    "binary": (bytes(range(256)) * 8, "spreadsheet_unreadable"),
}


@pytest.mark.parametrize("variant", UNREADABLE_FILES)
def test_unreadable_file_names_the_cause(team, variant):
    content, expected_code = UNREADABLE_FILES[variant]

    assert read_error(upload_file(team.admin, content)) == (422, expected_code)


def test_unclosed_quotation_mark_names_its_row(team):
    content = create_csv(PRICE_HEADER, 'Tiling,"Screed,m²,35', "Tiling,Tiles,m²,80")

    error = upload_file(team.admin, content).json

    assert (error["code"], error["details"]) == ("spreadsheet_unbalanced_quote", {"row": "2"})


@pytest.mark.parametrize("address", ["Z1048576", "XFD1048576"])
def test_cell_far_outside_the_table_fails_only_the_parser_process(team, address):
    workbook = create_workbook([["name", "unit", "price"]])
    workbook.active[address] = "stray"

    response = upload_file(team.admin, save_workbook(workbook))

    assert read_error(response) == (422, "spreadsheet_too_complex")


@pytest.mark.parametrize(
    ("row_count", "expected"), [(20_000, (201, None)), (20_001, (422, "spreadsheet_too_many_rows"))]
)
def test_row_limit(team, row_count, expected):
    content = create_csv(PRICE_HEADER, *["Tiling,Screed,m²,35"] * (row_count - 1))

    assert read_error(upload_file(team.admin, content)) == expected


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(MAX_FILE_BYTES, (201, None)), (MAX_FILE_BYTES + 1, (413, "too_large"))],
)
def test_size_limit(team, byte_count, expected):
    content = read_sample("prices.csv").ljust(byte_count)

    assert read_error(upload_file(team.admin, content)) == expected


def test_only_the_uploader_can_use_an_import(team):
    proposal = read_body(upload_file(team.admin, read_sample("prices.csv")))

    assert send_step(team.add_member("admin"), proposal, "preview").status_code == 404
