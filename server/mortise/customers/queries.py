from collections.abc import Sequence
from datetime import date, timedelta
from typing import NotRequired
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from mortise.core.clock import get_start_of_day
from mortise.core.extensions import db
from mortise.core.pagination import Page, PageQuery, SearchQuery, fetch_page
from mortise.core.records import get_record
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


def list_customers(query: CustomerQuery) -> Page[Customer]:
    statement = select(Customer).where(
        Customer.archived_at.is_not(None)
        if query["is_archived"]
        else Customer.archived_at.is_(None)
    )
    if "status" in query:
        statement = statement.where(Customer.status == query["status"])
    if "owner_id" in query:
        statement = statement.where(Customer.owner_id == get_record(User, query["owner_id"]).id)
    if search_text := query.get("search_text"):
        statement = statement.where(match_customer(search_text))
    return fetch_page(statement, query, [Customer.updated_at, Customer.id])


def count_customers() -> dict[str, int]:
    """Return the number of customers in each status, and of archived ones under `archived`."""
    is_archived = Customer.archived_at.is_not(None)
    counts = dict.fromkeys([*CustomerStatus, "archived"], 0)
    for status, has_archived_at, count in db.session.execute(
        select(Customer.status, is_archived, func.count()).group_by(Customer.status, is_archived)
    ):
        counts["archived" if has_archived_at else status] += count
    return counts


def list_phone_owners(phone: str, excluded_customer_id: UUID | None) -> Sequence[User]:
    """Return the owners of the customers who have `phone`."""
    owner_ids = select(Customer.owner_id).where(
        Customer.phone == phone, Customer.id != excluded_customer_id
    )
    return db.session.scalars(select(User).where(User.id.in_(owner_ids))).all()


def list_follow_ups(query: FollowUpQuery) -> Page[FollowUp]:
    customer = get_record(Customer, query["customer_id"])
    statement = (
        select(FollowUp)
        .where(FollowUp.customer_id == customer.id)
        .options(joinedload(FollowUp.author))
    )
    return fetch_page(statement, query, [FollowUp.created_at, FollowUp.id])


def list_appointments(query: AppointmentQuery, time_zone: str) -> Page[Appointment]:
    statement = select(Appointment).options(
        joinedload(Appointment.designer),
        joinedload(Appointment.customer).joinedload(Customer.owner),
    )
    if "customer_id" in query:
        customer = get_record(Customer, query["customer_id"])
        statement = statement.where(Appointment.customer_id == customer.id)
    if "designer_id" in query:
        designer = get_record(User, query["designer_id"])
        statement = statement.where(Appointment.designer_id == designer.id)
    if "state" in query:
        statement = statement.where(Appointment.state == query["state"])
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
