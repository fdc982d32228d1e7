"""A budget for every job that has come that far. Jobs still in quoting have two versions."""

from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import select

from dev.demo.context import BUDGET_DAY, Demo, Job, Milestone
from mortise.budgets import service
from mortise.core.extensions import db
from mortise.models.budgets import Budget, BudgetLine
from mortise.models.catalog import BudgetTemplate
from mortise.models.companies import Role
from mortise.reviews.service import reject_submission

REJECTION_COMMENT = "The kitchen cabinets are missing, and the tiles need a wastage allowance."


def create_records(demo: Demo) -> None:
    template = db.session.scalars(select(BudgetTemplate)).first()
    assert template, "The starter data has no budget template."
    for job in demo.jobs:
        if job.milestone >= Milestone.BUDGET_DRAFT:
            _create_budgets(demo, job, template)


def _create_budgets(demo: Demo, job: Job, template: BudgetTemplate) -> None:
    designer, reviewer = demo.staff[Role.DESIGNER], demo.staff[Role.REVIEWER]
    days_ago = job.lead_days_ago - BUDGET_DAY
    project = job.project

    with demo.act_as(designer, days_ago, hour=9):
        budget = service.create_budget(
            project, {"id": uuid4(), "project_id": project.id, "template_id": template.id}
        )
    if job.milestone < Milestone.BUDGET_APPROVED:
        with demo.act_as(designer, days_ago, hour=10):
            service.submit_budget(budget)
        with demo.act_as(reviewer, days_ago, hour=11.5):
            reject_submission(budget, REJECTION_COMMENT)
        with demo.act_as(designer, days_ago, hour=14):
            budget = service.create_budget(
                project, {"id": uuid4(), "project_id": project.id, "source_id": budget.id}
            )

    with demo.act_as(designer, days_ago, hour=15):
        _revise_draft(budget)
        if job.milestone >= Milestone.BUDGET_SUBMITTED:
            discount = budget.total % 1000 + 1000
            service.update_budget(budget, {"updated_at": budget.updated_at, "discount": discount})
            service.submit_budget(budget)
    if job.milestone >= Milestone.BUDGET_APPROVED:
        with demo.act_as(reviewer, days_ago - 1):
            service.approve_budget(budget)


def _revise_draft(draft: Budget) -> None:
    lines = [_revise_line(line) for line in draft.lines]
    service.update_budget(draft, {"updated_at": draft.updated_at, "lines": lines})
    service.append_lines(
        draft,
        [
            BudgetLine(
                category="Carpentry",
                name="Fitted kitchen cabinets",
                note="Birch plywood carcass with a quartz worktop",
                unit="m",
                unit_price=Decimal(1480),
                qty=Decimal("4.6"),
                group_name="Kitchen",
            ),
            BudgetLine(
                category="Installation",
                name="Range hood fitting",
                unit="set",
                unit_price=Decimal(180),
                qty=Decimal(1),
                group_name="Kitchen",
                is_owner_supplied=True,
            ),
        ],
    )


def _revise_line(line: BudgetLine) -> BudgetLine:
    if line.name == "Floor tiling":
        return replace(line, wastage_rate=Decimal("0.05"))
    if line.name == "Plasterboard ceiling":
        return replace(line, unit_price=Decimal(168))
    return line
