"""A deposit and a contract for every approved budget. The newest contract is still unsigned."""

from decimal import Decimal
from uuid import uuid4

from dev.demo.context import CONTRACT_DAY, Demo, Job, Milestone
from dev.demo.ledger import create_signature, record_demo_payment
from mortise.contracts.service import create_contract, sign_contract
from mortise.models.payments import PaymentKind, PaymentMethod

DEPOSIT = Decimal(5000)
DURATION_DAYS = 90


def create_records(demo: Demo) -> None:
    for job in demo.jobs:
        if job.milestone >= Milestone.BUDGET_APPROVED:
            _create_contract(demo, job)


def _create_contract(demo: Demo, job: Job) -> None:
    days_ago = job.lead_days_ago - CONTRACT_DAY
    record_demo_payment(demo, job, days_ago + 2, DEPOSIT, PaymentMethod.WECHAT, PaymentKind.DEPOSIT)
    with demo.act_as(job.customer.owner, days_ago, hour=11):
        contract = create_contract(
            job.project,
            {
                "id": uuid4(),
                "project_id": job.project.id,
                "signing_date": demo.get_date(days_ago),
                "duration_days": DURATION_DAYS,
            },
        )
        if job.milestone >= Milestone.CONSTRUCTION:
            sign_contract(contract, {"signature": create_signature(job), "photos": []})
