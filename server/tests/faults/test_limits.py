"""The memory-heavy limits, just below and just above, against the production server.

The worker runs under an address-space cap, and its peak resident size is checked after each
request. Both need Linux.
"""

import json
import os
import re
import resource
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import pytest
from PIL import Image

from tests.faults.production_server import run_production_server
from tests.imports.flow import (
    PRICE_HEADER,
    create_csv,
    create_workbook,
    get_proposed_options,
    save_workbook,
)
from tests.media.files import create_image, create_pdf
from tests.support.processes import create_environment

MEGABYTE = 2**20
ADDRESS_SPACE_CAP_BYTES = 1024 * MEGABYTE
MAX_RESIDENT_BYTES = 400 * MEGABYTE
ACCEPTED = (201, None, None)


@pytest.fixture(scope="module")
def capped_server(app, settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("limits") / "server.log"
    with run_production_server(create_environment(settings), log_path) as server:
        worker = server.process.get_worker()
        # Only the soft limit, so that the worker can give its child processes a higher one.
        worker.rlimit(resource.RLIMIT_AS, (ADDRESS_SPACE_CAP_BYTES, resource.RLIM_INFINITY))
        yield server, worker


@pytest.fixture
def send_request(capped_server, team):
    """Send a request as an admin, and check the worker's peak memory during it."""
    server, worker = capped_server

    def send(method, path, **options):
        # "5" resets the peak to the current resident size.
        Path(f"/proc/{worker.pid}/clear_refs").write_text("5")
        response = server.request(team.admin.token, method, path, **options)
        assert read_peak_resident_bytes(worker.pid) < MAX_RESIDENT_BYTES
        return response

    return send


def read_peak_resident_bytes(process_id):
    status = Path(f"/proc/{process_id}/status").read_text()
    return 1024 * int(re.search(r"VmHWM:\s*(\d+) kB", status)[1])


def read_outcome(response):
    """Return the status, the error code, and the limit that the error names."""
    body = response.json()
    limits = [error["limit"] for error in body.get("fieldErrors", [])]
    limits += body.get("details", {}).values()
    return response.status_code, body.get("code"), next(iter(limits), None)


def upload_media(send_request, content):
    return send_request("POST", "/media", files={"file": content})


def upload_spreadsheet(send_request, content):
    return send_request("POST", "/imports", data={"kind": "price_list"}, files={"file": content})


def create_price_rows(row_count):
    """The header is one of the `row_count` rows."""
    rows = [["Tiling", f"Item {index}", "m²", 35] for index in range(row_count - 1)]
    return [PRICE_HEADER.split(","), *rows]


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(5 * MEGABYTE, ACCEPTED), (5 * MEGABYTE + 1, (413, "too_large", "5"))],
)
def test_json_body_size(send_request, byte_count, expected):
    body = json.dumps({"id": str(uuid4()), "name": "Wang Lei", "phone": "13800138000"})
    headers = {"Content-Type": "application/json"}

    response = send_request("POST", "/customers", data=body.ljust(byte_count), headers=headers)

    assert read_outcome(response) == expected


def test_json_body_full_of_unknown_keys_is_refused(send_request):
    body = dict.fromkeys(map(str, range(400_000)), 0)

    assert send_request("POST", "/customers", json=body).status_code == 422


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(25 * MEGABYTE, ACCEPTED), (25 * MEGABYTE + 1, (413, "too_large", "25"))],
)
def test_image_size(send_request, byte_count, expected):
    output = BytesIO()
    Image.frombytes("RGB", (3400, 2350), os.urandom(3400 * 2350 * 3)).save(output, "PNG")

    response = upload_media(send_request, output.getvalue().ljust(byte_count, b"\0"))

    assert read_outcome(response) == expected


@pytest.mark.parametrize(
    ("image_format", "size", "options"),
    [
        ("JPEG", (12000, 10000), {}),
        ("JPEG", (12000, 10000), {"progressive": True, "subsampling": 0}),
        # The largest JPEG that is decoded at full scale.
        ("JPEG", (5999, 5999), {}),
        ("PNG", (5000, 5000), {"mode": "RGBA"}),
        ("WEBP", (5000, 5000), {"method": 0}),
        ("HEIF", (5000, 5000), {"enc_params": {"preset": "ultrafast"}}),
        # The costliest image that the worker converts itself.
        ("WEBP", (4000, 2000), {"mode": "RGBA", "color": (0, 0, 0, 128), "method": 0}),
    ],
    ids=str,
)
def test_image_at_the_pixel_limit_is_accepted(send_request, image_format, size, options):
    response = upload_media(send_request, create_image(image_format, size, **options))

    assert read_outcome(response) == ACCEPTED


@pytest.mark.parametrize(
    ("image_format", "size", "limit"),
    [("JPEG", (12001, 10000), "120"), ("PNG", (5001, 5000), "25")],
)
def test_image_above_the_pixel_limit_is_refused(send_request, image_format, size, limit):
    response = upload_media(send_request, create_image(image_format, size, "L", 0))

    assert read_outcome(response) == (422, "too_many_pixels", limit)


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(50 * MEGABYTE, ACCEPTED), (50 * MEGABYTE + 1, (413, "too_large", "50"))],
)
def test_pdf_size(send_request, byte_count, expected):
    response = upload_media(send_request, create_pdf().ljust(byte_count, b"\0"))

    assert read_outcome(response) == expected


@pytest.mark.parametrize(
    ("page_count", "expected"), [(200, ACCEPTED), (201, (422, "too_many_pages", "200"))]
)
def test_pdf_page_count(send_request, page_count, expected):
    assert read_outcome(upload_media(send_request, create_pdf(page_count))) == expected


def test_page_of_the_largest_paper_size_is_rendered(send_request):
    media = upload_media(send_request, create_pdf(pagesize=(14400, 14400))).json()

    assert send_request("GET", media["pageUrls"][0]).status_code == 200


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(10 * MEGABYTE, ACCEPTED), (10 * MEGABYTE + 1, (413, "too_large", "10"))],
)
def test_spreadsheet_size(send_request, byte_count, expected):
    rows = [f"Tiling,Item {index},m²,35,{'x' * 490}" for index in range(19_999)]
    content = create_csv(f"{PRICE_HEADER},note", *rows).ljust(byte_count)

    assert read_outcome(upload_spreadsheet(send_request, content)) == expected


def test_workbook_at_the_row_limit_is_imported(send_request):
    content = save_workbook(create_workbook(create_price_rows(20_000)))
    proposal = upload_spreadsheet(send_request, content).json()

    response = send_request(
        "POST", f"/imports/{proposal['id']}/confirm", json=get_proposed_options(proposal)
    )

    assert response.status_code == 200


def test_workbook_above_the_row_limit_is_refused(send_request):
    content = save_workbook(create_workbook(create_price_rows(20_001)))

    response = upload_spreadsheet(send_request, content)

    assert read_outcome(response) == (422, "spreadsheet_too_many_rows", "20000")
