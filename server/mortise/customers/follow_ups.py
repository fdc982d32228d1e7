from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.activity.service import record_activity
from mortise.core.clock import resolve_captured_at
from mortise.core.extensions import db
from mortise.core.records import add_record
from mortise.customers.status import mark_contacted
from mortise.models.activity import ActivityVerb
from mortise.models.companies import User
from mortise.models.customers import Customer, FollowUp


class FollowUpCreation(TypedDict):
    id: UUID
    customer_id: UUID
    text: str
    next_at: NotRequired[datetime | None]
    captured_at: NotRequired[datetime]


def create_follow_up(author: User, customer: Customer, creation: FollowUpCreation) -> FollowUp:
    follow_up = add_record(
        FollowUp(
            id=creation["id"],
            customer_id=customer.id,
            author_id=author.id,
            text=creation["text"],
            next_at=creation.get("next_at"),
            created_at=resolve_captured_at(creation.get("captured_at")),
        )
    )
    # A follow-up that synced late need not be the latest one.
    customer.next_follow_up_at = db.session.scalar(
        select(FollowUp.next_at)
        .where(FollowUp.customer_id == customer.id)
        .order_by(FollowUp.created_at.desc(), FollowUp.updated_at.desc())
        .limit(1)
    )
    record_activity(ActivityVerb.CREATED, follow_up, customer, occurred_at=follow_up.created_at)
    mark_contacted(customer)
    return follow_up
