"""Budgets are created through the API, so that their totals are always consistent."""

from uuid import uuid4

from tests.measurements.factories import MeasurementFactory
from tests.support.api import read_body


def link_measurement(team, project, *rooms):
    return team.create(
        MeasurementFactory,
        customer_id=project.customer_id,
        project_id=project.id,
        author_id=team.project_designer.id,
        rooms=list(rooms),
    )


def create_line(**values):
    return {
        "id": str(uuid4()),
        "category": "Tiling",
        "name": "Lay floor tiles",
        "unit": "m²",
        "unitPrice": "120",
        "qtyMode": "manual",
        "qty": "14",
    } | values


def create_formula_line(room, kind="floor", height_m=None, **values):
    formula = {"kind": kind, "roomId": room and str(room.id), "heightM": height_m}
    return create_line(**{"qtyMode": "formula", "formula": formula, "qty": "0"} | values)


def post_budget(team, project, **values):
    body = {"id": uuid4(), "projectId": project.id} | values
    return team.project_designer.post("/budgets", body)


def patch_budget(team, budget, **changes):
    body = {"updatedAt": budget["updatedAt"]} | changes
    return team.project_designer.patch(f"/budgets/{budget['id']}", body)


def fetch_budget(team, budget):
    return read_body(team.project_designer.get(f"/budgets/{budget['id']}"))


def create_draft(team, project, *lines, **changes):
    draft = read_body(post_budget(team, project))
    return read_body(patch_budget(team, draft, lines=lines or [create_line()], **changes))


def create_submitted_budget(team, project, *lines, **changes):
    draft = create_draft(team, project, *lines, **changes)
    return read_body(team.project_designer.post(f"/budgets/{draft['id']}/submit"))


def create_approved_budget(team, project, *lines, **changes):
    budget = create_submitted_budget(team, project, *lines, **changes)
    return read_body(team.reviewer.post(f"/budgets/{budget['id']}/approve", {}))
