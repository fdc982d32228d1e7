from dataclasses import replace

import pytest

from tests.contracts.job import Job
from tests.handovers.bodies import create_ticket
from tests.inspections.bodies import create_fixed_defect, open_defect
from tests.measurements.factories import create_submitted_measurement
from tests.stages.factories import SiteLogFactory, create_stages
from tests.support.api import count_queries, read_body
from tests.support.factories import update_record


@pytest.fixture
def project(team):
    return team.create_project()


def list_values(team, project, key):
    album = read_body(team.sales.get(f"/projects/{project.id}/album"))
    return [entry[key] for entry in album["entries"]]


def create_site_log(team, stage, photos=("site.jpg",)):
    author_id = team.project_manager.id
    return team.create(SiteLogFactory, stage_id=stage.id, author_id=author_id, photos=list(photos))


def link_measurement(team, project):
    return create_submitted_measurement(team, project.customer_id, project_id=project.id)


def test_site_log_photos_are_in_stage_order(team, project):
    for stage in reversed(create_stages(team, project, "done", "active")):
        create_site_log(team, stage)

    assert list_values(team, project, "stageName") == ["Stage 1", "Stage 2"]


def test_site_log_without_photos_is_left_out(team, project):
    create_site_log(team, *create_stages(team, project, "active"), photos=[])

    assert list_values(team, project, "source") == []


def test_measurement_photos_carry_their_room(team, project):
    measurement = link_measurement(team, project)
    rooms = [replace(measurement.rooms[0], photos=("room.jpg",))]
    update_record(measurement, rooms=rooms, photos=["home.jpg"])

    assert list_values(team, project, "roomName") == ["", "Living room"]


def test_project_names_the_rooms_that_a_site_log_can_carry(team, project):
    link_measurement(team, project)

    assert read_body(team.sales.get(f"/projects/{project.id}"))["roomNames"] == ["Living room"]


def test_defect_photo_is_followed_by_its_fix(team, project):
    create_fixed_defect(team, project)

    assert list_values(team, project, "source") == ["inspection", "defect"]


def test_voided_inspection_is_left_out(team, project):
    open_defect(team, project)
    [inspection_id] = list_values(team, project, "recordId")

    read_body(team.admin.post(f"/inspections/{inspection_id}/void", {"reason": "Wrong flat"}))

    assert list_values(team, project, "source") == []


def test_warranty_photos_are_included(team, project):
    create_ticket(team, project, photos=[team.project_manager.create_media_key()])

    assert list_values(team, project, "caption") == ["Damp ceiling"]


def test_payment_voucher_is_left_out(team, project):
    Job(team, project).record_payment(100, voucher=team.owner.create_media_key())

    assert list_values(team, project, "source") == []


def test_query_count_does_not_grow_with_the_photos(team, project):
    path = f"/projects/{project.id}/album"
    open_defect(team, project)
    initial_count = count_queries(team.sales, path)
    for stage in create_stages(team, project, "done", "active"):
        create_site_log(team, stage)
        open_defect(team, project, stageId=stage.id)

    assert count_queries(team.sales, path) == initial_count
