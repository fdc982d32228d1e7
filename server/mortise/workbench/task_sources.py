"""The kinds of task that each role gets."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement

from mortise.models.companies import Role, User
from mortise.models.projects import Project
from mortise.workbench import project_tasks, sales_tasks
from mortise.workbench.task_select import USER_ID, TaskSelect


def select_task_sources(roles: frozenset[str]) -> Iterator[TaskSelect]:
    is_admin = Role.ADMIN in roles
    is_inspector = Role.INSPECTOR in roles
    # Admins get the tasks of a project that has no active manager.
    is_manager: ColumnElement[bool] = Project.pm_id == USER_ID
    if is_admin:
        is_manager |= ~Project.pm.has(User.active)

    yield sales_tasks.select_follow_ups()
    yield sales_tasks.select_visits()
    if Role.REVIEWER in roles:
        yield from project_tasks.select_reviews()
    if Role.DESIGNER in roles:
        yield from project_tasks.select_revisions()
    yield from project_tasks.select_stages(is_manager)
    yield project_tasks.select_defects_to_fix(is_manager)
    yield project_tasks.select_defects_to_verify(is_inspector=is_inspector)
    yield project_tasks.select_inspection_requests(is_inspector=is_inspector)
    yield project_tasks.select_warranty_tickets()
    yield from project_tasks.select_instalments(is_admin=is_admin)
