"""Decimal rounding shared by every formula."""

from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal("0.00")
HUNDREDTH = Decimal("0.01")


def round_to_hundredths(value: Decimal) -> Decimal:
    """Round half away from zero. Adding ZERO turns -0.00 into 0.00."""
    return value.quantize(HUNDREDTH, ROUND_HALF_UP) + ZERO
