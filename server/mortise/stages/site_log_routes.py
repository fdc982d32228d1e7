from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import resolve_captured_at
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, lock_record
from mortise.models.stages import SiteLog, Stage
from mortise.projects.lifecycle import lock_project_for_capture
from mortise.projects.policy import ProjectAction
from mortise.stages import queries, schemas, site_logs

blueprint = Blueprint("site-logs", __name__)


@blueprint.get("/site-logs")
@blueprint.arguments(schemas.SiteLogQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.SiteLogSchema))
def list_site_logs(query: queries.SiteLogQuery) -> Page[SiteLog]:
    return queries.list_site_logs(query)


@blueprint.post("/site-logs")
@blueprint.arguments(schemas.SiteLogCreationSchema)
@blueprint.response(201, schemas.SiteLogSchema)
def create_site_log(creation: site_logs.SiteLogCreation) -> SiteLog:
    lock_project_for_capture(
        ProjectAction.POST_SITE_LOG,
        get_record(Stage, creation["stage_id"]).project_id,
        resolve_captured_at(creation.get("captured_at")),
    )
    stage = lock_record(Stage, creation["stage_id"])
    return site_logs.create_site_log(get_current_user(), stage, creation)
