from typing import NotRequired
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.orm import joinedload

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, PageQuery, fetch_page
from mortise.core.record_kinds import RecordKind
from mortise.core.records import get_record
from mortise.core.statements import add_condition, add_filters
from mortise.models.activity import ActivityEntry, ActivityVerb
from mortise.models.companies import User
from mortise.models.customers import Customer, FollowUp
from mortise.models.projects import Project


class ActivityQuery(PageQuery):
    customer_id: NotRequired[UUID]
    project_id: NotRequired[UUID]
    is_timeline: bool


_ENTRIES = select(ActivityEntry).options(
    joinedload(ActivityEntry.actor).load_only(User.display_name),
    joinedload(ActivityEntry.follow_up).load_only(FollowUp.text, FollowUp.next_at),
)
_IS_ON_TIMELINE = and_(
    or_(
        ActivityEntry.project_id.is_(None),
        ActivityEntry.ref_kind.in_([RecordKind.PROJECT, RecordKind.CONTRACT, RecordKind.HANDOVER]),
    ),
    ActivityEntry.verb != ActivityVerb.UPDATED,
)
_IS_VISIBLE_TO_NON_ADMIN = or_(
    ActivityEntry.ref_kind != RecordKind.COST,
    ActivityEntry.project_id.in_(select(Project.id).where(Project.pm_id == bindparam("user_id"))),
)


def list_activity(user: User, query: ActivityQuery) -> Page[ActivityEntry]:
    statement = _ENTRIES
    if "project_id" in query:
        get_record(Project, query["project_id"])
        statement = add_filters(statement, query, ActivityEntry.project_id)
    elif "customer_id" in query:
        get_record(Customer, query["customer_id"])
        statement = add_filters(statement, query, ActivityEntry.customer_id)
    else:
        require_company_action(CompanyAction.VIEW_REPORTS)

    if query["is_timeline"]:
        statement = add_condition(statement, _IS_ON_TIMELINE)
    if not user.is_admin:
        statement = add_condition(statement, _IS_VISIBLE_TO_NON_ADMIN)
    sort_columns = [ActivityEntry.created_at, ActivityEntry.id]
    return fetch_page(statement, query, sort_columns, parameters={"user_id": user.id})
