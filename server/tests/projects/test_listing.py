from datetime import timedelta
from decimal import Decimal

import pytest

from mortise.models.budgets import Budget
from mortise.models.inspections import DefectState
from mortise.models.projects import ProjectStage
from mortise.models.reviews import ReviewState
from tests.stages.factories import create_defect, create_stages
from tests.support.api import count_queries, read_body, read_items
from tests.support.factories import session


def list_names(member, **query):
    return [project["name"] for project in read_items(member.get("/projects", **query))]


def get_status(team, project):
    return read_body(team.admin.get(f"/projects/{project.id}"))["status"]


def test_list_is_filtered_by_stage(team):
    team.create_project(name="Quoting", stage=ProjectStage.QUOTING)
    team.create_project(name="Design")

    assert list_names(team.sales, stage="quoting") == ["Quoting"]


def test_list_can_leave_out_cancelled_projects(team):
    team.create_project(name="Cancelled", stage=ProjectStage.CANCELLED)
    team.create_project(name="Design")

    assert list_names(team.sales, isCancelled="false") == ["Design"]


@pytest.mark.parametrize("member_name", ["owner", "project_designer", "project_manager"])
def test_own_projects_are_those_of_the_owner_and_the_team(team, member_name):
    other_customer = team.create_customer(owner_id=team.sales.id)
    team.create_project(name="Other", customer_id=other_customer.id, designer_id=None, pm_id=None)
    team.create_project(name="Mine")

    assert list_names(getattr(team, member_name), isMine="true") == ["Mine"]


@pytest.mark.parametrize("search_text", ["river", "孙", "sunhao"])
def test_search_matches_the_project_or_its_customer(team, search_text):
    team.create_project(name="Riverside", customer_id=team.create_customer(name="孙浩").id)
    team.create_project(name="Lakeview")

    assert list_names(team.sales, searchText=search_text) == ["Riverside"]


def test_search_ignores_masked_digits(team):
    team.create_project(customer_id=team.create_customer(phone="13855556666").id)

    assert list_names(team.sales, searchText="5555") == []


def test_counts_cover_every_stage(team):
    team.create_project(stage=ProjectStage.QUOTING)

    assert read_body(team.sales.get("/projects/counts")) == {
        "design": 0,
        "quoting": 1,
        "construction": 0,
        "completed": 0,
        "cancelled": 0,
    }


def test_query_count_does_not_grow_with_the_page(team):
    create_stages(team, team.create_project(), "active")
    single_project_count = count_queries(team.admin, "/projects")
    for _ in range(3):
        create_stages(team, team.create_project(), "done", "active")

    assert count_queries(team.admin, "/projects") == single_project_count


def test_status_names_the_current_stage(team):
    project = team.create_project()
    create_stages(team, project, "done", "active", "pending")

    schedule = get_status(team, project)["schedule"]

    assert (schedule["currentStageName"], schedule["currentStageNumber"]) == ("Stage 2", 2)


def test_status_counts_unresolved_and_overdue_defects(team):
    project = team.create_project()
    today, yesterday = team.company.today, team.company.today - timedelta(days=1)
    create_defect(team, project, due_date=today)
    create_defect(team, project, due_date=yesterday, state=DefectState.FIXED)
    create_defect(team, project, due_date=yesterday, state=DefectState.VERIFIED)

    status = get_status(team, project)

    assert (status["unresolvedDefectCount"], status["overdueDefectCount"]) == (2, 1)


def test_status_holds_the_amount_payable_of_the_latest_budget(team):
    project = team.create_project()
    session.add_all(
        Budget(
            company_id=team.company.id,
            project_id=project.id,
            author_id=team.project_designer.id,
            version=version,
            state=state,
            fee_rate=Decimal(0),
            tax_rate=Decimal(0),
            total=Decimal("1868.83") * version,
            discount=Decimal(100),
        )
        for version, state in [(1, ReviewState.REJECTED), (2, ReviewState.SUBMITTED)]
    )
    session.commit()

    expected = {"version": 2, "state": "submitted", "amount": "3637.66"}
    assert get_status(team, project)["latestBudget"] == expected
