"""Customer routes. `PATCH /customers/<id>` is in `budgets.customer_routes`."""

from datetime import timedelta
from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, create_page_schema
from mortise.core.rate_limits import RateLimit
from mortise.core.records import lock_record
from mortise.customers import queries, schemas, service
from mortise.customers.policy import CustomerAction, require_customer_action
from mortise.models.customers import Customer, CustomerStatus

# Guessing the four hidden digits of one masked phone takes up to 10,000 checks.
PHONE_CHECK_LIMIT = RateLimit("Duplicate phone checks", 100, timedelta(days=1))

blueprint = Blueprint("customers", __name__)


@blueprint.get("/customers")
@blueprint.arguments(schemas.CustomerQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.CustomerSummarySchema))
def list_customers(query: queries.CustomerQuery) -> Page[Customer]:
    return queries.list_customers(query)


@blueprint.get("/customers/counts")
@blueprint.response(200, schemas.CustomerCountsSchema)
def count_customers() -> dict[str, int]:
    return queries.count_customers()


@blueprint.post("/customers")
@blueprint.arguments(schemas.CustomerCreationSchema)
@blueprint.response(201, schemas.CustomerSchema)
def create_customer(creation: service.CustomerCreation) -> Customer:
    require_company_action(CompanyAction.CREATE_CUSTOMER)
    return service.create_customer(get_current_user(), creation)


@blueprint.post("/customers/check-phone")
@blueprint.arguments(schemas.PhoneCheckSchema, as_kwargs=True)
@blueprint.response(200, schemas.PhoneCheckResultSchema)
def check_phone(phone: str, excluded_customer_id: UUID | None) -> dict[str, object]:
    """Name the owners of the customers who have this phone, without naming the customers."""
    require_company_action(CompanyAction.CREATE_CUSTOMER)
    PHONE_CHECK_LIMIT.count_attempt(get_current_user().id)
    return {"owners": queries.list_phone_owners(phone, excluded_customer_id)}


@blueprint.post("/customers/reassign")
@blueprint.arguments(schemas.ReassignmentSchema, as_kwargs=True)
@blueprint.response(204)
def reassign_customers(customer_ids: list[UUID], owner_id: UUID) -> None:
    require_company_action(CompanyAction.REASSIGN_CUSTOMERS)
    service.reassign_customers(customer_ids, owner_id)


@blueprint.get("/customers/<uuid:customer_id>")
@blueprint.response(200, schemas.CustomerSchema)
def get_customer(customer_id: UUID) -> Customer:
    return queries.get_customer(customer_id)


@blueprint.post("/customers/<uuid:customer_id>/change-status")
@blueprint.arguments(schemas.StatusChangeSchema, as_kwargs=True)
@blueprint.response(200, schemas.CustomerSchema)
def change_status(customer_id: UUID, status: CustomerStatus, reason: str) -> Customer:
    customer = lock_record(Customer, customer_id)
    require_customer_action(CustomerAction.CHANGE_STATUS, customer)
    service.change_status(customer, status, reason)
    return customer


@blueprint.delete("/customers/<uuid:customer_id>")
@blueprint.response(204)
def delete_customer(customer_id: UUID) -> None:
    """Delete the customer, or archive it if it has a project."""
    customer = lock_record(Customer, customer_id)
    require_customer_action(CustomerAction.DELETE, customer)
    service.delete_or_archive_customer(customer)


@blueprint.post("/customers/<uuid:customer_id>/restore")
@blueprint.response(200, schemas.CustomerSchema)
def restore_customer(customer_id: UUID) -> Customer:
    customer = lock_record(Customer, customer_id)
    require_customer_action(CustomerAction.DELETE, customer)
    service.restore_customer(customer)
    return customer
