"""The company's instalment schedule."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.core.records import add_record, apply_changes, lock_record
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Company
from mortise.models.instalments import InstalmentSchedule, InstalmentTrigger, ScheduleItem

_DEFAULT_TERMS = [
    (30, InstalmentTrigger.DATE),
    (35, InstalmentTrigger.STAGE_COMPLETION),
    (30, InstalmentTrigger.STAGE_START),
    (5, InstalmentTrigger.STAGE_COMPLETION),
]
# The names of each instalment and of its stage in the starter stage template.
_DEFAULT_NAMES = {
    Language.ENGLISH: [
        ("Start payment", ""),
        ("Concealed work", "Waterproofing"),
        ("Finishing work", "Painting"),
        ("Final payment", "Cleaning"),
    ],
    Language.CHINESE: [("首期款", ""), ("二期款", "防水"), ("三期款", "油漆"), ("尾款", "保洁")],
}


def get_or_create_schedule() -> InstalmentSchedule:
    """Return the company's schedule, which starts as 30/35/30/5 in the company's language."""
    return db.session.scalar(select(InstalmentSchedule)) or _create_default_schedule()


def update_schedule(schedule: InstalmentSchedule, items: Sequence[ScheduleItem]) -> None:
    percentage_sum = sum(item.percentage for item in items)
    if percentage_sum != 100:
        message = f"The percentages of items sum to {percentage_sum}, not 100."
        raise InvalidFieldError("items", "percentages_not_100", message)
    for index, item in enumerate(items):
        if item.trigger != InstalmentTrigger.DATE and not item.stage_name:
            message = f"items.{index}.stageName is required for trigger={item.trigger}."
            raise InvalidFieldError(f"items.{index}.stageName", "required", message)
    if apply_changes(schedule, {"items": items}):
        record_activity(ActivityVerb.UPDATED, schedule, None)


def _create_default_schedule() -> InstalmentSchedule:
    # The lock makes a concurrent first use wait and then find this request's row.
    company = lock_record(Company, get_current_user().company_id)
    items = [
        ScheduleItem(
            name=name, percentage=Decimal(percentage), trigger=trigger, stage_name=stage_name
        )
        for (percentage, trigger), (name, stage_name) in zip(
            _DEFAULT_TERMS, _DEFAULT_NAMES[company.language], strict=True
        )
    ]
    return db.session.scalar(select(InstalmentSchedule)) or add_record(
        InstalmentSchedule(items=items)
    )
