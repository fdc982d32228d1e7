import secrets
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from mortise.core.clock import get_current_time
from mortise.core.errors import ConflictError
from mortise.core.records import add_record, delete_record
from mortise.models.companies import Invite, Role

INVITE_LIFETIME = timedelta(days=7)
CODE_LENGTH = 6
# Without the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def create_invite(invite_id: UUID, roles: Iterable[Role]) -> Invite:
    return add_record(
        Invite(
            id=invite_id,
            code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
            roles=sort_roles(roles),
            expires_at=get_current_time() + INVITE_LIFETIME,
        )
    )


def revoke_invite(invite: Invite) -> None:
    if invite.used_by:
        raise ConflictError("invite_used", f"Invite id={invite.id} was already redeemed.")
    delete_record(invite)


def sort_roles(roles: Iterable[Role]) -> list[str]:
    """Return the distinct values of `roles` in declaration order."""
    distinct_roles = set(roles)
    return [role.value for role in Role if role in distinct_roles]
