"""A project's designer and project manager."""

from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select

from mortise.accounts.queries import get_assignable_user
from mortise.activity.service import record_activity
from mortise.core.extensions import db
from mortise.core.schemas import convert_to_camel_case
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Role
from mortise.models.inspections import UNRESOLVED_DEFECT_STATES, Defect
from mortise.models.notifications import NotificationKind
from mortise.models.projects import Project, ProjectStage
from mortise.notifications.service import notify_users
from mortise.projects.queries import ACTIVE_STAGES


class TeamChanges(TypedDict, total=False):
    designer_id: UUID | None
    pm_id: UUID | None


def assign_team(project: Project, changes: TeamChanges) -> None:
    """Apply `changes`, and notify each new member once. None removes a member."""
    designer_id = changes.get("designer_id", project.designer_id)
    pm_id = changes.get("pm_id", project.pm_id)
    new_member_ids = [
        _assign_member(project, "designer_id", designer_id, Role.DESIGNER),
        _assign_member(project, "pm_id", pm_id, Role.PM),
    ]
    notify_users(new_member_ids, NotificationKind.PROJECT_ASSIGNED, project, project.name)
    db.session.flush()
    db.session.expire(project, ["designer", "pm"])
    db.session.expire(project.customer, ["can_view_phone"])


def match_open_project() -> ColumnElement[bool]:
    """Match an active project, or a completed one with a later defect that still needs work."""
    has_unresolved_defect = exists().where(
        Defect.project_id == Project.id, Defect.state.in_(UNRESOLVED_DEFECT_STATES)
    )
    return or_(
        Project.stage.in_(ACTIVE_STAGES),
        and_(Project.stage == ProjectStage.COMPLETED, has_unresolved_defect),
    )


def reassign_projects(user_id: UUID, replacements: TeamChanges) -> None:
    """Replace `user_id` on every open project, in each position that `replacements` names."""
    projects = db.session.scalars(
        select(Project)
        .where(
            or_(Project.designer_id == user_id, Project.pm_id == user_id),
            match_open_project(),
        )
        .order_by(Project.id)
        .with_for_update(of=Project, key_share=True)
    ).all()
    for project in projects:
        changes: TeamChanges = {}
        if project.designer_id == user_id and "designer_id" in replacements:
            changes["designer_id"] = replacements["designer_id"]
        if project.pm_id == user_id and "pm_id" in replacements:
            changes["pm_id"] = replacements["pm_id"]
        assign_team(project, changes)


def _assign_member(project: Project, column: str, user_id: UUID | None, role: Role) -> UUID | None:
    """Set `column` to `user_id`, and return that id if the member is new."""
    if user_id == getattr(project, column):
        return None
    if user_id is None:
        record_activity(
            ActivityVerb.UPDATED, project, project, subject=project.name, changed_fields=[column]
        )
    else:
        member = get_assignable_user(user_id, convert_to_camel_case(column), role, Role.ADMIN)
        record_activity(ActivityVerb.ASSIGNED, project, project, subject=member.display_name)
    setattr(project, column, user_id)
    return user_id
