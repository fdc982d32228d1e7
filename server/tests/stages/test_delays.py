import pytest

from tests.stages.factories import create_stages
from tests.support.api import read_body, read_error, read_field_errors, read_items


def delay_stage(member, stage, **values):
    return member.post(f"/stages/{stage.id}/delay", {"days": 2, "reason": "Late tiles"} | values)


def list_dates(member, project, prefix="planned"):
    stages = read_items(member.get("/stages", projectId=project.id))
    return [(stage[f"{prefix}Start"], stage[f"{prefix}End"]) for stage in stages]


def test_delay_extends_an_active_stage_and_shifts_the_pending_ones(team, project, manager):
    stages = create_stages(team, project, "active", "pending")

    read_body(delay_stage(manager, stages[0]))

    expected = [("2030-03-01", "2030-03-07"), ("2030-03-08", "2030-03-12")]
    assert list_dates(manager, project) == expected


def test_delay_can_leave_the_later_stages(team, project, manager):
    stages = create_stages(team, project, "active", "pending")

    read_body(delay_stage(manager, stages[0], shiftsLaterStages=False))

    assert list_dates(manager, project)[1] == ("2030-03-06", "2030-03-10")


def test_delay_postpones_a_pending_stage(team, project, manager):
    [stage] = create_stages(team, project, "pending")

    read_body(delay_stage(manager, stage))

    assert list_dates(manager, project) == [("2030-03-03", "2030-03-07")]


def test_original_plan_survives_several_delays(team, project, manager):
    stages = create_stages(team, project, "active", "pending")
    plan = list_dates(manager, project)

    read_body(delay_stage(manager, stages[0]))
    read_body(delay_stage(manager, stages[0]))

    assert list_dates(manager, project, "original") == plan


def test_delay_is_kept_with_its_reason(team, project, manager):
    [stage] = create_stages(team, project, "active")

    [delay] = read_body(delay_stage(manager, stage))["delays"]

    assert (delay["days"], delay["reason"]) == (2, "Late tiles")


def test_delay_requires_a_reason(team, project, manager):
    [stage] = create_stages(team, project, "active")

    assert read_field_errors(delay_stage(manager, stage, reason="")) == {"reason": "required"}


@pytest.mark.parametrize(("days", "status"), [(0, 422), (1, 200), (365, 200), (366, 422)])
def test_delay_is_1_to_365_days(team, project, manager, days, status):
    [stage] = create_stages(team, project, "active")

    assert delay_stage(manager, stage, days=days).status_code == status


def test_done_stage_cannot_be_delayed(team, project, manager):
    [stage] = create_stages(team, project, "done")

    assert read_error(delay_stage(manager, stage)) == (409, "stage_done")
