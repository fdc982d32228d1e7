from uuid import UUID

from flask_smorest import Blueprint

from mortise.contracts.documents.change_order_pdf import store_change_order_pdf
from mortise.contracts.documents.settlement_pdf import store_settlement_pdf
from mortise.contracts.ledger import load_ledger
from mortise.media.schemas import MediaFileSchema
from mortise.models.contracts import ChangeOrder
from mortise.models.media import Media
from mortise.reviews.queries import get_version

blueprint = Blueprint("contract_documents", __name__)


@blueprint.post("/change-orders/<uuid:change_order_id>/document")
@blueprint.response(201, MediaFileSchema)
def create_change_order_document(change_order_id: UUID) -> Media:
    return store_change_order_pdf(get_version(ChangeOrder, change_order_id))


@blueprint.post("/projects/<uuid:project_id>/settlement-statement")
@blueprint.response(201, MediaFileSchema)
def create_settlement_statement(project_id: UUID) -> Media:
    return store_settlement_pdf(load_ledger(project_id))
