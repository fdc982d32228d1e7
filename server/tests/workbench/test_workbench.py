from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from mortise.models.customers import CustomerStatus
from mortise.models.handovers import Handover, WarrantyTicket
from mortise.models.inspections import DefectState, InspectionRequest
from mortise.models.instalments import Instalment, InstalmentTrigger
from mortise.models.projects import ProjectStage
from mortise.models.reviews import ReviewState
from tests.budgets.factories import create_submitted_budget
from tests.customers.factories import create_visit
from tests.designs.factories import create_design
from tests.stages.factories import create_defect, create_stages
from tests.support.api import count_queries, read_body
from tests.support.factories import add_project_record

TODAY = date(2030, 3, 10)
# Midnight in Asia/Shanghai.
START_OF_TOMORROW = datetime(2030, 3, 10, 16, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime(2030, 3, 9, 17, tzinfo=UTC))


def fetch_workbench(member):
    return read_body(member.get("/workbench"))


def list_task_kinds(member):
    return [task["kind"] for task in fetch_workbench(member)["tasks"]]


@pytest.mark.parametrize(("seconds", "expected_kinds"), [(-1, ["follow_up"]), (0, [])])
def test_follow_up_is_due_by_the_company_date(team, seconds, expected_kinds):
    team.create_customer(next_follow_up_at=START_OF_TOMORROW + timedelta(seconds=seconds))

    assert list_task_kinds(team.owner) == expected_kinds


def test_follow_up_is_only_the_owners_task(team):
    team.create_customer(next_follow_up_at=START_OF_TOMORROW - timedelta(hours=1))

    assert list_task_kinds(team.sales) == []


def test_lost_customer_has_no_follow_up(team):
    team.create_customer(
        next_follow_up_at=START_OF_TOMORROW - timedelta(hours=1), status=CustomerStatus.LOST
    )

    assert list_task_kinds(team.owner) == []


def test_counts_include_the_tasks_past_the_limit(team):
    for _ in range(22):
        team.create_customer(next_follow_up_at=START_OF_TOMORROW - timedelta(days=30))

    workbench = fetch_workbench(team.owner)

    assert (workbench["openCount"], workbench["overdueCount"], workbench["hiddenCount"]) == (
        22,
        22,
        2,
    )


def test_later_visit_is_listed_but_not_counted(team):
    for at in (START_OF_TOMORROW - timedelta(hours=1), START_OF_TOMORROW):
        create_visit(team, team.create_customer().id, at=at)

    workbench = fetch_workbench(team.designer)

    assert [task["dueOn"] for task in workbench["tasks"]] == ["2030-03-10", "2030-03-11"]
    assert workbench["openCount"] == 1


def test_submitted_versions_await_the_reviewer(team):
    project = team.create_project()
    create_design(team, project, state=ReviewState.SUBMITTED)
    create_submitted_budget(team, project)

    workbench = fetch_workbench(team.reviewer)

    assert [(task["kind"], task["amount"]) for task in workbench["tasks"]] == [
        ("design_review", None),
        ("budget_review", "1868.83"),
    ]
    assert workbench["reviewCount"] == 2


@pytest.mark.parametrize(
    ("other_role", "expected_kinds"), [("reviewer", []), ("sales", ["design_review"])]
)
def test_own_submission_awaits_only_the_sole_reviewer(team, other_role, expected_kinds):
    author = team.add_member("designer", "reviewer")
    team.add_member(other_role)
    create_design(team, team.create_project(), state=ReviewState.SUBMITTED, author_id=author.id)

    assert list_task_kinds(author) == expected_kinds


@pytest.mark.parametrize(
    ("states", "expected_kinds"),
    [(["rejected"], ["design_revision"]), (["rejected", "draft"], []), (["approved"], [])],
)
def test_only_a_rejected_latest_design_awaits_revision(team, states, expected_kinds):
    project = team.create_project()
    for version, state in enumerate(states, start=1):
        create_design(team, project, version=version, state=ReviewState(state))

    assert list_task_kinds(team.project_designer) == expected_kinds


def test_rejected_budget_awaits_revision(team):
    budget = create_submitted_budget(team, team.create_project())
    read_body(team.reviewer.post(f"/budgets/{budget['id']}/reject", {"comment": "Too high"}))

    assert list_task_kinds(team.project_designer) == ["budget_revision"]


def test_project_under_construction_has_no_revision(team):
    project = team.create_project(stage=ProjectStage.CONSTRUCTION)
    create_design(team, project, state=ReviewState.REJECTED)

    assert list_task_kinds(team.project_designer) == []


@pytest.mark.parametrize(
    ("states", "days_ago", "expected_kinds"),
    [
        (["pending", "pending"], 30, ["stage_start"]),
        (["pending"], -1, []),
        (["active", "pending"], 30, ["stage_completion"]),
        (["active"], 3, []),
        (["done"], 30, []),
    ],
)
def test_only_the_current_stage_falls_due(team, states, days_ago, expected_kinds):
    create_stages(team, team.create_project(), *states, start=TODAY - timedelta(days=days_ago))

    assert list_task_kinds(team.project_manager) == expected_kinds


@pytest.mark.parametrize(
    ("state", "expected_kinds"),
    [
        ("open", (["defect_fix"], [])),
        ("fixed", ([], ["defect_verification"])),
        ("verified", ([], [])),
    ],
)
def test_defect_passes_from_manager_to_inspector(team, state, expected_kinds):
    create_defect(team, team.create_project(), state=DefectState(state))

    assert (
        list_task_kinds(team.project_manager),
        list_task_kinds(team.inspector),
    ) == expected_kinds


def test_admin_gets_the_work_of_a_project_with_no_manager(team):
    create_defect(team, team.create_project())
    create_defect(team, team.create_project(pm_id=None))

    assert list_task_kinds(team.admin) == ["defect_fix"]


def test_admin_gets_the_work_of_a_deactivated_manager(team):
    create_defect(team, team.create_project(pm_id=team.add_member("pm", active=False).id))

    assert list_task_kinds(team.admin) == ["defect_fix"]


def test_archived_customer_has_no_follow_up(team):
    past_time = datetime(2020, 3, 1, tzinfo=UTC)
    team.create_customer(next_follow_up_at=past_time, archived_at=past_time)

    assert list_task_kinds(team.owner) == []


def test_cancelled_project_has_no_tasks(team):
    create_defect(team, team.create_project(stage=ProjectStage.CANCELLED))

    assert list_task_kinds(team.project_manager) == []


def test_inspection_request_is_an_inspectors_task(team):
    add_project_record(
        InspectionRequest,
        team.create_project(),
        requester_id=team.project_manager.id,
        due_date=TODAY,
    )

    assert list_task_kinds(team.inspector) == ["inspection_request"]


def test_warranty_ticket_is_its_assignees_task(team):
    project = team.create_project(stage=ProjectStage.COMPLETED)
    dates = dict.fromkeys(
        ["handed_over_on", "warranty_ends_on", "waterproofing_warranty_ends_on"], TODAY
    )
    handover = add_project_record(
        Handover, project, author_id=team.admin.id, customer_signature=[], **dates
    )
    add_project_record(
        WarrantyTicket,
        project,
        handover_id=handover.id,
        author_id=team.admin.id,
        assignee_id=team.pm.id,
        title="Leaking tap",
        reported_on=TODAY,
        due_date=TODAY,
    )

    assert list_task_kinds(team.pm) == ["warranty_ticket"]


@pytest.mark.parametrize(
    ("member_name", "expected_amounts"),
    [
        ("admin", ["70.00"]),
        ("owner", ["70.00"]),
        ("project_manager", ["70.00"]),
        ("project_designer", []),
    ],
)
def test_due_instalment_shows_its_unpaid_amount(team, member_name, expected_amounts):
    amounts = {"original_amount": Decimal(100), "amount": Decimal(100), "paid_amount": Decimal(30)}
    add_project_record(
        Instalment,
        team.create_project(),
        order=0,
        name="Deposit",
        trigger=InstalmentTrigger.DATE,
        due_on=TODAY,
        **amounts,
    )

    tasks = fetch_workbench(getattr(team, member_name))["tasks"]

    assert [task["amount"] for task in tasks] == expected_amounts


def test_tasks_of_another_company_are_absent(team, other_team):
    create_defect(other_team, other_team.create_project(pm_id=None), state=DefectState.FIXED)
    create_design(other_team, other_team.create_project(), state=ReviewState.SUBMITTED)

    assert list_task_kinds(team.add_member("admin", "reviewer", "inspector")) == []


def test_projects_are_counted_by_stage(team):
    for stage in (ProjectStage.DESIGN, ProjectStage.CONSTRUCTION, ProjectStage.CONSTRUCTION):
        team.create_project(stage=stage)

    counts = fetch_workbench(team.sales)["projectCounts"]

    assert counts == {"design": 1, "quoting": 0, "construction": 2, "completed": 0, "cancelled": 0}


def test_projects_of_another_company_are_not_counted(team, other_team):
    other_team.create_project()

    assert sum(fetch_workbench(team.sales)["projectCounts"].values()) == 0


def test_workbench_takes_three_queries(team):
    create_defect(team, team.create_project())

    assert count_queries(team.project_manager, "/workbench") == 3
