from datetime import datetime
from decimal import Decimal
from typing import NotRequired
from uuid import UUID

from sqlalchemy import select

from mortise.activity.service import record_activity
from mortise.core.clock import get_current_time
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, delete_record
from mortise.customers.status import set_status
from mortise.media.attachments import detach_media
from mortise.models.activity import ActivityVerb
from mortise.models.customers import Customer, CustomerStatus
from mortise.models.measurements import Measurement
from mortise.models.media import Media
from mortise.models.projects import Project, ProjectStage
from mortise.notifications.cleanup import delete_orphaned_notifications
from mortise.projects.lifecycle import complete_project_if_finished
from mortise.projects.receivables import has_signed_contract_or_payment
from mortise.projects.team import TeamChanges, assign_team

CONVERTIBLE_STATUSES = (CustomerStatus.MEASURED, CustomerStatus.QUOTED, CustomerStatus.SIGNED)


class ProjectCreation(TeamChanges):
    id: UUID
    customer_id: UUID
    name: str
    contract_amount: NotRequired[Decimal | None]


class ProjectUpdate(TeamChanges):
    updated_at: datetime
    name: NotRequired[str]
    contract_amount: NotRequired[Decimal | None]


def convert_customer(customer: Customer, creation: ProjectCreation) -> Project:
    """Create a project for `customer`, whose row the caller has locked."""
    if customer.status not in CONVERTIBLE_STATUSES:
        message = f"Customer id={customer.id} has status={customer.status}, not measured or later."
        raise ConflictError("customer_not_measured", message)
    project = add_record(
        Project(
            id=creation["id"],
            customer_id=customer.id,
            name=creation["name"],
            contract_amount=creation.get("contract_amount"),
        )
    )
    record_activity(ActivityVerb.CREATED, project, project, subject=project.name)
    assign_team(project, creation)
    _link_latest_measurement(project)
    set_status(customer, CustomerStatus.SIGNED)
    return project


def update_project(project: Project, update: ProjectUpdate) -> None:
    contract_amount = update.get("contract_amount", project.contract_amount)
    if project.has_signed_contract and contract_amount != project.contract_amount:
        message = f"contractAmount of project id={project.id} follows its signed contract."
        raise InvalidFieldError("contractAmount", "contract_amount_locked", message)
    changed_fields = apply_changes(
        project, {"name": update.get("name", project.name), "contract_amount": contract_amount}
    )
    if changed_fields:
        project.index_text(project.name)
        record_activity(
            ActivityVerb.UPDATED,
            project,
            project,
            subject=project.name,
            amount=contract_amount if "contract_amount" in changed_fields else None,
            changed_fields=changed_fields,
        )
    assign_team(project, update)


def cancel_project(project: Project, reason: str) -> None:
    if project.stage == ProjectStage.COMPLETED:
        raise ConflictError("project_completed", f"Project id={project.id} is completed.")
    project.stage_before_cancellation = project.stage
    project.stage = ProjectStage.CANCELLED
    project.cancelled_at = get_current_time()
    project.cancellation_reason = reason
    record_activity(ActivityVerb.CANCELLED, project, project, subject=project.name, note=reason)
    db.session.flush()


def restore_project(project: Project) -> None:
    if project.stage != ProjectStage.CANCELLED:
        message = f"Project id={project.id} has stage={project.stage}, not cancelled."
        raise ConflictError("project_not_cancelled", message)
    project.stage = project.stage_before_cancellation or ProjectStage.DESIGN
    project.stage_before_cancellation = None
    project.cancelled_at = None
    project.cancellation_reason = ""
    record_activity(ActivityVerb.RESTORED, project, project, subject=project.name)
    db.session.flush()
    complete_project_if_finished(project.id)


def delete_project(project: Project, confirmation_name: str) -> None:
    if has_signed_contract_or_payment(project):
        message = f"Project id={project.id} has a signed contract or a payment; cancel it instead."
        raise ConflictError("project_has_financial_records", message)
    if confirmation_name != project.name:
        message = f"confirmationName differs from the name of project id={project.id}."
        raise InvalidFieldError("confirmationName", "project_name_mismatch", message)
    record_activity(ActivityVerb.DELETED, project, project.customer, subject=project.name)
    detach_media(Media.project_id == project.id)
    delete_record(project)
    delete_orphaned_notifications()


def _link_latest_measurement(project: Project) -> None:
    measurement = db.session.scalar(
        select(Measurement)
        .where(
            Measurement.customer_id == project.customer_id,
            Measurement.project_id.is_(None),
            Measurement.submitted_at.is_not(None),
        )
        .order_by(Measurement.submitted_at.desc())
        .limit(1)
        .with_for_update(of=Measurement)
    )
    if measurement:
        apply_changes(measurement, {"project_id": project.id})
