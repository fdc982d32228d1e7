from tests.inspections.bodies import create_request_body, request_inspection, submit_inspection
from tests.stages.factories import create_stages
from tests.support.api import count_queries, read_body, read_error, read_field_errors, read_items
from tests.support.notifications import list_notification_kinds

EARLIER_CAPTURE = "2026-01-01T00:00:00Z"


def get_state(team, request):
    return read_body(team.inspector.get(f"/inspection-requests/{request['id']}"))["state"]


def test_unassigned_request_notifies_every_inspector(team, project):
    inspectors = [team.inspector, team.add_member("inspector")]

    request_inspection(team, project)

    assert list(map(list_notification_kinds, inspectors)) == [["inspection_requested"]] * 2


def test_assigned_request_notifies_only_its_inspector(team, project):
    inspectors = [team.inspector, team.add_member("inspector")]

    request_inspection(team, project, inspectorId=team.inspector.id)

    assert list(map(list_notification_kinds, inspectors)) == [["inspection_requested"], []]


def test_assignee_must_be_an_inspector(team, project):
    body = create_request_body(project, inspectorId=team.sales.id)

    response = team.project_manager.post("/inspection-requests", body)

    assert read_field_errors(response) == {"inspectorId": "user_not_assignable"}


def test_inspection_fulfils_only_the_request_of_its_stage(team, project):
    stages = create_stages(team, project, "done", "active")
    requests = [request_inspection(team, project, stageId=stage.id) for stage in stages]

    submit_inspection(team, project, stageId=stages[0].id)

    assert [get_state(team, request) for request in requests] == ["done", "open"]


def test_inspection_captured_before_a_request_leaves_it_open(team, project):
    request = request_inspection(team, project)

    submit_inspection(team, project, capturedAt=EARLIER_CAPTURE)

    assert get_state(team, request) == "open"


def test_inspection_fulfils_the_request_that_it_names(team, project):
    request = request_inspection(team, project)

    submit_inspection(team, project, capturedAt=EARLIER_CAPTURE, requestId=request["id"])

    assert get_state(team, request) == "done"


def test_voiding_the_inspection_reopens_its_request(team, project):
    request = request_inspection(team, project)
    inspection = submit_inspection(team, project)

    read_body(team.admin.post(f"/inspections/{inspection['id']}/void", {"reason": "Wrong site"}))

    assert get_state(team, request) == "open"


def test_cancelled_request_leaves_the_list(team, project):
    request = request_inspection(team, project)

    read_body(team.project_manager.post(f"/inspection-requests/{request['id']}/cancel"))

    assert read_items(team.inspector.get("/inspection-requests")) == []


def test_fulfilled_request_cannot_be_cancelled(team, project):
    request = request_inspection(team, project)
    submit_inspection(team, project)

    response = team.project_manager.post(f"/inspection-requests/{request['id']}/cancel")

    assert read_error(response) == (409, "inspection_request_not_open")


def test_query_count_does_not_grow_with_the_list(team, project):
    request_inspection(team, project)
    expected_count = count_queries(team.inspector, "/inspection-requests")
    for _ in range(3):
        request_inspection(team, team.create_project(), inspectorId=team.add_member("inspector").id)

    assert count_queries(team.inspector, "/inspection-requests") == expected_count
