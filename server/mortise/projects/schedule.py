"""Progress and forecast of a project's stages. Date ranges include both ends."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from mortise.models.project_status import StageSnapshot
from mortise.models.stages import Stage, StageState

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DateRange:
    start: date
    end: date


@dataclass(frozen=True, kw_only=True)
class ScheduleSummary:
    percent: int
    stage_count: int
    current_stage_number: int
    """1-based position of the first stage that is not done, or of the last stage."""
    current_stage_name: str
    current_stage_state: StageState
    current_stage_start: date
    current_stage_end: date
    start: date
    planned_end: date
    original_end: date
    forecast_end: date
    days_late: int


def count_planned_days(stage: Stage | StageSnapshot) -> int:
    return (stage.planned_end - stage.planned_start).days + 1


def forecast_stages(stages: Sequence[Stage | StageSnapshot], today: date) -> list[DateRange]:
    """Return the actual or expected dates of each of `stages`.

    Unfinished work never ends before `today`, and keeps its planned duration.
    """
    forecasts: list[DateRange] = []
    earliest_start = today
    for index, stage in enumerate(stages):
        if stage.state == StageState.DONE:
            start = stage.actual_start or stage.planned_start
            forecasts.append(DateRange(start, stage.actual_end or stage.planned_end))
            continue
        expected_start = stage.planned_start
        # A gap in the plan, such as a wait for materials, holds the stage at its planned start.
        if index > 0 and stage.planned_start <= stages[index - 1].planned_end + ONE_DAY:
            expected_start = min(expected_start, forecasts[-1].end + ONE_DAY)
        start = stage.actual_start or max(expected_start, earliest_start)
        end = max(_calculate_expected_end(stage, start), today)
        forecasts.append(DateRange(start, end))
        earliest_start = end + ONE_DAY
    return forecasts


def summarize_schedule(
    stages: Sequence[Stage | StageSnapshot], today: date
) -> ScheduleSummary | None:
    if not stages:
        return None
    forecasts = forecast_stages(stages, today)
    done_count = sum(stage.state == StageState.DONE for stage in stages)
    current_index = min(done_count, len(stages) - 1)
    current_stage = stages[current_index]
    planned_end = max(stage.planned_end for stage in stages)
    return ScheduleSummary(
        percent=_calculate_percent(stages),
        stage_count=len(stages),
        current_stage_number=current_index + 1,
        current_stage_name=current_stage.name,
        current_stage_state=current_stage.state,
        current_stage_start=current_stage.planned_start,
        current_stage_end=current_stage.planned_end,
        start=stages[0].actual_start or stages[0].planned_start,
        planned_end=planned_end,
        original_end=max(stage.original_end or stage.planned_end for stage in stages),
        forecast_end=forecasts[-1].end,
        days_late=max((forecasts[-1].end - planned_end).days, 0),
    )


def _calculate_expected_end(stage: Stage | StageSnapshot, start: date) -> date:
    """A delay on an active stage may cover its late start, so it is not counted a second time."""
    planned_span = stage.planned_end - stage.planned_start
    if stage.state == StageState.ACTIVE and stage.original_start and stage.original_end:
        original_span = stage.original_end - stage.original_start
        if original_span < planned_span:
            return max(start + original_span, stage.planned_end)
    return start + planned_span


def _calculate_percent(stages: Sequence[Stage | StageSnapshot]) -> int:
    """Weight by planned days, and round down so that 100 means that no work is left."""
    weighted_sum = sum(stage.percent * count_planned_days(stage) for stage in stages)
    return weighted_sum // sum(map(count_planned_days, stages))
