from marshmallow import fields

from mortise.accounts.schemas import AllowedActionsField, UserSummarySchema
from mortise.core.fields import (
    BoundedList,
    DateField,
    EnumField,
    InstantField,
    NameField,
    NoteField,
)
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.core.signatures import SignatureField
from mortise.handovers.policy import WarrantyTicketAction, get_ticket_actions
from mortise.handovers.tickets import MAX_TICKET_PHOTOS
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.handovers import WarrantyCategory, WarrantyTicketState
from mortise.projects.schemas import ProjectReferenceSchema


class HandoverTermsSchema(ResponseSchema):
    handed_over_on = DateField()
    warranty_ends_on = DateField()
    waterproofing_warranty_ends_on = DateField()


class HandoverSchema(HandoverTermsSchema, RecordSchema):
    project_id = fields.UUID()
    author = fields.Nested(UserSummarySchema)
    customer_signature = SignatureField()
    note = fields.String()


class HandoverQuerySchema(PageQuerySchema):
    project_id = fields.UUID(required=True)


class HandoverCreationSchema(CreationSchema):
    project_id = fields.UUID(required=True)
    customer_signature = SignatureField(required=True)
    note = NoteField(load_default="")


class WarrantyTicketSchema(RecordSchema):
    project_id = fields.UUID()
    project = fields.Nested(ProjectReferenceSchema)
    author = fields.Nested(UserSummarySchema)
    assignee_id = fields.UUID()
    assignee = fields.Nested(UserSummarySchema)
    title = fields.String()
    description = fields.String()
    category = EnumField(WarrantyCategory)
    photos = fields.List(MediaField())
    reported_on = DateField()
    due_date = DateField()
    warranty_ends_on = DateField()
    is_under_warranty = fields.Boolean()
    state = EnumField(WarrantyTicketState)
    resolved_at = InstantField(allow_none=True)
    resolution_note = fields.String()
    resolution_photos = fields.List(MediaField())
    reopening_reason = fields.String()
    allowed_actions = AllowedActionsField(WarrantyTicketAction, get_ticket_actions)


class WarrantyTicketQuerySchema(HandoverQuerySchema):
    state = EnumField(WarrantyTicketState)


class WarrantyTicketCreationSchema(CreationSchema):
    project_id = fields.UUID(required=True)
    title = NameField(required=True)
    category = EnumField(WarrantyCategory, required=True)
    assignee_id = fields.UUID(required=True)
    due_date = DateField(required=True)
    description = NoteField(load_default="")
    photos = BoundedList(MediaKeyField(), MAX_TICKET_PHOTOS, load_default=list)


class WarrantyTicketUpdateSchema(UpdateSchema):
    title = NameField()
    category = EnumField(WarrantyCategory)
    assignee_id = fields.UUID()
    due_date = DateField()
    description = NoteField()
    photos = BoundedList(MediaKeyField(), MAX_TICKET_PHOTOS)


class WarrantyTicketResolutionSchema(CamelCaseSchema):
    note = NoteField(required=True, allow_blank=False)
    photos = BoundedList(MediaKeyField(), MAX_TICKET_PHOTOS, load_default=list)


class WarrantyTicketReopeningSchema(CamelCaseSchema):
    reason = NoteField(required=True, allow_blank=False)
