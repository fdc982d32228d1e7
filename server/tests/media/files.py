import zlib
from datetime import timedelta
from io import BytesIO

import time_machine
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from mortise.core.clock import get_current_time
from mortise.media.service import delete_expired_media
from tests.support.api import ApiClient


def create_image(image_format="JPEG", size=(64, 48), mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def create_pdf(page_count=1, **canvas_options):
    output = BytesIO()
    canvas = Canvas(output, **canvas_options)
    for index in range(page_count):
        canvas.drawString(72, 720, f"Page {index}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def create_inflating_pdf(megabyte_count):
    """Return a small PDF whose page has `megabyte_count` of content once it is decompressed."""
    compressor = zlib.compressobj(level=1)
    chunks = [compressor.compress(b" " * 2**20) for _ in range(megabyte_count)]
    stream = b"".join(chunks) + compressor.flush()
    lines = [
        b"%PDF-1.4",
        b"1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj",
        b"2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj",
        b"3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R>> endobj",
        b"4 0 obj <</Filter /FlateDecode /Length %d>> stream" % len(stream),
        stream,
        b"endstream endobj trailer <</Root 1 0 R>>",
        b"%%EOF",
    ]
    return b"\n".join(lines)


def upload_file(member, content, name="photo.jpg", **fields):
    return member.post("/media", data={"file": (BytesIO(content), name), **fields})


def download_file(app, url):
    return ApiClient(app).request("GET", url, buffered=True)


def download_image(app, url):
    return Image.open(BytesIO(download_file(app, url).data))


def is_stored_after(member, key, days):
    """Run the expiry job `days` from now, and return whether `member` still finds the file."""
    with time_machine.travel(get_current_time() + timedelta(days=days)), member.app.app_context():
        delete_expired_media()
    return member.get(f"/media/{key}").status_code == 200
