from uuid import uuid4

from tests.access.table import EVERYONE, Request, define_access
from tests.budgets.factories import create_draft, create_submitted_budget, link_measurement
from tests.catalog.factories import BudgetTemplateFactory
from tests.measurements.factories import create_room

EDITORS = {"admin", "project_designer"}


@define_access("GET /budgets", EVERYONE)
def list_budgets(team, project, member):
    create_draft(team, project)
    return Request(query={"projectId": project.id})


@define_access("POST /budgets", EDITORS)
def create_budget(team, project, member):
    return Request(json={"id": uuid4(), "projectId": project.id})


@define_access("GET /budgets/<budget_id>", EVERYONE)
@define_access("GET /budgets/<budget_id>/comparison", EVERYONE)
@define_access("GET /budgets/<budget_id>/take-off", EVERYONE)
@define_access("POST /budgets/<budget_id>/take-off-sheet", EVERYONE)
@define_access("POST /budgets/<budget_id>/quotation", EVERYONE)
@define_access("POST /budgets/<budget_id>/submit", EDITORS)
@define_access("DELETE /budgets/<budget_id>", EDITORS)
def address_draft(team, project, member):
    return Request({"budget_id": create_draft(team, project)["id"]})


@define_access("PATCH /budgets/<budget_id>", EDITORS)
def update_budget(team, project, member):
    draft = create_draft(team, project)
    return Request({"budget_id": draft["id"]}, json={"updatedAt": draft["updatedAt"], "lines": []})


@define_access("POST /budgets/<budget_id>/generate", EDITORS)
def generate_lines(team, project, member):
    link_measurement(team, project, create_room())
    body = {"templateId": team.create(BudgetTemplateFactory).id}
    return Request({"budget_id": create_draft(team, project)["id"]}, json=body)


@define_access("POST /budgets/<budget_id>/approve", {"reviewer"})
@define_access("POST /budgets/<budget_id>/reject", {"reviewer"})
def decide_budget(team, project, member):
    budget = create_submitted_budget(team, project)
    return Request({"budget_id": budget["id"]}, json={"comment": "Checked"})
