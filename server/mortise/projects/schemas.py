from marshmallow import fields, pre_dump

from mortise.accounts.authentication import get_current_user
from mortise.accounts.schemas import AllowedActionsField, UserSummarySchema
from mortise.core.fields import (
    DateField,
    EnumField,
    InstantField,
    MoneyField,
    NameField,
    NoteField,
)
from mortise.core.pagination import SearchQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.customers.schemas import CustomerReferenceSchema
from mortise.media.schemas import MediaField
from mortise.models.project_status import StatusSnapshot
from mortise.models.projects import ProjectStage
from mortise.models.reviews import ReviewState
from mortise.models.stages import StageState
from mortise.projects.album import AlbumSource
from mortise.projects.policy import ProjectAction, get_project_actions
from mortise.projects.status import ProjectStatus, calculate_status


class ScheduleSummarySchema(ResponseSchema):
    percent = fields.Integer()
    stage_count = fields.Integer()
    current_stage_number = fields.Integer()
    current_stage_name = fields.String()
    current_stage_state = EnumField(StageState)
    current_stage_start = DateField()
    current_stage_end = DateField()
    start = DateField()
    planned_end = DateField()
    original_end = DateField()
    forecast_end = DateField()
    days_late = fields.Integer()


class LatestVersionSchema(ResponseSchema):
    version = fields.Integer()
    state = EnumField(ReviewState)
    amount = MoneyField(allow_none=True)


class ProjectStatusSchema(ResponseSchema):
    schedule = fields.Nested(ScheduleSummarySchema, allow_none=True)
    latest_design = fields.Nested(LatestVersionSchema, allow_none=True)
    latest_budget = fields.Nested(LatestVersionSchema, allow_none=True)
    unresolved_defect_count = fields.Integer()
    overdue_defect_count = fields.Integer()

    @pre_dump
    def convert_snapshot(self, snapshot: StatusSnapshot, **_: object) -> ProjectStatus:
        return calculate_status(snapshot, get_current_user().company.today)


class ProjectReferenceSchema(ResponseSchema):
    """A project inside another record."""

    id = fields.UUID()
    name = fields.String()
    stage = EnumField(ProjectStage)


class ProjectSummarySchema(ProjectReferenceSchema):
    customer = fields.Nested(CustomerReferenceSchema)
    completed_on = DateField(allow_none=True)
    status = fields.Nested(ProjectStatusSchema, attribute="status_snapshot")


class ProjectSchema(ProjectSummarySchema, RecordSchema):
    customer_id = fields.UUID()
    owner = fields.Nested(UserSummarySchema, attribute="customer.owner")
    designer_id = fields.UUID(allow_none=True)
    designer = fields.Nested(UserSummarySchema, allow_none=True)
    pm_id = fields.UUID(allow_none=True)
    pm = fields.Nested(UserSummarySchema, allow_none=True)
    contract_amount = MoneyField(allow_none=True)
    has_signed_contract = fields.Boolean()
    room_names = fields.List(fields.String())
    cancelled_at = InstantField(allow_none=True)
    cancellation_reason = fields.String()
    allowed_actions = AllowedActionsField(ProjectAction, get_project_actions)


class AlbumEntrySchema(ResponseSchema):
    source = EnumField(AlbumSource)
    record_id = fields.UUID()
    stage_id = fields.UUID(allow_none=True)
    stage_name = fields.String()
    room_name = fields.String()
    caption = fields.String()
    taken_at = InstantField()
    photos = fields.List(MediaField())


class AlbumSchema(ResponseSchema):
    entries = fields.List(fields.Nested(AlbumEntrySchema))


ProjectCountsSchema = ResponseSchema.from_dict(
    {str(stage): fields.Integer() for stage in ProjectStage}, name="ProjectCounts"
)


class ProjectCountQuerySchema(CamelCaseSchema):
    is_mine = fields.Boolean(
        load_default=False,
        metadata={"description": "Only projects whose team or customer owner is the user."},
    )


class ProjectQuerySchema(SearchQuerySchema, ProjectCountQuerySchema):
    stage = EnumField(ProjectStage)
    customer_id = fields.UUID()
    is_cancelled = fields.Boolean()


class ProjectDetailsSchema(CamelCaseSchema):
    designer_id = fields.UUID(allow_none=True)
    pm_id = fields.UUID(allow_none=True)
    contract_amount = MoneyField(allow_none=True)


class ProjectCreationSchema(ProjectDetailsSchema, CreationSchema):
    customer_id = fields.UUID(required=True)
    name = NameField(required=True)


class ProjectUpdateSchema(ProjectDetailsSchema, UpdateSchema):
    name = NameField()


class ProjectCancellationSchema(CamelCaseSchema):
    reason = NoteField(required=True, allow_blank=False)


class ProjectDeletionSchema(CamelCaseSchema):
    confirmation_name = NameField(required=True)
