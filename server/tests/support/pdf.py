import pypdfium2


def read_pdf_pages(pdf_bytes):
    """Return the text of each page."""
    return [page.get_textpage().get_text_range() for page in pypdfium2.PdfDocument(pdf_bytes)]
