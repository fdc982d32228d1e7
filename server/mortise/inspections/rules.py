"""The inspection formulas. The app has the same ones, and both run the shared vectors."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal

from mortise.core.clock import get_local_date
from mortise.core.decimals import round_to_hundredths
from mortise.models.inspections import InspectionResult, ItemResult

DEFECT_DUE_DAYS = 3


def calculate_score(results: Sequence[InspectionResult]) -> Decimal | None:
    """Return the passed percentage of the applicable weight, or None if no item is applicable."""
    applicable_weight = sum(item.weight for item in results if item.result != ItemResult.NA)
    if applicable_weight == 0:
        return None
    passed_weight = sum(item.weight for item in results if item.result == ItemResult.PASS)
    return round_to_hundredths(Decimal(100 * passed_weight) / applicable_weight)


def has_critical_failure(results: Sequence[InspectionResult]) -> bool:
    return any(item.is_critical and item.result == ItemResult.FAIL for item in results)


def calculate_due_date(inspected_at: datetime, time_zone: str) -> date:
    return get_local_date(inspected_at, time_zone) + timedelta(days=DEFECT_DUE_DAYS)
