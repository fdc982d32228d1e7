from functools import cache
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func, or_, select, union, union_all
from sqlalchemy.orm import joinedload, load_only, undefer

from mortise.core.extensions import db
from mortise.core.pagination import Page, SearchQuery, fetch_page
from mortise.core.records import get_record
from mortise.core.statements import add_condition, add_filters, inline_member
from mortise.customers.queries import REFERENCE_COLUMNS
from mortise.customers.search import match_customer
from mortise.models.companies import User
from mortise.models.customers import Customer
from mortise.models.projects import Project, ProjectStage

ACTIVE_STAGES = (ProjectStage.DESIGN, ProjectStage.QUOTING, ProjectStage.CONSTRUCTION)


class ProjectCountQuery(TypedDict):
    is_mine: bool


class ProjectQuery(SearchQuery, ProjectCountQuery):
    stage: NotRequired[ProjectStage]
    customer_id: NotRequired[UUID]
    is_cancelled: NotRequired[bool]


_DETAIL_OPTIONS = (
    joinedload(Project.customer).joinedload(Customer.owner),
    joinedload(Project.designer),
    joinedload(Project.pm),
    undefer(Project.measured_room_names),
    undefer(Project.status_snapshot),
)
_SUMMARIES = select(Project).options(
    load_only(
        Project.name,
        Project.stage,
        Project.completed_on,
        Project.created_at,
        Project.status_snapshot,
    ),
    joinedload(Project.customer, innerjoin=True).load_only(*REFERENCE_COLUMNS),
)
_COUNTS = select(Project.stage, func.count()).group_by(Project.stage)
_IS_CANCELLED = Project.stage == inline_member(ProjectStage.CANCELLED)
IS_NOT_CANCELLED = ~_IS_CANCELLED
_USER_ID = bindparam("user_id", type_=Uuid)
# A union lets each side use its own index.
_IS_MINE = Project.id.in_(
    union_all(
        select(Project.id)
        .where(or_(Project.designer_id == _USER_ID, Project.pm_id == _USER_ID))
        .correlate(None),
        select(Project.id)
        .join(Project.customer)
        .where(Customer.owner_id == _USER_ID)
        .correlate(None),
    )
)


def get_project(project_id: UUID) -> Project:
    return get_record(Project, project_id, *_DETAIL_OPTIONS)


def list_projects(user: User, query: ProjectQuery) -> Page[Project]:
    if "customer_id" in query:
        get_record(Customer, query["customer_id"])
    statement = add_filters(_SUMMARIES, query, Project.stage, Project.customer_id)
    if "is_cancelled" in query:
        condition = _IS_CANCELLED if query["is_cancelled"] else IS_NOT_CANCELLED
        statement = add_condition(statement, condition)
    if query["is_mine"]:
        statement = add_condition(statement, _IS_MINE)
    parameters: dict[str, object] = {"user_id": user.id}
    if search_text := query.get("search_text"):
        customer_condition, search_parameters = match_customer(search_text)
        statement = add_condition(statement, _match_name_or_customer(customer_condition))
        parameters |= search_parameters
    return fetch_page(statement, query, [Project.created_at, Project.id], parameters=parameters)


def count_projects(user: User, query: ProjectCountQuery) -> dict[str, int]:
    """Return the number of projects in each stage."""
    statement = add_condition(_COUNTS, _IS_MINE) if query["is_mine"] else _COUNTS
    rows = db.session.execute(statement, {"user_id": user.id})
    return dict.fromkeys(map(str, ProjectStage), 0) | {str(stage): count for stage, count in rows}


@cache
def _match_name_or_customer(customer_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """A union lets each side use its search index."""
    return Project.id.in_(
        union(
            select(Project.id).where(Project.match_text()).correlate(None),
            select(Project.id).join(Project.customer).where(customer_condition).correlate(None),
        )
    )
