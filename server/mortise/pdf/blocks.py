"""Blocks of text."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from reportlab.platypus import CondPageBreak, Flowable, KeepTogether, Spacer

from mortise.core.labels import Content, translate_content
from mortise.core.localization import Language
from mortise.pdf.grid import ALL_CELLS, StyleCommand, create_grid, split_into_rows
from mortise.pdf.text import create_paragraph
from mortise.pdf.theme import (
    BLOCK_GAP,
    BODY_SIZE,
    CONTENT_WIDTH,
    MUTED,
    PRIMARY_SURFACE,
    SMALL_SIZE,
    Tone,
)

# With less space than this left on the page, a heading starts the next page.
MIN_SECTION_HEIGHT = 90


class Block(Protocol):
    def create_flowables(self, language: Language) -> list[Flowable]: ...


@dataclass(frozen=True)
class Heading:
    content: Content
    min_section_height: float = MIN_SECTION_HEIGHT

    def create_flowables(self, language: Language) -> list[Flowable]:
        text = translate_content(self.content, language)
        return [
            CondPageBreak(self.min_section_height),
            Spacer(0, 4),
            create_paragraph(text, size=11, is_bold=True),
            Spacer(0, 5),
        ]


@dataclass(frozen=True)
class Text:
    content: Content
    tone: Tone = Tone.DEFAULT
    is_bold: bool = False

    def create_flowables(self, language: Language) -> list[Flowable]:
        # One paragraph per line keeps long text fast, and lets it split between pages.
        paragraphs = [
            create_paragraph(line, tone=self.tone, is_bold=self.is_bold)
            if line.strip()
            else Spacer(0, BODY_SIZE)
            for line in translate_content(self.content, language).splitlines()
        ]
        return [*paragraphs, Spacer(0, BLOCK_GAP)]


@dataclass(frozen=True)
class Facts:
    """A shaded panel of (label, value) pairs, such as the customer and the date."""

    items: Sequence[tuple[Content, Content]]
    column_count: int = 3

    def create_flowables(self, language: Language) -> list[Flowable]:
        cells = [
            [
                create_paragraph(
                    translate_content(label, language), size=SMALL_SIZE, tone=Tone.MUTED
                ),
                create_paragraph(translate_content(value, language) or "—", size=9.5),
            ]
            for label, value in self.items
        ]
        grid = create_grid(
            split_into_rows(cells, self.column_count),
            [CONTENT_WIDTH / self.column_count] * self.column_count,
            ("BACKGROUND", *ALL_CELLS, MUTED),
            ("TOPPADDING", (0, 0), (-1, 0), 9),
            ("BOTTOMPADDING", (0, -1), (-1, -1), 10),
            padding=(12, 4),
            cornerRadii=[6] * 4,
        )
        return [grid, Spacer(0, BLOCK_GAP)]


@dataclass(frozen=True)
class Total:
    label: Content
    value: Content
    is_emphasized: bool = False


@dataclass(frozen=True)
class Totals:
    """Right-aligned figures that stay on one page. `note` is for the amount in uppercase."""

    items: Sequence[Total]
    note: Content = ""

    def create_flowables(self, language: Language) -> list[Flowable]:
        backgrounds: list[StyleCommand] = [
            ("BACKGROUND", (0, index), (-1, index), PRIMARY_SURFACE)
            for index, total in enumerate(self.items)
            if total.is_emphasized
        ]
        rows = [_create_total_cells(total, language) for total in self.items]
        grid = create_grid(rows, [150, 120], *backgrounds, padding=(6, 4), hAlign="RIGHT")
        note = create_paragraph(translate_content(self.note, language), is_right_aligned=True)
        return [KeepTogether([grid, Spacer(0, 5), note]), Spacer(0, BLOCK_GAP)]


def _create_total_cells(total: Total, language: Language) -> list[Flowable]:
    is_bold = total.is_emphasized
    size = 11 if is_bold else BODY_SIZE
    label, value = (translate_content(content, language) for content in (total.label, total.value))
    return [
        create_paragraph(
            label, size=size, is_bold=is_bold, tone=Tone.DEFAULT if is_bold else Tone.MUTED
        ),
        create_paragraph(value, size=size, is_bold=is_bold, is_right_aligned=True),
    ]
