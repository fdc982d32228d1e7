from uuid import uuid4

from tests.customers.factories import create_visit
from tests.measurements.factories import create_room_body, patch_measurement, post_measurement
from tests.support.api import count_queries, read_body, read_error, read_items, send_concurrently
from tests.support.factories import reload_record, update_record


def save_and_fetch_room(team, customer, **values):
    rooms = [create_room_body(**values)]
    saved = read_body(post_measurement(team.designer, customer.id, rooms=rooms))
    [room] = read_body(team.sales.get(f"/measurements/{saved['id']}"))["rooms"]
    return room


def test_saved_room_keeps_its_lengths(team, customer):
    room = save_and_fetch_room(team, customer, measuredPerimeterM="15.2")
    assert (room["lengthM"], room["measuredPerimeterM"]) == ("4.000", "15.200")


def test_saved_room_keeps_its_photos(team, customer):
    key = team.designer.create_media_key()
    room = save_and_fetch_room(team, customer, photos=[key])
    assert [photo["key"] for photo in room["photos"]] == [key]


def test_draft_leaves_the_customer_status(team, customer):
    read_body(post_measurement(team.designer, customer.id))
    assert reload_record(customer).status == "new"


def test_submission_sets_the_customer_to_measured(team, customer):
    draft = read_body(post_measurement(team.designer, customer.id))
    read_body(patch_measurement(team.designer, draft, isSubmitted=True))
    assert reload_record(customer).status == "measured"


def test_submission_leaves_a_customer_under_construction_signed(team, customer, project):
    update_record(project, stage="construction")
    update_record(customer, status="signed")
    read_body(post_measurement(team.designer, customer.id, isSubmitted=True))
    assert reload_record(customer).status == "signed"


def test_submission_marks_the_visit_as_done(team, customer):
    visit = create_visit(team, customer.id)
    read_body(
        post_measurement(team.designer, customer.id, appointmentId=visit.id, isSubmitted=True)
    )
    assert reload_record(visit).state == "done"


def test_submission_time_is_the_capture_time(team, customer):
    response = post_measurement(
        team.designer, customer.id, isSubmitted=True, capturedAt="2024-03-01T02:00:00Z"
    )
    assert read_body(response)["submittedAt"].startswith("2024-03-01T02:00:00")


def test_submitted_measurement_stays_editable(team, customer):
    submitted = read_body(post_measurement(team.designer, customer.id, isSubmitted=True))
    rooms = [create_room_body(name="Study")]
    edited = read_body(patch_measurement(team.designer, submitted, rooms=rooms))
    assert edited["rooms"][0]["name"] == "Study"


def test_edit_does_not_withdraw_a_submission(team, customer):
    submitted = read_body(post_measurement(team.designer, customer.id, isSubmitted=True))
    rooms = [create_room_body()]
    edited = read_body(patch_measurement(team.designer, submitted, rooms=rooms, isSubmitted=False))
    assert edited["submittedAt"] == submitted["submittedAt"]


def test_later_edit_does_not_set_the_status_again(team, customer):
    submitted = read_body(post_measurement(team.designer, customer.id, isSubmitted=True))
    update_record(reload_record(customer), status="quoted")
    rooms = [create_room_body()]
    read_body(patch_measurement(team.designer, submitted, rooms=rooms, isSubmitted=True))
    assert reload_record(customer).status == "quoted"


def test_stale_edit_gets_the_server_copy(team, customer):
    original = read_body(post_measurement(team.designer, customer.id))
    read_body(patch_measurement(team.admin, original, rooms=[create_room_body(name="Study")]))
    response = patch_measurement(team.designer, original, rooms=[])
    assert read_error(response) == (409, "stale_write")
    assert response.json["currentRecord"]["rooms"][0]["name"] == "Study"


def test_one_of_two_simultaneous_edits_succeeds(team, customer):
    admin, designer = team.admin, team.designer
    original = read_body(post_measurement(designer, customer.id))
    responses = send_concurrently(
        lambda: patch_measurement(admin, original, rooms=[create_room_body()]),
        lambda: patch_measurement(designer, original, rooms=[create_room_body()]),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_conversion_does_not_make_an_offline_edit_stale(team, customer):
    submitted = read_body(post_measurement(team.designer, customer.id, isSubmitted=True))
    conversion = {"id": uuid4(), "customerId": customer.id, "name": "Riverside"}
    project = read_body(team.owner.post("/projects", conversion))
    edited = read_body(patch_measurement(team.designer, submitted, rooms=[create_room_body()]))
    assert edited["projectId"] == project["id"]


def test_draft_can_be_deleted(team, customer):
    draft = read_body(post_measurement(team.designer, customer.id))
    read_body(team.designer.delete(f"/measurements/{draft['id']}"))
    assert read_items(team.designer.get("/measurements", customerId=customer.id)) == []


def test_submitted_measurement_cannot_be_deleted(team, customer):
    submitted = read_body(post_measurement(team.designer, customer.id, isSubmitted=True))
    response = team.designer.delete(f"/measurements/{submitted['id']}")
    assert read_error(response) == (409, "measurement_submitted")


def test_customer_phone_is_masked_for_a_designer_outside_the_team(team, customer):
    assert "****" in read_body(post_measurement(team.designer, customer.id))["customer"]["phone"]


def test_list_query_count_does_not_grow_with_the_page(team):
    for author in (team.admin, team.designer, team.project_designer):
        read_body(post_measurement(author, team.create_customer().id))
    assert count_queries(team.sales, "/measurements") == count_queries(
        team.sales, "/measurements", limit=1
    )
