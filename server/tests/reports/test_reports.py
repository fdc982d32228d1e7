"""The period is March 2030 in Asia/Shanghai, and today is 10 April."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from mortise.models.contracts import Contract
from mortise.models.costs import Cost, CostKind
from mortise.models.customers import CustomerSource, CustomerStatus
from mortise.models.inspections import Inspection
from mortise.models.instalments import Instalment, InstalmentTrigger
from mortise.models.payments import Payment, PaymentKind, PaymentMethod
from mortise.models.projects import ProjectStage
from tests.budgets.factories import create_approved_budget
from tests.measurements.factories import create_submitted_measurement
from tests.stages.factories import create_stages
from tests.support.api import read_body, read_field_errors, read_items
from tests.support.factories import add_project_record, update_record

PERIOD = {"startDate": "2030-03-01", "endDate": "2030-03-31"}
FIRST_INSTANT = datetime(2030, 2, 28, 16, tzinfo=UTC)
LAST_INSTANT = datetime(2030, 3, 31, 15, 59, 59, tzinfo=UTC)
SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime(2030, 4, 9, 17, tzinfo=UTC))


def fetch_summary(team, **period):
    return read_body(team.admin.get("/reports/summary", **PERIOD | period))


def list_records(team, metric, **filters):
    return read_items(team.admin.get("/reports/records", metric=metric, **PERIOD | filters))


def sign_contract(project, amount, signing_date=date(2030, 3, 15), **values):
    terms = {
        "fee_rate": Decimal(0),
        "tax_rate": Decimal(0),
        "duration_days": 60,
        "signed_at": FIRST_INSTANT,
    }
    add_project_record(
        Contract, project, amount=Decimal(amount), signing_date=signing_date, **terms | values
    )
    return update_record(project, contract_amount=Decimal(amount))


@pytest.fixture
def _leads(team):
    """Four leads in the period, one at each step, and two just outside it."""
    team.create_customer(created_at=FIRST_INSTANT - SECOND)
    team.create_customer(created_at=LAST_INSTANT + SECOND)
    team.create_customer(
        created_at=FIRST_INSTANT, owner_id=team.sales.id, status=CustomerStatus.SIGNED
    )
    measured, quoted, signed = (
        team.create_customer(created_at=LAST_INSTANT, source=source)
        for source in (CustomerSource.OTHER, CustomerSource.ONLINE, CustomerSource.ONLINE)
    )
    create_submitted_measurement(team, measured.id)
    create_approved_budget(team, team.create_project(customer_id=quoted.id))
    sign_contract(team.create_project(customer_id=signed.id), "100")


@pytest.mark.usefixtures("_leads")
def test_funnel_counts_records_and_not_statuses(team):
    assert fetch_summary(team)["funnel"]["total"] == {
        "leads": 4,
        "measured": 3,
        "quoted": 2,
        "signed": 1,
    }


@pytest.mark.usefixtures("_leads")
def test_funnel_splits_by_source(team):
    assert fetch_summary(team)["funnel"]["sources"] == [
        {"source": "online", "leads": 2, "measured": 2, "quoted": 2, "signed": 1},
        {"source": "other", "leads": 2, "measured": 1, "quoted": 0, "signed": 0},
    ]


@pytest.mark.usefixtures("_leads")
def test_funnel_splits_by_consultant(team):
    rows = fetch_summary(team)["funnel"]["consultants"]

    assert [(row["user"]["id"], row["leads"], row["signed"]) for row in rows] == [
        (str(team.owner.id), 3, 1),
        (str(team.sales.id), 1, 0),
    ]


def test_consultants_with_equal_counts_are_in_name_order(team):
    for name in ("Zhao Yi", "Li Na", "Wang Lei"):
        owner = team.add_member("sales", display_name=name)
        team.create_customer(created_at=FIRST_INSTANT, owner_id=owner.id)

    rows = fetch_summary(team)["funnel"]["consultants"]

    assert [row["user"]["displayName"] for row in rows] == ["Li Na", "Wang Lei", "Zhao Yi"]


@pytest.mark.usefixtures("_leads")
@pytest.mark.parametrize(
    ("metric", "filters", "expected_count"),
    [
        ("leads", {}, 4),
        ("measured", {}, 3),
        ("measured", {"source": "other"}, 1),
        ("signed", {}, 1),
    ],
)
def test_funnel_figure_opens_its_records(team, metric, filters, expected_count):
    assert len(list_records(team, metric, **filters)) == expected_count


@pytest.mark.usefixtures("_leads")
def test_records_are_paged(team):
    first_page = read_body(team.admin.get("/reports/records", metric="leads", limit=3, **PERIOD))

    [last_record] = list_records(team, "leads", cursor=first_page["nextCursor"])

    assert last_record["date"] == "2030-03-01"


def test_signed_value_sums_the_contracts_in_force(team):
    sign_contract(team.create_project(), "1000.10", date(2030, 3, 1))
    sign_contract(team.create_project(), "200.02", date(2030, 3, 31))
    sign_contract(team.create_project(), "7", date(2030, 2, 28))
    sign_contract(team.create_project(), "7", date(2030, 4, 1))
    sign_contract(team.create_project(), "7", signed_at=None)
    sign_contract(team.create_project(), "7", voided_at=LAST_INSTANT)
    sign_contract(team.create_project(stage=ProjectStage.CANCELLED), "7")

    signed = fetch_summary(team)["signed"]

    assert (signed["amount"], signed["count"]) == ("1200.12", 2)


@pytest.fixture
def _payments(team):
    project = team.create_project()
    for kind, amount, paid_on, voided_at in [
        ("deposit", "50", date(2030, 2, 28), None),
        ("payment", "500.50", date(2030, 3, 1), None),
        ("refund", "100.25", date(2030, 3, 31), None),
        ("payment", "7", date(2030, 3, 15), LAST_INSTANT),
        ("payment", "7", date(2030, 4, 1), None),
    ]:
        values = {
            "kind": PaymentKind(kind),
            "amount": Decimal(amount),
            "paid_on": paid_on,
            "voided_at": voided_at,
        }
        add_project_record(
            Payment, project, author_id=team.admin.id, method=PaymentMethod.CASH, **values
        )


@pytest.mark.usefixtures("_payments")
def test_received_is_payments_less_refunds(team):
    assert fetch_summary(team)["received"]["amount"] == "400.25"


@pytest.mark.usefixtures("_payments")
def test_received_is_charted_for_every_month(team):
    months = fetch_summary(team, startDate="2030-01-15")["received"]["months"]

    assert [(month["month"], month["amount"]) for month in months] == [
        ("2030-01-01", "0.00"),
        ("2030-02-01", "50.00"),
        ("2030-03-01", "400.25"),
    ]


@pytest.mark.usefixtures("_payments")
def test_received_opens_its_payments(team):
    assert [record["value"] for record in list_records(team, "received")] == ["-100.25", "500.50"]


def test_overdue_is_what_is_unpaid_from_before_today(team):
    for stage, due_on, paid_amount in [
        (ProjectStage.CONSTRUCTION, date(2030, 4, 9), "30"),
        (ProjectStage.CONSTRUCTION, date(2029, 1, 1), "0"),
        (ProjectStage.CONSTRUCTION, date(2030, 4, 10), "0"),
        (ProjectStage.CONSTRUCTION, date(2030, 3, 1), "100"),
        (ProjectStage.CANCELLED, date(2030, 3, 1), "0"),
    ]:
        amounts = {
            "original_amount": Decimal(100),
            "amount": Decimal(100),
            "paid_amount": Decimal(paid_amount),
        }
        terms = {"order": 0, "name": "Deposit", "trigger": InstalmentTrigger.DATE, "due_on": due_on}
        add_project_record(Instalment, team.create_project(stage=stage), **amounts | terms)

    assert fetch_summary(team)["overdue"] == {"amount": "170.00", "count": 2}


@pytest.fixture
def _costs(team):
    sign_contract(team.create_project(name="No costs"), "800")
    project = sign_contract(team.create_project(name="Changed"), "1000")
    update_record(project, contract_amount=Decimal(1200))
    for amount in ("600", "300.50"):
        details = {
            "kind": CostKind.LABOUR,
            "category": "Tiling",
            "payee": "Crew",
            "incurred_on": date(2030, 4, 5),
        }
        add_project_record(
            Cost, project, author_id=team.admin.id, amount=Decimal(amount), **details
        )


@pytest.mark.usefixtures("_costs")
def test_margin_is_the_current_contract_amount_less_costs(team):
    margin = fetch_summary(team)["margin"]

    assert (margin["amount"], margin["percent"]) == ("1099.50", "54.98")


@pytest.mark.usefixtures("_costs")
def test_projects_are_listed_from_the_lowest_margin(team):
    margin = fetch_summary(team)["margin"]

    assert [(row["name"], row["amount"], row["percent"]) for row in margin["lowestProjects"]] == [
        ("Changed", "299.50", "24.96"),
        ("No costs", "800.00", "100.00"),
    ]


def test_stage_is_on_time_against_its_original_plan(team):
    # The stages end on 28 February and on 5, 10 and 15 March.
    stages = create_stages(team, team.create_project(), *["done"] * 4, start=date(2030, 2, 24))
    update_record(stages[2], original_end=date(2030, 3, 9))
    update_record(stages[3], actual_end=date(2030, 3, 31))

    [manager] = fetch_summary(team)["managers"]

    assert (manager["stageCount"], manager["onTimeCount"]) == (3, 1)


def test_average_score_covers_the_period_in_company_time(team):
    project = team.create_project()
    for at, score, voided_at in [
        (FIRST_INSTANT, Decimal("66.67"), None),
        (LAST_INSTANT, Decimal(100), None),
        (FIRST_INSTANT - SECOND, Decimal(0), None),
        (LAST_INSTANT + SECOND, Decimal(0), None),
        (LAST_INSTANT, Decimal(0), LAST_INSTANT),
        (LAST_INSTANT, None, None),
    ]:
        add_project_record(
            Inspection,
            project,
            inspector_id=team.inspector.id,
            at=at,
            score=score,
            voided_at=voided_at,
        )

    [manager] = fetch_summary(team)["managers"]

    assert (manager["inspectionCount"], manager["averageScore"]) == (2, "83.34")


def test_records_of_another_company_do_not_count(team, other_team):
    customer = other_team.create_customer(created_at=FIRST_INSTANT)
    sign_contract(other_team.create_project(customer_id=customer.id), "100")

    summary = fetch_summary(team)

    assert (
        summary["funnel"]["total"]["leads"],
        summary["signed"]["count"],
        summary["margin"]["count"],
    ) == (0, 0, 0)


def test_reversed_period_is_rejected(team):
    response = team.admin.get("/reports/summary", startDate="2030-03-02", endDate="2030-03-01")

    assert read_field_errors(response) == {"endDate": "too_small"}
