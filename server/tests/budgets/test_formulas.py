from decimal import Decimal

import pytest

from tests.budgets.factories import create_draft, create_formula_line, link_measurement
from tests.measurements.factories import create_room
from tests.support.vectors import VECTORS


@pytest.mark.parametrize(
    ("kind", "height_m", "expected_qty"),
    [
        ("floor", None, "14.000"),
        ("ceiling", None, "14.000"),
        ("wall", None, "40.110"),
        ("perimeter", None, "15.000"),
        ("skirting", None, "14.100"),
        ("wall_to_height", "1.2", "16.920"),
        ("door_count", None, "1.000"),
        ("window_count", None, "0.000"),
    ],
)
def test_formula_gives_the_quantity(team, project, room, measurement, kind, height_m, expected_qty):
    draft = create_draft(team, project, create_formula_line(room, kind, height_m))

    assert draft["lines"][0]["qty"] == expected_qty


def test_property_area_comes_from_the_customer(team):
    project = team.create_project(customer_id=team.create_customer(area_m2=Decimal(96)).id)

    draft = create_draft(team, project, create_formula_line(None, "property_area"))

    assert draft["lines"][0]["qty"] == "96.000"


def test_formula_without_a_room_sums_every_room(team, project):
    link_measurement(team, project, create_room(), create_room(lengthM="2"))

    draft = create_draft(team, project, create_formula_line(None))

    assert draft["lines"][0]["qty"] == "21.000"


@pytest.mark.parametrize("vector", VECTORS["quantities"])
def test_wastage_and_coverage_follow_the_vectors(team, vector):
    customer = team.create_customer(area_m2=Decimal(vector["baseQuantity"]))
    factors = {key: vector[key] for key in ("wastageRate", "coveragePerUnit")}
    line = create_formula_line(None, "property_area", **factors)

    (line,) = create_draft(team, team.create_project(customer_id=customer.id), line)["lines"]

    assert (line["baseQty"], line["qty"]) == (
        f"{vector['baseQuantity']}0",
        f"{vector['expected']}0",
    )


def test_formula_line_belongs_to_its_room(team, project, room, measurement):
    (line,) = create_draft(team, project, create_formula_line(room))["lines"]

    assert (line["roomId"], line["groupName"]) == (str(room.id), "Living room")


def test_manual_line_ignores_its_formula_and_wastage(team, project, room, measurement):
    line = create_formula_line(room, qtyMode="manual", qty="3", wastageRate="0.1")

    (line,) = create_draft(team, project, line)["lines"]

    assert (line["formula"], line["qty"]) == (None, "3.000")


def test_line_saved_after_its_room_was_deleted_keeps_its_quantity(team, project, measurement):
    (line,) = create_draft(team, project, create_formula_line(create_room(), qty="9.5"))["lines"]

    assert (line["qtyMode"], line["qty"], line["isRoomDeleted"]) == ("manual", "9.500", True)
