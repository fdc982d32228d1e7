"""A room's geometry in responses, for measurements and for the budgets that follow them."""

from decimal import Decimal
from typing import Any

from marshmallow import fields

from mortise.core.fields import DecimalField, EnumField
from mortise.core.schemas import ResponseSchema
from mortise.models.measurements import AdjustmentOperation, OpeningKind, RoomType

MIN_LENGTH_M = Decimal("0.001")
MAX_LENGTH_M = 50
MAX_HEIGHT_M = 6
MAX_PERIMETER_M = 500


class LengthField(DecimalField):
    def __init__(self, maximum: int = MAX_LENGTH_M, **kwargs: Any) -> None:
        super().__init__(3, MIN_LENGTH_M, maximum, **kwargs)


class OpeningSchema(ResponseSchema):
    kind = EnumField(OpeningKind)
    width_m = LengthField()
    height_m = LengthField(MAX_HEIGHT_M)


class FloorAdjustmentSchema(ResponseSchema):
    operation = EnumField(AdjustmentOperation)
    length_m = LengthField()
    width_m = LengthField()


class RoomSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    type = EnumField(RoomType)
    length_m = LengthField()
    width_m = LengthField()
    height_m = LengthField(MAX_HEIGHT_M)
    openings = fields.List(fields.Nested(OpeningSchema))
    floor_adjustments = fields.List(fields.Nested(FloorAdjustmentSchema))
    measured_perimeter_m = LengthField(MAX_PERIMETER_M, allow_none=True)
