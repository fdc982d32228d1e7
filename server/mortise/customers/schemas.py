from decimal import Decimal
from typing import Any

from marshmallow import fields

from mortise.accounts.schemas import AllowedActionsField, UserSummarySchema
from mortise.core.fields import (
    MAX_NAME_LENGTH,
    BoundedList,
    DateField,
    DecimalField,
    EnumField,
    InstantField,
    NameField,
    NoteField,
    PhoneField,
    TextField,
)
from mortise.core.pagination import PageQuerySchema, SearchQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    QueuedCreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.customers.policy import (
    AppointmentAction,
    CustomerAction,
    get_appointment_actions,
    get_customer_actions,
)
from mortise.models.customers import AppointmentState, CustomerSource, CustomerStatus

MAX_REASSIGNED_CUSTOMERS = 1000


class AreaField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(2, Decimal("0.01"), 100_000, allow_none=True, **kwargs)


class CustomerReferenceSchema(ResponseSchema):
    """A customer inside another record."""

    id = fields.UUID()
    name = fields.String()
    phone = fields.String(attribute="visible_phone")
    can_view_phone = fields.Boolean()
    address = fields.String()
    area_m2 = AreaField()


class CustomerSummarySchema(CustomerReferenceSchema):
    status = EnumField(CustomerStatus)
    next_follow_up_at = InstantField(allow_none=True)
    next_visit_at = InstantField(allow_none=True)
    updated_at = InstantField()


class OwnerSchema(UserSummarySchema):
    phone = fields.String()


class CustomerSchema(CustomerSummarySchema, RecordSchema):
    source = EnumField(CustomerSource)
    budget_range = fields.String()
    notes = fields.String()
    owner_id = fields.UUID()
    owner = fields.Nested(OwnerSchema)
    archived_at = InstantField(allow_none=True)
    allowed_actions = AllowedActionsField(CustomerAction, get_customer_actions)


CustomerCountsSchema = ResponseSchema.from_dict(
    {name: fields.Integer() for name in [*map(str, CustomerStatus), "archived"]},
    name="CustomerCounts",
)


class CustomerQuerySchema(SearchQuerySchema):
    status = EnumField(CustomerStatus)
    owner_id = fields.UUID()
    is_archived = fields.Boolean(load_default=False)


class CustomerDetailsSchema(CamelCaseSchema):
    address = TextField(MAX_NAME_LENGTH)
    area_m2 = AreaField()
    source = EnumField(CustomerSource)
    budget_range = TextField(MAX_NAME_LENGTH)
    notes = NoteField()


class CustomerCreationSchema(CustomerDetailsSchema, CreationSchema):
    name = NameField(required=True)
    phone = PhoneField(required=True)


class CustomerUpdateSchema(CustomerDetailsSchema, UpdateSchema):
    name = NameField()
    phone = PhoneField()


class StatusChangeSchema(CamelCaseSchema):
    status = EnumField(CustomerStatus, required=True)
    reason = NoteField(load_default="")


class ReassignmentSchema(CamelCaseSchema):
    customer_ids = BoundedList(fields.UUID(), MAX_REASSIGNED_CUSTOMERS, required=True)
    owner_id = fields.UUID(required=True)


class PhoneCheckSchema(CamelCaseSchema):
    phone = PhoneField(required=True)
    excluded_customer_id = fields.UUID(load_default=None)


class PhoneCheckResultSchema(ResponseSchema):
    owners = fields.List(fields.Nested(UserSummarySchema))


class FollowUpSchema(RecordSchema):
    customer_id = fields.UUID()
    author_id = fields.UUID()
    author = fields.Nested(UserSummarySchema)
    text = fields.String()
    next_at = InstantField(allow_none=True)


class FollowUpQuerySchema(PageQuerySchema):
    customer_id = fields.UUID(required=True)


class FollowUpCreationSchema(QueuedCreationSchema):
    customer_id = fields.UUID(required=True)
    text = NoteField(required=True, allow_blank=False)
    next_at = InstantField(allow_none=True)


class AppointmentSchema(RecordSchema):
    customer_id = fields.UUID()
    customer = fields.Nested(CustomerReferenceSchema)
    owner = fields.Nested(OwnerSchema, attribute="customer.owner")
    designer_id = fields.UUID()
    designer = fields.Nested(UserSummarySchema)
    at = InstantField()
    state = EnumField(AppointmentState)
    allowed_actions = AllowedActionsField(AppointmentAction, get_appointment_actions)


class AppointmentQuerySchema(PageQuerySchema):
    customer_id = fields.UUID()
    designer_id = fields.UUID()
    state = EnumField(AppointmentState)
    date = DateField()


class AppointmentCreationSchema(CreationSchema):
    customer_id = fields.UUID(required=True)
    designer_id = fields.UUID(required=True)
    at = InstantField(required=True)


class AppointmentUpdateSchema(UpdateSchema):
    designer_id = fields.UUID()
    at = InstantField()
