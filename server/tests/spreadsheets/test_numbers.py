from decimal import Decimal

import pytest

from mortise.spreadsheets.numbers import find_decimal_mark, list_possible_values


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        (22.400000000000002, "22.4"),
        ("22.400000000000002", "22.4"),
        ("２２。４", "22.4"),
        ("￥ 26.70", "26.7"),
        ("RMB 80", "80"),
        ("80.5元", "80.5"),
        ("80元/㎡", "80"),
        ("96㎡", "96"),
        ("1,450", "1450"),
        ("1 450,50", "1450.5"),
        ("1.450,50", "1450.5"),
        ("8.05E+01", "80.5"),
        ("-¥5", "-5"),
    ],
)
def test_number_is_read(cell, expected):
    assert list_possible_values(cell, ".") == {Decimal(expected)}


@pytest.mark.parametrize(
    "cell",
    ["200-500", "80/120", "2%", "1.2万", "$80", "80 90", "面议", "80起", "1,45,0", "NaN", "."],
)
def test_text_that_is_not_one_amount_has_no_value(cell):
    assert list_possible_values(cell, ".") == set()


@pytest.mark.parametrize(
    ("cells", "delimiter", "expected"),
    [
        (["25,128", "80,5"], ";", ","),
        (["1,450", "80.5"], ";", "."),
        (["1,450"], ",", "."),
        (["1,450"], ";", None),
        (["80,5", "80.5"], ",", None),
    ],
)
def test_decimal_mark_follows_the_other_numbers(cells, delimiter, expected):
    assert find_decimal_mark(cells, delimiter) == expected
