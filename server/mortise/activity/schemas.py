from marshmallow import fields

from mortise.accounts.schemas import UserSummarySchema
from mortise.core.fields import EnumField, InstantField, MoneyField
from mortise.core.pagination import PageQuerySchema
from mortise.core.record_kinds import RecordKind
from mortise.core.schemas import ResponseSchema
from mortise.models.activity import ActivityVerb


class ActivityQuerySchema(PageQuerySchema):
    customer_id = fields.UUID()
    project_id = fields.UUID()
    is_timeline = fields.Boolean(
        load_default=False,
        metadata={"description": "Only sales activity and project milestones, without edits."},
    )


class FollowUpContentSchema(ResponseSchema):
    text = fields.String()
    next_at = InstantField(allow_none=True)


class ActivityEntrySchema(ResponseSchema):
    id = fields.UUID()
    created_at = InstantField()
    actor = fields.Nested(UserSummarySchema)
    verb = EnumField(ActivityVerb)
    ref_kind = EnumField(RecordKind)
    ref_id = fields.UUID()
    subject = fields.String()
    note = fields.String()
    amount = MoneyField(allow_none=True)
    scheduled_at = InstantField(allow_none=True)
    new_status = fields.String(allow_none=True)
    changed_fields = fields.List(fields.String())
    follow_up = fields.Nested(FollowUpContentSchema, allow_none=True)
