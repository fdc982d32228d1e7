from uuid import UUID

from flask_smorest import Blueprint

from mortise.contracts import change_orders
from mortise.contracts.agreements import Evidence
from mortise.contracts.locks import lock_terms
from mortise.contracts.schemas import change_orders as schemas
from mortise.contracts.schemas.common import EvidenceSchema, VoidingSchema
from mortise.core.records import require_fresh_record
from mortise.models.contracts import ChangeOrder
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction
from mortise.reviews import service as reviews
from mortise.reviews.queries import get_version
from mortise.reviews.schemas import ApprovalSchema, RejectionSchema

blueprint = Blueprint("change_orders", __name__)


def _lock_draft(change_order_id: UUID) -> ChangeOrder:
    return reviews.lock_draft(ChangeOrder, change_order_id, ProjectAction.EDIT_CHANGE_ORDERS)


@blueprint.post("/change-orders")
@blueprint.arguments(schemas.ChangeOrderCreationSchema)
@blueprint.response(201, schemas.ChangeOrderSchema)
def create_change_order(creation: change_orders.ChangeOrderCreation) -> ChangeOrder:
    project = lock_project_for(ProjectAction.EDIT_CHANGE_ORDERS, creation["project_id"])
    return change_orders.create_change_order(project, creation)


@blueprint.get("/change-orders/<uuid:change_order_id>")
@blueprint.response(200, schemas.ChangeOrderSchema)
def get_change_order(change_order_id: UUID) -> ChangeOrder:
    return get_version(ChangeOrder, change_order_id)


@blueprint.patch("/change-orders/<uuid:change_order_id>")
@blueprint.arguments(schemas.ChangeOrderUpdateSchema)
@blueprint.response(200, schemas.ChangeOrderSchema)
def update_change_order(
    update: change_orders.ChangeOrderUpdate, change_order_id: UUID
) -> ChangeOrder:
    change_order = _lock_draft(change_order_id)
    require_fresh_record(change_order, update["updated_at"], schemas.ChangeOrderSchema)
    change_orders.update_change_order(change_order, update)
    return change_order


@blueprint.delete("/change-orders/<uuid:change_order_id>")
@blueprint.response(204)
def delete_change_order(change_order_id: UUID) -> None:
    reviews.delete_draft(_lock_draft(change_order_id))


@blueprint.post("/change-orders/<uuid:change_order_id>/submit")
@blueprint.response(200, schemas.ChangeOrderSchema)
def submit_change_order(change_order_id: UUID) -> ChangeOrder:
    change_order = _lock_draft(change_order_id)
    change_orders.submit_change_order(change_order)
    return change_order


@blueprint.post("/change-orders/<uuid:change_order_id>/approve")
@blueprint.arguments(ApprovalSchema, as_kwargs=True)
@blueprint.response(200, schemas.ChangeOrderSchema)
def approve_change_order(change_order_id: UUID, comment: str) -> ChangeOrder:
    change_order = reviews.lock_submission(ChangeOrder, change_order_id)
    reviews.approve_submission(change_order, comment, change_order.amount)
    return change_order


@blueprint.post("/change-orders/<uuid:change_order_id>/reject")
@blueprint.arguments(RejectionSchema, as_kwargs=True)
@blueprint.response(200, schemas.ChangeOrderSchema)
def reject_change_order(change_order_id: UUID, comment: str) -> ChangeOrder:
    change_order = reviews.lock_submission(ChangeOrder, change_order_id)
    reviews.reject_submission(change_order, comment)
    return change_order


@blueprint.post("/change-orders/<uuid:change_order_id>/confirm")
@blueprint.arguments(EvidenceSchema)
@blueprint.response(200, schemas.ChangeOrderSchema)
def confirm_change_order(evidence: Evidence, change_order_id: UUID) -> ChangeOrder:
    """Record the customer's agreement, from which the change order counts."""
    change_order = lock_terms(ChangeOrder, change_order_id, ProjectAction.EDIT_CHANGE_ORDERS)
    change_orders.confirm_change_order(change_order, evidence)
    return change_order


@blueprint.post("/change-orders/<uuid:change_order_id>/void")
@blueprint.arguments(VoidingSchema, as_kwargs=True)
@blueprint.response(200, schemas.ChangeOrderSchema)
def void_change_order(change_order_id: UUID, reason: str) -> ChangeOrder:
    change_order = lock_terms(ChangeOrder, change_order_id, ProjectAction.VOID_RECORDS)
    change_orders.void_change_order(change_order, reason)
    return change_order
