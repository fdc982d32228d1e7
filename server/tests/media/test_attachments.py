"""Which files a record accepts, and what becomes of them when its parent is deleted."""

from datetime import timedelta
from uuid import uuid4

import time_machine

from mortise.core.clock import get_current_time
from mortise.media.service import delete_expired_media
from tests.inspections.bodies import create_failure, post_inspection
from tests.measurements.factories import create_room_body, post_measurement
from tests.media.files import create_image, download_file, upload_file
from tests.stages.factories import create_stages
from tests.support.api import read_body, read_field_errors
from tests.support.factories import MediaFactory


def post_site_log(team, project, key):
    body = {"id": uuid4(), "stageId": create_stages(team, project, "pending")[0].id}
    return team.project_manager.post("/site-logs", body | {"photos": [key]})


def post_cost(team, project, key):
    body = {"id": uuid4(), "projectId": project.id, "kind": "material", "category": "Tiling"}
    body |= {"amount": "80", "incurredOn": "2020-03-01", "payee": "Tile shop", "receipt": key}
    return team.project_manager.post("/costs", body)


def delete_project(team, project):
    query = {"confirmationName": project.name}
    read_body(team.admin.delete(f"/projects/{project.id}", query_string=query))


def get_media_status(member, key):
    return member.get(f"/media/{key}").status_code


def test_pdf_is_refused_as_a_photo(team):
    key = team.create(MediaFactory, uploader_id=team.inspector.id, key=f"{uuid4()}.pdf").key
    failure = create_failure(team.inspector, photo=key)

    response = post_inspection(team.inspector, team.create_project(), failure)

    assert read_field_errors(response) == {"results": "invalid"}


def test_export_is_refused_as_a_design_file(team):
    key = read_body(team.admin.post("/exports/company"))["key"]
    body = {"id": uuid4(), "projectId": team.create_project().id, "title": "Plan", "files": [key]}

    assert read_field_errors(team.admin.post("/designs", body)) == {"files": "invalid"}


def test_receipt_is_refused_as_a_site_photo(team):
    project, key = team.create_project(), team.project_manager.create_media_key()
    read_body(post_cost(team, project, key))

    assert read_field_errors(post_site_log(team, project, key)) == {"photos": "media_not_found"}


def test_site_photo_is_refused_as_a_receipt(team):
    project, key = team.create_project(), team.project_manager.create_media_key()
    read_body(post_site_log(team, project, key))

    assert read_field_errors(post_cost(team, project, key)) == {"receipt": "media_not_found"}


def test_photo_of_a_deleted_customer_is_hidden(team):
    customer, key = team.create_customer(), team.designer.create_media_key()
    read_body(post_measurement(team.designer, customer.id, rooms=[create_room_body(photos=[key])]))

    read_body(team.admin.delete(f"/customers/{customer.id}"))

    assert get_media_status(team.sales, key) == 404


def test_photo_of_a_deleted_project_is_hidden(team):
    project, key = team.create_project(), team.project_manager.create_media_key()
    read_body(post_site_log(team, project, key))

    delete_project(team, project)

    assert get_media_status(team.sales, key) == 404


def test_file_of_a_deleted_project_expires(app, team):
    project = team.create_project()
    photo = read_body(upload_file(team.project_manager, create_image()))
    read_body(post_site_log(team, project, photo["key"]))
    delete_project(team, project)

    with time_machine.travel(get_current_time() + timedelta(days=31)), app.app_context():
        delete_expired_media()

    assert download_file(app, photo["url"]).status_code == 404


def test_photo_of_a_deleted_project_can_move_to_another(team):
    project, key = team.create_project(), team.project_manager.create_media_key()
    read_body(post_site_log(team, project, key))
    delete_project(team, project)

    read_body(post_site_log(team, team.create_project(), key))

    assert get_media_status(team.sales, key) == 200


def test_photo_that_two_projects_use_outlasts_the_first(team):
    project, key = team.create_project(), team.project_manager.create_media_key()
    read_body(post_site_log(team, project, key))
    read_body(post_site_log(team, team.create_project(), key))

    delete_project(team, project)

    assert get_media_status(team.sales, key) == 200


def test_measurement_photo_outlasts_a_project_of_its_customer(team):
    project, key = team.create_project(), team.designer.create_media_key()
    read_body(post_measurement(team.designer, project.customer_id, photos=[key]))

    delete_project(team, project)

    assert get_media_status(team.sales, key) == 200


def test_photo_of_an_archived_customer_stays_readable(team):
    project, key = team.create_project(), team.project_manager.create_media_key()
    read_body(post_site_log(team, project, key))

    read_body(team.admin.delete(f"/customers/{project.customer_id}"))

    assert get_media_status(team.sales, key) == 200
