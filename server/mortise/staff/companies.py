"""A company's settings, and its deletion."""

from datetime import datetime
from decimal import Decimal
from typing import NotRequired, TypedDict

from sqlalchemy import event, select
from sqlalchemy.orm import Session

from mortise.activity.service import record_activity
from mortise.budgets.recalculation import recalculate_company_drafts
from mortise.core.errors import ConflictError
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.core.records import apply_changes, delete_record
from mortise.live.connections import close_user_sockets
from mortise.media import storage
from mortise.media.attachments import attach_media, release_media
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Company, Invite, User
from mortise.models.customers import Customer
from mortise.models.media import Media


class CompanyUpdate(TypedDict):
    updated_at: datetime
    name: NotRequired[str]
    fee_rate: NotRequired[Decimal]
    tax_rate: NotRequired[Decimal]
    time_zone: NotRequired[str]
    language: NotRequired[Language]
    logo_key: NotRequired[str | None]
    quotation_terms: NotRequired[str]
    warranty_years: NotRequired[int]
    waterproofing_warranty_years: NotRequired[int]


def update_company(company: Company, update: CompanyUpdate) -> None:
    if logo_key := update.get("logo_key"):
        attach_media([logo_key], "logo", record_id=company.id)
    changed_fields = apply_changes(company, update)
    if changed_fields:
        record_activity(
            ActivityVerb.UPDATED, company, None, subject=company.name, changed_fields=changed_fields
        )
    if "logo_key" in changed_fields:
        release_media(company.id, [company.logo_key])
    if "fee_rate" in changed_fields or "tax_rate" in changed_fields:
        recalculate_company_drafts(company)


def can_delete_company(user: User) -> bool:
    """Return whether `user` is the only active member of a company with no customers."""
    colleague_id = db.session.scalar(
        select(User.id).where(User.active, User.id != user.id).limit(1)
    )
    customer_id = db.session.scalar(select(Customer.id).limit(1))
    return colleague_id is None and customer_id is None


def delete_company(user: User) -> None:
    """Delete the company of `user` with all its rows and, after the commit, its files."""
    company = user.company
    # A redemption locks its invite before the company, so the reverse order would deadlock.
    db.session.execute(select(Invite.id).with_for_update())
    # FOR UPDATE also blocks inserts that refer to the company, such as a joining user.
    db.session.refresh(company, with_for_update=True)
    if not can_delete_company(user):
        message = f"Company id={company.id} has customers or other active members."
        raise ConflictError("company_not_empty", message)
    media_keys = db.session.scalars(select(Media.key)).all()
    close_user_sockets(user.id)
    delete_record(company)

    @event.listens_for(db.session(), "after_commit", once=True)
    def delete_media_files(_: Session) -> None:
        for key in media_keys:
            storage.delete_files(key)
