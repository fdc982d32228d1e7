from collections.abc import Sequence
from datetime import date, timedelta
from typing import NotRequired
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload, load_only

from mortise.core.clock import get_start_of_day
from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, SearchQuery, fetch_page
from mortise.core.records import get_record
from mortise.core.statements import add_condition, add_filters
from mortise.customers.search import match_customer
from mortise.models.companies import User
from mortise.models.customers import (
    Appointment,
    AppointmentState,
    Customer,
    CustomerStatus,
    FollowUp,
)


class CustomerQuery(SearchQuery):
    status: NotRequired[CustomerStatus]
    owner_id: NotRequired[UUID]
    is_archived: bool


class FollowUpQuery(PageQuery):
    customer_id: UUID


class AppointmentQuery(PageQuery):
    customer_id: NotRequired[UUID]
    designer_id: NotRequired[UUID]
    state: NotRequired[AppointmentState]
    date: NotRequired[date]


REFERENCE_COLUMNS = (
    Customer.name,
    Customer.phone,
    Customer.can_view_phone,
    Customer.address,
    Customer.area_m2,
    Customer.owner_id,
)
"""What `CustomerReferenceSchema` and the policies read."""

_SUMMARIES = select(Customer).options(
    load_only(
        *REFERENCE_COLUMNS,
        Customer.status,
        Customer.next_follow_up_at,
        Customer.next_visit_at,
        Customer.updated_at,
    )
)
_IS_ARCHIVED = Customer.archived_at.is_not(None)
_IS_NOT_ARCHIVED = Customer.archived_at.is_(None)
_COUNTS = select(Customer.status, _IS_ARCHIVED, func.count()).group_by(
    Customer.status, _IS_ARCHIVED
)
_LOAD_OWNER = joinedload(Customer.owner)
_FOLLOW_UPS = (
    select(FollowUp)
    .where(FollowUp.customer_id == bindparam("customer_id"))
    .options(joinedload(FollowUp.author))
)
_APPOINTMENTS = select(Appointment).options(
    joinedload(Appointment.designer).load_only(User.display_name),
    joinedload(Appointment.customer)
    .load_only(*REFERENCE_COLUMNS)
    .joinedload(Customer.owner)
    .load_only(User.display_name, User.phone),
)


def get_customer(customer_id: UUID) -> Customer:
    return get_record(Customer, customer_id, _LOAD_OWNER)


def list_customers(query: CustomerQuery) -> Page[Customer]:
    if "owner_id" in query:
        get_record(User, query["owner_id"])
    statement = add_filters(_SUMMARIES, query, Customer.status, Customer.owner_id)
    statement = add_condition(statement, _IS_ARCHIVED if query["is_archived"] else _IS_NOT_ARCHIVED)
    parameters = None
    if search_text := query.get("search_text"):
        condition, parameters = match_customer(search_text)
        statement = add_condition(statement, condition)
    return fetch_page(statement, query, [Customer.updated_at, Customer.id], parameters=parameters)


def count_customers() -> dict[str, int]:
    """Return the number of customers in each status, and of archived ones under `archived`."""
    counts = dict.fromkeys([*CustomerStatus, "archived"], 0)
    for status, has_archived_at, count in db.session.execute(_COUNTS):
        counts["archived" if has_archived_at else status] += count
    return counts


def list_phone_owners(phone: str, excluded_customer_id: UUID | None) -> Sequence[User]:
    """Return the owners of the customers who have `phone`."""
    owner_ids = select(Customer.owner_id).where(
        Customer.phone == phone, Customer.id != excluded_customer_id
    )
    return db.session.scalars(select(User).where(User.id.in_(owner_ids))).all()


def list_follow_ups(query: FollowUpQuery) -> Page[FollowUp]:
    get_record(Customer, query["customer_id"])
    return fetch_page(_FOLLOW_UPS, query, [FollowUp.created_at, FollowUp.id])


def list_appointments(query: AppointmentQuery, time_zone: str) -> Page[Appointment]:
    if "customer_id" in query:
        get_record(Customer, query["customer_id"])
    if "designer_id" in query:
        get_record(User, query["designer_id"])
    statement = add_filters(
        _APPOINTMENTS, query, Appointment.customer_id, Appointment.designer_id, Appointment.state
    )
    if "date" in query:
        statement = statement.where(
            Appointment.at >= get_start_of_day(query["date"], time_zone),
            Appointment.at < get_start_of_day(query["date"] + timedelta(days=1), time_zone),
        )
    return fetch_page(statement, query, [Appointment.at, Appointment.id], is_descending=False)


def has_visit(designer: User, customer: Customer) -> bool:
    statement = select(Appointment.id).where(
        Appointment.customer_id == customer.id,
        Appointment.designer_id == designer.id,
        Appointment.state != AppointmentState.CANCELLED,
    )
    return db.session.scalar(statement.limit(1)) is not None
