"""An inspection's answers and their photo annotations."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from mortise.catalog.template_schemas import MAX_ITEM_WEIGHT
from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    BoundedList,
    EnumField,
    FieldMessage,
    IntegerField,
    TextField,
)
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.inspections import (
    AnnotationShape,
    InspectionResult,
    ItemResult,
    PhotoAnnotation,
    ShapeKind,
)

MAX_SHAPE_COUNT = 20
FRACTION_RANGE = validate.Range(0, 1)


class AnnotationShapeSchema(CamelCaseSchema):
    kind = EnumField(ShapeKind, required=True)
    start_x = fields.Float(required=True, validate=FRACTION_RANGE)
    start_y = fields.Float(required=True, validate=FRACTION_RANGE)
    end_x = fields.Float(required=True, validate=FRACTION_RANGE)
    end_y = fields.Float(required=True, validate=FRACTION_RANGE)

    @post_load
    def create_shape(self, values: dict[str, Any], **_: object) -> AnnotationShape:
        return AnnotationShape(**values)


class PhotoAnnotationSchema(CamelCaseSchema):
    aspect_ratio = fields.Float(required=True, validate=validate.Range(0.01, 100))
    shapes = BoundedList(fields.Nested(AnnotationShapeSchema), MAX_SHAPE_COUNT, required=True)

    @post_load
    def create_annotation(self, values: dict[str, Any], **_: object) -> PhotoAnnotation:
        return PhotoAnnotation(**values)


class InspectionResultSchema(ResponseSchema):
    item_id = fields.UUID()
    text = fields.String()
    weight = fields.Integer()
    is_critical = fields.Boolean()
    result = EnumField(ItemResult)
    note = fields.String()
    photo = MediaField(allow_none=True)
    annotation = fields.Nested(PhotoAnnotationSchema, allow_none=True)


class InspectionResultInputSchema(CamelCaseSchema):
    item_id = fields.UUID(required=True)
    text = TextField(MAX_LINE_NOTE_LENGTH, allow_blank=False, required=True)
    weight = IntegerField(1, MAX_ITEM_WEIGHT, required=True)
    is_critical = fields.Boolean()
    result = EnumField(ItemResult, required=True)
    note = TextField(MAX_LINE_NOTE_LENGTH)
    photo = MediaKeyField(allow_none=True)
    annotation = fields.Nested(PhotoAnnotationSchema, allow_none=True)

    @validates_schema
    def require_failure_evidence(self, values: dict[str, Any], **_: object) -> None:
        errors = {
            name: [FieldMessage("required", f"{name} is required when result=fail.")]
            for name in ("photo", "note")
            if values["result"] == ItemResult.FAIL and not values.get(name)
        }
        if errors:
            raise ValidationError(errors)

    @post_load
    def create_result(self, values: dict[str, Any], **_: object) -> InspectionResult:
        return InspectionResult(**values)
