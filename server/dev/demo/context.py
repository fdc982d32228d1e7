from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from enum import IntEnum, auto

import time_machine

from mortise.accounts.authentication import set_current_user
from mortise.core.clock import get_current_time, get_local_date, get_start_of_day
from mortise.core.extensions import db
from mortise.models.companies import Company, Role, User
from mortise.models.customers import Customer
from mortise.models.projects import Project


class Milestone(IntEnum):
    """How far a job has come. Each includes the ones before it."""

    MEASURED = auto()
    DESIGN_DRAFT = auto()
    DESIGN_SUBMITTED = auto()
    BUDGET_DRAFT = auto()
    BUDGET_SUBMITTED = auto()
    BUDGET_APPROVED = auto()
    CONSTRUCTION = auto()
    COMPLETED = auto()


# Days from a job's lead to each step.
MEASUREMENT_DAY = 3
CONVERSION_DAY = 5
DESIGN_DAY = 7
BUDGET_DAY = 10
CONTRACT_DAY = 14
CONSTRUCTION_DAY = 16


@dataclass
class Job:
    customer: Customer
    milestone: Milestone
    lead_days_ago: int
    is_cancelled: bool = False
    project: Project = field(init=False)
    """Set by the projects step for every job past `Milestone.MEASURED`."""


@dataclass
class Demo:
    company: Company
    staff: dict[Role, User]
    jobs: list[Job] = field(default_factory=list)
    now: datetime = field(default_factory=get_current_time)

    def get_date(self, days_ago: int) -> date:
        return get_local_date(self.now, self.company.time_zone) - timedelta(days=days_ago)

    def get_time(self, days_ago: int, hour: float) -> datetime:
        start_of_day = get_start_of_day(self.get_date(days_ago), self.company.time_zone)
        return start_of_day + timedelta(hours=hour)

    @contextmanager
    def act_as(self, user: User, days_ago: int, hour: float = 10) -> Iterator[User]:
        """Make `user` current, with the clock at `hour` of a past day and never in the future."""
        set_current_user(user)
        with time_machine.travel(min(self.get_time(days_ago, hour), self.now).timestamp()):
            yield user
            db.session.flush()
