from decimal import Decimal
from functools import partial

import pytest

from tests.budgets.factories import (
    create_draft,
    create_formula_line,
    create_submitted_budget,
    fetch_budget,
)
from tests.support.api import read_body, send_concurrently
from tests.support.pdf import read_pdf_pages

AREA_LINE = create_formula_line(None, "property_area")


@pytest.fixture
def customer(team):
    return team.create_customer(area_m2=Decimal(96))


@pytest.fixture
def project(team, customer):
    return team.create_project(customer_id=customer.id)


def patch_area(team, customer, area_m2):
    body = {"updatedAt": customer.updated_at.isoformat(), "areaM2": area_m2}
    return team.admin.patch(f"/customers/{customer.id}", body)


def test_draft_of_each_project_follows_the_area(team, customer):
    projects = [team.create_project(customer_id=customer.id) for _ in range(2)]
    drafts = [create_draft(team, project, AREA_LINE) for project in projects]

    read_body(patch_area(team, customer, "100"))

    assert [fetch_budget(team, draft)["subtotal"] for draft in drafts] == ["12000.00"] * 2


def test_quotation_of_a_draft_follows_the_area(team, customer, project):
    draft = create_draft(team, project, AREA_LINE)
    read_body(patch_area(team, customer, "100"))

    media = read_body(team.admin.post(f"/budgets/{draft['id']}/quotation", {}))

    assert "¥12,000.00" in read_pdf_pages(team.admin.get(media["url"]).data)[0]


def test_cleared_area_falls_back_to_the_measured_floor_area(team, customer, project, measurement):
    draft = create_draft(team, project, AREA_LINE)

    read_body(patch_area(team, customer, None))

    assert fetch_budget(team, draft)["lines"][0]["qty"] == "14.000"


def test_submitted_budget_ignores_the_area(team, customer, project):
    budget = create_submitted_budget(team, project, AREA_LINE)

    read_body(patch_area(team, customer, "100"))

    assert fetch_budget(team, budget)["lines"] == budget["lines"]


def test_area_saved_during_submission_leaves_the_submitted_figures(team, customer, project):
    draft = create_draft(team, project, AREA_LINE)

    submission, update = send_concurrently(
        partial(team.project_designer.post, f"/budgets/{draft['id']}/submit"),
        partial(patch_area, team, customer, "100"),
    )

    read_body(update)
    assert fetch_budget(team, draft)["lines"] == read_body(submission)["lines"]
