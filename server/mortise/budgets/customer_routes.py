"""Editing a customer. Drafts follow its area, and `customers` cannot import `budgets`."""

from uuid import UUID

from flask_smorest import Blueprint

from mortise.budgets.queries import lock_customer_projects
from mortise.budgets.recalculation import recalculate_customer_drafts
from mortise.core.records import lock_record, require_fresh_record
from mortise.customers import schemas, service
from mortise.customers.policy import CustomerAction, require_customer_action
from mortise.models.customers import Customer

blueprint = Blueprint("customer_updates", __name__)


@blueprint.patch("/customers/<uuid:customer_id>")
@blueprint.arguments(schemas.CustomerUpdateSchema)
@blueprint.response(200, schemas.CustomerSchema)
def update_customer(update: service.CustomerUpdate, customer_id: UUID) -> Customer:
    is_area_updated = "area_m2" in update
    if is_area_updated:
        # The lock order puts a project before its customer.
        lock_customer_projects(customer_id)
    customer = lock_record(Customer, customer_id)
    require_customer_action(CustomerAction.EDIT, customer)
    require_fresh_record(customer, update["updated_at"], schemas.CustomerSchema)
    service.update_customer(customer, update)
    if is_area_updated:
        recalculate_customer_drafts(customer)
    return customer
