"""What the company spent on a project."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from typing import Any, NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import select

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.contracts.payments import require_not_in_future
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.records import add_record, apply_changes, delete_record
from mortise.media.attachments import attach_media
from mortise.models.activity import ActivityVerb
from mortise.models.costs import Cost, CostKind
from mortise.models.media import MediaVisibility
from mortise.models.projects import Project


class CostCreation(TypedDict):
    id: UUID
    project_id: UUID
    kind: CostKind
    category: str
    amount: Decimal
    incurred_on: date
    payee: str
    note: NotRequired[str]
    receipt: NotRequired[str | None]


class CostQuery(PageQuery):
    project_id: UUID


def list_costs(project: Project, query: CostQuery) -> Page[Cost]:
    statement = select(Cost).where(Cost.project_id == project.id)
    return fetch_page(statement, query, [Cost.incurred_on, Cost.id])


def record_cost(project: Project, creation: CostCreation) -> Cost:
    _check_values(project, creation)
    cost = add_record(Cost(**creation, author_id=get_current_user().id))
    record_activity(ActivityVerb.CREATED, cost, project, subject=cost.category, amount=cost.amount)
    return cost


def update_cost(cost: Cost, update: Mapping[str, Any]) -> None:
    _check_values(cost.project, update)
    if changed_fields := apply_changes(cost, update):
        record_activity(
            ActivityVerb.UPDATED,
            cost,
            cost.project,
            subject=cost.category,
            amount=cost.amount,
            changed_fields=changed_fields,
        )


def delete_cost(cost: Cost) -> None:
    record_activity(
        ActivityVerb.DELETED, cost, cost.project, subject=cost.category, amount=cost.amount
    )
    delete_record(cost)


def _check_values(project: Project, values: Mapping[str, Any]) -> None:
    require_not_in_future(values["incurred_on"], "incurredOn")
    attach_media(
        [values["receipt"]] if values.get("receipt") else [],
        "receipt",
        project_id=project.id,
        visibility=MediaVisibility.COST_VIEWERS,
    )
