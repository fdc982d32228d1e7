import json
from decimal import Decimal
from pathlib import Path

import pytest

from mortise.contracts.arithmetic import apply_changes_to_instalments, split_amount
from tests.contracts.job import create_line
from tests.support.api import read_body
from tests.support.vectors import VECTORS

CHANGE_VECTORS = json.loads(
    (Path(__file__).parents[3] / "test-vectors/change-orders.json").read_bytes()
)


def parse_decimals(values):
    return [Decimal(value) for value in values]


@pytest.mark.parametrize("vector", VECTORS["instalments"], ids=lambda vector: vector["amount"])
def test_last_instalment_absorbs_rounding(vector):
    parts = split_amount(Decimal(vector["amount"]), parse_decimals(vector["percentages"]))

    assert [str(part) for part in parts] == vector["expected"]


def test_tiny_amount_gives_no_negative_instalment():
    parts = split_amount(Decimal("0.02"), parse_decimals([30, 35, 30, 5]))

    assert parts == parse_decimals(["0.01", "0.01", "0", "0"])


def test_later_addition_takes_the_reduction_that_earlier_instalments_cannot():
    amounts = apply_changes_to_instalments(
        parse_decimals([60, 40, 0]), [(Decimal(-140), None), (Decimal(100), 2)]
    )

    assert amounts == parse_decimals([0, 0, 60])


@pytest.mark.parametrize("vector", CHANGE_VECTORS["changeOrders"], ids=lambda each: each["name"])
def test_change_order_matches_vector(job, vector):
    terms = CHANGE_VECTORS["contract"]
    job.sign_contract(
        unit_price=Decimal(terms["subtotal"]) / 100,
        fee_rate=terms["feeRate"],
        tax_rate=terms["taxRate"],
        discount=terms["discount"],
    )

    lines = [create_line(line["qty"], line["unitPrice"]) for line in vector["lines"]]
    change_order = read_body(job.send_change(*lines))

    assert {key: change_order[key] for key in vector["expected"]} == vector["expected"]
