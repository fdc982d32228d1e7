"""Every write route of a project's records, sent after the project was cancelled."""

import pytest

from mortise.core.clock import get_current_time
from tests.access.requests import ROWS, send_built_request
from tests.support.api import read_error
from tests.support.factories import reload_record, update_record

READ_ONLY_COLLECTIONS = {
    "budgets",
    "change-orders",
    "contracts",
    "defects",
    "designs",
    "handovers",
    "inspection-requests",
    "inspections",
    "instalments",
    "site-logs",
    "stages",
}
WRITABLE_COLLECTIONS = {"costs", "payments"}
DOCUMENT_SUFFIXES = ("/certificate", "/document", "/quotation", "/report", "/take-off-sheet")


def list_write_routes(collections):
    return [
        route
        for route in ROWS
        if route.split("/")[1] in collections
        and not route.startswith("GET")
        and not route.endswith(DOCUMENT_SUFFIXES)
    ]


def send_after_cancellation(route, team):
    project, member = team.create_project(), team.add_member("admin", "reviewer")
    request = ROWS[route].create_request(team, project, member)
    update_record(reload_record(project), stage="cancelled", cancelled_at=get_current_time())
    return send_built_request(route, request, member)


@pytest.mark.parametrize(
    "route",
    [
        *list_write_routes(READ_ONLY_COLLECTIONS),
        "PATCH /projects/<project_id>",
        "POST /measurements/<measurement_id>/link",
    ],
)
def test_write_is_refused(route, team):
    assert read_error(send_after_cancellation(route, team)) == (409, "project_cancelled")


@pytest.mark.parametrize("route", list_write_routes(WRITABLE_COLLECTIONS))
def test_payments_and_costs_stay_writable(route, team):
    assert send_after_cancellation(route, team).status_code < 300
