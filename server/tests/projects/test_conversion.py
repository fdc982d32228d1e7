from datetime import UTC, datetime
from uuid import uuid4

import pytest

from mortise.models.customers import CustomerStatus
from tests.measurements.factories import create_submitted_measurement
from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import reload_record


def post_project(team, customer, **values):
    body = {"id": uuid4(), "customerId": customer.id, "name": "Riverside"} | values
    return team.owner.post("/projects", body)


def create_measurement(team, customer, submitted_at, **values):
    return create_submitted_measurement(team, customer.id, submitted_at=submitted_at, **values)


@pytest.fixture
def customer(team):
    return team.create_customer(status=CustomerStatus.MEASURED)


@pytest.mark.parametrize("status", ["measured", "quoted", "signed"])
def test_conversion_signs_the_customer(team, status):
    customer = team.create_customer(status=CustomerStatus(status))

    read_body(post_project(team, customer))

    assert reload_record(customer).status == "signed"


@pytest.mark.parametrize("status", ["new", "contacted", "lost"])
def test_conversion_requires_a_measured_customer(team, status):
    customer = team.create_customer(status=CustomerStatus(status))

    assert read_error(post_project(team, customer)) == (409, "customer_not_measured")


def test_new_project_is_in_design_with_no_team(team, customer):
    project = read_body(post_project(team, customer))

    assert (project["stage"], project["designer"], project["pm"]) == ("design", None, None)


def test_customer_can_have_several_projects(team, customer):
    read_body(post_project(team, customer))
    read_body(post_project(team, customer))

    assert len(read_items(team.owner.get("/projects", customerId=customer.id))) == 2


def test_conversion_links_the_latest_submitted_measurement_without_a_project(team, customer):
    other_project = team.create_project(customer_id=customer.id)
    measurements = [
        create_measurement(team, customer, datetime(2026, 1, 1, tzinfo=UTC)),
        create_measurement(team, customer, datetime(2026, 1, 2, tzinfo=UTC)),
        create_measurement(
            team, customer, datetime(2026, 1, 3, tzinfo=UTC), project_id=other_project.id
        ),
        create_measurement(team, customer, None),
    ]
    project_id = uuid4()

    read_body(post_project(team, customer, id=project_id))

    linked_ids = [reload_record(measurement).project_id for measurement in measurements]
    assert linked_ids == [None, project_id, other_project.id, None]


def test_conversion_assigns_the_team(team, customer):
    project = read_body(post_project(team, customer, designerId=team.designer.id, pmId=team.pm.id))

    assert [project["designer"]["id"], project["pm"]["id"]] == [
        str(team.designer.id),
        str(team.pm.id),
    ]


def test_name_at_the_limit_is_accepted(team, customer):
    assert read_body(post_project(team, customer, name="房" * 200))["name"] == "房" * 200


@pytest.mark.parametrize(("name", "code"), [(" ", "required"), ("房" * 201, "too_long")])
def test_invalid_name_is_rejected(team, customer, name, code):
    assert read_field_errors(post_project(team, customer, name=name)) == {"name": code}
