from marshmallow import fields

from mortise.accounts.schemas import UserSummarySchema
from mortise.catalog.template_schemas import MAX_STAGE_DAYS
from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    MAX_NAME_LENGTH,
    BoundedList,
    DateField,
    DecimalField,
    EnumField,
    IntegerField,
    NameField,
    NoteField,
    TextField,
)
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    QueuedCreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.stages import Stage, StageState
from mortise.projects.schemas import ProjectSchema
from mortise.stages.planning import MAX_STAGE_COUNT
from mortise.stages.site_logs import MAX_SITE_LOG_PHOTOS


class SiteLogSchema(RecordSchema):
    stage_id = fields.UUID()
    author_id = fields.UUID()
    author = fields.Nested(UserSummarySchema)
    text = fields.String()
    room_name = fields.String()
    photos = fields.List(MediaField())


class SiteLogQuerySchema(PageQuerySchema):
    stage_id = fields.UUID(required=True)


class SiteLogCreationSchema(QueuedCreationSchema):
    stage_id = fields.UUID(required=True)
    text = NoteField(load_default="")
    room_name = TextField(MAX_NAME_LENGTH, load_default="")
    photos = BoundedList(MediaKeyField(), MAX_SITE_LOG_PHOTOS, load_default=list)


class StageDelaySchema(ResponseSchema):
    days = fields.Integer()
    reason = fields.String()
    recorded_on = DateField()
    author_name = fields.String()


class StageSchema(RecordSchema):
    project_id = fields.UUID()
    order = fields.Integer()
    name = fields.String()
    state = EnumField(StageState)
    percent = fields.Integer()
    planned_start = DateField()
    planned_end = DateField()
    original_start = DateField(allow_none=True)
    original_end = DateField(allow_none=True)
    actual_start = DateField(allow_none=True)
    actual_end = DateField(allow_none=True)
    delays = fields.List(fields.Nested(StageDelaySchema))


class StageInspectionSchema(ResponseSchema):
    id = fields.UUID()
    score = DecimalField(2, 0, 100, allow_none=True)
    has_critical_failure = fields.Boolean()


class StageDefectSchema(ResponseSchema):
    id = fields.UUID()
    item_text = fields.String()


class StageOverviewSchema(StageSchema):
    forecast_start = DateField(attribute="forecast.start")
    forecast_end = DateField(attribute="forecast.end")
    site_log_count = fields.Integer()
    latest_site_log = fields.Nested(SiteLogSchema, allow_none=True)
    latest_inspection = fields.Nested(StageInspectionSchema, allow_none=True)
    unresolved_defects = fields.List(fields.Nested(StageDefectSchema))

    def get_attribute(self, obj: object, attr: str, default: object) -> object:
        """Read the fields of `StageSchema` from `StageOverview.stage`."""
        path = f"stage.{attr}" if hasattr(Stage, attr) else attr
        return super().get_attribute(obj, path, default)


class StageContextSchema(ResponseSchema):
    project = fields.Nested(ProjectSchema)
    stages = fields.List(fields.Nested(StageOverviewSchema))


class StageQuerySchema(CamelCaseSchema):
    project_id = fields.UUID(required=True)


class StagePlanSchema(StageQuerySchema):
    template_id = fields.UUID(required=True)
    start_date = DateField(required=True)


class StageOrderSchema(StageQuerySchema):
    stage_ids = BoundedList(fields.UUID(), MAX_STAGE_COUNT, required=True)


class StageCreationSchema(StageQuerySchema, CreationSchema):
    name = NameField(required=True)
    planned_start = DateField(required=True)
    planned_end = DateField(required=True)


class StageUpdateSchema(UpdateSchema):
    name = NameField()
    planned_start = DateField()
    planned_end = DateField()


class StageStartSchema(CamelCaseSchema):
    actual_start = DateField()


class StagePercentSchema(CamelCaseSchema):
    percent = IntegerField(0, 100, required=True)


class StageCompletionSchema(CamelCaseSchema):
    actual_end = DateField()
    accepts_unresolved_defects = fields.Boolean(load_default=False)


class StageDelayCreationSchema(CamelCaseSchema):
    days = IntegerField(1, MAX_STAGE_DAYS, required=True)
    reason = TextField(MAX_LINE_NOTE_LENGTH, allow_blank=False, required=True)
    shifts_later_stages = fields.Boolean(load_default=True)


class StageUndoSchema(CamelCaseSchema):
    state = EnumField(StageState, required=True)
    reason = NoteField(required=True, allow_blank=False)
