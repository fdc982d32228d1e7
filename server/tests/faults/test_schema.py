"""Schemathesis against the project's own OpenAPI file, through the WSGI app.

Random ids would stop nearly every request at 404, so each case borrows the ids of its route's
valid request from the access table.
"""

import json
import re

import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.server_process import SERVER_DIRECTORY
from tests.access.requests import ROWS
from tests.access.table import Request

REFERENCE_KEY_PATTERN = re.compile(
    r"^(id|updatedAt|photos?|files|voucher|receipt)$|(Ids?|Key|Photos?)$"
)
CHECKS = [not_a_server_error, response_schema_conformance, content_type_conformance]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
schema.config.phases.coverage.enabled = False


def create_valid_request(operation, team):
    route = f"{operation.method.upper()} {operation.path.replace('{', '<').replace('}', '>')}"
    row = ROWS.get(route)
    if row is None:
        return Request(), team.admin
    member = getattr(team, min(row.allowed_members))
    return row.create_request(team, team.create_project(), member), member


def convert_to_json(values):
    return json.loads(json.dumps(values or {}, default=str))


def merge_references(generated_values, valid_values):
    if not isinstance(generated_values, dict) or not isinstance(valid_values, dict):
        return generated_values
    return generated_values | {
        key: value for key, value in valid_values.items() if REFERENCE_KEY_PATTERN.search(key)
    }


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_follows_the_schema(case, app, team):
    request, member = create_valid_request(case.operation, team)
    case.path_parameters = (case.path_parameters or {}) | convert_to_json(request.path_values)
    case.query = merge_references(case.query, convert_to_json(request.query))
    case.body = merge_references(case.body, convert_to_json(request.json))

    response = case.call(app=app, headers={"Authorization": f"Bearer {member.token}"})

    case.validate_response(response, checks=CHECKS)
