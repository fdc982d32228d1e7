"""Deleting, archiving and restoring a customer."""

import pytest

from tests.customers.factories import create_visit, post_follow_up
from tests.measurements.factories import patch_measurement, post_measurement
from tests.support.api import read_body, read_items, send_concurrently
from tests.support.notifications import list_notification_kinds

RACE_COUNT = 10


def delete_customer(team, customer_id):
    return team.admin.delete(f"/customers/{customer_id}")


def test_customer_without_projects_is_deleted(team):
    path = f"/customers/{team.create_customer().id}"

    read_body(team.admin.delete(path))

    assert team.admin.get(path).status_code == 404


def test_customer_with_a_project_is_archived(team):
    customer_id = team.create_project().customer_id

    read_body(delete_customer(team, customer_id))

    assert read_items(team.admin.get("/customers")) == []
    assert read_items(team.admin.get("/customers", isArchived=True))[0]["id"] == str(customer_id)


def test_restored_customer_is_listed_again(team):
    customer_id = team.create_project().customer_id
    read_body(delete_customer(team, customer_id))

    read_body(team.admin.post(f"/customers/{customer_id}/restore"))

    assert len(read_items(team.admin.get("/customers"))) == 1


@pytest.mark.parametrize("path", ["/appointments", "/measurements"])
def test_deletion_removes_dependent_records(team, path):
    customer = team.create_customer()
    visit = create_visit(team, customer.id)
    read_body(post_measurement(team.designer, customer.id, appointmentId=visit.id))
    read_body(post_follow_up(team.owner, customer))

    read_body(delete_customer(team, customer.id))

    assert read_items(team.admin.get(path)) == []


def test_deletion_notifies_the_designer_of_a_booked_visit(team):
    customer = team.create_customer()
    create_visit(team, customer.id)

    read_body(delete_customer(team, customer.id))

    assert list_notification_kinds(team.designer) == ["visit_cancelled"]


def test_archiving_cancels_a_booked_visit(team):
    customer_id = team.create_project().customer_id
    visit = create_visit(team, customer_id)

    read_body(delete_customer(team, customer_id))

    assert read_body(team.designer.get(f"/appointments/{visit.id}"))["state"] == "cancelled"


def test_repeated_archiving_is_in_the_history_once(team):
    customer_id = team.create_project().customer_id

    read_body(delete_customer(team, customer_id))
    read_body(delete_customer(team, customer_id))

    entries = read_items(team.admin.get("/activity", customerId=customer_id))
    assert [entry["verb"] for entry in entries] == ["archived"]


def test_archived_customer_accepts_a_queued_measurement(team):
    customer_id = team.create_project().customer_id
    read_body(delete_customer(team, customer_id))

    assert post_measurement(team.designer, customer_id, isSubmitted=True).status_code == 201


@pytest.mark.parametrize("has_draft", [False, True])
def test_deletion_during_a_measurement_submission_does_not_deadlock(team, has_draft):
    designer, admin = team.designer, team.admin

    def race_requests():
        customer_id = team.create_customer().id
        draft = has_draft and read_body(post_measurement(designer, customer_id))
        return send_concurrently(
            lambda: admin.delete(f"/customers/{customer_id}"),
            lambda: (
                patch_measurement(designer, draft, isSubmitted=True)
                if draft
                else post_measurement(designer, customer_id, isSubmitted=True)
            ),
        )

    statuses = {response.status_code for _ in range(RACE_COUNT) for response in race_requests()}

    assert statuses <= {200, 201, 204, 404}
