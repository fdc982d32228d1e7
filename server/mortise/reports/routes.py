from typing import Any

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, create_page_schema
from mortise.reports import records, schemas, summary
from mortise.reports.sources import Period

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports/summary")
@blueprint.arguments(schemas.PeriodQuerySchema, location="query")
@blueprint.response(200, schemas.ReportSummarySchema)
def get_summary(query: records.PeriodQuery) -> summary.Figures:
    require_company_action(CompanyAction.VIEW_REPORTS)
    return summary.build_summary(_create_period(query), get_current_user().company.today)


@blueprint.get("/reports/records")
@blueprint.arguments(schemas.ReportRecordQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.ReportRecordSchema))
def list_records(query: records.RecordQuery) -> Page[Any]:
    """List the records that make up one figure of the summary."""
    require_company_action(CompanyAction.VIEW_REPORTS)
    return records.list_records(query, _create_period(query), get_current_user().company.today)


def _create_period(query: records.PeriodQuery) -> Period:
    return Period(query["start_date"], query["end_date"], get_current_user().company.time_zone)
