from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from mortise.core.errors import InvalidFieldError
from mortise.core.extensions import db
from mortise.core.records import get_record
from mortise.models.companies import Role, User


def list_role_holder_ids(role: Role) -> Sequence[UUID]:
    """Return the ids of the active users who hold `role`."""
    return db.session.scalars(select(User.id).where(User.active, User.roles.contains([role]))).all()


def get_assignable_user(user_id: UUID, field: str, *roles: Role) -> User:
    """Return the active user who holds one of `roles`. `field` is the JSON key of `user_id`."""
    user = get_record(User, user_id)
    if not user.active or not user.has_role(*roles):
        message = f"{field}={user_id} must be an active user with a role in {', '.join(roles)}."
        raise InvalidFieldError(field, "user_not_assignable", message)
    return user
