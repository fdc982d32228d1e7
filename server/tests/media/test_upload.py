import errno
import os
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.media.files import create_image, create_pdf, download_file, download_image, upload_file
from tests.support.api import read_body, read_error, read_field_errors, send_concurrently


def store_image(app, team, content):
    return download_image(app, read_body(upload_file(team.pm, content))["url"])


def create_noise_image(image_format):
    output = BytesIO()
    Image.effect_noise((256, 256), 64).convert("RGB").save(output, image_format)
    return output.getvalue()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_image_is_stored_as_jpeg(app, team, image_format):
    image = store_image(app, team, create_image(image_format))

    assert (image.format, image.size) == ("JPEG", (64, 48))


def test_jpeg_with_further_frames_is_stored_as_one(app, team):
    content = create_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 6))])

    image = store_image(app, team, content)

    assert (image.format, image.size) == ("JPEG", (64, 48))


def test_key_of_an_image_is_its_id_with_jpg(team):
    media_id = uuid4()

    media = read_body(upload_file(team.pm, create_image("PNG"), id=str(media_id)))

    assert media["key"] == f"{media_id}.jpg"


def test_content_decides_the_type_and_not_the_name(team):
    media = read_body(upload_file(team.pm, create_pdf(), "plan.jpg"))

    assert (media["mimeType"], media["fileName"]) == ("application/pdf", "plan.pdf")


def test_file_name_loses_path_separators(team):
    media = read_body(upload_file(team.pm, create_pdf(), fileName="../平面/图.pdf"))

    assert media["fileName"] == "_平面_图.pdf"


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_exif_orientation_is_applied(app, team, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_image(app, team, create_image(image_format, exif=exif.tobytes())).size == (48, 64)


def test_location_and_other_metadata_are_removed(app, team):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (31.0, 14.0, 0.0)
    content = create_image(exif=exif, xmp=b"<gps>31.14</gps>", comment="31.14")

    assert store_image(app, team, content).info.keys().isdisjoint({"exif", "xmp", "comment"})


def test_transparency_becomes_white(app, team):
    content = create_image("PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert store_image(app, team, content).getpixel((0, 0)) == (255, 255, 255)


def test_sixteen_bit_grey_keeps_its_brightness(app, team):
    content = create_image("PNG", mode="I;16", color=2**15)

    assert store_image(app, team, content).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((4032, 3024), (4032, 3024)),
        ((5712, 4284), (4096, 3072)),
        ((8000, 6000), (4000, 3000)),
        ((12000, 9000), (3000, 2250)),
    ],
    ids=str,
)
def test_large_jpeg_is_stored_with_3000_to_4096_pixels_a_side(app, team, size, expected_size):
    content = create_image(size=size, mode="L", color=0)

    assert store_image(app, team, content).size == expected_size


def test_thumbnail_is_small(app, team):
    media = read_body(upload_file(team.pm, create_image(size=(1200, 900))))

    assert download_image(app, media["thumbnailUrl"]).size == (480, 360)


@pytest.mark.parametrize(
    ("create_content", "expected_code"),
    [
        (lambda: b"", "unsupported_file_type"),
        (lambda: b"<svg xmlns='http://www.w3.org/2000/svg'/>", "unsupported_file_type"),
        (lambda: create_image("GIF"), "unsupported_file_type"),
        (lambda: create_noise_image("JPEG")[:-3000], "corrupt_file"),
        (lambda: create_noise_image("PNG")[:-3000], "corrupt_file"),
        (lambda: create_noise_image("WEBP")[:-3000], "corrupt_file"),
        (lambda: create_noise_image("HEIF")[:-3000], "corrupt_file"),
        (lambda: create_image(size=(4000, 3000))[:-3000], "corrupt_file"),
        (lambda: create_pdf()[:-200], "corrupt_file"),
        (lambda: b"%PDF-1.7\n%%EOF", "corrupt_file"),
        (lambda: create_pdf(encrypt="password"), "encrypted_pdf"),
        (lambda: create_pdf(201), "too_many_pages"),
        (lambda: create_image("PNG", (5001, 5000), "1", 0), "too_many_pixels"),
        (lambda: create_image("JPEG", (12001, 10000), "L", 0), "too_many_pixels"),
    ],
)
def test_invalid_file_is_refused_with_its_reason(team, create_content, expected_code):
    assert read_field_errors(upload_file(team.pm, create_content())) == {"file": expected_code}


@pytest.mark.parametrize(("header", "limit_mb"), [(b"\xff\xd8\xff", 25), (b"%PDF-", 50)])
def test_oversized_file_is_refused_with_the_limit(team, header, limit_mb):
    response = upload_file(team.pm, header + bytes(limit_mb * 2**20))

    assert (response.status_code, response.json["details"]) == (413, {"limitMb": str(limit_mb)})


def test_refused_request_does_not_use_up_its_idempotency_key(team):
    options = {"headers": {"Idempotency-Key": "upload"}}
    team.pm.post("/media", {}, **options)

    assert team.pm.post("/media", {}, **options).status_code == 422


def test_file_is_required(team):
    assert "file" in read_field_errors(team.pm.post("/media", data={"id": str(uuid4())}))


def test_simultaneous_uploads_with_one_id_return_one_key(team):
    member, media_id = team.pm, str(uuid4())

    responses = send_concurrently(*[lambda: upload_file(member, create_image(), id=media_id)] * 3)

    assert {read_body(response)["key"] for response in responses} == {f"{media_id}.jpg"}


def test_id_of_another_company_does_not_replace_its_file(app, team, other_team):
    media_id = str(uuid4())
    url = read_body(upload_file(team.pm, create_image(), id=media_id))["url"]
    original_content = download_file(app, url).data

    response = upload_file(other_team.pm, create_image(color="red"), id=media_id)

    assert response.status_code == 409
    assert download_file(app, url).data == original_content


def test_full_disk_is_reported_and_stores_nothing(team, settings, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)
    media_id = uuid4()

    response = upload_file(team.pm, create_image(), id=str(media_id))

    assert read_error(response) == (507, "server_storage_full")
    assert list(settings.media_directory.glob(f"*/{media_id}.jpg/*")) == []
    assert team.pm.get(f"/media/{media_id}.jpg").status_code == 404
