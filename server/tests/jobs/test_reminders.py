from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from mortise.jobs.companies import run_for_each_company
from mortise.jobs.reminders import send_reminders
from mortise.models.instalments import Instalment
from tests.customers.factories import AppointmentFactory
from tests.notifications.factories import list_texts, set_kind_enabled
from tests.stages.factories import StageFactory, create_defect
from tests.support.api import send_concurrently
from tests.support.factories import RecordFactory, update_record

# 08:00 on TODAY in Asia/Shanghai.
NOW = datetime(2030, 3, 10, tzinfo=UTC)
TODAY = date(2030, 3, 10)
YESTERDAY = date(2030, 3, 9)


class InstalmentFactory(RecordFactory):
    class Meta:
        model = Instalment

    order = 0
    name = "Deposit"
    original_amount = Decimal(1000)
    amount = Decimal(1000)
    trigger = "date"
    due_on = TODAY


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def project(team):
    return team.create_project(name="Riverside")


def create_due_customer(team, offset=timedelta()):
    return team.create_customer(name="Wang Lei", next_follow_up_at=NOW + offset)


@pytest.mark.parametrize(
    ("hours", "reminder_count"), [(15.99, 1), (16, 0), (-72, 1), (-24 * 31, 0)]
)
def test_follow_up_is_due_by_the_company_date(team, run_job, hours, reminder_count):
    create_due_customer(team, timedelta(hours=hours))

    run_job(send_reminders)

    assert list_texts(team.owner) == ["Follow-up due: Wang Lei"] * reminder_count


def test_daily_reminders_wait_for_eight_in_company_time(team, run_job):
    update_record(team.company, time_zone="Asia/Urumqi")
    create_due_customer(team)

    run_job(send_reminders)

    assert list_texts(team.owner) == []


def test_simultaneous_runs_remind_once(team, run_job):
    create_due_customer(team)

    send_concurrently(lambda: run_job(send_reminders), lambda: run_job(send_reminders))

    assert len(list_texts(team.owner)) == 1


def test_new_due_date_gets_a_new_reminder(team, run_job):
    customer = create_due_customer(team, timedelta(days=-1))
    run_job(send_reminders)
    update_record(customer, next_follow_up_at=NOW)

    run_job(send_reminders)

    assert len(list_texts(team.owner)) == 2


def test_muted_reminder_is_not_sent(team, run_job):
    create_due_customer(team)
    set_kind_enabled(team.owner, "follow_up_due", False)

    run_job(send_reminders)

    assert list_texts(team.owner) == []


@pytest.mark.parametrize(("minutes", "reminder_count"), [(120, 1), (121, 0), (-1, 0)])
def test_visit_is_announced_two_hours_ahead(team, run_job, minutes, reminder_count):
    team.create(
        AppointmentFactory,
        customer_id=team.create_customer(name="Wang Lei").id,
        designer_id=team.designer.id,
        at=NOW + timedelta(minutes=minutes),
    )

    run_job(send_reminders)

    assert list_texts(team.designer) == ["Visit coming up: Wang Lei · 10:00"] * reminder_count


@pytest.mark.parametrize(
    ("planned_end", "state", "reminder_count"),
    [(YESTERDAY, "active", 1), (TODAY, "active", 0), (YESTERDAY, "done", 0)],
)
def test_stage_is_late_after_its_planned_end(
    team, run_job, project, planned_end, state, reminder_count
):
    team.create(StageFactory, project_id=project.id, planned_end=planned_end, state=state)

    run_job(send_reminders)

    expected_texts = ["Stage running late: Riverside · Tiling"] * reminder_count
    assert list_texts(team.project_manager) == expected_texts


@pytest.mark.parametrize(
    ("state", "member_name"), [("open", "project_manager"), ("fixed", "inspector")]
)
def test_overdue_defect_reminds_whoever_acts_next(team, run_job, project, state, member_name):
    create_defect(team, project, due_date=YESTERDAY, state=state)
    create_defect(team, project, due_date=TODAY, state=state)

    run_job(send_reminders)

    assert list_texts(getattr(team, member_name)) == ["Defect overdue: Riverside · Hollow tile"]


def test_due_instalment_reminds_those_who_record_payments(team, run_job, project):
    members = [team.admin, team.owner, team.project_manager, team.project_designer]
    team.create(InstalmentFactory, project_id=project.id)

    run_job(send_reminders)

    assert [len(list_texts(member)) for member in members] == [1, 1, 1, 0]


def test_cancelled_project_has_no_reminders(team, run_job):
    project = team.create_project(stage="cancelled")
    team.create(StageFactory, project_id=project.id, planned_end=YESTERDAY)
    team.create(InstalmentFactory, project_id=project.id)
    create_defect(team, project, due_date=YESTERDAY)

    run_job(send_reminders)

    assert list_texts(team.project_manager) == []


def test_failure_in_one_company_does_not_stop_the_others(team, other_team):
    create_due_customer(other_team)

    def remind_other_company(company):
        if company.id == team.company.id:
            raise RuntimeError("Injected failure.")
        if company.id == other_team.company.id:
            send_reminders(company)

    with team.app.app_context():
        run_for_each_company(remind_other_company)

    assert len(list_texts(other_team.owner)) == 1
