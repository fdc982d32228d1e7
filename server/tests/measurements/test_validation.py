import pytest

from tests.customers.factories import create_visit
from tests.measurements.factories import create_room_body, patch_measurement, post_measurement
from tests.support.api import read_body, read_field_errors
from tests.support.vectors import VECTORS

VENT = {"kind": "window", "widthM": "0.1", "heightM": "0.1"}


@pytest.mark.parametrize("vector", VECTORS["invalidRooms"])
def test_invalid_room_vectors(team, customer, vector):
    rooms = [create_room_body(**vector["room"])]
    response = post_measurement(team.designer, customer.id, rooms=rooms)
    assert list(read_field_errors(response)) == [f"rooms.0.{vector['field']}"]


def test_subtracting_the_whole_floor_is_refused(team, customer):
    adjustment = {"operation": "subtract", "lengthM": "4", "widthM": "3.5"}
    rooms = [create_room_body(floorAdjustments=[adjustment])]
    response = post_measurement(team.designer, customer.id, rooms=rooms)
    assert read_field_errors(response) == {"rooms.0.floorAdjustments": "no_floor_left"}


def test_rooms_need_distinct_ids(team, customer):
    response = post_measurement(team.designer, customer.id, rooms=[create_room_body()] * 2)
    assert read_field_errors(response) == {"rooms": "invalid"}


def test_measurement_at_every_limit_is_saved(team, customer):
    rooms = [create_room_body(openings=[VENT] * 50) for _ in range(100)]
    photos = [team.designer.create_media_key()] * 200
    saved = read_body(post_measurement(team.designer, customer.id, rooms=rooms, photos=photos))
    assert (len(saved["rooms"]), len(saved["photos"])) == (100, 200)


def test_101_rooms_are_refused(team, customer):
    rooms = [create_room_body() for _ in range(101)]
    response = post_measurement(team.designer, customer.id, rooms=rooms)
    assert read_field_errors(response) == {"rooms": "too_many_items"}


def test_51_openings_are_refused(team, customer):
    rooms = [create_room_body(openings=[VENT] * 51)]
    response = post_measurement(team.designer, customer.id, rooms=rooms)
    assert read_field_errors(response) == {"rooms.0.openings": "too_many_items"}


def test_photo_limit_includes_the_photos_of_rooms(team, customer):
    key = team.designer.create_media_key()
    rooms = [create_room_body(photos=[key])]
    response = post_measurement(team.designer, customer.id, rooms=rooms, photos=[key] * 200)
    assert read_field_errors(response) == {"photos": "too_many_items"}


def test_room_photo_of_another_company_is_refused(team, other_team, customer):
    rooms = [create_room_body(photos=[other_team.designer.create_media_key()])]
    response = post_measurement(team.designer, customer.id, rooms=rooms)
    assert read_field_errors(response) == {"photos": "media_not_found"}


def test_visit_of_another_customer_is_refused(team, customer):
    visit = create_visit(team, team.create_customer().id)
    response = post_measurement(team.designer, customer.id, appointmentId=visit.id)
    assert read_field_errors(response) == {"appointmentId": "invalid"}


def test_customer_cannot_change(team, customer):
    measurement = read_body(post_measurement(team.designer, customer.id))
    response = patch_measurement(team.designer, measurement, customerId=team.create_customer().id)
    assert read_field_errors(response) == {"customerId": "invalid"}


def test_submission_needs_a_room(team, customer):
    response = post_measurement(team.designer, customer.id, rooms=[], isSubmitted=True)
    assert read_field_errors(response) == {"rooms": "rooms_required"}
