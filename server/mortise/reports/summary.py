"""The figures of the reports screen."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from mortise.core.decimals import ZERO, round_to_hundredths
from mortise.core.extensions import db
from mortise.models.companies import User
from mortise.models.customers import CustomerSource
from mortise.reports import sources
from mortise.reports.sources import Period, Source

MARGIN_PROJECT_COUNT = 5

Figures = dict[str, Any]


def build_summary(period: Period, today: date) -> Figures:
    users = {user.id: user for user in db.session.scalars(select(User).order_by(User.display_name))}
    return {
        "funnel": _build_funnel(period, users),
        "signed": _sum_by_month(sources.select_signed_contracts(period), period),
        "received": _sum_by_month(sources.select_payments(period), period),
        "overdue": _sum_values(sources.select_overdue_instalments(today)),
        "margin": _build_margin(period),
        "managers": _build_manager_figures(period, users),
    }


def _build_funnel(period: Period, users: dict[UUID, User]) -> Figures:
    lead = sources.select_leads(period).subquery().c
    groups = (lead.source, lead.user_id, lead.step)
    total_counts: Counter[int] = Counter()
    counts_by_source: defaultdict[str, Counter[int]] = defaultdict(Counter)
    counts_by_owner: defaultdict[UUID, Counter[int]] = defaultdict(Counter)
    for source, owner_id, step, count in db.session.execute(
        select(*groups, func.count()).group_by(*groups)
    ):
        # A lead counts in each step up to its furthest.
        step_counts = dict.fromkeys(range(step + 1), count)
        for counts in (total_counts, counts_by_source[source], counts_by_owner[owner_id]):
            counts.update(step_counts)
    # The sort is stable, so ties keep these orders between requests.
    source_rows = [
        {"source": source, **_name_steps(counts_by_source[source])}
        for source in CustomerSource
        if source in counts_by_source
    ]
    consultant_rows = [
        {"user": user, **_name_steps(counts_by_owner[user.id])}
        for user in users.values()
        if user.id in counts_by_owner
    ]
    return {
        "total": _name_steps(total_counts),
        "sources": _sort_by_leads(source_rows),
        "consultants": _sort_by_leads(consultant_rows),
    }


def _name_steps(counts: Counter[int]) -> Figures:
    return {
        "leads": counts[sources.LEAD_STEP],
        "measured": counts[sources.MEASURED_STEP],
        "quoted": counts[sources.QUOTED_STEP],
        "signed": counts[sources.SIGNED_STEP],
    }


def _sort_by_leads(rows: list[Figures]) -> list[Figures]:
    return sorted(rows, key=lambda row: (row["leads"], row["signed"]), reverse=True)


def _sum_values(source: Source) -> Figures:
    amount, count = db.session.execute(
        select(func.sum(source.subquery().c.value), func.count())
    ).one()
    return {"amount": amount or ZERO, "count": count}


def _sum_by_month(source: Source, period: Period) -> Figures:
    record = source.subquery().c
    amounts = dict.fromkeys(_list_months(period), ZERO)
    total_count = 0
    for day, amount, count in db.session.execute(
        select(record.date, func.sum(record.value), func.count()).group_by(record.date)
    ):
        amounts[day.replace(day=1)] += amount
        total_count += count
    return {
        "amount": sum(amounts.values(), ZERO),
        "count": total_count,
        "months": [{"month": month, "amount": amount} for month, amount in amounts.items()],
    }


def _list_months(period: Period) -> list[date]:
    first_index, last_index = (
        day.year * 12 + day.month - 1 for day in (period.start_date, period.end_date)
    )
    return [date(index // 12, index % 12 + 1, 1) for index in range(first_index, last_index + 1)]


def _build_margin(period: Period) -> Figures:
    rows = db.session.execute(sources.select_margins(period)).all()
    amount = sum((row.value for row in rows), ZERO)
    projects: list[Figures] = [
        {
            "id": row.id,
            "name": row.title,
            "amount": row.value,
            "percent": _calculate_percent(row.value, row.contract_amount),
        }
        for row in rows
    ]
    projects.sort(key=lambda project: project["percent"] or ZERO)
    return {
        "amount": amount,
        "count": len(rows),
        "percent": _calculate_percent(amount, sum(row.contract_amount for row in rows)),
        "lowest_projects": projects[:MARGIN_PROJECT_COUNT],
    }


def _calculate_percent(part: Decimal, whole: Decimal | int) -> Decimal | None:
    return round_to_hundredths(100 * part / whole) if whole else None


def _build_manager_figures(period: Period, users: dict[UUID, User]) -> Sequence[Figures]:
    stage = sources.select_completed_stages(period).subquery().c
    inspection = sources.select_scored_inspections(period).subquery().c
    figures: defaultdict[UUID, Figures] = defaultdict(
        lambda: {"stage_count": 0, "on_time_count": 0, "inspection_count": 0, "average_score": None}
    )
    for user_id, count, on_time_count in db.session.execute(
        select(stage.user_id, func.count(), func.count().filter(stage.value == 0)).group_by(
            stage.user_id
        )
    ):
        figures[user_id].update(stage_count=count, on_time_count=on_time_count)
    for user_id, count, average in db.session.execute(
        select(inspection.user_id, func.count(), func.avg(inspection.value)).group_by(
            inspection.user_id
        )
    ):
        figures[user_id].update(inspection_count=count, average_score=round_to_hundredths(average))
    return [{"user": user, **figures[user.id]} for user in users.values() if user.id in figures]
