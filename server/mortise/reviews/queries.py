from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import joinedload
from sqlalchemy.sql.base import ExecutableOption

from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import get_record
from mortise.models.projects import Project
from mortise.models.reviews import ReviewableRecord, ReviewState

ReviewableT = TypeVar("ReviewableT", bound=ReviewableRecord)


class VersionQuery(PageQuery):
    project_id: UUID


def get_version(model: type[ReviewableT], record_id: UUID) -> ReviewableT:
    """Return the record with everything that `ReviewableSchema` outputs."""
    return get_record(model, record_id, *_create_load_options(model))


def list_versions(model: type[ReviewableT], query: VersionQuery) -> Page[ReviewableT]:
    """Return a project's versions, newest first."""
    get_record(Project, query["project_id"])
    return fetch_page(_select_versions(model), query, [model.version])


def find_draft(model: type[ReviewableT], project_id: UUID) -> ReviewableT | None:
    return _find_latest_version(model, project_id, ReviewState.DRAFT)


def find_current_version(model: type[ReviewableT], project_id: UUID) -> ReviewableT | None:
    """Return the project's highest approved version."""
    return _find_latest_version(model, project_id, ReviewState.APPROVED)


def _find_latest_version(
    model: type[ReviewableT], project_id: UUID, state: ReviewState
) -> ReviewableT | None:
    return db.session.scalar(
        select(model)
        .where(model.project_id == project_id, model.state == state)
        .order_by(model.version.desc())
        .limit(1)
    )


@cache
def _select_versions(model: type[ReviewableRecord]) -> Select[Any]:
    statement = select(model).where(model.project_id == bindparam("project_id"))
    return statement.options(*_create_load_options(model))


@cache
def _create_load_options(model: type[ReviewableRecord]) -> tuple[ExecutableOption, ...]:
    return (
        joinedload(model.author),
        joinedload(model.reviewer),
        joinedload(model.project).joinedload(Project.customer),
    )
