"""Payments and signatures, for the demo steps before and during construction."""

import math
from decimal import Decimal
from uuid import uuid4

from dev.demo.context import Demo, Job
from dev.demo.pictures import Scene, store_picture
from mortise.contracts.payments import record_payment
from mortise.models.payments import Payment, PaymentKind, PaymentMethod


def create_signature(job: Job) -> list[list[list[float]]]:
    """Return a looped stroke and an underline, which differ between jobs."""
    angles = [step / 4 for step in range(25 * (3 + job.lead_days_ago % 3))]
    loops = [
        [
            round(0.2 + 0.55 * angle / angles[-1] + 0.07 * math.cos(angle), 3),
            round(0.5 + math.sin(angle) * (0.17 + 0.1 * math.cos(angle / 2.3)), 3),
        ]
        for angle in angles
    ]
    return [loops, [[0.22, 0.84], [0.55, 0.79], [0.86, 0.8]]]


def record_demo_payment(
    demo: Demo,
    job: Job,
    days_ago: int,
    amount: Decimal,
    method: PaymentMethod,
    kind: PaymentKind = PaymentKind.PAYMENT,
) -> Payment:
    with demo.act_as(job.customer.owner, days_ago, hour=18):
        has_voucher = method == PaymentMethod.BANK_TRANSFER
        return record_payment(
            job.project,
            {
                "id": uuid4(),
                "project_id": job.project.id,
                "kind": kind,
                "amount": amount,
                "paid_on": demo.get_date(days_ago),
                "method": method,
                "note": "",
                "voucher": store_picture(Scene.RECEIPT) if has_voucher else None,
            },
        )
