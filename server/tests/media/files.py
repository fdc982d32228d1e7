from io import BytesIO

from PIL import Image
from reportlab.pdfgen.canvas import Canvas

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


def upload_file(member, content, name="photo.jpg", **fields):
    return member.post("/media", data={"file": (BytesIO(content), name), **fields})


def download_file(app, url):
    return ApiClient(app).request("GET", url, buffered=True)


def download_image(app, url):
    return Image.open(BytesIO(download_file(app, url).data))
