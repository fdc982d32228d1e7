from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.queries import get_assignable_user
from mortise.activity.service import record_activity
from mortise.core.clock import get_current_time
from mortise.core.errors import InvalidFieldError, NotFoundError
from mortise.core.extensions import db
from mortise.core.records import add_record, apply_changes, delete_record
from mortise.customers.appointments import cancel_booked_appointments
from mortise.customers.status import set_status
from mortise.media.attachments import detach_media
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Role, User
from mortise.models.customers import Customer, CustomerSource, CustomerStatus
from mortise.models.media import Media
from mortise.models.notifications import NotificationKind
from mortise.models.projects import Project
from mortise.notifications.cleanup import delete_orphaned_notifications
from mortise.notifications.service import notify_users


class CustomerDetails(TypedDict, total=False):
    address: str
    area_m2: Decimal | None
    source: CustomerSource
    budget_range: str
    notes: str


class CustomerCreation(CustomerDetails):
    id: UUID
    name: str
    phone: str


class CustomerUpdate(CustomerDetails):
    updated_at: datetime
    name: NotRequired[str]
    phone: NotRequired[str]


def create_customer(owner: User, creation: CustomerCreation) -> Customer:
    customer = add_record(Customer(owner_id=owner.id, **creation))
    record_activity(ActivityVerb.CREATED, customer, customer)
    return customer


def update_customer(customer: Customer, update: CustomerUpdate) -> None:
    changed_fields = apply_changes(customer, update)
    if changed_fields:
        customer.update_search_index()
        record_activity(ActivityVerb.UPDATED, customer, customer, changed_fields=changed_fields)
        db.session.flush()


def change_status(customer: Customer, status: CustomerStatus, reason: str) -> None:
    """Set the status that a user chose. `lost` also cancels the booked visits."""
    if status == CustomerStatus.LOST:
        if not reason:
            raise InvalidFieldError("reason", "required", "status=lost requires a reason.")
        cancel_booked_appointments(customer)
    set_status(customer, status, reason)


def delete_or_archive_customer(customer: Customer) -> None:
    """Delete `customer`, or archive it if it has a project."""
    cancel_booked_appointments(customer)
    if not db.session.scalar(select(Project.id).filter_by(customer_id=customer.id).limit(1)):
        record_activity(ActivityVerb.DELETED, customer, None, subject=customer.name)
        detach_media(Media.customer_id == customer.id)
        delete_record(customer)
        delete_orphaned_notifications()
    elif customer.archived_at is None:
        apply_changes(customer, {"archived_at": get_current_time()})
        record_activity(ActivityVerb.ARCHIVED, customer, customer)


def restore_customer(customer: Customer) -> None:
    if apply_changes(customer, {"archived_at": None}):
        record_activity(ActivityVerb.RESTORED, customer, customer)


def reassign_customers(customer_ids: Sequence[UUID], owner_id: UUID) -> None:
    owner = get_assignable_user(owner_id, "ownerId", Role.SALES, Role.ADMIN)
    customers = db.session.scalars(
        select(Customer)
        .where(Customer.id.in_(customer_ids))
        .order_by(Customer.id)
        .with_for_update(of=Customer, key_share=True)
    ).all()
    if missing_ids := set(customer_ids) - {customer.id for customer in customers}:
        raise NotFoundError("Customer", missing_ids.pop())

    reassigned_customers = [customer for customer in customers if customer.owner_id != owner.id]
    for customer in reassigned_customers:
        customer.owner_id = owner.id
        record_activity(ActivityVerb.ASSIGNED, customer, customer, subject=owner.display_name)
    if reassigned_customers:
        first_customer, *other_customers = reassigned_customers
        detail = f"+{len(other_customers)}" if other_customers else ""
        notify_users(
            [owner.id],
            NotificationKind.CUSTOMER_ASSIGNED,
            first_customer,
            first_customer.name,
            detail,
        )
    db.session.flush()
