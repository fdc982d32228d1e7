"""The columns and bind parameters that the SELECT of every kind of task shares."""

from enum import StrEnum, auto
from typing import Any

from sqlalchemy import (
    Date,
    DateTime,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    cast,
    select,
)

from mortise.core.database import CompanyRecord
from mortise.core.record_kinds import RecordKind
from mortise.core.statements import inline_member
from mortise.models.projects import Project, ProjectStage

USER_ID = bindparam("user_id", type_=Uuid)
TODAY = bindparam("today", type_=Date)
TIME_ZONE = bindparam("time_zone", type_=Text)

Expression = SQLColumnExpression[Any]
TaskSelect = Select[*tuple[Any, ...]]


class TaskKind(StrEnum):
    VISIT = auto()
    DESIGN_REVIEW = auto()
    BUDGET_REVIEW = auto()
    CHANGE_ORDER_REVIEW = auto()
    DESIGN_REVISION = auto()
    BUDGET_REVISION = auto()
    STAGE_START = auto()
    STAGE_COMPLETION = auto()
    DEFECT_FIX = auto()
    DEFECT_VERIFICATION = auto()
    INSPECTION_REQUEST = auto()
    WARRANTY_TICKET = auto()
    INSTALMENT_DUE = auto()
    INSTALMENT_UNBOUND = auto()
    FOLLOW_UP = auto()


def select_tasks(
    kind: TaskKind,
    model: type[CompanyRecord],
    subject: Expression,
    context: Expression,
    *,
    due_on: Expression | None = None,
    at: Expression | None = None,
    amount: Expression | None = None,
) -> TaskSelect:
    return select(
        cast(inline_member(kind), Text).label("kind"),
        cast(inline_member(RecordKind(model.__tablename__)), Text).label("ref_kind"),
        model.id.label("ref_id"),
        cast(subject, Text).label("subject"),
        cast(context, Text).label("context"),
        cast(due_on, Date).label("due_on"),
        cast(at, DateTime(timezone=True)).label("at"),
        cast(amount, Numeric).label("amount"),
    ).select_from(model)


def join_project(statement: TaskSelect, project_id: Expression) -> TaskSelect:
    return statement.join(Project, Project.id == project_id).where(
        Project.stage != inline_member(ProjectStage.CANCELLED)
    )
