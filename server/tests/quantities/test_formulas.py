from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from mortise.models.measurements import FormulaKind
from mortise.quantities.formulas import calculate_base_quantity, calculate_order_quantity
from mortise.quantities.rooms import calculate_room_figures
from tests.measurements.factories import create_room
from tests.support.vectors import VECTORS


def parse_decimal(text):
    return None if text is None else Decimal(text)


@pytest.mark.parametrize("vector", VECTORS["rooms"], ids=lambda vector: vector["name"])
def test_room_vectors(vector):
    figures = calculate_room_figures(create_room(**vector["room"]))
    assert {name: str(value) for name, value in vars(figures).items()} == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["roomFormulas"], ids=lambda vector: vector["name"])
def test_room_formula_vectors(vector):
    quantity = calculate_base_quantity(
        FormulaKind(vector["kind"]),
        [create_room(**vector["room"])],
        height_m=parse_decimal(vector["heightM"]),
    )
    assert str(quantity) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["quantities"])
def test_quantity_vectors(vector):
    values = [vector[name] for name in ("baseQuantity", "wastageRate", "coveragePerUnit")]
    assert str(calculate_order_quantity(*map(parse_decimal, values))) == vector["expected"]


def test_whole_home_quantity_sums_the_rounded_room_figures():
    room = create_room(lengthM="2.01", widthM="2.5")
    assert calculate_base_quantity(FormulaKind.FLOOR, [room, room]) == Decimal("10.06")


@pytest.mark.parametrize(("area", "expected"), [("89", "89.00"), (None, "14.00")])
def test_property_area_is_the_customers_area_or_else_the_floor_area(area, expected):
    quantity = calculate_base_quantity(
        FormulaKind.PROPERTY_AREA, [create_room()], property_area_m2=parse_decimal(area)
    )
    assert str(quantity) == expected


@settings(derandomize=True, deadline=None)
@given(
    base_quantity=strategies.decimals(0, 2500, places=2),
    coverage=strategies.decimals("0.001", 100, places=3),
)
def test_coverage_gives_the_fewest_whole_units_that_suffice(base_quantity, coverage):
    unit_count = calculate_order_quantity(base_quantity, None, coverage)
    assert (unit_count - 1) * coverage < base_quantity <= unit_count * coverage
