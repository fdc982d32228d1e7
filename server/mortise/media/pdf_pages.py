"""Checks PDF files, and renders their pages because Android's WebView cannot."""

from pathlib import Path
from threading import Lock

import pypdfium2
from PIL import Image

from mortise.core.errors import InvalidFieldError

PAGE_SIDE_PIXELS = 2400
# Readers accept this many stray bytes before the header and after the trailer.
MARKER_SEARCH_BYTES = 1024

# PDFium is not thread-safe, even across documents.
_pdfium_lock = Lock()


def is_pdf(content: bytes) -> bool:
    return content[:MARKER_SEARCH_BYTES].lstrip(b"\xef\xbb\xbf \r\n\t").startswith(b"%PDF-")


def count_pages(content: bytes) -> int:
    corruption_error = InvalidFieldError(
        "file", "corrupt_file", "file is a truncated or corrupt PDF."
    )
    # PDFium opens a truncated file and shows blank pages.
    if b"%%EOF" not in content.rstrip(b"\0")[-MARKER_SEARCH_BYTES:]:
        raise corruption_error
    try:
        with _pdfium_lock, pypdfium2.PdfDocument(content) as document:
            return len(document)
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            raise InvalidFieldError("file", "encrypted_pdf", "file needs a password.") from error
        raise corruption_error from error


def render_page(path: Path, page_index: int, side_pixels: int = PAGE_SIDE_PIXELS) -> Image.Image:
    try:
        with _pdfium_lock, pypdfium2.PdfDocument(path) as document:
            page = document[page_index]
            bitmap = page.render(scale=side_pixels / max(page.get_size()))
            image: Image.Image = bitmap.to_pil().convert("RGB")
            bitmap.close()
            return image
    except pypdfium2.PdfiumError as error:
        message = f"The PDF page with index={page_index} is corrupt."
        raise InvalidFieldError("file", "corrupt_file", message) from error
