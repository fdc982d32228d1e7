"""Page layout for every PDF. It knows no domain: a domain lists blocks and supplies its labels.

    TITLE = Label("Quotation", "报价单")
    pdf_bytes = render_pdf(
        Document(
            title=TITLE,
            letterhead=Letterhead(company.name, logo_path),
            language=company.language,
            blocks=[Facts([(CUSTOMER, customer.name)]), Table(columns, rows), Totals(totals)],
        )
    )

Wherever a block takes `Content`, a `Label` is translated and a `str` is printed as it is,
never parsed as markup.
"""

from mortise.core.labels import Content, Label
from mortise.pdf.blocks import Block, Facts, Heading, Text, Total, Totals
from mortise.pdf.document import Document, Letterhead, render_pdf
from mortise.pdf.formatting import (
    format_date,
    format_money,
    format_number,
    format_percentage,
    format_uppercase_amount,
)
from mortise.pdf.photos import Photo, Photos
from mortise.pdf.signatures import Signature, Signatures
from mortise.pdf.tables import Cell, Column, GroupRow, Row, Table, TotalRow
from mortise.pdf.theme import Tone

__all__ = [
    "Block",
    "Cell",
    "Column",
    "Content",
    "Document",
    "Facts",
    "GroupRow",
    "Heading",
    "Label",
    "Letterhead",
    "Photo",
    "Photos",
    "Row",
    "Signature",
    "Signatures",
    "Table",
    "Text",
    "Tone",
    "Total",
    "TotalRow",
    "Totals",
    "format_date",
    "format_money",
    "format_number",
    "format_percentage",
    "format_uppercase_amount",
    "render_pdf",
]
