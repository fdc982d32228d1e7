from functools import partial

import pytest

from tests.budgets.factories import (
    create_approved_budget,
    create_draft,
    create_line,
    create_submitted_budget,
    patch_budget,
    post_budget,
)
from tests.support.api import (
    count_queries,
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)
from tests.support.factories import reload_record, update_record


def test_submission_needs_a_line(team, project):
    draft = read_body(post_budget(team, project))

    response = team.project_designer.post(f"/budgets/{draft['id']}/submit")

    assert read_error(response) == (409, "budget_empty")


@pytest.mark.parametrize("create_budget", [create_submitted_budget, create_approved_budget])
def test_budget_past_draft_is_read_only(team, project, create_budget):
    budget = create_budget(team, project)

    assert read_error(patch_budget(team, budget, lines=[])) == (409, "version_not_draft")


def test_approved_budget_cannot_be_deleted(team, project):
    budget = create_approved_budget(team, project)

    assert read_error(team.admin.delete(f"/budgets/{budget['id']}")) == (409, "version_not_draft")


def test_draft_can_be_deleted(team, project):
    draft = create_draft(team, project)

    read_body(team.project_designer.delete(f"/budgets/{draft['id']}"))

    assert read_items(team.admin.get("/budgets", projectId=project.id)) == []


def test_approval_sets_the_customer_to_quoted(team, project):
    create_approved_budget(team, project)

    assert reload_record(project.customer).status == "quoted"


def test_approval_during_construction_leaves_the_customer_signed(team):
    project = team.create_project(stage="construction")
    update_record(project.customer, status="signed")

    create_approved_budget(team, project)

    assert reload_record(project.customer).status == "signed"


def test_rejection_needs_a_comment(team, project):
    budget = create_submitted_budget(team, project)

    response = team.reviewer.post(f"/budgets/{budget['id']}/reject", {"comment": " "})

    assert read_field_errors(response) == {"comment": "required"}


def test_new_version_copies_the_source_into_the_next_draft(team, project):
    source = create_approved_budget(team, project, feeRateOverride="0.05", discount="68")

    draft = read_body(post_budget(team, project, sourceId=source["id"]))

    copied_keys = ("lines", "feeRateOverride", "discount", "total")
    assert (draft["version"], draft["state"]) == (2, "draft")
    assert [draft[key] for key in copied_keys] == [source[key] for key in copied_keys]


def test_source_from_another_project_is_not_found(team, project):
    source = create_approved_budget(team, team.create_project())

    assert post_budget(team, project, sourceId=source["id"]).status_code == 404


def test_project_has_one_draft(team, project):
    create_draft(team, project)

    assert read_error(post_budget(team, project)) == (409, "draft_exists")


def test_one_of_two_simultaneous_new_versions_succeeds(team, project):
    source = create_approved_budget(team, project)
    create_version = partial(post_budget, team, project, sourceId=source["id"])

    responses = send_concurrently(create_version, create_version)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_one_of_two_simultaneous_decisions_succeeds(team, project):
    path = f"/budgets/{create_submitted_budget(team, project)['id']}"
    other_reviewer = team.add_member("reviewer")

    responses = send_concurrently(
        partial(team.reviewer.post, f"{path}/approve", {}),
        partial(other_reviewer.post, f"{path}/reject", {"comment": "Too high"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_one_of_two_simultaneous_saves_succeeds(team, project):
    draft = create_draft(team, project)

    responses = send_concurrently(
        *(partial(patch_budget, team, draft, lines=[create_line(qty=qty)]) for qty in "12")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_query_count_does_not_grow_with_the_versions(team, project):
    create_approved_budget(team, project)
    query_count = count_queries(team.admin, "/budgets", projectId=project.id)

    create_approved_budget(team, project)
    create_approved_budget(team, project)

    assert count_queries(team.admin, "/budgets", projectId=project.id) == query_count
