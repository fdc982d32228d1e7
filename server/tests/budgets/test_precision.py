"""A decimal is accepted at its precision, and one more digit is an error."""

import pytest

from tests.budgets.factories import create_line, patch_budget, post_budget
from tests.measurements.factories import create_room_body, post_measurement
from tests.support.api import read_body, read_field_errors


def send_length(team, value):
    rooms = [create_room_body(lengthM=value)]
    return post_measurement(team.designer, team.create_customer().id, rooms=rooms)


def send_draft(team, **changes):
    return patch_budget(team, read_body(post_budget(team, team.create_project())), **changes)


def send_quantity(team, value):
    return send_draft(team, lines=[create_line(qty=value)])


def send_price(team, value):
    return send_draft(team, lines=[create_line(unitPrice=value)])


def send_rate(team, value):
    return send_draft(team, feeRateOverride=value)


CASES = [
    (send_length, "4.125"),
    (send_quantity, "2.155"),
    (send_price, "80.55"),
    (send_rate, "0.0341"),
]


@pytest.mark.parametrize(("send_value", "value"), CASES)
def test_value_at_its_precision_is_kept(team, send_value, value):
    assert repr(value) in repr(read_body(send_value(team, value)))


@pytest.mark.parametrize(("send_value", "value"), CASES)
def test_one_more_digit_is_refused(team, send_value, value):
    assert list(read_field_errors(send_value(team, f"{value}1")).values()) == ["too_many_decimals"]
