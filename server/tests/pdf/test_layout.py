from decimal import Decimal

import pypdfium2
import pytest
from PIL import Image

from mortise.core.localization import Language
from mortise.pdf import (
    Cell,
    Column,
    Document,
    GroupRow,
    Label,
    Letterhead,
    Photo,
    Photos,
    Signature,
    Signatures,
    Table,
    Text,
    format_money,
    format_number,
    format_percentage,
    format_uppercase_amount,
    render_pdf,
)
from tests.support.pdf import read_pdf_pages
from tests.support.vectors import VECTORS

COLUMNS = [Column(Label("Item", "项目"), 3), Column(Label("Amount", "金额"), 1, is_numeric=True)]


def render_blocks(*blocks, **values):
    defaults = {
        "title": Label("Quotation", "报价单"),
        "letterhead": Letterhead("Test Decor"),
        "language": Language.ENGLISH,
    }
    return render_pdf(Document(blocks=blocks, **defaults | values))


def create_long_table():
    return Table(COLUMNS, [[f"Line {index}", "1.00"] for index in range(70)])


def count_page_objects(pdf_bytes, object_type):
    return len(list(pypdfium2.PdfDocument(pdf_bytes)[0].get_objects(filter=[object_type])))


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "image.png"
    Image.new("RGBA", (300, 200), "blue").save(path)
    return path


def test_table_header_repeats_on_every_page():
    pages = read_pdf_pages(render_blocks(create_long_table()))
    assert ["Item Amount" in page for page in pages] == [True, True, True]


def test_every_page_has_its_number_and_the_page_count():
    pages = read_pdf_pages(render_blocks(create_long_table()))
    assert all(f"Page {number} of 3" in page for number, page in enumerate(pages, start=1))


@pytest.mark.parametrize("is_draft", [True, False])
def test_only_a_draft_is_marked_on_every_page(is_draft):
    pages = read_pdf_pages(render_blocks(create_long_table(), is_draft=is_draft))
    assert {"DRAFT" in page for page in pages} == {is_draft}


def test_labels_follow_the_language():
    [page] = read_pdf_pages(render_blocks(Table(COLUMNS, []), language=Language.CHINESE))
    assert "报价单" in page
    assert "金额" in page


@pytest.mark.parametrize("text", ["<b>bold</b> &amp; <img src='x'/>", "=SUM(A1)", "{name} 14㎡ m²"])
def test_text_is_printed_literally(text):
    table = Table(COLUMNS, [[text, ""], [Cell(text, note=text), ""]])
    [page] = read_pdf_pages(render_blocks(Text(text), table))
    assert page.count(text) == 4


def test_character_missing_from_the_font_is_printed_as_its_code_point():
    [page] = read_pdf_pages(render_blocks(Text("王😀"), Table(COLUMNS, [["王😀", ""]])))
    assert page.count("王[U+1F600]") == 2


@pytest.mark.parametrize("note", ["墙" * 5000, "墙\n" * 2500], ids=["one line", "many lines"])
def test_row_taller_than_a_page_continues_on_the_next(note):
    table = Table(COLUMNS, [GroupRow("Kitchen"), [Cell("Tiling", note=note), "1.00"]])
    assert "".join(read_pdf_pages(render_blocks(table))).count("墙") == note.count("墙")


def test_group_row_never_ends_a_page():
    rows = [row for index in range(60) for row in (GroupRow(f"Room {index}"), ["Tiling", "1.00"])]
    pages = read_pdf_pages(render_blocks(Table(COLUMNS, [["Survey", "1.00"], *rows])))
    assert [page.count("Room") for page in pages] == [page.count("Tiling") for page in pages]


def test_logo_and_photos_are_embedded(image_path):
    pdf_bytes = render_blocks(
        Photos([Photo(image_path, "Kitchen")]), letterhead=Letterhead("Test Decor", image_path)
    )
    assert count_page_objects(pdf_bytes, pypdfium2.raw.FPDF_PAGEOBJ_IMAGE) == 2


def test_each_signature_stroke_is_drawn():
    def count_paths(strokes):
        pdf_bytes = render_blocks(Signatures([Signature("Customer", strokes)]))
        return count_page_objects(pdf_bytes, pypdfium2.raw.FPDF_PAGEOBJ_PATH)

    assert count_paths([[[0, 0], [1, 1]], [[0.5, 0.5]]]) == count_paths([]) + 2


@pytest.mark.parametrize("vector", VECTORS["uppercaseAmounts"], ids=lambda vector: vector["amount"])
def test_uppercase_amount_vectors(vector):
    assert format_uppercase_amount(Decimal(vector["amount"])) == vector["expected"]


@pytest.mark.parametrize(
    ("format_value", "value", "expected"),
    [
        (format_money, "-1868.8", "-¥1,868.80"),
        (format_number, "1400", "1,400.00"),
        (format_number, "25.128", "25.128"),
        (format_percentage, "0.1000", "10%"),
        (format_percentage, "0.0341", "3.41%"),
        (format_uppercase_amount, "0.00", "零元整"),
        (format_uppercase_amount, "-81.30", "负捌拾壹元叁角"),
    ],
)
def test_number_formats(format_value, value, expected):
    assert format_value(Decimal(value)) == expected
