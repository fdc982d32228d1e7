from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import lock_record
from mortise.customers import follow_ups, queries, schemas
from mortise.customers.policy import CustomerAction, require_customer_action
from mortise.models.customers import Customer, FollowUp

blueprint = Blueprint("follow-ups", __name__)


@blueprint.get("/follow-ups")
@blueprint.arguments(schemas.FollowUpQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.FollowUpSchema))
def list_follow_ups(query: queries.FollowUpQuery) -> Page[FollowUp]:
    return queries.list_follow_ups(query)


@blueprint.post("/follow-ups")
@blueprint.arguments(schemas.FollowUpCreationSchema)
@blueprint.response(201, schemas.FollowUpSchema)
def create_follow_up(creation: follow_ups.FollowUpCreation) -> FollowUp:
    customer = lock_record(Customer, creation["customer_id"])
    require_customer_action(CustomerAction.ADD_FOLLOW_UP, customer)
    return follow_ups.create_follow_up(get_current_user(), customer, creation)
