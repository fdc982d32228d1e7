"""Tells the records of a table from its headings, totals and remarks."""

import re
import unicodedata

from mortise.imports.fields import ColumnMapping, FieldName
from mortise.spreadsheets.cells import Row, format_cell
from mortise.spreadsheets.numbers import is_number

TOTAL_LABEL_PATTERN = re.compile(
    r"小计|合计|总计|共计|总价|总造价|直接费|管理费|税金|优惠|应付|大写"
    r"|total\b|directcost|managementfee|^tax|discount|amountpayable|amountinwords"
)
DIRECT_COST_LABEL_PATTERN = re.compile(r"直接费|directcost")
REMARK_PATTERN = re.compile(
    r"#|.*(签[字名章]|signature)|(注|备注|说明|制表人?|审核人?|日期|notes?|remarks?|date):"
)
SECTION_NUMBER_PATTERN = re.compile(
    r"[(（][一二三四五六七八九十]+[)）]\s*|[一二三四五六七八九十]+(?:[、.．\s]\s*|$)|[A-Z][.、]\s*"
)
DIGIT_PREFIX_PATTERN = re.compile(r"\d{1,2}(?:、|\.\s)\s*")
VALUE_FIELD_NAMES = (FieldName.UNIT, FieldName.QTY, FieldName.UNIT_PRICE, FieldName.PHONE)


def get_label(row: Row, mapping: ColumnMapping) -> str:
    """Return the row's name, or else its first text, without spaces and letter case."""
    cells = [row.get_cell(mapping[FieldName.NAME]), *row.cells]
    text = next((str(cell) for cell in cells if cell != "" and not is_number(cell)), "")
    return "".join(unicodedata.normalize("NFKC", text).casefold().split())


def is_total_or_remark(row: Row, mapping: ColumnMapping) -> bool:
    unit, qty, unit_price, phone = (row.get_cell(mapping.get(name)) for name in VALUE_FIELD_NAMES)
    if unit not in ("", "元") or phone != "" or "" not in (qty, unit_price):
        return False
    label = get_label(row, mapping)
    return bool(TOTAL_LABEL_PATTERN.search(label) or REMARK_PATTERN.match(label))


def is_unused_numbered_row(row: Row, mapping: ColumnMapping) -> bool:
    """A form often has spare rows that hold only a serial number and a zero amount."""
    has_mapped_cell = any(row.get_cell(index) != "" for index in mapping.values())
    return (
        not has_mapped_cell
        and all(cell in ("", 0, "0") for cell in row.cells[1:])
        and is_number(row.cells[0])
    )


def find_section_title(row: Row, mapping: ColumnMapping, has_section_column: bool) -> str | None:
    """Return the title without its numbering if `row` is a heading such as `一、厨房`."""
    if any(row.get_cell(mapping.get(name)) != "" for name in VALUE_FIELD_NAMES):
        return None
    texts = [str(cell) for cell in row.cells if cell != "" and not is_number(cell)]
    if not texts:
        return None
    text, *other_texts = texts
    if numbering := SECTION_NUMBER_PATTERN.match(text) or DIGIT_PREFIX_PATTERN.match(text):
        # The numbering may have its own cell.
        return text[numbering.end() :] or next(iter(other_texts), text)
    name = format_cell(row.get_cell(mapping[FieldName.NAME]))
    if name == "":
        return text
    # A name beside any other cell, or in a table with a section column, is an item with no price.
    is_only_cell = all(cell in ("", name) for cell in row.cells)
    return name if is_only_cell and not has_section_column else None
