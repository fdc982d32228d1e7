"""Splits a table's rows between pages.

One ReportLab table measures all its remaining rows again on every page, which takes quadratic
time. Here each row is a table of its own, measured once.
"""

from collections.abc import Sequence

from reportlab.platypus import Flowable, PageBreak

# A row taller than this is split between pages; a shorter one moves to the next page.
MAX_UNSPLIT_ROW_HEIGHT = 300


class PaginatedRows(Flowable):
    """`header`, then `rows`. A row with `keepWithNext` never ends a page."""

    def __init__(self, header: Flowable, rows: Sequence[Flowable]) -> None:
        super().__init__()
        self.header = header
        self.rows = rows

    def wrap(self, width: float, available_height: float) -> tuple[float, float]:
        # Never fitting makes ReportLab call `split`, which returns the rows to draw.
        return width, available_height + 1

    def split(self, width: float, available_height: float) -> list[Flowable]:
        remaining_height = available_height - self.header.wrap(width, available_height)[1]
        for index, row in enumerate(self.rows):
            row_height = row.wrap(width, remaining_height)[1]
            if row_height > remaining_height:
                is_splittable = row_height > MAX_UNSPLIT_ROW_HEIGHT
                parts = row.split(width, remaining_height) if is_splittable else []
                return self._break_page(index, parts)
            remaining_height -= row_height
        return [self.header, *self.rows] if remaining_height >= 0 else []

    def _break_page(self, index: int, row_parts: Sequence[Flowable]) -> list[Flowable]:
        """Break the page inside `rows[index]` if it has `row_parts`, otherwise before it."""
        if row_parts:
            page_rows = [*self.rows[:index], row_parts[0]]
            later_rows = [*row_parts[1:], *self.rows[index + 1 :]]
        else:
            if index > 0 and getattr(self.rows[index - 1], "keepWithNext", False):
                index -= 1
            page_rows, later_rows = list(self.rows[:index]), list(self.rows[index:])
        if not page_rows:
            return []
        return [self.header, *page_rows, PageBreak(), PaginatedRows(self.header, later_rows)]
