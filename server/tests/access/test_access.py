import re

import pytest
from sqlalchemy import select

from mortise.models.customers import Customer
from tests.access.requests import ROWS, send_built_request
from tests.access.table import EVERYONE, EXEMPT_ROUTES
from tests.support import factories
from tests.support.api import ApiClient

PHONE_VIEWERS = {"admin", "owner", "project_designer", "project_manager"}


def send_request(route, team, member, client=None):
    """Build the request of `route` on a new project of `team`, and send it as `member`."""
    request = ROWS[route].create_request(team, team.create_project(), member)
    return send_built_request(route, request, client or member)


def list_customers(team):
    statement = select(Customer).filter_by(owner_id=team.owner.id)
    return factories.session.scalars(statement).all()


def describe_outcome(response, team, member_name):
    if response.status_code >= 300:
        return response.status_code
    has_phone = any(customer.phone.encode() in response.data for customer in list_customers(team))
    return "unmasked phone" if has_phone and member_name not in PHONE_VIEWERS else "allowed"


def test_every_route_has_a_row(app):
    routes = {
        f"{method} {re.sub(r'<[^:>]+:', '<', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == ROWS.keys() | EXEMPT_ROUTES


@pytest.mark.parametrize("route", ROWS)
def test_each_role_gets_its_access(route, team):
    outcomes = {
        name: describe_outcome(send_request(route, team, getattr(team, name)), team, name)
        for name in sorted(EVERYONE)
    }

    allowed_members = ROWS[route].allowed_members
    assert outcomes == {name: "allowed" if name in allowed_members else 403 for name in EVERYONE}


@pytest.mark.parametrize("route", [route for route, row in ROWS.items() if row.has_ids])
def test_ids_of_another_company_are_not_found(route, team, other_team):
    outsider = other_team.add_member("admin", "reviewer")

    assert send_request(route, team, team.admin, client=outsider).status_code == 404


@pytest.mark.parametrize("route", [route for route, row in ROWS.items() if not row.has_ids])
def test_response_holds_no_record_of_another_company(route, team, other_team):
    response = send_request(route, team, other_team.add_member("admin", "reviewer"))

    private_values = [team.company.id, team.owner.id, *(each.id for each in list_customers(team))]
    assert response.status_code < 300
    assert [value for value in private_values if str(value).encode() in response.data] == []


@pytest.mark.parametrize("route", ROWS)
def test_request_without_token_is_unauthorized(route, app):
    method, rule = route.split()
    path = re.sub(r"<\w+>", "00000000-0000-4000-8000-000000000000", rule)

    assert ApiClient(app).request(method, path).status_code == 401
