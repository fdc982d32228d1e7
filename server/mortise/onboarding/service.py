"""Creating a company and joining one."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from mortise.accounts.authentication import set_current_user
from mortise.accounts.sign_in_codes import InvalidCodeError
from mortise.catalog.starter_data import create_starter_data
from mortise.contracts.schedule import get_or_create_schedule
from mortise.core.clock import get_current_time
from mortise.core.company_scope import set_company_scope
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.core.rate_limits import RateLimit
from mortise.core.records import add_record, get_record
from mortise.models.accounts import Account
from mortise.models.companies import Company, Invite, Role, User
from mortise.staff.invites import sort_roles

REDEMPTION_LIMIT = RateLimit("Invite attempts", 10, timedelta(hours=1))


def create_company(
    account_id: UUID, name: str, display_name: str, roles: list[Role], language: Language
) -> User:
    """Create a company with its starter data, and return its founder."""
    _require_no_membership(account_id)
    company = add_record(Company(name=name, language=language))
    founder = add_member(company.id, account_id, display_name, sort_roles([Role.ADMIN, *roles]))
    create_starter_data(company)
    get_or_create_schedule()
    return founder


def redeem_invite(account_id: UUID, code: str, display_name: str) -> User:
    _require_no_membership(account_id)
    REDEMPTION_LIMIT.count_attempt(account_id)
    invite = db.session.scalar(
        select(Invite)
        .where(
            Invite.code == code.upper(),
            Invite.used_by.is_(None),
            Invite.expires_at > get_current_time(),
            ~_match_invite_before_deactivation(account_id),
        )
        .with_for_update(of=Invite)
        .execution_options(all_companies=True)
    )
    if invite is None:
        # Keeps the failed attempt's count.
        db.session.commit()
        raise InvalidCodeError
    user = add_member(invite.company_id, account_id, display_name, invite.roles)
    invite.used_by = user.id
    return user


def add_member(company_id: UUID, account_id: UUID, display_name: str, roles: list[str]) -> User:
    """Add the account to the company, and make the new user current."""
    set_company_scope(company_id)
    phone = get_record(Account, account_id).phone
    user = add_record(
        User(auth_subject=account_id, display_name=display_name, phone=phone, roles=roles)
    )
    set_current_user(user)
    return user


def _match_invite_before_deactivation(account_id: UUID) -> ColumnElement[bool]:
    """A deactivated member may have seen the codes that their company had issued until then."""
    return exists().where(
        User.auth_subject == account_id,
        User.company_id == Invite.company_id,
        User.updated_at >= Invite.created_at,
    )


def _require_no_membership(account_id: UUID) -> None:
    if db.session.scalar(
        select(User.id)
        .where(User.auth_subject == account_id, User.active)
        .execution_options(all_companies=True)
    ):
        raise ConflictError("already_member", "The account is already a member of a company.")
