from typing import NotRequired
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.record_kinds import RecordKind
from mortise.core.records import get_record
from mortise.models.activity import ActivityEntry, ActivityVerb
from mortise.models.companies import User
from mortise.models.customers import Customer
from mortise.models.projects import Project


class ActivityQuery(PageQuery):
    customer_id: NotRequired[UUID]
    project_id: NotRequired[UUID]
    is_timeline: bool


def list_activity(user: User, query: ActivityQuery) -> Page[ActivityEntry]:
    statement = select(ActivityEntry).options(
        joinedload(ActivityEntry.actor), joinedload(ActivityEntry.follow_up)
    )
    if "project_id" in query:
        project = get_record(Project, query["project_id"])
        statement = statement.where(ActivityEntry.project_id == project.id)
    elif "customer_id" in query:
        customer = get_record(Customer, query["customer_id"])
        statement = statement.where(ActivityEntry.customer_id == customer.id)
    else:
        require_company_action(CompanyAction.VIEW_REPORTS)

    if query["is_timeline"]:
        is_milestone = ActivityEntry.project_id.is_(None) | ActivityEntry.ref_kind.in_(
            [RecordKind.PROJECT, RecordKind.CONTRACT, RecordKind.HANDOVER]
        )
        statement = statement.where(is_milestone, ActivityEntry.verb != ActivityVerb.UPDATED)
    if not user.is_admin:
        managed_project_ids = select(Project.id).where(Project.pm_id == user.id)
        statement = statement.where(
            or_(
                ActivityEntry.ref_kind != RecordKind.COST,
                ActivityEntry.project_id.in_(managed_project_ids),
            )
        )
    return fetch_page(statement, query, [ActivityEntry.created_at, ActivityEntry.id])
