from mortise.models.projects import ProjectStage
from tests.support.api import read_body, read_error, read_field_errors


def cancel_project(team, project, reason="The flat was sold"):
    return team.owner.post(f"/projects/{project.id}/cancel", {"reason": reason})


def test_cancelled_project_keeps_its_reason(team):
    project = read_body(cancel_project(team, team.create_project()))

    assert (project["stage"], project["cancellationReason"]) == ("cancelled", "The flat was sold")


def test_cancellation_requires_a_reason(team):
    response = cancel_project(team, team.create_project(), reason=" ")

    assert read_field_errors(response) == {"reason": "required"}


def test_completed_project_cannot_be_cancelled(team):
    project = team.create_project(stage=ProjectStage.COMPLETED)

    assert read_error(cancel_project(team, project)) == (409, "project_completed")


def test_cancelled_project_is_read_only(team):
    project = read_body(cancel_project(team, team.create_project()))

    response = team.admin.patch(
        f"/projects/{project['id']}", {"updatedAt": project["updatedAt"], "name": "Lakeview"}
    )

    assert read_error(response) == (409, "project_cancelled")


def test_restoration_returns_to_the_previous_stage(team):
    project = team.create_project(stage=ProjectStage.QUOTING)
    read_body(cancel_project(team, project))

    restored = read_body(team.admin.post(f"/projects/{project.id}/restore"))

    assert (restored["stage"], restored["cancelledAt"]) == ("quoting", None)


def test_active_project_cannot_be_restored(team):
    response = team.admin.post(f"/projects/{team.create_project().id}/restore")

    assert read_error(response) == (409, "project_not_cancelled")
