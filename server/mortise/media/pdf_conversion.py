"""A script that answers the MessagePack request on stdin with a `Result` on stdout."""

import sys
from io import BytesIO

import msgspec
import pypdfium2

JPEG_QUALITY = 85


class PageCountRequest(msgspec.Struct, tag=True):
    content: bytes


class RenderRequest(msgspec.Struct, tag=True):
    path: str
    page_index: int
    side_pixels: int


class Result(msgspec.Struct):
    page_count: int = 0
    jpeg: bytes = b""
    needs_password: bool = False


def count_pages(content: bytes) -> int:
    with pypdfium2.PdfDocument(content) as document:
        return len(document)


def _render_page(request: RenderRequest) -> bytes:
    page = pypdfium2.PdfDocument(request.path)[request.page_index]
    bitmap = page.render(scale=request.side_pixels / max(page.get_size()))
    output = BytesIO()
    bitmap.to_pil().convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _process_request(request: PageCountRequest | RenderRequest) -> Result:
    try:
        if isinstance(request, RenderRequest):
            return Result(jpeg=_render_page(request))
        return Result(page_count=count_pages(request.content))
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            return Result(needs_password=True)
        raise


def main() -> None:
    """Exit with an error status for a corrupt PDF."""
    request = msgspec.msgpack.decode(sys.stdin.buffer.read(), type=PageCountRequest | RenderRequest)
    sys.stdout.buffer.write(msgspec.msgpack.encode(_process_request(request)))


if __name__ == "__main__":
    main()
