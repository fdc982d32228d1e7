from datetime import datetime

import pytest

from mortise.handovers.tickets import MAX_TICKET_PHOTOS
from tests.handovers.bodies import create_ticket, create_ticket_body, hand_over, post_resolution
from tests.media.files import create_image, is_stored_after, upload_file
from tests.support.api import count_queries, read_body, read_error, read_field_errors
from tests.support.notifications import list_notification_kinds


def post_ticket(team, project, member=None, **values):
    body = create_ticket_body(team, project, **values)
    return (member or team.project_manager).post("/warranty-tickets", body)


def patch_ticket(team, ticket, **values):
    body = {"updatedAt": ticket["updatedAt"]} | values
    return team.project_manager.patch(f"/warranty-tickets/{ticket['id']}", body)


def test_ticket_needs_a_handover(team, project):
    assert read_error(post_ticket(team, project)) == (409, "not_handed_over")


@pytest.mark.parametrize(
    ("category", "reported_at", "expected"),
    [
        ("general", "2029-03-05T15:59:00Z", True),
        ("general", "2029-03-05T16:00:00Z", False),
        ("waterproofing", "2032-03-05T15:59:00Z", True),
        ("waterproofing", "2032-03-05T16:00:00Z", False),
    ],
)
def test_warranty_covers_its_last_local_day(
    time_machine, team, project, category, reported_at, expected
):
    time_machine.move_to(datetime.fromisoformat("2027-03-05T02:00:00Z"))
    hand_over(team, project, team.add_member("admin"))
    time_machine.move_to(datetime.fromisoformat(reported_at))

    ticket = read_body(post_ticket(team, project, team.add_member("admin"), category=category))

    assert ticket["isUnderWarranty"] == expected


def test_ticket_notifies_its_assignee(team, project):
    create_ticket(team, project)

    assert list_notification_kinds(team.pm) == ["warranty_ticket_assigned"]


def test_reassignment_notifies_the_new_assignee(team, project):
    read_body(patch_ticket(team, create_ticket(team, project), assigneeId=team.inspector.id))

    assert list_notification_kinds(team.inspector) == ["warranty_ticket_assigned"]


def test_assignee_must_be_active(team, project):
    former_member = team.add_member("pm", active=False)

    response = patch_ticket(team, create_ticket(team, project), assigneeId=former_member.id)

    assert read_field_errors(response) == {"assigneeId": "user_not_assignable"}


def test_stale_edit_is_refused(team, project):
    ticket = create_ticket(team, project)
    read_body(patch_ticket(team, ticket, title="Leak"))

    assert read_error(patch_ticket(team, ticket, title="Crack")) == (409, "stale_write")


def test_resolution_needs_a_note(team, project):
    response = post_resolution(team.pm, create_ticket(team, project), note=" ")

    assert read_field_errors(response) == {"note": "required"}


def test_resolved_ticket_is_read_only(team, project):
    ticket = read_body(post_resolution(team.pm, create_ticket(team, project)))

    assert read_error(patch_ticket(team, ticket, title="Leak")) == (409, "ticket_not_open")


def test_reopened_ticket_keeps_its_previous_resolution(team, project):
    ticket = read_body(post_resolution(team.pm, create_ticket(team, project), note="Resealed"))

    response = team.owner.post(f"/warranty-tickets/{ticket['id']}/reopen", {"reason": "Wet again"})

    reopened = read_body(response)
    assert (reopened["state"], reopened["resolutionNote"]) == ("open", "Resealed")


@pytest.mark.parametrize(
    ("photo_count", "status"), [(MAX_TICKET_PHOTOS, 201), (MAX_TICKET_PHOTOS + 1, 422)]
)
def test_photo_count_limit(team, project, photo_count, status):
    hand_over(team, project)
    photos = [team.project_manager.create_media_key() for _ in range(photo_count)]

    assert post_ticket(team, project, photos=photos).status_code == status


def test_query_count_does_not_grow_with_the_list(team, project):
    create_ticket(team, project)
    expected_count = count_queries(team.owner, "/warranty-tickets", projectId=project.id)
    for _ in range(3):
        read_body(post_ticket(team, project, assigneeId=team.add_member("pm").id))

    assert count_queries(team.owner, "/warranty-tickets", projectId=project.id) == expected_count


def test_only_a_removed_photo_expires(team, project):
    manager = team.project_manager
    keys = [
        read_body(upload_file(manager, create_image(color=color)))["key"]
        for color in ("red", "blue")
    ]
    ticket = create_ticket(team, project, photos=keys)

    read_body(patch_ticket(team, ticket, photos=keys[:1]))

    assert [is_stored_after(manager, key, days=31) for key in keys] == [True, False]
