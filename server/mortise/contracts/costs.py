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
from mortise.media.attachments import attach_media, release_media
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
    require_not_in_future(creation["incurred_on"], "incurredOn")
    _attach_receipt(creation.get("receipt"), creation["id"], project)
    cost = add_record(Cost(**creation, author_id=get_current_user().id))
    record_activity(ActivityVerb.CREATED, cost, project, subject=cost.category, amount=cost.amount)
    return cost


def update_cost(cost: Cost, update: Mapping[str, Any]) -> None:
    require_not_in_future(update["incurred_on"], "incurredOn")
    _attach_receipt(update.get("receipt"), cost.id, cost.project)
    changed_fields = apply_changes(cost, update)
    if "receipt" in changed_fields:
        release_media(cost.id, [cost.receipt])
    if changed_fields:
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
    release_media(cost.id)
    delete_record(cost)


def _attach_receipt(key: str | None, cost_id: UUID, project: Project) -> None:
    attach_media(
        [key] if key else [],
        "receipt",
        record_id=cost_id,
        project_id=project.id,
        visibility=MediaVisibility.COST_VIEWERS,
    )
