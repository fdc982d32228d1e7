from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.core.clock import get_current_time, resolve_captured_at
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import RecordT, add_record, apply_changes, get_record
from mortise.inspections import defects, requests
from mortise.inspections.rules import calculate_score, has_critical_failure
from mortise.media.attachments import attach_media
from mortise.models.activity import ActivityVerb
from mortise.models.catalog import ChecklistTemplate
from mortise.models.inspections import Inspection, InspectionResult
from mortise.models.projects import Project
from mortise.models.stages import Stage
from mortise.projects.lifecycle import complete_project_if_finished


class InspectionCreation(TypedDict):
    id: UUID
    project_id: UUID
    template_id: UUID
    template_name: str
    results: list[InspectionResult]
    template_updated_at: NotRequired[datetime]
    stage_id: NotRequired[UUID | None]
    request_id: NotRequired[UUID | None]
    customer_signature: NotRequired[list[list[list[float]]] | None]
    captured_at: NotRequired[datetime]


def submit_inspection(project: Project, creation: InspectionCreation) -> Inspection:
    results = creation["results"]
    template = _find_unless_deleted(ChecklistTemplate, creation["template_id"])
    if template and creation.get("template_updated_at", template.updated_at) == template.updated_at:
        _require_every_item(template, results)
    stage = _find_unless_deleted(Stage, creation.get("stage_id"))
    if stage:
        requests.require_project_stage(project, stage)
    photos = [result.photo for result in results if result.photo]
    attach_media(photos, "results", customer_id=project.customer_id, project_id=project.id)

    inspection = add_record(
        Inspection(
            id=creation["id"],
            project_id=project.id,
            inspector_id=get_current_user().id,
            stage_id=stage.id if stage else None,
            template_id=template.id if template else None,
            template_name=creation["template_name"],
            results=results,
            at=resolve_captured_at(creation.get("captured_at")),
            score=calculate_score(results),
            has_critical_failure=has_critical_failure(results),
            customer_signature=creation.get("customer_signature"),
        )
    )
    for failure in inspection.failed_results:
        defects.open_defect(inspection, failure)
    requests.fulfil_requests(inspection, creation.get("request_id"))
    record_activity(
        ActivityVerb.SUBMITTED,
        inspection,
        project,
        subject=inspection.template_name,
        occurred_at=inspection.at,
    )
    return inspection


def void_inspection(inspection: Inspection, reason: str) -> None:
    if inspection.voided_at:
        raise ConflictError("inspection_voided", f"Inspection id={inspection.id} is already void.")
    apply_changes(inspection, {"voided_at": get_current_time(), "void_reason": reason})
    record_activity(
        ActivityVerb.VOIDED,
        inspection,
        inspection.project,
        subject=inspection.template_name,
        note=reason,
    )
    for defect in inspection.defects:
        defects.void_defect(defect, reason)
    requests.reopen_requests(inspection)
    complete_project_if_finished(inspection.project_id)


def _find_unless_deleted(model: type[RecordT], record_id: UUID | None) -> RecordT | None:
    """Return None for a record that was deleted while the inspection waited in the sync queue.

    A record of another company still gives 404.
    """
    statement = select(model.id).where(model.id == record_id).execution_options(all_companies=True)
    return get_record(model, record_id) if record_id and db.session.scalar(statement) else None


def _require_every_item(template: ChecklistTemplate, results: list[InspectionResult]) -> None:
    missing_ids = {item.id for item in template.items} - {result.item_id for result in results}
    if missing_ids:
        message = f"results lacks {len(missing_ids)} of the items of templateId={template.id}."
        raise InvalidFieldError("results", "unanswered_items", message)
