"""The current time, and dates in a company's time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return get_local_date(get_current_time(), time_zone)


def get_start_of_day(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def resolve_captured_at(captured_at: datetime | None) -> datetime:
    """Return a queued record's `captured_at`, capped at the time of receipt."""
    now = get_current_time()
    return min(captured_at, now) if captured_at else now
