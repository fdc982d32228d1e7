import pytest
from sqlalchemy import func, select

from mortise.core.database import Base
from tests.budgets.factories import link_measurement
from tests.contracts.job import Job
from tests.designs.factories import create_design
from tests.inspections.bodies import create_fixed_defect, request_inspection
from tests.measurements.factories import create_room
from tests.staff.factories import HandoverFactory, WarrantyTicketFactory
from tests.stages.factories import SiteLogFactory, create_defect, create_stages
from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import session


def delete_project(team, project, name=None):
    query = {"confirmationName": name or project.name}
    return team.admin.delete(f"/projects/{project.id}", query_string=query)


@pytest.fixture
def deleted_project(team):
    """A deleted project that had one record of every kind."""
    project = team.create_project()
    job = Job(team, project)
    (stage,) = create_stages(team, project, "pending")
    link_measurement(team, project, create_room())
    create_design(team, project)
    job.draft_contract()
    job.record_cost()
    team.create(SiteLogFactory, stage_id=stage.id, author_id=team.admin.id)
    request_inspection(team, project, stageId=stage.id)
    create_fixed_defect(team, project)
    values = {"project_id": project.id, "author_id": team.admin.id}
    handover = team.create(HandoverFactory, **values)
    team.create(WarrantyTicketFactory, handover_id=handover.id, assignee_id=team.pm.id, **values)

    read_body(delete_project(team, project))
    return project


def test_no_row_refers_to_the_project(deleted_project):
    tables = [table for table in Base.metadata.tables.values() if "project_id" in table.c]

    row_counts = {
        session.scalar(select(func.count()).where(table.c.project_id == deleted_project.id))
        for table in tables
    }

    assert row_counts == {0}


def test_measurement_stays_with_the_customer(team, deleted_project):
    measurements = read_items(
        team.sales.get("/measurements", customerId=deleted_project.customer_id)
    )

    assert [measurement["projectId"] for measurement in measurements] == [None]


def test_costs_do_not_move_to_the_history_of_the_customer(team, deleted_project):
    entries = read_items(team.sales.get("/activity", customerId=deleted_project.customer_id))

    assert [(entry["refKind"], entry["verb"]) for entry in entries] == [("project", "deleted")]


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
