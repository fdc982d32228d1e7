"""Where a project stands today."""

from dataclasses import dataclass
from datetime import date

from mortise.models.project_status import StatusSnapshot, VersionSnapshot
from mortise.projects.schedule import ScheduleSummary, summarize_schedule


@dataclass(frozen=True, kw_only=True)
class ProjectStatus:
    schedule: ScheduleSummary | None
    latest_design: VersionSnapshot | None
    latest_budget: VersionSnapshot | None
    unresolved_defect_count: int
    overdue_defect_count: int


def calculate_status(snapshot: StatusSnapshot, today: date) -> ProjectStatus:
    due_dates = snapshot.defect_due_dates or []
    return ProjectStatus(
        schedule=summarize_schedule(snapshot.stages or [], today),
        latest_design=snapshot.latest_design,
        latest_budget=snapshot.latest_budget,
        unresolved_defect_count=len(due_dates),
        overdue_defect_count=sum(due_date < today for due_date in due_dates),
    )
