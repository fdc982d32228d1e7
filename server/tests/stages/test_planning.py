from uuid import uuid4

import pytest

from mortise.models.projects import ProjectStage
from mortise.stages.planning import MAX_STAGE_COUNT
from tests.stages.factories import PlanTemplateFactory, SiteLogFactory, create_stages
from tests.support.api import (
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)
from tests.support.factories import reload_record, update_record


def list_plan(member, project):
    """Return the name and the planned days of the month of each stage."""
    return [
        (stage["name"], int(stage["plannedStart"][-2:]), int(stage["plannedEnd"][-2:]))
        for stage in read_items(member.get("/stages", projectId=project.id))
    ]


def plan_stages(member, project, template):
    body = {"projectId": project.id, "templateId": template.id, "startDate": "2030-03-01"}
    return member.post("/stages/plan", body)


def append_stage(member, project, start="2031-01-01", end="2031-01-02"):
    body = {"id": uuid4(), "projectId": project.id, "name": "Cleaning"}
    return member.post("/stages", body | {"plannedStart": start, "plannedEnd": end})


def patch_stage(member, stage, **changes):
    return member.patch(
        f"/stages/{stage.id}", {"updatedAt": stage.updated_at.isoformat()} | changes
    )


def reorder_stages(member, project, *stages):
    body = {"projectId": project.id, "stageIds": [stage.id for stage in stages]}
    return member.post("/stages/reorder", body)


def test_template_gives_consecutive_stages(team, project, manager):
    read_body(plan_stages(manager, project, team.create(PlanTemplateFactory)))

    assert list_plan(manager, project) == [("Demolition", 1, 3), ("Tiling", 4, 13)]


def test_one_of_two_simultaneous_plans_succeeds(team, project, manager):
    template = team.create(PlanTemplateFactory)

    responses = send_concurrently(*[lambda: plan_stages(manager, project, template)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_new_stage_goes_last(team, project, manager):
    create_stages(team, project, "active", "pending")

    assert read_body(append_stage(manager, project))["order"] == 2


def test_stage_count_is_limited(team, project, manager):
    create_stages(team, project, *["pending"] * (MAX_STAGE_COUNT - 1))
    read_body(append_stage(manager, project))

    response = append_stage(manager, project, "2031-02-01", "2031-02-02")

    assert read_error(response) == (409, "too_many_stages")


def test_stage_can_last_365_days(project, manager):
    assert append_stage(manager, project, "2031-01-01", "2031-12-31").status_code == 201


@pytest.mark.parametrize(
    ("end", "code"), [("2030-12-31", "end_before_start"), ("2032-01-01", "stage_too_long")]
)
def test_invalid_end_is_rejected(project, manager, end, code):
    assert read_field_errors(append_stage(manager, project, end=end)) == {"plannedEnd": code}


def test_completed_project_takes_no_new_stage(project, manager):
    update_record(project, stage=ProjectStage.COMPLETED)

    assert read_error(append_stage(manager, project)) == (409, "project_completed")


def test_longer_stage_pushes_the_later_ones(team, project, manager):
    stages = create_stages(team, project, "pending", "pending")

    read_body(patch_stage(manager, stages[0], plannedEnd="2030-03-07"))

    assert list_plan(manager, project) == [("Stage 1", 1, 7), ("Stage 2", 8, 12)]


def test_stage_cannot_be_planned_before_the_previous_one_ends(team, project, manager):
    stages = create_stages(team, project, "active", "pending")

    response = patch_stage(manager, stages[1], plannedStart="2030-03-05")

    assert read_field_errors(response) == {"plannedStart": "before_previous_stage"}


def test_started_stage_cannot_be_edited(team, project, manager):
    [stage] = create_stages(team, project, "active")

    assert read_error(patch_stage(manager, stage, name="Other")) == (409, "stage_not_pending")


def test_planned_dates_follow_the_new_order(team, project, manager):
    _, second, third = create_stages(team, project, "active", "pending", "pending")
    read_body(patch_stage(manager, third, plannedEnd="2030-03-12"))

    read_body(reorder_stages(manager, project, third, second))

    assert list_plan(manager, project) == [("Stage 1", 1, 5), ("Stage 3", 6, 7), ("Stage 2", 8, 12)]


def test_started_stage_cannot_be_reordered(team, project, manager):
    first, second = create_stages(team, project, "active", "pending")

    response = reorder_stages(manager, project, second, first)

    assert read_error(response) == (409, "pending_stages_changed")


def test_deletion_renumbers_the_later_stages(team, project, manager):
    first, second = create_stages(team, project, "pending", "pending")

    read_body(manager.delete(f"/stages/{first.id}"))

    assert reload_record(second).order == 0


def test_deleting_the_last_pending_stage_completes_the_project(team, project, manager):
    stages = create_stages(team, project, "done", "pending")

    read_body(manager.delete(f"/stages/{stages[1].id}"))

    assert reload_record(project).stage == "completed"


def test_started_stage_cannot_be_deleted(team, project, manager):
    [stage] = create_stages(team, project, "active")

    assert read_error(manager.delete(f"/stages/{stage.id}")) == (409, "stage_not_pending")


def test_stage_with_a_site_log_cannot_be_deleted(team, project, manager):
    [stage] = create_stages(team, project, "pending")
    team.create(SiteLogFactory, stage_id=stage.id, author_id=manager.id)

    assert read_error(manager.delete(f"/stages/{stage.id}")) == (409, "stage_has_site_logs")
