"""Rooms in requests."""

from typing import Any

from marshmallow import ValidationError, fields, post_load

from mortise.core.fields import BoundedList, EnumField, FieldMessage, NameField
from mortise.core.schemas import CamelCaseSchema
from mortise.media.schemas import MediaKeyField
from mortise.models.measurements import (
    AdjustmentOperation,
    FloorAdjustment,
    Opening,
    OpeningKind,
    Room,
    RoomType,
)
from mortise.quantities.rooms import calculate_exact_floor_area, calculate_exact_wall_area
from mortise.quantities.schemas import MAX_HEIGHT_M, MAX_PERIMETER_M, LengthField

MAX_OPENING_COUNT = 50
MAX_ADJUSTMENT_COUNT = 20
MAX_PHOTO_COUNT = 200


class OpeningInputSchema(CamelCaseSchema):
    kind = EnumField(OpeningKind, required=True)
    width_m = LengthField(required=True)
    height_m = LengthField(MAX_HEIGHT_M, required=True)

    @post_load
    def create_opening(self, values: dict[str, Any], **_: Any) -> Opening:
        return Opening(**values)


class FloorAdjustmentInputSchema(CamelCaseSchema):
    operation = EnumField(AdjustmentOperation, required=True)
    length_m = LengthField(required=True)
    width_m = LengthField(required=True)

    @post_load
    def create_adjustment(self, values: dict[str, Any], **_: Any) -> FloorAdjustment:
        return FloorAdjustment(**values)


class RoomInputSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = NameField(required=True)
    type = EnumField(RoomType, required=True)
    length_m = LengthField(required=True)
    width_m = LengthField(required=True)
    height_m = LengthField(MAX_HEIGHT_M, required=True)
    openings = BoundedList(fields.Nested(OpeningInputSchema), MAX_OPENING_COUNT)
    floor_adjustments = BoundedList(fields.Nested(FloorAdjustmentInputSchema), MAX_ADJUSTMENT_COUNT)
    measured_perimeter_m = LengthField(MAX_PERIMETER_M, allow_none=True)
    photos = BoundedList(MediaKeyField(), MAX_PHOTO_COUNT)

    @post_load
    def create_room(self, values: dict[str, Any], **_: Any) -> Room:
        for name in ("openings", "floor_adjustments", "photos"):
            values[name] = tuple(values.get(name, ()))
        room = Room(**values)
        if calculate_exact_wall_area(room) < 0:
            message = "The area of openings exceeds the gross wall area."
            raise ValidationError([FieldMessage("openings_exceed_wall", message)], "openings")
        if calculate_exact_floor_area(room) <= 0:
            message = "floorAdjustments must leave a floor area above 0."
            raise ValidationError([FieldMessage("no_floor_left", message)], "floorAdjustments")
        return room
