from tests.inspections.bodies import create_failure, submit_inspection
from tests.stages.factories import create_stages
from tests.support.api import read_body, read_error, read_field_errors


def post_void(team, inspection, reason="Wrong project"):
    return team.admin.post(f"/inspections/{inspection['id']}/void", {"reason": reason})


def test_voiding_voids_the_defects(team, project):
    inspection = submit_inspection(team, project, create_failure(team.inspector))

    voided = read_body(post_void(team, inspection))

    assert (voided["voidReason"], voided["defects"][0]["state"]) == ("Wrong project", "voided")


def test_voiding_needs_a_reason(team, project):
    response = post_void(team, submit_inspection(team, project), reason=" ")

    assert read_field_errors(response) == {"reason": "required"}


def test_inspection_is_voided_once(team, project):
    inspection = submit_inspection(team, project)
    read_body(post_void(team, inspection))

    assert read_error(post_void(team, inspection)) == (409, "inspection_voided")


def test_voiding_the_last_defect_completes_the_project(team, project):
    create_stages(team, project, "done")

    voided = post_void(team, submit_inspection(team, project, create_failure(team.inspector)))

    assert read_body(voided)["project"]["stage"] == "completed"
