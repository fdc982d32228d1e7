from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.accounts.queries import list_role_holder_ids
from mortise.accounts.sessions import end_account_sessions
from mortise.activity.service import record_activity
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.core.records import apply_changes, lock_record
from mortise.live.connections import close_user_sockets
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Company, Role, User
from mortise.staff.assignments import release_inspection_requests
from mortise.staff.invites import sort_roles


class UserUpdate(TypedDict):
    updated_at: datetime
    display_name: NotRequired[str]
    roles: NotRequired[list[Role]]


def lock_user(user_id: UUID) -> User:
    """Lock the user and the company, whose lock guards the number of active admins."""
    lock_record(Company, get_current_user().company_id)
    return lock_record(User, user_id)


def update_user(user: User, update: UserUpdate) -> None:
    changes = dict(update)
    if "roles" in update:
        if Role.ADMIN not in update["roles"]:
            _require_other_admin(user)
        changes["roles"] = sort_roles(update["roles"])
    if changed_fields := apply_changes(user, changes):
        record_activity(
            ActivityVerb.UPDATED,
            user,
            None,
            subject=user.display_name,
            changed_fields=changed_fields,
        )


def deactivate_user(user: User) -> None:
    # The account's sessions may belong to its next company by now.
    if not user.active:
        return
    _require_other_admin(user)
    apply_changes(user, {"active": False})
    end_account_sessions(user.auth_subject)
    close_user_sockets(user.id)
    release_inspection_requests(user)
    record_activity(ActivityVerb.ARCHIVED, user, None, subject=user.display_name)


def reactivate_user(user: User) -> None:
    if user.active:
        return
    if db.session.scalar(
        select(User.id).where(User.auth_subject == user.auth_subject, User.active),
        execution_options={"all_companies": True},
    ):
        message = f"The account of user id={user.id} has another active membership."
        raise ConflictError("active_elsewhere", message)
    apply_changes(user, {"active": True})
    record_activity(ActivityVerb.RESTORED, user, None, subject=user.display_name)


def _require_other_admin(user: User) -> None:
    if list_role_holder_ids(Role.ADMIN) == [user.id]:
        raise ConflictError("last_admin", f"User id={user.id} is the last active admin.")
