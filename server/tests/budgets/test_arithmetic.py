from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mortise.budgets.arithmetic import calculate_line_amount, calculate_totals
from tests.support.vectors import VECTORS

AMOUNTS = st.lists(st.decimals(0, 10**7, places=2), max_size=20)
RATES = st.decimals(0, 1, places=4)


@pytest.mark.parametrize("vector", VECTORS["budgets"], ids=lambda vector: vector["name"])
def test_budget_vector(vector):
    amounts = [
        calculate_line_amount(Decimal(line["qty"]), Decimal(line["unitPrice"]))
        for line in vector["lines"]
    ]

    totals = calculate_totals(amounts, Decimal(vector["feeRate"]), Decimal(vector["taxRate"]))

    figures = {name: str(value) for name, value in vars(totals).items()}
    assert {"amounts": list(map(str, amounts))} | figures == vector["expected"]


@settings(derandomize=True, deadline=None)
@given(AMOUNTS, RATES, RATES)
def test_negated_amounts_give_the_negated_total(amounts, fee_rate, tax_rate):
    negated_totals = calculate_totals([-amount for amount in amounts], fee_rate, tax_rate)

    assert negated_totals.total == -calculate_totals(amounts, fee_rate, tax_rate).total
