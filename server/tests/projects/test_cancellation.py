from mortise.models.projects import ProjectStage
from tests.contracts.job import Job
from tests.stages.factories import SiteLogFactory, create_defect, create_stages
from tests.support.api import read_body, read_error, read_field_errors, read_items


def cancel_project(team, project, reason="The flat was sold"):
    return team.owner.post(f"/projects/{project.id}/cancel", {"reason": reason})


def delete_project(team, project, name=None):
    query = {"confirmationName": name or project.name}
    return team.admin.delete(f"/projects/{project.id}", query_string=query)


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


def test_project_is_deleted_with_its_records(team):
    project = team.create_project()
    [stage] = create_stages(team, project, "active")
    team.create(SiteLogFactory, stage_id=stage.id, author_id=team.project_manager.id)
    create_defect(team, project, stage)

    read_body(delete_project(team, project))

    assert team.admin.get(f"/projects/{project.id}").status_code == 404


def test_deletion_stays_in_the_history_of_the_customer(team):
    project = team.create_project()

    read_body(delete_project(team, project))

    [entry] = read_items(team.admin.get("/activity", customerId=project.customer_id))
    assert (entry["verb"], entry["subject"]) == ("deleted", project.name)


def test_deletion_requires_the_name_of_the_project(team):
    response = delete_project(team, team.create_project(), name="Another")

    assert read_field_errors(response) == {"confirmationName": "project_name_mismatch"}


def test_project_with_a_payment_cannot_be_deleted(team):
    job = Job(team)
    job.record_payment(5000)

    assert read_error(delete_project(team, job.project)) == (409, "project_has_financial_records")


def test_project_with_a_signed_contract_cannot_be_deleted(team):
    job = Job(team)
    job.sign_contract()

    assert read_error(delete_project(team, job.project)) == (409, "project_has_financial_records")


def test_project_with_a_draft_contract_can_be_deleted(team):
    job = Job(team)
    job.draft_contract()

    assert delete_project(team, job.project).status_code == 204
