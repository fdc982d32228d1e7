"""Who may edit and who may decide a design, budget or change order."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from flask import g

from mortise.accounts.policy import CompanyAction, get_company_actions
from mortise.accounts.queries import list_role_holder_ids
from mortise.models.companies import Role, User
from mortise.models.reviews import ReviewableRecord, ReviewState
from mortise.projects.policy import ProjectAction, get_project_actions


class ReviewAction(StrEnum):
    EDIT = auto()
    """Change, submit or delete a draft, and copy any version into a new draft."""
    REVIEW = auto()
    """Approve or reject."""


def get_review_actions(
    user: User, record: ReviewableRecord, edit_action: ProjectAction
) -> set[ReviewAction]:
    """`edit_action` is the project action that covers records of this kind."""
    actions = set()
    if edit_action in get_project_actions(user, record.project):
        actions.add(ReviewAction.EDIT)
    if can_review(user, record):
        actions.add(ReviewAction.REVIEW)
    return actions


def can_review(user: User, record: ReviewableRecord) -> bool:
    """A reviewer decides their own submission only as the company's only active reviewer."""
    if CompanyAction.REVIEW not in get_company_actions(user):
        return False
    return record.author_id != user.id or len(get_reviewer_ids()) == 1


def is_reviewer_missing(record: ReviewableRecord) -> bool:
    """Return whether `record` still needs a decision that nobody in the company can make."""
    return record.state in (ReviewState.DRAFT, ReviewState.SUBMITTED) and not get_reviewer_ids()


def get_reviewer_ids() -> Sequence[UUID]:
    """Return the ids of the company's active reviewers, with one query per request."""
    if "reviewer_ids" not in g:
        g.reviewer_ids = list_role_holder_ids(Role.REVIEWER)
    reviewer_ids: Sequence[UUID] = g.reviewer_ids
    return reviewer_ids
