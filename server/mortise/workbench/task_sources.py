"""The kinds of task that each role gets."""

from collections.abc import Iterator

from sqlalchemy import (
    ColumnElement,
)

from mortise.models.companies import Role, User
from mortise.models.projects import Project
from mortise.workbench.project_tasks import (
    select_instalments,
    select_reviews,
    select_site_tasks,
    select_stages,
)
from mortise.workbench.sales_tasks import select_follow_ups, select_visits
from mortise.workbench.task_select import (
    USER_ID,
    TaskSelect,
)


def select_task_sources(roles: frozenset[str]) -> Iterator[TaskSelect]:
    is_admin = Role.ADMIN in roles
    # The work of a project with no active manager falls to the admins.
    is_manager: ColumnElement[bool] = Project.pm_id == USER_ID
    if is_admin:
        is_manager |= ~Project.pm.has(User.active)

    yield select_follow_ups()
    yield select_visits()
    if Role.REVIEWER in roles:
        yield from select_reviews()
    yield from select_stages(is_manager)
    yield from select_site_tasks(is_manager, is_inspector=Role.INSPECTOR in roles)
    yield from select_instalments(is_admin)
