"""Stores a PDF on the current user's company letterhead, in the company's language."""

from collections.abc import Sequence

from mortise.accounts.authentication import get_current_user
from mortise.media.service import store_generated_file
from mortise.media.storage import ORIGINAL, get_file_path
from mortise.models.media import Media
from mortise.pdf import Block, Content, Document, Label, Letterhead, render_pdf


def store_company_pdf(
    title: Label,
    subject: str,
    blocks: Sequence[Block],
    *,
    subtitle: Content = "",
    is_draft: bool = False,
) -> Media:
    """`subject`, such as the project's name, follows `title` in the file name."""
    company = get_current_user().company
    logo_path = get_file_path(company.logo_key, ORIGINAL) if company.logo_key else None
    document = Document(
        title=title,
        subtitle=subtitle,
        letterhead=Letterhead(company.name, logo_path),
        language=company.language,
        blocks=blocks,
        is_draft=is_draft,
    )
    file_name = f"{title.translate(company.language)} {subject}.pdf"
    return store_generated_file(render_pdf(document), file_name)
