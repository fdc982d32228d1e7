"""The shared review state machine, exercised through designs."""

import pytest
from sqlalchemy import select

from mortise.models.notifications import Notification
from tests.designs.factories import create_design
from tests.support.api import read_body, read_error, read_field_errors, send_concurrently
from tests.support.factories import session, update_record


@pytest.fixture
def submission(team, project):
    return create_design(team, project, state="submitted")


def post_transition(member, design, transition, **body):
    return member.post(f"/designs/{design.id}/{transition}", body)


def list_notified_ids(design, kind):
    statement = select(Notification.user_id).filter_by(ref_id=design.id, kind=kind)
    return sorted(session.scalars(statement))


def test_submission_notifies_every_active_reviewer(team, project):
    reviewer_ids = sorted([team.reviewer.id, team.add_member("reviewer").id])
    team.add_member("reviewer", active=False)
    draft = create_design(team, project)
    read_body(post_transition(team.project_designer, draft, "submit"))
    assert list_notified_ids(draft, "review_submitted") == reviewer_ids


def test_submitter_becomes_the_author(team, project):
    submitted = read_body(post_transition(team.admin, create_design(team, project), "submit"))
    assert submitted["author"]["id"] == str(team.admin.id)


def test_approval_records_the_reviewer(team, submission):
    approved = read_body(post_transition(team.reviewer, submission, "approve"))
    assert (approved["state"], approved["reviewerId"]) == ("approved", str(team.reviewer.id))


@pytest.mark.parametrize("body", [{}, {"comment": "  "}])
def test_rejection_needs_a_comment(team, submission, body):
    response = post_transition(team.reviewer, submission, "reject", **body)
    assert list(read_field_errors(response)) == ["comment"]


def test_rejection_keeps_the_comment(team, submission):
    rejected = read_body(post_transition(team.reviewer, submission, "reject", comment="Too dark"))
    assert (rejected["state"], rejected["reviewComment"]) == ("rejected", "Too dark")


def test_decision_notifies_the_author_and_the_project_designer(team, project):
    design = create_design(team, project, state="submitted", author_id=team.admin.id)
    read_body(post_transition(team.reviewer, design, "reject", comment="Too dark"))
    expected_ids = sorted([team.admin.id, team.project_designer.id])
    assert list_notified_ids(design, "review_rejected") == expected_ids


@pytest.mark.parametrize("state", ["draft", "approved", "rejected"])
def test_only_a_submitted_version_can_be_decided(team, project, state):
    response = post_transition(team.reviewer, create_design(team, project, state=state), "approve")
    assert read_error(response) == (409, "version_not_submitted")


def test_reviewer_cannot_decide_their_own_submission(team, project):
    design = create_design(team, project, state="submitted", author_id=team.reviewer.id)
    team.add_member("reviewer")
    assert read_error(post_transition(team.reviewer, design, "approve")) == (403, "own_submission")


def test_own_submission_offers_no_review_action(team, project):
    design = create_design(team, project, state="submitted", author_id=team.reviewer.id)
    team.add_member("reviewer")
    assert read_body(team.reviewer.get(f"/designs/{design.id}"))["allowedActions"] == []


def test_only_active_reviewer_decides_their_own_submission(team, project):
    design = create_design(team, project, state="submitted", author_id=team.reviewer.id)
    team.add_member("reviewer", active=False)
    assert read_body(post_transition(team.reviewer, design, "approve"))["state"] == "approved"


@pytest.mark.parametrize("is_active", [True, False])
def test_record_says_when_no_active_reviewer_exists(team, submission, is_active):
    team.add_member("reviewer", active=is_active)
    assert read_body(team.admin.get(f"/designs/{submission.id}"))["isReviewerMissing"] != is_active


def test_one_of_two_simultaneous_decisions_succeeds(team, submission):
    first_reviewer, second_reviewer = team.reviewer, team.add_member("reviewer")
    responses = send_concurrently(
        lambda: post_transition(first_reviewer, submission, "approve"),
        lambda: post_transition(second_reviewer, submission, "reject", comment="Too dark"),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_version_of_a_cancelled_project_cannot_be_decided(team, project, submission):
    update_record(project, stage="cancelled")
    response = post_transition(team.reviewer, submission, "approve")
    assert read_error(response) == (409, "project_cancelled")
