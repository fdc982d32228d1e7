from decimal import Decimal
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from mortise.spreadsheets.writer import Column, Paragraph, Sheet, write_workbook
from tests.media.files import create_image


def write_cell(value):
    content = write_workbook([Sheet("Sheet", [Column("Title")], [[value]])])
    return load_workbook(BytesIO(content)).active["A2"]


@pytest.mark.parametrize(
    "text", ["=SUM(A1:A9)", "+2间卧室要改", "#REF!", "<b>bold</b>", "<r>a & b</r>", "007"]
)
def test_text_stays_text(text):
    cell = write_cell(text)

    assert (cell.data_type, cell.value) == ("s", text)


def test_control_character_becomes_a_space():
    assert write_cell("first\x0bsecond").value == "first second"


def test_noncharacter_becomes_a_space():
    assert write_cell("first\uffffsecond").value == "first second"


def test_row_is_as_tall_as_its_wrapped_text():
    heights = [write_cell(text).parent.row_dimensions[2].height for text in ("x" * 15, "a\nb\nc")]

    assert heights == [33, 49.5]


def test_decimal_is_a_number():
    assert write_cell(Decimal("80.50")).value == 80.5


def test_logo_is_embedded(tmp_path):
    logo_path = tmp_path / "original"
    logo_path.write_bytes(create_image())

    content = write_workbook([Sheet("Sheet", [Column("Title")], [], logo_path=logo_path)])

    assert "xl/media/image1.jpeg" in ZipFile(BytesIO(content)).namelist()


def write_paragraphs(*texts):
    sheet = Sheet("Sheet", [Column("First"), Column("Second")], list(map(Paragraph, texts)))
    return load_workbook(BytesIO(write_workbook([sheet]))).active


def test_paragraph_stays_text():
    assert write_paragraphs("=1+1")["A2"].data_type == "s"


def test_paragraph_wider_than_the_sheet_gets_a_taller_row():
    rows = write_paragraphs("条" * 15, "条" * 16).row_dimensions

    assert rows[3].height == 2 * rows[2].height


@pytest.mark.parametrize(("column_count", "expected"), [(8, "portrait"), (9, "landscape")])
def test_wide_sheet_is_printed_in_landscape(column_count, expected):
    content = write_workbook([Sheet("Sheet", [Column("Title")] * column_count, [])])

    assert load_workbook(BytesIO(content)).active.page_setup.orientation == expected
