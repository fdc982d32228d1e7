from uuid import UUID

from flask_smorest import Blueprint

from mortise.contracts import payments
from mortise.contracts.locks import lock_entry, lock_project_for_entry
from mortise.contracts.schemas.common import VoidingSchema
from mortise.contracts.schemas.payments import PaymentCreationSchema, PaymentSchema
from mortise.core.records import get_record
from mortise.models.payments import Payment
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("payments", __name__)


@blueprint.post("/payments")
@blueprint.arguments(PaymentCreationSchema)
@blueprint.response(201, PaymentSchema)
def record_payment(creation: payments.PaymentCreation) -> Payment:
    project = lock_project_for_entry(ProjectAction.RECORD_PAYMENT, creation["project_id"])
    return payments.record_payment(project, creation)


@blueprint.get("/payments/<uuid:payment_id>")
@blueprint.response(200, PaymentSchema)
def get_payment(payment_id: UUID) -> Payment:
    return get_record(Payment, payment_id)


@blueprint.post("/payments/<uuid:payment_id>/void")
@blueprint.arguments(VoidingSchema, as_kwargs=True)
@blueprint.response(200, PaymentSchema)
def void_payment(payment_id: UUID, reason: str) -> Payment:
    payment = lock_entry(Payment, payment_id, ProjectAction.VOID_RECORDS)
    payments.void_payment(payment, reason)
    return payment
