from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from mortise.models.projects import ProjectStage
from tests.inspections.bodies import create_fixed_defect, open_defect, post_fix
from tests.stages.factories import create_stages
from tests.support.api import (
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)
from tests.support.factories import reload_record, update_record
from tests.support.notifications import list_notification_kinds


def post_verification(team, defect_id):
    return team.inspector.post(f"/defects/{defect_id}/verify")


def post_reopening(team, defect_id, comment="Still hollow", **values):
    return team.inspector.post(f"/defects/{defect_id}/reopen", {"comment": comment} | values)


def open_past_defect(team, project, days_ago):
    captured_at = datetime.now(UTC) - timedelta(days=days_ago)
    return open_defect(team, project, capturedAt=captured_at.isoformat())


def test_fix_needs_a_photo(team, project):
    response = team.project_manager.post(f"/defects/{open_defect(team, project)}/fix", {})

    assert read_field_errors(response) == {"fixPhoto": "required"}


def test_fix_notifies_the_inspector(team, project):
    create_fixed_defect(team, project)

    assert list_notification_kinds(team.inspector) == ["defect_fixed"]


def test_fix_notifies_other_inspectors_when_the_finder_is_deactivated(team, project):
    defect_id = open_defect(team, project)
    successor = team.add_member("inspector")
    update_record(team.inspector.user, active=False)

    read_body(post_fix(team.project_manager, defect_id))

    assert list_notification_kinds(successor) == ["defect_fixed"]


def test_fixed_defect_cannot_be_fixed_again(team, project):
    response = post_fix(team.project_manager, create_fixed_defect(team, project))

    assert read_error(response) == (409, "defect_not_open")


@pytest.mark.parametrize("post_decision", [post_verification, post_reopening])
def test_open_defect_takes_no_decision(team, project, post_decision):
    assert read_error(post_decision(team, open_defect(team, project))) == (409, "defect_not_fixed")


def test_reopening_needs_a_comment(team, project):
    response = post_reopening(team, create_fixed_defect(team, project), comment=" ")

    assert read_field_errors(response) == {"comment": "required"}


def test_reopening_notifies_the_manager(team, project):
    read_body(post_reopening(team, create_fixed_defect(team, project)))

    assert list_notification_kinds(team.project_manager) == ["defect_opened", "defect_reopened"]


def test_history_keeps_every_fix_and_reopening_with_its_photo(team, project):
    defect_id = open_defect(team, project)
    manager = team.project_manager
    keys = [member.create_media_key() for member in (manager, team.inspector, manager)]
    read_body(post_fix(manager, defect_id, fixPhoto=keys[0]))
    read_body(post_reopening(team, defect_id, photo=keys[1]))
    read_body(post_fix(manager, defect_id, fixPhoto=keys[2]))

    events = read_body(post_verification(team, defect_id))["events"]

    assert [(event["kind"], event["photo"] and event["photo"]["key"]) for event in events] == [
        ("found", None),
        ("fixed", keys[0]),
        ("reopened", keys[1]),
        ("fixed", keys[2]),
        ("verified", None),
    ]


def test_project_completes_when_its_last_defect_is_verified(team, project):
    create_stages(team, project, "done")
    defect_ids = [create_fixed_defect(team, project) for _ in range(2)]

    responses = [read_body(post_verification(team, defect_id)) for defect_id in defect_ids]

    assert [defect["project"]["stage"] for defect in responses] == ["construction", "completed"]


def test_later_defect_does_not_reopen_the_project(team, project):
    update_record(project, stage=ProjectStage.COMPLETED)

    open_defect(team, project)

    assert reload_record(project).stage == ProjectStage.COMPLETED


def test_last_two_defects_verified_together_complete_the_project(team, project):
    create_stages(team, project, "done")
    defect_ids = [create_fixed_defect(team, project) for _ in range(2)]

    send_concurrently(*(partial(post_verification, team, defect_id) for defect_id in defect_ids))

    assert reload_record(project).stage == ProjectStage.COMPLETED


def test_one_of_two_simultaneous_decisions_succeeds(team, project):
    defect_id = create_fixed_defect(team, project)

    responses = send_concurrently(
        partial(post_verification, team, defect_id), partial(post_reopening, team, defect_id)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_defect_of_a_cancelled_project_is_read_only(team, project):
    defect_id = open_defect(team, project)
    update_record(project, stage=ProjectStage.CANCELLED)

    assert read_error(post_fix(team.project_manager, defect_id)) == (409, "project_cancelled")


def test_company_list_omits_cancelled_projects(team, project):
    open_defect(team, project)
    update_record(project, stage=ProjectStage.CANCELLED)

    assert read_items(team.inspector.get("/defects")) == []


def test_unresolved_list_starts_with_the_earliest_due_date(team, project):
    expected_ids = [open_past_defect(team, project, days_ago) for days_ago in (9, 5, 1)]
    read_body(post_verification(team, create_fixed_defect(team, project)))

    defects = read_items(team.inspector.get("/defects", isUnresolved=True))

    assert [defect["id"] for defect in defects] == expected_ids


def test_defect_is_overdue_from_the_day_after_its_due_date_even_if_fixed(team, project):
    open_past_defect(team, project, days_ago=3)
    read_body(post_fix(team.project_manager, open_past_defect(team, project, days_ago=4)))

    counts = read_body(team.inspector.get("/defects/counts"))

    assert counts == {"open": 1, "fixed": 1, "overdue": 1}


def test_counts_omit_other_companies(team, other_team, project):
    open_defect(team, project)

    assert read_body(other_team.admin.get("/defects/counts"))["open"] == 0


def test_allowed_actions_follow_the_role(team, project):
    path = f"/defects/{open_defect(team, project)}"
    members = (team.project_manager, team.inspector, team.pm)

    actions = [read_body(member.get(path))["allowedActions"] for member in members]

    assert actions == [["fix"], ["reopen", "verify"], []]
