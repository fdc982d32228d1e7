"""Company details, an open invite, a former colleague, and inboxes that are partly read."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from dev.demo.context import Demo
from mortise.accounts.sessions import get_or_create_account
from mortise.core.extensions import db
from mortise.jobs.reminders import send_reminders
from mortise.models.companies import Role
from mortise.models.notifications import Notification
from mortise.onboarding.service import add_member
from mortise.staff.invites import create_invite
from mortise.staff.service import deactivate_user

QUOTATION_TERMS = """\
1. This quotation is valid for 30 days.
2. Quantities are settled as measured on site.
3. Added or removed work needs a change order signed by both parties."""
UNREAD_PERIOD = timedelta(days=2)


def create_records(demo: Demo) -> None:
    former_colleague = add_member(
        demo.company.id, get_or_create_account("13900000099").id, "Tang Min", [Role.SALES.value]
    )
    with demo.act_as(demo.staff[Role.ADMIN], days_ago=1):
        demo.company.quotation_terms = QUOTATION_TERMS
        deactivate_user(former_colleague)
        create_invite(uuid4(), [Role.DESIGNER])
    send_reminders(demo.company)
    db.session.execute(
        update(Notification)
        .where(Notification.created_at < demo.now - UNREAD_PERIOD)
        .values(read=True)
    )
