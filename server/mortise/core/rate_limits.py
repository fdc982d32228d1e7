"""Rate limits, counted in PostgreSQL so that every server process shares them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.clock import get_current_time
from mortise.core.database import Base
from mortise.core.errors import RateLimitError
from mortise.core.extensions import db


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` attempts in a window that starts with the first attempt."""

    name: str
    max_count: int
    window: timedelta

    def count_attempt(self, subject: object) -> None:
        """Count an attempt by `subject` in the current transaction, or raise 429."""
        now = get_current_time()
        expires_at = now + self.window
        is_expired = RateLimitCounter.expires_at <= now
        attempt_count, window_end = db.session.execute(
            insert(RateLimitCounter)
            .values(name=self.name, subject=str(subject), attempt_count=1, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=["name", "subject"],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        ).one()
        if attempt_count > self.max_count:
            raise RateLimitError(
                f"{self.name} exceeds the limit of {self.max_count} per {self.window}.",
                math.ceil((window_end - now).total_seconds()),
            )
