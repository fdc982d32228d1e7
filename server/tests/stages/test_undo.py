from datetime import date

from tests.handovers.bodies import hand_over
from tests.stages.factories import create_stages
from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import reload_record, update_record


def undo_transition(team, stage, state, reason="Wrong project"):
    return team.admin.post(f"/stages/{stage.id}/undo", {"state": state, "reason": reason})


def create_completed_stage(team, project):
    [stage] = create_stages(team, project, "active", start=date(2020, 3, 1))
    update_record(stage, percent=65)
    read_body(team.project_manager.post(f"/stages/{stage.id}/complete"))
    return stage


def test_undone_start_makes_the_stage_pending(team, project):
    stages = create_stages(team, project, "done", "active")

    stage = read_body(undo_transition(team, stages[1], "active"))

    assert (stage["state"], stage["actualStart"]) == ("pending", None)


def test_undone_first_start_ends_construction(team, project):
    read_body(undo_transition(team, *create_stages(team, project, "active"), "active"))

    assert reload_record(project).stage == "design"


def test_undone_completion_restores_the_percent(team, project):
    stage = read_body(undo_transition(team, create_completed_stage(team, project), "done"))

    assert (stage["state"], stage["percent"], stage["actualEnd"]) == ("active", 65, None)


def test_undone_last_completion_reopens_the_project(team, project):
    read_body(undo_transition(team, create_completed_stage(team, project), "done"))

    assert (reload_record(project).stage, project.completed_on) == ("construction", None)


def test_only_the_latest_transition_can_be_undone(team, project):
    stages = create_stages(team, project, "done", "active")

    assert read_error(undo_transition(team, stages[0], "done")) == (409, "not_latest_transition")


def test_repeated_request_does_not_undo_a_second_transition(team, project):
    [stage] = create_stages(team, project, "done")
    read_body(undo_transition(team, stage, "done"))

    assert read_error(undo_transition(team, stage, "done")) == (409, "not_latest_transition")


def test_stage_of_a_handed_over_project_is_final(team, project):
    [stage] = create_stages(team, project, "done")
    hand_over(team, project)

    assert read_error(undo_transition(team, stage, "done")) == (409, "project_handed_over")


def test_undo_requires_a_reason(team, project):
    response = undo_transition(team, *create_stages(team, project, "active"), "active", reason="")

    assert read_field_errors(response) == {"reason": "required"}


def test_reason_is_in_the_history(team, project):
    stages = create_stages(team, project, "done", "active")

    read_body(undo_transition(team, stages[1], "active"))

    [entry] = read_items(team.admin.get("/activity", projectId=project.id))
    assert (entry["verb"], entry["note"]) == ("undone", "Wrong project")
