from datetime import UTC, datetime

import pytest

from tests.budgets.factories import create_draft, create_line, fetch_budget
from tests.measurements.factories import (
    create_room_body,
    create_submitted_measurement,
    patch_measurement,
    post_measurement,
)
from tests.support.api import read_body, read_error, read_items, send_concurrently
from tests.support.factories import update_record


def post_link(team, measurement_id, project):
    return team.project_designer.post(
        f"/measurements/{measurement_id}/link", {"projectId": project.id}
    )


@pytest.fixture
def measurement(team, project):
    submitted = read_body(post_measurement(team.designer, project.customer_id, isSubmitted=True))
    return read_body(post_link(team, submitted["id"], project))


@pytest.fixture
def budget(team, project, measurement):
    formula = {"kind": "floor", "roomId": measurement["rooms"][0]["id"]}
    return create_draft(team, project, create_line(qtyMode="formula", formula=formula))


def lengthen_room(member, measurement, **values):
    room = create_room_body(id=measurement["rooms"][0]["id"], lengthM="5")
    return patch_measurement(member, measurement, rooms=[room], **values)


def fetch_quantity(team, budget):
    return float(fetch_budget(team, budget)["lines"][0]["qty"])


def test_linking_replaces_the_projects_measurement(team, project, measurement):
    later = create_submitted_measurement(team, project.customer_id)
    read_body(post_link(team, later.id, project))
    items = read_items(team.sales.get("/measurements", projectId=project.id))
    assert [item["id"] for item in items] == [str(later.id)]


def test_linking_recalculates_the_draft_budget(team, project, measurement):
    line = create_line(qtyMode="formula", formula={"kind": "floor", "roomId": None})
    budget = create_draft(team, project, line)
    read_body(post_link(team, create_submitted_measurement(team, project.customer_id).id, project))
    assert fetch_quantity(team, budget) == 12


def test_draft_measurement_cannot_be_linked(team, project):
    draft = create_submitted_measurement(team, project.customer_id, submitted_at=None)
    assert read_error(post_link(team, draft.id, project)) == (409, "measurement_not_linkable")


def test_measurement_of_another_customer_cannot_be_linked(team, project):
    other = create_submitted_measurement(team, team.create_customer().id)
    assert read_error(post_link(team, other.id, project)) == (409, "measurement_not_linkable")


def test_measurement_of_another_project_cannot_be_linked(team, project, measurement):
    second_project = team.create_project(customer_id=project.customer_id)
    response = post_link(team, measurement["id"], second_project)
    assert read_error(response) == (409, "measurement_not_linkable")


def test_draft_budget_follows_an_edit(team, measurement, budget):
    read_body(lengthen_room(team.designer, measurement))
    assert fetch_quantity(team, budget) == 17.5


def test_edit_during_a_budget_submission_leaves_the_submitted_total(team, measurement, budget):
    designer, project_designer = team.designer, team.project_designer
    edit, submission = send_concurrently(
        lambda: lengthen_room(designer, measurement),
        lambda: project_designer.post(f"/budgets/{budget['id']}/submit"),
    )
    assert edit.status_code == 200
    assert fetch_budget(team, budget)["total"] == read_body(submission)["total"]


@pytest.mark.parametrize(("captured_on", "expected_status"), [("03-01", 200), ("03-03", 409)])
def test_cancelled_project_accepts_only_edits_captured_earlier(
    team, project, measurement, captured_on, expected_status
):
    update_record(project, stage="cancelled", cancelled_at=datetime(2024, 3, 2, tzinfo=UTC))
    response = lengthen_room(team.designer, measurement, capturedAt=f"2024-{captured_on}T00:00:00Z")
    assert response.status_code == expected_status
