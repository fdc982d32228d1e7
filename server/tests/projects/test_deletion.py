"""Deleting a project that has one record of every kind."""

import pytest
from sqlalchemy import func, select

from mortise.core.database import Base
from tests.budgets.factories import create_room, link_measurement
from tests.contracts.job import Job
from tests.designs.factories import create_design
from tests.inspections.bodies import create_fixed_defect, request_inspection
from tests.staff.factories import HandoverFactory, WarrantyTicketFactory
from tests.stages.factories import SiteLogFactory, create_stages
from tests.support.api import read_body, read_items
from tests.support.factories import session


@pytest.fixture
def deleted_project(team):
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

    query = {"confirmationName": project.name}
    read_body(team.admin.delete(f"/projects/{project.id}", query_string=query))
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
