"""What the user checks after an upload: the sheets, their columns and the proposed mapping."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from xlsxwriter.utility import xl_col_to_name

from mortise.imports.fields import ImportField
from mortise.imports.headers import FieldProposal, Table, find_table, propose_columns
from mortise.spreadsheets.cells import Sheet, format_cell

SAMPLE_COUNT = 3
MAX_TEXT_LENGTH = 60


@dataclass(frozen=True)
class ColumnSummary:
    index: int
    letter: str
    title: str
    samples: list[str]


@dataclass(frozen=True)
class SheetProposal:
    name: str
    row_count: int
    columns: list[ColumnSummary]
    field_proposals: list[FieldProposal]


def propose_mapping(sheet: Sheet, fields: Sequence[ImportField]) -> SheetProposal:
    table = find_table(sheet, fields)
    columns = [_summarize_column(table, index) for index in range(len(table.titles))]
    return SheetProposal(
        name=sheet.name,
        row_count=len(table.body_rows),
        columns=[column for column in columns if column.title or column.samples],
        field_proposals=propose_columns(table, fields),
    )


def find_best_sheet_index(sheets: Sequence[SheetProposal]) -> int:
    """Return the first of the sheets that have data under the most required fields."""

    def score_sheet(index: int) -> tuple[bool, int]:
        required_proposals = [each for each in sheets[index].field_proposals if each.is_required]
        return sheets[index].row_count > 0, sum(
            each.column_index is not None or bool(each.candidate_indexes)
            for each in required_proposals
        )

    return max(range(len(sheets)), key=score_sheet)


def _summarize_column(table: Table, index: int) -> ColumnSummary:
    texts = (format_cell(row.get_cell(index))[:MAX_TEXT_LENGTH] for row in table.body_rows)
    return ColumnSummary(
        index=index,
        letter=xl_col_to_name(index),
        title=" / ".join(table.titles[index])[:MAX_TEXT_LENGTH],
        samples=list(islice(filter(None, texts), SAMPLE_COUNT)),
    )
