import sys
from datetime import timedelta

import pytest
import time_machine

from mortise.core.clock import get_current_time
from mortise.core.errors import InvalidFieldError
from mortise.media import pdf_pages
from mortise.media.attachments import attach_media
from mortise.media.service import delete_expired_media, store_generated_file
from mortise.models.media import MediaVisibility
from tests.access.table import EVERYONE
from tests.media.files import (
    create_image,
    create_inflating_pdf,
    create_pdf,
    download_file,
    download_image,
    upload_file,
)
from tests.support.api import read_body, read_error
from tests.support.team import run_as_member


@pytest.fixture
def photo(team):
    return read_body(upload_file(team.pm, create_image()))


def test_url_expires_after_an_hour(app, photo):
    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert read_error(download_file(app, photo["url"])) == (403, "url_expired")


def test_url_is_valid_for_at_least_29_minutes(app, photo):
    with time_machine.travel(get_current_time() + timedelta(minutes=29)):
        assert download_file(app, photo["url"]).status_code == 200


def test_signature_covers_the_variant(app, photo):
    url = photo["thumbnailUrl"].replace("thumbnail", "original")

    assert download_file(app, url).status_code == 403


def test_signature_covers_the_key(app, team, photo):
    other_key = read_body(upload_file(team.sales, create_image()))["key"]

    assert download_file(app, photo["url"].replace(photo["key"], other_key)).status_code == 403


def test_url_stays_the_same_between_refetches(team):
    with time_machine.travel(get_current_time().replace(minute=0)) as clock:
        media = read_body(upload_file(team.pm, create_image()))
        clock.shift(timedelta(minutes=5))

        assert read_body(team.pm.get(f"/media/{media['key']}"))["url"] == media["url"]


def test_pdf_has_one_image_per_page(app, team):
    media = read_body(upload_file(team.designer, create_pdf(2)))

    assert [download_image(app, url).height for url in media["pageUrls"]] == [2400, 2400]


def test_pdf_has_a_thumbnail(app, team):
    media = read_body(upload_file(team.designer, create_pdf()))

    assert download_image(app, media["thumbnailUrl"]).height == 480


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit.")
@pytest.mark.parametrize(("content_mb", "expected_status"), [(1, 200), (256, 422)])
def test_page_is_rendered_within_the_memory_limit(
    app, team, monkeypatch, content_mb, expected_status
):
    monkeypatch.setattr(pdf_pages, "MEMORY_LIMIT_MB", 256)
    media = read_body(upload_file(team.designer, create_inflating_pdf(content_mb)))

    assert download_file(app, media["pageUrls"][0]).status_code == expected_status


@pytest.mark.parametrize(
    ("content", "file_name", "page_count"),
    [(create_pdf(3), "报价单 v2.pdf", 3), (b"PK", "Customers.xlsx", 0)],
    ids=["pdf", "xlsx"],
)
def test_generated_file_is_served_like_an_upload(app, team, content, file_name, page_count):
    key = run_as_member(team.admin, store_generated_file, content, file_name).key

    media = read_body(team.admin.get(f"/media/{key}"))

    assert (media["fileName"], len(media["pageUrls"])) == (file_name, page_count)
    assert download_file(app, media["url"]).data == content


@pytest.mark.parametrize(
    ("visibility", "expected_viewers"),
    [
        (MediaVisibility.UPLOADER, {"pm"}),
        (MediaVisibility.COMPANY, EVERYONE),
        (MediaVisibility.PHONE_VIEWERS, {"admin", "owner", "project_designer", "project_manager"}),
        (MediaVisibility.COST_VIEWERS, {"admin", "project_manager"}),
    ],
)
def test_visibility_decides_who_gets_a_url(team, photo, visibility, expected_viewers):
    options = {"project_id": team.create_project().id, "visibility": visibility}
    run_as_member(team.pm, attach_media, [photo["key"]], "photos", **options)

    path = f"/media/{photo['key']}"
    viewers = {name for name in EVERYONE if getattr(team, name).get(path).status_code == 200}

    assert viewers == expected_viewers


def test_media_that_the_user_cannot_view_cannot_be_attached(team, photo):
    with pytest.raises(InvalidFieldError, match="inaccessible"):
        run_as_member(team.sales, attach_media, [photo["key"]], "photos")


@pytest.mark.parametrize(
    ("age_days", "is_attached", "expected_status"),
    [(31, False, 404), (29, False, 200), (31, True, 200)],
)
def test_cleanup_deletes_only_old_unattached_media(
    app, team, photo, age_days, is_attached, expected_status
):
    if is_attached:
        run_as_member(team.pm, attach_media, [photo["key"]], "photos")

    with time_machine.travel(get_current_time() + timedelta(days=age_days)), app.app_context():
        delete_expired_media()

    assert team.pm.get(f"/media/{photo['key']}").status_code == expected_status
    assert download_file(app, photo["url"]).status_code == expected_status
