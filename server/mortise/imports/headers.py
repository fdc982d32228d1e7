"""Finds a sheet's header rows, and proposes a column for each field."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from mortise.imports.fields import FieldName, ImportField
from mortise.spreadsheets.cells import Row, Sheet, format_cell
from mortise.spreadsheets.numbers import is_number

HEADER_SEARCH_ROW_COUNT = 50
MAX_HEADER_HEIGHT = 3
BRACKETED_TEXT_PATTERN = re.compile(r"[(\[【].*?[)\]】]|/元$")
# A column with such a title is a cost, a part of the price, or in another unit than CNY.
PRICE_QUALIFIER_PATTERN = re.compile(
    r"成本|进货|进价|采购|人工|材料|主材|辅材|辅料|万元|美元|cost|labou?r|material|usd|eur|\$|€",
    re.IGNORECASE,
)

Title = list[str]
"""The header cells of one column, from top to bottom."""


@dataclass(frozen=True)
class Table:
    header_rows: list[Row]
    titles: list[Title]
    body_rows: list[Row]


@dataclass(frozen=True)
class FieldProposal:
    field: FieldName
    is_required: bool
    column_index: int | None
    candidate_indexes: list[int]
    """The columns among which the user must choose. Empty if there is nothing to choose."""


def find_table(sheet: Sheet, fields: Sequence[ImportField]) -> Table:
    """Split `sheet` at the header that names the most fields. Rows above it are title rows."""
    rows = sheet.rows
    column_count = max(len(row.cells) for row in rows)
    headers = [
        _collect_header_rows(rows[index : index + MAX_HEADER_HEIGHT], fields)
        for index, row in enumerate(rows[:HEADER_SEARCH_ROW_COUNT])
        if _can_be_header(row)
    ]

    def count_named_fields(header_rows: list[Row]) -> int:
        titles = _list_titles(header_rows, column_count)
        return sum(any(_is_title_of(field, title) for title in titles) for field in fields)

    header_rows = max(headers, key=count_named_fields, default=[])
    last_header_number = header_rows[-1].number if header_rows else 0
    has_data_above = any(
        row.number < last_header_number and any(map(is_number, row.cells))
        for row in rows[:HEADER_SEARCH_ROW_COUNT]
    )
    if has_data_above and count_named_fields(header_rows) == 0:
        header_rows, last_header_number = [], 0
    body_rows = [row for row in rows if row.number > last_header_number]
    return Table(header_rows, _list_titles(header_rows, column_count), body_rows)


def propose_columns(table: Table, fields: Sequence[ImportField]) -> list[FieldProposal]:
    """Propose a column only if it alone has one of the field's titles."""
    titles = list(enumerate(table.titles))
    exact_indexes = {
        field.name: [index for index, title in titles if _is_title_of(field, title)]
        for field in fields
    }
    claimed_indexes = {index for indexes in exact_indexes.values() for index in indexes}
    proposals = []
    for field in fields:
        indexes = exact_indexes[field.name]
        if len(indexes) == 1:
            proposals.append(FieldProposal(field.name, field.is_required, indexes[0], []))
            continue
        candidate_indexes = indexes or [
            index
            for index, title in titles
            if index not in claimed_indexes and _mentions_field(field, title)
        ]
        proposals.append(FieldProposal(field.name, field.is_required, None, candidate_indexes))
    return proposals


def _can_be_header(row: Row) -> bool:
    """A header has several titles and no number."""
    cells = [cell for cell in row.cells if cell != ""]
    return len(cells) > 1 and not any(is_number(cell) for cell in cells)


def _collect_header_rows(rows: Sequence[Row], fields: Sequence[ImportField]) -> list[Row]:
    header_rows = [rows[0]]
    for row in rows[1:]:
        if not _continues_header(header_rows[-1], row, fields):
            break
        header_rows.append(row)
    return header_rows


def _continues_header(upper_row: Row, row: Row, fields: Sequence[ImportField]) -> bool:
    """Return whether `row` divides a title of `upper_row` that spans several columns."""
    if not _can_be_header(row) or any(re.search("[:：]", str(cell)) for cell in upper_row.cells):
        return False
    upper_titles = [
        format_cell(upper_row.get_cell(index))
        for index, cell in enumerate(row.cells)
        if cell not in ("", upper_row.get_cell(index))
    ]
    name_field = next(field for field in fields if field.name == FieldName.NAME)
    is_data_row = any(_is_title_of(name_field, [title]) for title in upper_titles)
    return len(upper_titles) > 1 and "" in upper_titles and not is_data_row


def _list_titles(header_rows: Sequence[Row], column_count: int) -> list[Title]:
    """A blank cell above a title is covered by the nearest title on its left."""
    titles: list[Title] = []
    spanning_texts = [""] * len(header_rows)
    for column_index in range(column_count):
        texts = [" ".join(format_cell(row.get_cell(column_index)).split()) for row in header_rows]
        for level, text in enumerate(texts):
            if text or not any(texts[level:]) or any(texts[:level]):
                spanning_texts[level] = text
        titles.append([text for text in dict.fromkeys(spanning_texts) if text])
    return titles


def _normalize_title(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    return re.sub(r"[\W_]", "", BRACKETED_TEXT_PATTERN.sub("", folded_text))


@cache
def _list_known_titles(field: ImportField) -> frozenset[str]:
    return frozenset(_normalize_title(title) for title in field.titles.split(","))


def _is_title_of(field: ImportField, title: Title) -> bool:
    if field.name == FieldName.UNIT_PRICE and PRICE_QUALIFIER_PATTERN.search(" ".join(title)):
        return False
    spellings = {_normalize_title("".join(title[-1:])), _normalize_title("".join(title))}
    return not spellings.isdisjoint(_list_known_titles(field))


def _mentions_field(field: ImportField, title: Title) -> bool:
    text = _normalize_title("".join(title))
    return any(known_title in text for known_title in _list_known_titles(field))
