from uuid import uuid4

import pytest

from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import reload_record
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def customer(team):
    return team.create_customer()


def book_visit(team, customer, **values):
    body = {"id": uuid4(), "customerId": customer.id, "designerId": team.designer.id}
    return team.owner.post("/appointments", body | {"at": "2030-03-01T02:00:00Z"} | values)


def update_visit(team, visit, **changes):
    return team.owner.patch(
        f"/appointments/{visit['id']}", {"updatedAt": visit["updatedAt"]} | changes
    )


def test_booking_moves_a_new_customer_to_contacted(team, customer):
    read_body(book_visit(team, customer))

    assert reload_record(customer).status == "contacted"


def test_visit_requires_a_designer(team, customer):
    response = book_visit(team, customer, designerId=team.pm.id)

    assert read_field_errors(response) == {"designerId": "user_not_assignable"}


def test_designer_is_notified_of_a_booking(team, customer):
    read_body(book_visit(team, customer))

    assert list_notification_kinds(team.designer) == ["visit_booked"]


def test_designer_is_notified_of_a_change(team, customer):
    visit = read_body(book_visit(team, customer))

    read_body(update_visit(team, visit, at="2030-03-02T02:00:00Z"))

    assert list_notification_kinds(team.designer) == ["visit_booked", "visit_changed"]


def test_notification_names_the_visit_time_in_words(team, customer):
    read_body(book_visit(team, customer, at="2030-03-02T02:00:00Z"))

    [notification] = read_items(team.designer.get("/notifications"))

    assert notification["body"] == f"{customer.name} · 2 Mar 10:00"


def test_both_designers_are_notified_of_a_reassigned_visit(team, customer):
    visit = read_body(book_visit(team, customer))

    read_body(update_visit(team, visit, designerId=team.project_designer.id))

    assert list_notification_kinds(team.designer) == ["visit_booked", "visit_cancelled"]
    assert list_notification_kinds(team.project_designer) == ["visit_booked"]


def test_cancellation_clears_the_next_visit(team, customer):
    visit = read_body(book_visit(team, customer))

    read_body(team.owner.post(f"/appointments/{visit['id']}/cancel"))

    assert reload_record(customer).next_visit_at is None


def test_cancelled_visit_cannot_change(team, customer):
    visit = read_body(book_visit(team, customer))
    cancelled_visit = read_body(team.owner.post(f"/appointments/{visit['id']}/cancel"))

    response = update_visit(team, cancelled_visit, at="2030-03-02T02:00:00Z")

    assert read_error(response) == (409, "visit_not_booked")


def test_date_filter_uses_the_company_time_zone(team, customer):
    read_body(book_visit(team, customer, at="2030-02-28T15:59:00Z"))
    expected_visit = read_body(book_visit(team, customer, at="2030-02-28T16:00:00Z"))

    visits = read_items(team.owner.get("/appointments", date="2030-03-01"))

    assert [visit["id"] for visit in visits] == [expected_visit["id"]]
