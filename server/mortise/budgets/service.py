from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.budgets.generation import create_template_lines
from mortise.budgets.recalculation import set_lines
from mortise.core.errors import ConflictError, InvalidFieldError, NotFoundError
from mortise.core.records import add_record, apply_changes, get_record
from mortise.customers.status import advance_status
from mortise.models.activity import ActivityVerb
from mortise.models.budgets import MAX_BUDGET_LINES, Budget, BudgetLine
from mortise.models.catalog import BudgetTemplate
from mortise.models.customers import CustomerStatus
from mortise.models.projects import Project, ProjectStage
from mortise.projects.lifecycle import set_project_stage
from mortise.projects.policy import ProjectAction
from mortise.reviews import service as reviews


class BudgetCreation(TypedDict):
    id: UUID
    project_id: UUID
    source_id: NotRequired[UUID]
    template_id: NotRequired[UUID]


class BudgetUpdate(TypedDict):
    updated_at: datetime
    lines: NotRequired[list[BudgetLine]]
    fee_rate_override: NotRequired[Decimal | None]
    tax_rate_override: NotRequired[Decimal | None]
    discount: NotRequired[Decimal]


def lock_draft_budget(budget_id: UUID) -> Budget:
    return reviews.lock_draft(Budget, budget_id, ProjectAction.EDIT_BUDGETS)


def create_budget(project: Project, creation: BudgetCreation) -> Budget:
    """Create a draft of the locked `project`: empty, copied from a version, or generated."""
    source = get_record(Budget, creation["source_id"]) if "source_id" in creation else None
    if source and source.project_id != project.id:
        raise NotFoundError(f"Budget of project id={project.id}", source.id)
    author = get_current_user()
    draft = add_record(
        Budget(
            id=creation["id"],
            project_id=project.id,
            version=reviews.allocate_version(Budget, project),
            author_id=author.id,
            fee_rate=author.company.fee_rate,
            tax_rate=author.company.tax_rate,
        )
    )
    if source:
        _copy_version(source, draft)
    if "template_id" in creation:
        generate_lines(draft, creation["template_id"])
    record_activity(ActivityVerb.CREATED, draft, project, subject=draft.version_label)
    if project.stage == ProjectStage.DESIGN:
        set_project_stage(project, ProjectStage.QUOTING)
    return draft


def update_budget(draft: Budget, update: BudgetUpdate) -> None:
    apply_changes(draft, {name: value for name, value in update.items() if name != "lines"})
    set_lines(draft, update.get("lines", draft.lines), draft.rooms)
    if update.get("discount", 0) > draft.total:
        message = f"discount={update['discount']} exceeds total={draft.total}."
        raise InvalidFieldError("discount", "too_large", message, draft.total)


def append_lines(draft: Budget, lines: Sequence[BudgetLine]) -> None:
    """Add `lines`. One whose `group_name` is the name of a measured room joins that room."""
    line_count = draft.line_count + len(lines)
    if line_count > MAX_BUDGET_LINES:
        message = f"{line_count} lines exceed the limit of {MAX_BUDGET_LINES}."
        raise InvalidFieldError("lines", "too_many_items", message, MAX_BUDGET_LINES)
    room_ids_by_name = {room.name: room.id for room in draft.rooms}
    new_lines = [
        replace(line, room_id=line.room_id or room_ids_by_name.get(line.group_name))
        for line in lines
    ]
    set_lines(draft, [*draft.lines, *new_lines], draft.rooms)


def generate_lines(draft: Budget, template_id: UUID) -> None:
    """Add the template's lines, except where the same room already has that price item."""
    template = get_record(BudgetTemplate, template_id)
    if not draft.rooms:
        message = f"Project id={draft.project_id} has no measurement with rooms."
        raise ConflictError("measurement_required", message)
    existing_keys = {(line.price_item_id, line.room_id) for line in draft.lines}
    lines = create_template_lines(template, draft.rooms)
    append_lines(
        draft, [line for line in lines if (line.price_item_id, line.room_id) not in existing_keys]
    )


def submit_budget(draft: Budget) -> None:
    if not draft.lines:
        raise ConflictError("budget_empty", f"Budget id={draft.id} needs at least one line.")
    set_lines(draft, draft.lines, draft.rooms)
    reviews.submit_draft(draft, draft.amount_payable)


def approve_budget(budget: Budget, comment: str = "") -> None:
    reviews.approve_submission(budget, comment, budget.amount_payable)
    advance_status(budget.project.customer_id, CustomerStatus.QUOTED)


def _copy_version(source: Budget, draft: Budget) -> None:
    """Lines keep their ids, which is how two versions are compared."""
    draft.fee_rate_override = source.fee_rate_override
    draft.tax_rate_override = source.tax_rate_override
    draft.discount = source.discount
    set_lines(draft, source.lines, draft.rooms)
