"""A project for every job that is past its measurement."""

from uuid import uuid4

from dev.demo.context import CONVERSION_DAY, Demo, Milestone
from mortise.customers.status import set_status
from mortise.models.companies import Role
from mortise.models.customers import CustomerStatus
from mortise.projects.service import convert_customer


def create_records(demo: Demo) -> None:
    for job in demo.jobs:
        if job.milestone == Milestone.MEASURED:
            continue
        has_manager = job.milestone >= Milestone.BUDGET_DRAFT
        with demo.act_as(job.customer.owner, job.lead_days_ago - CONVERSION_DAY):
            set_status(job.customer, CustomerStatus.MEASURED)
            job.project = convert_customer(
                job.customer,
                {
                    "id": uuid4(),
                    "customer_id": job.customer.id,
                    "name": job.customer.address,
                    "designer_id": demo.staff[Role.DESIGNER].id,
                    "pm_id": demo.staff[Role.PM].id if has_manager else None,
                },
            )
