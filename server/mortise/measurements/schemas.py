from marshmallow import fields

from mortise.accounts.schemas import AllowedActionsField, UserSummarySchema
from mortise.core.fields import BoundedList, InstantField, create_field_error
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import CamelCaseSchema, QueuedCreationSchema, RecordSchema, UpdateSchema
from mortise.customers.schemas import CustomerReferenceSchema
from mortise.measurements.policy import MeasurementAction, get_measurement_actions
from mortise.measurements.room_schemas import MAX_PHOTO_COUNT, RoomInputSchema
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.measurements import Room
from mortise.projects.schemas import ProjectReferenceSchema
from mortise.quantities.schemas import RoomSchema

MAX_ROOM_COUNT = 100


class MeasuredRoomSchema(RoomSchema):
    photos = fields.List(MediaField())


class MeasurementSchema(RecordSchema):
    customer_id = fields.UUID()
    customer = fields.Nested(CustomerReferenceSchema)
    project_id = fields.UUID(allow_none=True)
    project = fields.Nested(ProjectReferenceSchema, allow_none=True)
    appointment_id = fields.UUID(allow_none=True)
    author = fields.Nested(UserSummarySchema)
    rooms = fields.List(fields.Nested(MeasuredRoomSchema))
    photos = fields.List(MediaField())
    submitted_at = InstantField(allow_none=True)
    allowed_actions = AllowedActionsField(MeasurementAction, get_measurement_actions)


class MeasurementQuerySchema(PageQuerySchema):
    customer_id = fields.UUID()
    project_id = fields.UUID()


def _check_unique_ids(rooms: list[Room]) -> None:
    if len({room.id for room in rooms}) < len(rooms):
        raise create_field_error("invalid", "Each room must have its own id.")


class MeasurementContentSchema(CamelCaseSchema):
    appointment_id = fields.UUID(allow_none=True)
    rooms = BoundedList(fields.Nested(RoomInputSchema), MAX_ROOM_COUNT, validate=_check_unique_ids)
    photos = BoundedList(MediaKeyField(), MAX_PHOTO_COUNT)
    is_submitted = fields.Boolean()


class MeasurementCreationSchema(MeasurementContentSchema, QueuedCreationSchema):
    customer_id = fields.UUID(required=True)


class MeasurementUpdateSchema(MeasurementContentSchema, UpdateSchema):
    """The sync queue sends the body of a creation, so `customerId` is accepted if unchanged."""

    customer_id = fields.UUID()
    captured_at = InstantField()


class MeasurementLinkSchema(CamelCaseSchema):
    project_id = fields.UUID(required=True)
