"""The page around the blocks: letterhead, footer with page numbers, and the draft mark."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from pathlib import Path
from typing import Any

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Spacer

from mortise.core.labels import Content, Label, translate_content
from mortise.core.localization import Language
from mortise.pdf.blocks import Block
from mortise.pdf.grid import ALL_CELLS, create_grid
from mortise.pdf.photos import Photo, create_image
from mortise.pdf.text import BOLD_FONT, REGULAR_FONT, create_paragraph, register_fonts
from mortise.pdf.theme import (
    BLOCK_GAP,
    CONTENT_WIDTH,
    DESTRUCTIVE,
    MARGIN,
    MUTED_FOREGROUND,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    PRIMARY,
    SMALL_SIZE,
    Tone,
)

PAGE_NUMBER = Label("Page {number} of {count}", "第 {number} 页，共 {count} 页")
DRAFT_MARK = Label("DRAFT", "草稿")
FOOTER_BASELINE = 28
FOOTER_HEIGHT = 52
LOGO_SIZE = (96, 38)
TITLE_WIDTH = 220


@dataclass(frozen=True)
class Letterhead:
    company_name: str
    logo_path: Path | None = None


@dataclass(frozen=True, kw_only=True)
class Document:
    title: Content
    letterhead: Letterhead
    language: Language
    blocks: Sequence[Block]
    subtitle: Content = ""
    """Under the title, such as the version and date."""
    is_draft: bool = False


def render_pdf(document: Document) -> bytes:
    register_fonts()
    pdf_file = BytesIO()
    frame_height = PAGE_HEIGHT - MARGIN - FOOTER_HEIGHT
    frame = Frame(MARGIN, FOOTER_HEIGHT, CONTENT_WIDTH, frame_height, 0, 0, 0, 0)
    template = BaseDocTemplate(
        pdf_file,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame])],
        title=translate_content(document.title, document.language),
        author=document.letterhead.company_name,
        creator="Mortise",
        lang=document.language.value,
        initialFontName=REGULAR_FONT,
    )
    flowables = [_create_letterhead(document), Spacer(0, BLOCK_GAP)]
    for block in document.blocks:
        flowables.extend(block.create_flowables(document.language))
    # A trailing gap that does not fit on the last page would start an empty one.
    while isinstance(flowables[-1], Spacer):
        flowables.pop()
    template.build(flowables, canvasmaker=partial(_DocumentCanvas, document))
    return pdf_file.getvalue()


def _create_letterhead(document: Document) -> Flowable:
    title, subtitle = (
        translate_content(content, document.language)
        for content in (document.title, document.subtitle)
    )
    cells: list[Any] = [
        create_paragraph(document.letterhead.company_name, size=13, is_bold=True),
        [
            create_paragraph(
                title, size=18, tone=Tone.PRIMARY, is_bold=True, is_right_aligned=True
            ),
            create_paragraph(subtitle, tone=Tone.MUTED, is_right_aligned=True),
        ],
    ]
    widths = [CONTENT_WIDTH - TITLE_WIDTH, TITLE_WIDTH]
    if document.letterhead.logo_path:
        logo = create_image(Photo(document.letterhead.logo_path), *LOGO_SIZE)
        logo_width = logo.drawWidth + 10
        cells = [logo, *cells]
        widths = [logo_width, widths[0] - logo_width, TITLE_WIDTH]
    return create_grid(
        [cells],
        widths,
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
        ("BOTTOMPADDING", *ALL_CELLS, 10),
        ("LINEBELOW", *ALL_CELLS, 1.5, PRIMARY),
    )


class _DocumentCanvas(Canvas):
    """Each page refers to a footer form, which `save` defines once the page count is known."""

    def __init__(self, document: Document, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.document = document

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"footer{self.getPageNumber()}")
        if self.document.is_draft:
            self._draw_draft_mark()
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for number in range(1, page_count + 1):
            self.beginForm(f"footer{number}")
            self._draw_footer(PAGE_NUMBER.format(number=number, count=page_count))
            self.endForm()
        super().save()

    def _draw_footer(self, page_number: Label) -> None:
        language = self.document.language
        self.setFont(REGULAR_FONT, SMALL_SIZE)
        self.setFillColor(MUTED_FOREGROUND)
        self.drawString(MARGIN, FOOTER_BASELINE, translate_content(self.document.title, language))
        self.drawRightString(PAGE_WIDTH - MARGIN, FOOTER_BASELINE, page_number.translate(language))

    def _draw_draft_mark(self) -> None:
        self.translate(PAGE_WIDTH / 2, PAGE_HEIGHT / 2)
        self.rotate(35)
        self.setFont(BOLD_FONT, 120)
        self.setFillColor(DESTRUCTIVE, alpha=0.08)
        self.drawCentredString(0, -40, DRAFT_MARK.translate(self.document.language))
