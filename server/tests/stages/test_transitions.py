from datetime import date, timedelta

import pytest

from mortise.models.inspections import DefectState
from mortise.models.projects import ProjectStage
from tests.inspections.bodies import create_fixed_defect
from tests.stages.factories import create_defect, create_stages
from tests.support.api import (
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)
from tests.support.factories import reload_record, update_record

PAST_START = date(2020, 3, 1)


@pytest.fixture
def create_past_stages(team, project):
    return lambda *states: create_stages(team, project, *states, start=PAST_START)


def post_transition(member, stage, transition, **body):
    return member.post(f"/stages/{stage.id}/{transition}", body)


def test_stage_starts_today_by_default(team, manager, create_past_stages):
    [stage] = create_past_stages("pending")

    started = read_body(post_transition(manager, stage, "start"))

    assert (started["state"], started["actualStart"]) == ("active", str(team.company.today))


def test_stage_can_start_on_an_earlier_date(manager, create_past_stages):
    [stage] = create_past_stages("pending")

    response = post_transition(manager, stage, "start", actualStart="2020-03-02")

    assert read_body(response)["actualStart"] == "2020-03-02"


def test_stage_cannot_start_in_the_future(team, manager, create_past_stages):
    [stage] = create_past_stages("pending")
    tomorrow = str(team.company.today + timedelta(days=1))

    response = post_transition(manager, stage, "start", actualStart=tomorrow)

    assert read_field_errors(response) == {"actualStart": "date_in_future"}


def test_stage_cannot_start_before_the_previous_one_ended(manager, create_past_stages):
    stages = create_past_stages("done", "pending")

    response = post_transition(manager, stages[1], "start", actualStart="2020-03-04")

    assert read_field_errors(response) == {"actualStart": "before_previous_stage"}


@pytest.mark.parametrize("previous_state", ["pending", "active"])
def test_refused_start_names_the_unfinished_stage(manager, create_past_stages, previous_state):
    stages = create_past_stages(previous_state, "pending")

    error = post_transition(manager, stages[1], "start").json

    assert (error["code"], error["details"]) == ("previous_stage_not_done", {"name": "Stage 1"})


def test_first_start_begins_construction(project, manager, create_past_stages):
    update_record(project, stage=ProjectStage.QUOTING)

    read_body(post_transition(manager, *create_past_stages("pending"), "start"))

    assert reload_record(project).stage == "construction"


def test_first_start_signs_the_customer(project, manager, create_past_stages):
    read_body(post_transition(manager, *create_past_stages("pending"), "start"))

    assert reload_record(project.customer).status == "signed"


def test_one_of_two_simultaneous_starts_succeeds(manager, create_past_stages):
    [stage] = create_past_stages("pending")

    responses = send_concurrently(*[lambda: post_transition(manager, stage, "start")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_stage_of_a_cancelled_project_cannot_start(project, manager, create_past_stages):
    update_record(project, stage=ProjectStage.CANCELLED)

    response = post_transition(manager, *create_past_stages("pending"), "start")

    assert read_error(response) == (409, "project_cancelled")


@pytest.mark.parametrize(("percent", "status"), [(-1, 422), (0, 200), (100, 200), (101, 422)])
def test_percent_is_0_to_100(manager, create_past_stages, percent, status):
    [stage] = create_past_stages("active")

    assert post_transition(manager, stage, "set-percent", percent=percent).status_code == status


def test_only_an_active_stage_takes_a_percent(manager, create_past_stages):
    response = post_transition(manager, *create_past_stages("done"), "set-percent", percent=40)

    assert read_error(response) == (409, "stage_not_active")


def test_completion_sets_the_percent_to_100(manager, create_past_stages):
    stage = read_body(post_transition(manager, *create_past_stages("active"), "complete"))

    assert (stage["state"], stage["percent"]) == ("done", 100)


def test_pending_stage_cannot_be_completed(manager, create_past_stages):
    response = post_transition(manager, *create_past_stages("pending"), "complete")

    assert read_error(response) == (409, "stage_not_active")


def test_stage_cannot_end_before_it_started(manager, create_past_stages):
    [stage] = create_past_stages("active")

    response = post_transition(manager, stage, "complete", actualEnd="2020-02-29")

    assert read_field_errors(response) == {"actualEnd": "end_before_start"}


def test_last_completion_completes_the_project(project, manager, create_past_stages):
    stages = create_past_stages("done", "active")

    read_body(post_transition(manager, stages[1], "complete"))

    assert reload_record(project).stage == "completed"


@pytest.mark.parametrize("state", [DefectState.OPEN, DefectState.FIXED])
def test_unverified_defect_keeps_construction_open(
    team, project, manager, create_past_stages, state
):
    [stage] = create_past_stages("active")
    create_defect(team, project, stage, state=state)

    read_body(post_transition(manager, stage, "complete", acceptsUnresolvedDefects=True))

    assert reload_record(project).stage == "construction"


def test_simultaneous_last_completion_and_verification_complete_the_project(
    team, project, manager, create_past_stages
):
    [stage] = create_past_stages("active")
    defect_id = create_fixed_defect(team, project)

    send_concurrently(
        lambda: post_transition(manager, stage, "complete"),
        lambda: team.inspector.post(f"/defects/{defect_id}/verify", {}),
    )

    assert reload_record(project).stage == "completed"


def test_completion_names_the_unverified_defects(team, project, manager, create_past_stages):
    [stage] = create_past_stages("active")
    create_defect(team, project, stage)

    error = post_transition(manager, stage, "complete").json

    assert (error["code"], error["details"]) == ("stage_has_defects", {"names": "Hollow tile"})


def test_stage_lists_only_its_own_defects(team, project, manager, create_past_stages):
    stages = create_past_stages("done", "active")
    create_defect(team, project, stages[0])

    listed_stages = read_items(manager.get("/stages", projectId=project.id))

    assert [len(stage["unresolvedDefects"]) for stage in listed_stages] == [1, 0]
