"""Checks PDF files, and renders their pages because Android's WebView cannot."""

from pathlib import Path
from subprocess import SubprocessError
from threading import Lock

import msgspec

from mortise.core.child_processes import run_script
from mortise.core.errors import InvalidFieldError
from mortise.media import pdf_conversion
from mortise.media.pdf_conversion import PageCountRequest, RenderRequest, Result

PAGE_SIDE_PIXELS = 2400
# Readers accept this many stray bytes before the header and after the trailer.
MARKER_SEARCH_BYTES = 1024
MEMORY_LIMIT_MB = 768
TIMEOUT_SECONDS = 30

# PDFium is not thread-safe, even across documents.
_pdfium_lock = Lock()


def is_pdf(content: bytes) -> bool:
    return content[:MARKER_SEARCH_BYTES].lstrip(b"\xef\xbb\xbf \r\n\t").startswith(b"%PDF-")


def count_uploaded_pages(content: bytes) -> int:
    """Raise 422 if the PDF is corrupt or needs a password."""
    # PDFium opens a truncated file and shows blank pages.
    if b"%%EOF" not in content.rstrip(b"\0")[-MARKER_SEARCH_BYTES:]:
        raise InvalidFieldError("file", "corrupt_file", "file is a truncated PDF.")
    result = _run_conversion(PageCountRequest(content))
    if result.needs_password:
        raise InvalidFieldError("file", "encrypted_pdf", "file needs a password.")
    return result.page_count


def count_generated_pages(content: bytes) -> int:
    """Only for a PDF that the server wrote, because it is parsed with no memory limit."""
    with _pdfium_lock:
        return pdf_conversion.count_pages(content)


def render_page(path: Path, page_index: int, side_pixels: int = PAGE_SIDE_PIXELS) -> bytes:
    """Return the page as a JPEG whose longer side has `side_pixels`."""
    return _run_conversion(RenderRequest(str(path), page_index, side_pixels)).jpeg


def _run_conversion(request: PageCountRequest | RenderRequest) -> Result:
    try:
        output = run_script(
            Path(pdf_conversion.__file__),
            msgspec.msgpack.encode(request),
            memory_limit_mb=MEMORY_LIMIT_MB,
            timeout_seconds=TIMEOUT_SECONDS,
        )
    except SubprocessError as error:
        message = f"The PDF is corrupt, or needs over {MEMORY_LIMIT_MB} MB or {TIMEOUT_SECONDS} s."
        raise InvalidFieldError("file", "corrupt_file", message) from error
    return msgspec.msgpack.decode(output, type=Result)
