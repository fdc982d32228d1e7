from functools import partial
from typing import Any

from marshmallow import fields

from mortise.accounts.schemas import AllowedActionsField, UserSummarySchema
from mortise.core.fields import EnumField, InstantField, NoteField
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import CamelCaseSchema, RecordSchema
from mortise.models.projects import ProjectStage
from mortise.models.reviews import ReviewState
from mortise.projects.policy import ProjectAction
from mortise.reviews.policy import ReviewAction, get_review_actions, is_reviewer_missing


class ReviewActionsField(AllowedActionsField):
    def __init__(self, edit_action: ProjectAction) -> None:
        super().__init__(ReviewAction, partial(get_review_actions, edit_action=edit_action))


class ReviewerMissingField(fields.Boolean):
    def get_value(self, obj: Any, *args: Any, **kwargs: Any) -> bool:
        return is_reviewer_missing(obj)


class ReviewableSchema(RecordSchema):
    """A subclass adds `allowed_actions = ReviewActionsField(its project action)`."""

    project_id = fields.UUID()
    project_name = fields.String(attribute="project.name")
    project_stage = EnumField(ProjectStage, attribute="project.stage")
    version = fields.Integer()
    state = EnumField(ReviewState)
    author = fields.Nested(UserSummarySchema)
    submitted_at = InstantField(allow_none=True)
    reviewer_id = fields.UUID(allow_none=True)
    reviewer = fields.Nested(UserSummarySchema, allow_none=True)
    review_comment = fields.String()
    reviewed_at = InstantField(allow_none=True)
    is_reviewer_missing = ReviewerMissingField()


class VersionQuerySchema(PageQuerySchema):
    project_id = fields.UUID(required=True)


class ApprovalSchema(CamelCaseSchema):
    comment = NoteField(load_default="")


class RejectionSchema(CamelCaseSchema):
    comment = NoteField(required=True, allow_blank=False)
