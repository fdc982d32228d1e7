from datetime import date

from mortise.models.project_status import StageSnapshot
from mortise.models.stages import StageState
from mortise.projects.schedule import summarize_schedule


def get_march_date(day):
    return day and date(2030, 3, day)


def create_stage(planned, *, actual=(None, None), original=(None, None), percent=0):
    """Each range is a pair of days in March 2030."""
    state = StageState.DONE if actual[1] else StageState.ACTIVE if actual[0] else StageState.PENDING
    return StageSnapshot(
        name="Tiling",
        state=state,
        percent=100 if actual[1] else percent,
        planned_start=get_march_date(planned[0]),
        planned_end=get_march_date(planned[1]),
        original_start=get_march_date(original[0]),
        original_end=get_march_date(original[1]),
        actual_start=get_march_date(actual[0]),
        actual_end=get_march_date(actual[1]),
    )


def get_forecast(stages, today):
    """Return the day of the forecast end, and the days late."""
    summary = summarize_schedule(stages, get_march_date(today))
    return summary.forecast_end.day, summary.days_late


def test_project_without_stages_has_no_schedule():
    assert summarize_schedule([], get_march_date(1)) is None


def test_percent_is_weighted_by_planned_days():
    stages = [
        create_stage((1, 2), actual=(1, 2)),
        create_stage((3, 10), actual=(3, None), percent=50),
    ]

    assert summarize_schedule(stages, get_march_date(5)).percent == 60


def test_percent_stays_below_100_while_work_is_left():
    stages = [
        create_stage((1, 29), actual=(1, 29)),
        create_stage((30, 30), actual=(30, None), percent=99),
    ]

    assert summarize_schedule(stages, get_march_date(30)).percent == 99


def test_project_on_plan_ends_on_its_planned_date():
    stages = [create_stage((1, 5), actual=(1, None)), create_stage((6, 10))]

    assert get_forecast(stages, today=5) == (10, 0)


def test_overdue_stage_pushes_the_forecast():
    stages = [create_stage((1, 5), actual=(1, None)), create_stage((6, 10))]

    assert get_forecast(stages, today=7) == (12, 2)


def test_late_start_pushes_the_forecast():
    stages = [create_stage((1, 5), actual=(3, None)), create_stage((6, 10))]

    assert get_forecast(stages, today=3) == (12, 2)


def test_early_completion_brings_the_forecast_forward():
    stages = [create_stage((1, 10), actual=(1, 4)), create_stage((11, 15)), create_stage((16, 20))]

    assert get_forecast(stages, today=4) == (14, 0)


def test_early_start_brings_the_forecast_forward():
    stages = [create_stage((5, 9), actual=(1, None)), create_stage((10, 14))]

    assert get_forecast(stages, today=2) == (10, 0)


def test_stage_after_a_gap_keeps_its_planned_start():
    stages = [create_stage((1, 10), actual=(1, 4)), create_stage((15, 20))]

    assert get_forecast(stages, today=4) == (20, 0)


def test_delayed_stage_that_started_early_ends_on_its_new_date():
    stages = [create_stage((5, 12), original=(5, 9), actual=(1, None))]

    assert get_forecast(stages, today=4) == (12, 0)


def test_pending_stage_cannot_start_in_the_past():
    assert get_forecast([create_stage((1, 5))], today=4) == (8, 3)


def test_gap_in_the_plan_absorbs_an_overrun():
    stages = [create_stage((1, 5), actual=(1, None)), create_stage((10, 14))]

    assert get_forecast(stages, today=7) == (14, 0)


def test_delay_that_covers_a_late_start_is_counted_once():
    stages = [create_stage((1, 7), original=(1, 5), actual=(3, None))]

    assert get_forecast(stages, today=4) == (7, 0)


def test_finished_project_ends_on_its_actual_date():
    assert get_forecast([create_stage((1, 5), actual=(1, 4))], today=20) == (4, 0)
