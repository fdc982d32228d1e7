from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, union
from sqlalchemy.orm import joinedload, undefer

from mortise.core.extensions import db
from mortise.core.pagination import Page, SearchQuery, fetch_page
from mortise.core.records import get_record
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


def get_project(project_id: UUID) -> Project:
    return get_record(
        Project,
        project_id,
        joinedload(Project.customer).joinedload(Customer.owner),
        joinedload(Project.designer),
        joinedload(Project.pm),
        undefer(Project.measured_room_names),
        undefer(Project.status_snapshot),
    )


def list_projects(user: User, query: ProjectQuery) -> Page[Project]:
    statement = select(Project).options(
        joinedload(Project.customer, innerjoin=True), undefer(Project.status_snapshot)
    )
    if "stage" in query:
        statement = statement.where(Project.stage == query["stage"])
    if "is_cancelled" in query:
        is_cancelled = Project.stage == ProjectStage.CANCELLED
        statement = statement.where(is_cancelled if query["is_cancelled"] else ~is_cancelled)
    if "customer_id" in query:
        customer = get_record(Customer, query["customer_id"])
        statement = statement.where(Project.customer_id == customer.id)
    if query["is_mine"]:
        statement = statement.where(_match_assignee(user))
    if search_text := query.get("search_text"):
        statement = statement.where(_match_search_text(search_text))
    return fetch_page(statement, query, [Project.created_at, Project.id])


def count_projects(user: User, query: ProjectCountQuery) -> dict[str, int]:
    """Return the number of projects in each stage."""
    statement = select(Project.stage, func.count()).group_by(Project.stage)
    if query["is_mine"]:
        statement = statement.where(_match_assignee(user))
    counts = dict.fromkeys(map(str, ProjectStage), 0)
    return counts | {str(stage): count for stage, count in db.session.execute(statement)}


def _match_assignee(user: User) -> ColumnElement[bool]:
    return or_(
        Project.designer_id == user.id,
        Project.pm_id == user.id,
        Project.customer_id.in_(select(Customer.id).where(Customer.owner_id == user.id)),
    )


def _match_search_text(search_text: str) -> ColumnElement[bool]:
    """Match the project's name or its customer. A union lets each side use its search index."""
    return Project.id.in_(
        union(
            select(Project.id).where(Project.match_text(search_text)).correlate(None),
            select(Project.id)
            .join(Project.customer)
            .where(match_customer(search_text))
            .correlate(None),
        )
    )
