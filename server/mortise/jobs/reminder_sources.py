"""What is due in the scoped company, and who is responsible for it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload

from mortise.accounts.queries import list_role_holder_ids
from mortise.core.clock import get_current_time, get_local_date, get_start_of_day
from mortise.core.database import CompanyRecord
from mortise.core.extensions import db
from mortise.models.companies import Company, Role
from mortise.models.customers import Appointment, AppointmentState, Customer, CustomerStatus
from mortise.models.inspections import UNRESOLVED_DEFECT_STATES, Defect, DefectState
from mortise.models.instalments import Instalment
from mortise.models.projects import Project, ProjectStage
from mortise.models.stages import Stage, StageState
from mortise.projects.receivables import select_due_instalments

VISIT_LEAD_TIME = timedelta(hours=2)
# Bounds each scan. Work that is older stays on the Workbench.
LOOKBACK = timedelta(days=30)


@dataclass(frozen=True)
class Reminder:
    user_ids: Sequence[UUID | None]
    record: CompanyRecord
    due: date
    subject: str
    detail: str = ""


def find_upcoming_visits(company: Company) -> Iterator[Reminder]:
    now = get_current_time()
    for visit in db.session.scalars(
        select(Appointment)
        .options(joinedload(Appointment.customer))
        .where(
            Appointment.state == AppointmentState.BOOKED,
            Appointment.at.between(now, now + VISIT_LEAD_TIME),
        )
    ):
        local_time = visit.at.astimezone(ZoneInfo(company.time_zone))
        yield Reminder(
            [visit.designer_id], visit, local_time, visit.customer.name, f"{local_time:%H:%M}"
        )


def find_due_follow_ups(company: Company) -> Iterator[Reminder]:
    end_of_today = get_start_of_day(company.today + timedelta(days=1), company.time_zone)
    for customer in db.session.scalars(
        select(Customer).where(
            Customer.next_follow_up_at >= end_of_today - LOOKBACK,
            Customer.next_follow_up_at < end_of_today,
            Customer.archived_at.is_(None),
            Customer.status != CustomerStatus.LOST,
        )
    ):
        assert customer.next_follow_up_at
        due_on = get_local_date(customer.next_follow_up_at, company.time_zone)
        yield Reminder([customer.owner_id], customer, due_on, customer.name)


def find_late_stages(company: Company) -> Iterator[Reminder]:
    for stage in db.session.scalars(
        select(Stage)
        .join(Stage.project)
        .options(contains_eager(Stage.project))
        .where(
            Stage.state.in_([StageState.PENDING, StageState.ACTIVE]),
            Stage.planned_end >= company.today - LOOKBACK,
            Stage.planned_end < company.today,
            Project.stage != ProjectStage.CANCELLED,
        )
    ):
        project = stage.project
        yield Reminder([project.pm_id], stage, stage.planned_end, project.name, stage.name)


def find_overdue_defects(company: Company) -> Iterator[Reminder]:
    """An open defect waits for the project manager, and a fixed one for its inspector."""
    for defect in db.session.scalars(
        select(Defect)
        .join(Defect.project)
        .options(contains_eager(Defect.project), joinedload(Defect.inspection))
        .where(
            Defect.state.in_(UNRESOLVED_DEFECT_STATES),
            Defect.due_date >= company.today - LOOKBACK,
            Defect.due_date < company.today,
            Project.stage != ProjectStage.CANCELLED,
        )
    ):
        is_open = defect.state == DefectState.OPEN
        user_id = defect.project.pm_id if is_open else defect.inspection.inspector_id
        yield Reminder([user_id], defect, defect.due_date, defect.project.name, defect.item_text)


def find_due_instalments(company: Company) -> Iterator[Reminder]:
    """The recipients are those who can record the payment."""
    admin_ids = list_role_holder_ids(Role.ADMIN)
    for instalment in db.session.scalars(
        select_due_instalments(company.today)
        .options(contains_eager(Instalment.project).joinedload(Project.customer))
        .where(Instalment.due_on >= company.today - LOOKBACK)
    ):
        assert instalment.due_on
        project = instalment.project
        user_ids = [*admin_ids, project.customer.owner_id, project.pm_id]
        yield Reminder(user_ids, instalment, instalment.due_on, project.name, instalment.name)
