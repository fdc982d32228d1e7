from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from mortise.models.projects import ProjectStage
from mortise.stages.site_logs import MAX_SITE_LOG_PHOTOS
from tests.stages.factories import SiteLogFactory, create_stages
from tests.support.api import count_queries, read_body, read_error, read_field_errors, read_items
from tests.support.factories import update_record

CANCELLED_AT = datetime(2026, 1, 10, tzinfo=UTC)


@pytest.fixture
def stage(team, project):
    return create_stages(team, project, "active")[0]


def post_site_log(member, stage, **values):
    return member.post("/site-logs", {"id": uuid4(), "stageId": stage.id, "text": "Done"} | values)


@pytest.mark.parametrize("state", ["pending", "active", "done"])
def test_site_log_can_go_on_any_stage(team, project, manager, state):
    assert post_site_log(manager, *create_stages(team, project, state)).status_code == 201


def test_site_log_with_a_photo_needs_no_text(manager, stage):
    key = manager.create_media_key()

    site_log = read_body(post_site_log(manager, stage, text="", photos=[key]))

    assert [photo["key"] for photo in site_log["photos"]] == [key]


def test_empty_site_log_is_rejected(manager, stage):
    assert read_field_errors(post_site_log(manager, stage, text=" ")) == {"text": "required"}


@pytest.mark.parametrize(
    ("photo_count", "status"), [(MAX_SITE_LOG_PHOTOS, 201), (MAX_SITE_LOG_PHOTOS + 1, 422)]
)
def test_photo_count_is_limited(manager, stage, photo_count, status):
    photos = [manager.create_media_key() for _ in range(photo_count)]

    assert post_site_log(manager, stage, photos=photos).status_code == status


def test_site_logs_are_ordered_by_capture_time(manager, stage):
    read_body(post_site_log(manager, stage, text="Later", capturedAt="2026-01-02T00:00:00Z"))
    read_body(post_site_log(manager, stage, text="Earlier", capturedAt="2026-01-01T00:00:00Z"))

    site_logs = read_items(manager.get("/site-logs", stageId=stage.id))

    assert [site_log["text"] for site_log in site_logs] == ["Later", "Earlier"]


def test_stage_carries_its_latest_site_log_and_their_count(project, manager, stage):
    read_body(post_site_log(manager, stage, text="Later", capturedAt="2026-01-02T00:00:00Z"))
    read_body(post_site_log(manager, stage, text="Earlier", capturedAt="2026-01-01T00:00:00Z"))

    [listed_stage] = read_items(manager.get("/stages", projectId=project.id))

    assert (listed_stage["latestSiteLog"]["text"], listed_stage["siteLogCount"]) == ("Later", 2)


def test_query_count_does_not_grow_with_the_stages(team, project, manager, stage):
    longer_project = team.create_project()
    for logged_stage in [stage, *create_stages(team, longer_project, "done", "done", "active")]:
        team.create(SiteLogFactory, stage_id=logged_stage.id, author_id=team.add_member("pm").id)

    assert count_queries(manager, "/stages", projectId=longer_project.id) == count_queries(
        manager, "/stages", projectId=project.id
    )


def test_site_log_captured_before_the_cancellation_is_accepted(project, manager, stage):
    update_record(project, stage=ProjectStage.CANCELLED, cancelled_at=CANCELLED_AT)
    captured_at = (CANCELLED_AT - timedelta(seconds=1)).isoformat()

    assert post_site_log(manager, stage, capturedAt=captured_at).status_code == 201


def test_site_log_captured_after_the_cancellation_is_refused(project, manager, stage):
    update_record(project, stage=ProjectStage.CANCELLED, cancelled_at=CANCELLED_AT)

    assert read_error(post_site_log(manager, stage)) == (409, "project_cancelled")
