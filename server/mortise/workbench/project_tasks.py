"""Reviews, revisions, stages, site quality and instalments. A cancelled project has no tasks."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.orm import aliased

from mortise.core.statements import inline_member
from mortise.models.budgets import Budget
from mortise.models.companies import Role, User
from mortise.models.contracts import ChangeOrder
from mortise.models.customers import Customer
from mortise.models.designs import Design
from mortise.models.handovers import WarrantyTicket, WarrantyTicketState
from mortise.models.inspections import (
    Defect,
    DefectState,
    Inspection,
    InspectionRequest,
    InspectionRequestState,
)
from mortise.models.instalments import Instalment
from mortise.models.projects import Project, ProjectStage
from mortise.models.reviews import ReviewableRecord, ReviewState
from mortise.models.stages import Stage, StageState
from mortise.workbench.task_select import (
    TODAY,
    USER_ID,
    Expression,
    TaskKind,
    TaskSelect,
    join_project,
    select_tasks,
)


def select_reviews() -> Iterator[TaskSelect]:
    is_only_reviewer = (
        ~select(User.id)
        .where(User.active, User.roles.contains([Role.REVIEWER]), User.id != USER_ID)
        .exists()
    )
    sources: list[
        tuple[TaskKind, type[ReviewableRecord], Expression | None, ColumnElement[bool]]
    ] = [
        (TaskKind.DESIGN_REVIEW, Design, None, true()),
        (TaskKind.BUDGET_REVIEW, Budget, Budget.total - Budget.discount, true()),
        (
            TaskKind.CHANGE_ORDER_REVIEW,
            ChangeOrder,
            ChangeOrder.amount,
            ChangeOrder.voided_at.is_(None),
        ),
    ]
    for kind, model, amount, is_current in sources:
        statement = select_tasks(kind, model, model.version, Project.name, amount=amount)
        yield join_project(statement, model.project_id).where(
            model.state == inline_member(ReviewState.SUBMITTED),
            is_current,
            or_(model.author_id != USER_ID, is_only_reviewer),
        )


def select_revisions() -> Iterator[TaskSelect]:
    """Select the rejected latest versions of the user's projects before construction."""
    sources: list[tuple[TaskKind, type[ReviewableRecord]]] = [
        (TaskKind.DESIGN_REVISION, Design),
        (TaskKind.BUDGET_REVISION, Budget),
    ]
    for kind, model in sources:
        later = aliased(model)
        has_later_version = (
            select(later.id)
            .where(later.project_id == model.project_id, later.version > model.version)
            .exists()
        )
        statement = select_tasks(kind, model, model.version, Project.name)
        yield join_project(statement, model.project_id).where(
            Project.designer_id == USER_ID,
            Project.stage.in_(
                [inline_member(ProjectStage.DESIGN), inline_member(ProjectStage.QUOTING)]
            ),
            model.state == inline_member(ReviewState.REJECTED),
            ~has_later_version,
        )


def select_stages(is_manager: ColumnElement[bool]) -> Iterator[TaskSelect]:
    earlier_stage = aliased(Stage)
    is_next = (
        ~select(earlier_stage.id)
        .where(
            earlier_stage.project_id == Stage.project_id,
            earlier_stage.order < Stage.order,
            earlier_stage.state != inline_member(StageState.DONE),
        )
        .exists()
    )
    for kind, due_on, has_state in [
        (
            TaskKind.STAGE_START,
            Stage.planned_start,
            and_(Stage.state == inline_member(StageState.PENDING), is_next),
        ),
        (
            TaskKind.STAGE_COMPLETION,
            Stage.planned_end,
            Stage.state == inline_member(StageState.ACTIVE),
        ),
    ]:
        statement = select_tasks(kind, Stage, Stage.name, Project.name, due_on=due_on)
        yield join_project(statement, Stage.project_id).where(
            is_manager, has_state, due_on <= TODAY
        )


def select_defects_to_fix(is_manager: ColumnElement[bool]) -> TaskSelect:
    return _select_defects(TaskKind.DEFECT_FIX, DefectState.OPEN).where(is_manager)


def select_defects_to_verify(*, is_inspector: bool) -> TaskSelect:
    statement = _select_defects(TaskKind.DEFECT_VERIFICATION, DefectState.FIXED)
    if is_inspector:
        return statement
    return statement.join(Defect.inspection).where(Inspection.inspector_id == USER_ID)


def select_inspection_requests(*, is_inspector: bool) -> TaskSelect:
    is_assignee: ColumnElement[bool] = InspectionRequest.inspector_id == USER_ID
    if is_inspector:
        is_assignee |= InspectionRequest.inspector_id.is_(None)
    statement = select_tasks(
        TaskKind.INSPECTION_REQUEST,
        InspectionRequest,
        Project.name,
        InspectionRequest.note,
        due_on=InspectionRequest.due_date,
    )
    return join_project(statement, InspectionRequest.project_id).where(
        InspectionRequest.state == inline_member(InspectionRequestState.OPEN), is_assignee
    )


def select_warranty_tickets() -> TaskSelect:
    statement = select_tasks(
        TaskKind.WARRANTY_TICKET,
        WarrantyTicket,
        WarrantyTicket.title,
        Project.name,
        due_on=WarrantyTicket.due_date,
    )
    return join_project(statement, WarrantyTicket.project_id).where(
        WarrantyTicket.state == inline_member(WarrantyTicketState.OPEN),
        WarrantyTicket.assignee_id == USER_ID,
    )


def select_instalments(*, is_admin: bool) -> Iterator[TaskSelect]:
    unpaid_amount = Instalment.amount - Instalment.paid_amount
    for kind, is_pending in [
        (TaskKind.INSTALMENT_DUE, Instalment.due_on <= TODAY),
        (TaskKind.INSTALMENT_UNBOUND, Instalment.needs_stage.expression),
    ]:
        statement = select_tasks(
            kind,
            Instalment,
            Instalment.name,
            Project.name,
            due_on=Instalment.due_on,
            amount=unpaid_amount,
        )
        statement = join_project(statement, Instalment.project_id).where(
            Instalment.is_unpaid, is_pending
        )
        if not is_admin:
            statement = statement.join(Project.customer).where(
                or_(Project.pm_id == USER_ID, Customer.owner_id == USER_ID)
            )
        yield statement


def _select_defects(kind: TaskKind, state: DefectState) -> TaskSelect:
    statement = select_tasks(kind, Defect, Defect.item_text, Project.name, due_on=Defect.due_date)
    return join_project(statement, Defect.project_id).where(Defect.state == inline_member(state))
