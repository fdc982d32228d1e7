from functools import partial

from marshmallow import fields, validates

from mortise.accounts.schemas import AllowedActionsField, UserSummarySchema
from mortise.catalog.template_schemas import MAX_CHECKLIST_ITEMS
from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    BoundedList,
    DateField,
    DecimalField,
    EnumField,
    InstantField,
    NameField,
    NoteField,
    TextField,
    create_field_error,
)
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    QueuedCreationSchema,
    RecordSchema,
    ResponseSchema,
)
from mortise.core.signatures import SignatureField
from mortise.inspections.policy import (
    DefectAction,
    InspectionAction,
    InspectionRequestAction,
    get_record_actions,
)
from mortise.inspections.result_schemas import (
    InspectionResultInputSchema,
    InspectionResultSchema,
    PhotoAnnotationSchema,
)
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.inspections import (
    DefectEventKind,
    DefectState,
    InspectionRequestState,
    InspectionResult,
)
from mortise.projects.schemas import ProjectReferenceSchema


class ProjectRecordSchema(RecordSchema):
    project_id = fields.UUID()
    project = fields.Nested(ProjectReferenceSchema)


class ProjectRecordQuerySchema(PageQuerySchema):
    project_id = fields.UUID(
        metadata={"description": "Without it, cancelled projects are omitted."}
    )


class InspectionSummarySchema(ProjectRecordSchema):
    inspector_id = fields.UUID()
    inspector = fields.Nested(UserSummarySchema)
    stage_id = fields.UUID(allow_none=True)
    stage_name = fields.String(attribute="stage.name", dump_default=None, allow_none=True)
    template_id = fields.UUID(allow_none=True)
    template_name = fields.String()
    at = InstantField()
    score = DecimalField(2, 0, 100, allow_none=True)
    has_critical_failure = fields.Boolean()
    failure_count = fields.Integer()
    voided_at = InstantField(allow_none=True)


class InspectionDefectSchema(ResponseSchema):
    id = fields.UUID()
    item_id = fields.UUID(allow_none=True)
    state = EnumField(DefectState)
    due_date = DateField()


class InspectionSchema(InspectionSummarySchema):
    results = fields.List(fields.Nested(InspectionResultSchema))
    defects = fields.List(fields.Nested(InspectionDefectSchema))
    customer_signature = SignatureField(allow_none=True)
    void_reason = fields.String()
    allowed_actions = AllowedActionsField(
        InspectionAction, partial(get_record_actions, InspectionAction)
    )


class InspectionCreationSchema(QueuedCreationSchema):
    project_id = fields.UUID(required=True)
    stage_id = fields.UUID(allow_none=True)
    request_id = fields.UUID(allow_none=True)
    template_id = fields.UUID(required=True)
    template_name = NameField(required=True)
    template_updated_at = InstantField(
        metadata={"description": "The template version that was answered. Default: the current."}
    )
    results = BoundedList(
        fields.Nested(InspectionResultInputSchema), MAX_CHECKLIST_ITEMS, required=True
    )
    customer_signature = SignatureField(allow_none=True)

    @validates("results")
    def require_distinct_items(self, results: list[InspectionResult], **_: object) -> None:
        if not results:
            raise create_field_error("required", "results must not be empty.")
        # Items that failed their own validation are dictionaries, and are reported separately.
        item_ids = [result.item_id for result in results if isinstance(result, InspectionResult)]
        if len(set(item_ids)) < len(item_ids):
            raise create_field_error("invalid", "results repeats an itemId.")


class InspectionVoidSchema(CamelCaseSchema):
    reason = NoteField(required=True, allow_blank=False)


class DefectEventSchema(ResponseSchema):
    kind = EnumField(DefectEventKind)
    at = InstantField()
    actor_name = fields.String()
    comment = fields.String()
    photo = MediaField(allow_none=True)


class DefectSchema(ProjectRecordSchema):
    inspection_id = fields.UUID()
    template_name = fields.String(attribute="inspection.template_name")
    item_text = fields.String()
    is_critical = fields.Boolean()
    note = fields.String()
    photo = MediaField()
    annotation = fields.Nested(PhotoAnnotationSchema, allow_none=True)
    fix_photo = MediaField(allow_none=True)
    state = EnumField(DefectState)
    due_date = DateField()
    events = fields.List(fields.Nested(DefectEventSchema))
    allowed_actions = AllowedActionsField(DefectAction, partial(get_record_actions, DefectAction))


class DefectQuerySchema(ProjectRecordQuerySchema):
    state = EnumField(DefectState)
    is_unresolved = fields.Boolean(
        load_default=False, metadata={"description": "Only open and fixed defects."}
    )


class DefectCountsSchema(ResponseSchema):
    open = fields.Integer()
    fixed = fields.Integer()
    overdue = fields.Integer()


class DefectFixSchema(CamelCaseSchema):
    fix_photo = MediaKeyField(required=True)
    comment = TextField(MAX_LINE_NOTE_LENGTH, load_default="")


class DefectReopeningSchema(CamelCaseSchema):
    comment = TextField(MAX_LINE_NOTE_LENGTH, allow_blank=False, required=True)
    photo = MediaKeyField(load_default=None)


class InspectionRequestSchema(ProjectRecordSchema):
    stage_id = fields.UUID(allow_none=True)
    stage_name = fields.String(attribute="stage.name", dump_default=None, allow_none=True)
    requester = fields.Nested(UserSummarySchema)
    inspector = fields.Nested(UserSummarySchema, allow_none=True)
    due_date = DateField()
    note = fields.String()
    state = EnumField(InspectionRequestState)
    inspection_id = fields.UUID(allow_none=True)
    allowed_actions = AllowedActionsField(
        InspectionRequestAction, partial(get_record_actions, InspectionRequestAction)
    )


class InspectionRequestCreationSchema(CreationSchema):
    project_id = fields.UUID(required=True)
    stage_id = fields.UUID(load_default=None)
    inspector_id = fields.UUID(load_default=None)
    due_date = DateField(required=True)
    note = TextField(MAX_LINE_NOTE_LENGTH, load_default="")
