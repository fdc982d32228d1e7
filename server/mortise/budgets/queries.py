from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, undefer

from mortise.core.extensions import db
from mortise.core.records import get_record
from mortise.models.budgets import Budget
from mortise.models.catalog import PriceItem
from mortise.models.projects import Project


def get_budget_with_lines(budget_id: UUID) -> Budget:
    return get_record(
        Budget,
        budget_id,
        undefer(Budget.lines),
        joinedload(Budget.author),
        joinedload(Budget.reviewer),
        joinedload(Budget.measurement),
        joinedload(Budget.project).joinedload(Project.customer),
    )


def find_previous_version(budget: Budget) -> Budget | None:
    return db.session.scalar(
        select(Budget)
        .where(Budget.project_id == budget.project_id, Budget.version < budget.version)
        .options(undefer(Budget.lines))
        .order_by(Budget.version.desc())
        .limit(1)
    )


def lock_customer_projects(customer_id: UUID) -> None:
    db.session.execute(
        select(Project.id)
        .where(Project.customer_id == customer_id)
        .order_by(Project.id)
        .with_for_update(of=Project, key_share=True)
    )


def fetch_price_items_by_id(price_item_ids: Iterable[UUID]) -> dict[UUID, PriceItem]:
    """Ids of deleted price items are absent from the result."""
    statement = select(PriceItem).where(PriceItem.id.in_(set(price_item_ids)))
    return {item.id: item for item in db.session.scalars(statement)}
