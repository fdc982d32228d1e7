"""Amounts, numbers and dates as documents print them."""

from datetime import date
from decimal import Decimal

import cn2an

from mortise.core.labels import Label


def format_number(value: Decimal) -> str:
    """Return `value` with thousands separators and 2 decimals, or 3 if the third is not zero."""
    return f"{value:,.3f}".removesuffix("0")


def format_money(amount: Decimal) -> str:
    return f"{'-' if amount < 0 else ''}¥{abs(amount):,.2f}"


def format_percentage(rate: Decimal) -> str:
    """Return `3.41%` for 0.0341 and `8%` for 0.0800."""
    return f"{(rate * 100).normalize():f}%"


def format_uppercase_amount(amount: Decimal) -> str:
    """Return `amount` in financial numerals, such as 壹拾玖元玖角玖分."""
    uppercase_amount: str = cn2an.an2cn(amount, "rmb")
    return uppercase_amount


def format_date(day: date) -> Label:
    return Label(f"{day.day} {day:%b %Y}", f"{day.year}年{day.month}月{day.day}日")
