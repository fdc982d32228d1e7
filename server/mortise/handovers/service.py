import calendar
from datetime import date
from typing import TypedDict
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError
from mortise.core.records import add_record
from mortise.handovers.queries import find_handover
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Company
from mortise.models.handovers import Handover
from mortise.models.projects import Project, ProjectStage
from mortise.projects.lifecycle import count_unresolved_defects


class HandoverCreation(TypedDict):
    id: UUID
    project_id: UUID
    customer_signature: list[list[list[float]]]
    note: str


class HandoverTerms(TypedDict):
    handed_over_on: date
    warranty_ends_on: date
    waterproofing_warranty_ends_on: date


def calculate_terms(company: Company) -> HandoverTerms:
    """Return the dates of a handover that is signed today."""
    today = company.today
    return {
        "handed_over_on": today,
        "warranty_ends_on": add_years(today, company.warranty_years),
        "waterproofing_warranty_ends_on": add_years(today, company.waterproofing_warranty_years),
    }


def hand_over_project(project: Project, creation: HandoverCreation) -> Handover:
    _require_ready_for_handover(project)
    author = get_current_user()
    terms = calculate_terms(author.company)
    handover = add_record(Handover(author_id=author.id, **terms, **creation))
    record_activity(
        ActivityVerb.SIGNED, handover, project, subject=project.name, note=handover.note
    )
    return handover


def add_years(day: date, year_count: int) -> date:
    """Return the same day `year_count` years later. 29 February becomes the 28th if it must."""
    year = day.year + year_count
    _, day_count = calendar.monthrange(year, day.month)
    return date(year, day.month, min(day.day, day_count))


def _require_ready_for_handover(project: Project) -> None:
    if find_handover(project.id):
        raise ConflictError("already_handed_over", f"Project id={project.id} has a handover.")
    if project.stage != ProjectStage.COMPLETED:
        message = f"Project id={project.id} has stage={project.stage}, not completed."
        raise ConflictError("handover_needs_completion", message)
    defect_count = count_unresolved_defects(project.id)
    if defect_count:
        message = f"Project id={project.id} has {defect_count} unverified defects."
        raise ConflictError("handover_needs_verified_defects", message)
