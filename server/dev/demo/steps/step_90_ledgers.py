"""Change orders, payments and costs of the jobs that have started."""

from decimal import Decimal
from uuid import uuid4

from sqlalchemy import select

from dev.demo.context import CONSTRUCTION_DAY, Demo, Job, Milestone
from dev.demo.ledger import create_signature, record_demo_payment
from dev.demo.pictures import Scene, store_picture
from mortise.contracts import change_orders
from mortise.contracts.change_order_lines import LineInput
from mortise.contracts.cost_summary import summarize_costs
from mortise.contracts.costs import record_cost
from mortise.contracts.payments import void_payment
from mortise.contracts.queries import get_contract_lines, get_signed_contract
from mortise.core.extensions import db
from mortise.models.companies import Role
from mortise.models.contracts import ChangeOrder
from mortise.models.costs import CostKind
from mortise.models.payments import PaymentMethod
from mortise.models.stages import Stage
from mortise.projects.receivables import list_instalments
from mortise.reviews.service import approve_submission

MIN_DAYS_FOR_CHANGES = 30
# The first category runs over its budget.
COST_FACTORS = [Decimal(factor) for factor in ("1.42", "0.86", "1.05", "0.94")]
PAYEES = {
    CostKind.MATERIAL: ["Hongxing Building Supplies", "Dongfang Timber", "Jinhua Hardware"],
    CostKind.LABOUR: ["Master Wu's crew", "Old Chen", "Liang Brothers"],
}
COST_SHARES = {CostKind.MATERIAL: Decimal("0.44"), CostKind.LABOUR: Decimal("0.31")}


def create_records(demo: Demo) -> None:
    for job in demo.jobs:
        if job.milestone < Milestone.CONSTRUCTION:
            continue
        start_days_ago = job.lead_days_ago - CONSTRUCTION_DAY
        if start_days_ago >= MIN_DAYS_FOR_CHANGES:
            _create_change_orders(demo, job, start_days_ago)
        _pay_instalments(demo, job)
        _record_costs(demo, job)


def _create_change_orders(demo: Demo, job: Job, start_days_ago: int) -> None:
    contract_lines = get_contract_lines(get_signed_contract(job.project)).values()
    largest_line = max(contract_lines, key=lambda line: line.amount)
    category = largest_line.category
    addition = [
        _create_line(category, "Move the sink's pipes", "m", "6.5", "180"),
        _create_line(category, "Extra socket", "piece", "8", "120"),
    ]
    reduction = _create_line(category, "", "", str(-round(largest_line.qty / 10, 2)), "0")
    reduction["contract_line_id"] = largest_line.id
    for days_ago, reason, added_days, lines in [
        (start_days_ago - 8, "The customer moved the kitchen sink to the window.", 3, addition),
        (start_days_ago - 20, "The customer keeps part of the existing work.", 0, [reduction]),
    ]:
        change_order = _submit_change_order(demo, job, days_ago, reason, added_days, lines)
        with demo.act_as(demo.staff[Role.REVIEWER], days_ago, hour=12):
            approve_submission(change_order, amount=change_order.amount)
        with demo.act_as(demo.staff[Role.PM], days_ago, hour=15):
            change_orders.confirm_change_order(
                change_order, {"signature": create_signature(job), "photos": []}
            )
    if job.milestone == Milestone.CONSTRUCTION:
        niche = _create_line(category, "Tiled shower niche", "piece", "2", "450")
        _submit_change_order(demo, job, 1, "Two niches in the shower wall.", 1, [niche])


def _create_line(category: str, name: str, unit: str, qty: str, unit_price: str) -> LineInput:
    return {
        "id": uuid4(),
        "contract_line_id": None,
        "category": category,
        "name": name,
        "unit": unit,
        "qty": Decimal(qty),
        "unit_price": Decimal(unit_price),
    }


def _submit_change_order(
    demo: Demo, job: Job, days_ago: int, reason: str, added_days: int, lines: list[LineInput]
) -> ChangeOrder:
    with demo.act_as(demo.staff[Role.PM], days_ago):
        change_order = change_orders.create_change_order(
            job.project,
            {
                "id": uuid4(),
                "project_id": job.project.id,
                "reason": reason,
                "added_days": added_days,
                "lines": lines,
            },
        )
        change_orders.submit_change_order(change_order)
    return change_order


def _pay_instalments(demo: Demo, job: Job) -> None:
    """Pay what has fallen due. A running job pays only a part of its stage instalments."""
    for instalment in list_instalments(job.project):
        if instalment.due_on is None or not instalment.unpaid_amount:
            continue
        days_ago = (demo.get_date(0) - instalment.due_on).days
        amount = instalment.unpaid_amount
        if job.milestone == Milestone.CONSTRUCTION and instalment.stage_id:
            amount = round(amount * Decimal("0.7"), -2)
            mistake = record_demo_payment(demo, job, days_ago, amount / 10, PaymentMethod.ALIPAY)
            with demo.act_as(demo.staff[Role.ADMIN], days_ago, hour=19):
                void_payment(mistake, "A zero was missing from the amount.")
        record_demo_payment(demo, job, days_ago, amount, PaymentMethod.BANK_TRANSFER)


def _record_costs(demo: Demo, job: Job) -> None:
    """Record costs for each budget category whose stage of the same name has started."""
    stages = db.session.scalars(select(Stage).filter_by(project_id=job.project.id))
    start_dates = {stage.name: stage.actual_start for stage in stages}
    for index, budgeted in enumerate(summarize_costs(job.project).categories):
        start_date = start_dates.get(budgeted.category)
        if start_date is None:
            continue
        days_ago = (demo.get_date(0) - start_date).days
        factor = COST_FACTORS[index % len(COST_FACTORS)]
        for kind, share in COST_SHARES.items():
            with demo.act_as(demo.staff[Role.PM], days_ago, hour=17):
                record_cost(
                    job.project,
                    {
                        "id": uuid4(),
                        "project_id": job.project.id,
                        "kind": kind,
                        "category": budgeted.category,
                        "amount": Decimal(round(budgeted.budget_amount * share * factor)),
                        "incurred_on": demo.get_date(days_ago),
                        "payee": PAYEES[kind][index % len(PAYEES[kind])],
                        "receipt": store_picture(Scene.RECEIPT) if index == 0 else None,
                    },
                )
