from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.activity import queries
from mortise.activity.schemas import ActivityEntrySchema, ActivityQuerySchema
from mortise.core.pagination import Page, create_page_schema
from mortise.models.activity import ActivityEntry

blueprint = Blueprint("activity", __name__)


@blueprint.get("/activity")
@blueprint.arguments(ActivityQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ActivityEntrySchema))
def list_activity(query: queries.ActivityQuery) -> Page[ActivityEntry]:
    """List the history of a project, a customer or, for an admin, the whole company."""
    return queries.list_activity(get_current_user(), query)
