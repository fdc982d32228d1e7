from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from mortise.catalog.price_item_schemas import PriceItemSchema
from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    BoundedList,
    DecimalField,
    EnumField,
    FieldMessage,
    IntegerField,
    NameField,
    TextField,
    create_field_error,
)
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    UpdateSchema,
)
from mortise.models.catalog import BudgetTemplateLine, ChecklistItem, StageTemplateItem
from mortise.models.measurements import FormulaKind, RoomType

MAX_TEMPLATE_STAGES = 50
MAX_STAGE_DAYS = 365
MAX_CHECKLIST_ITEMS = 200
MAX_ITEM_WEIGHT = 100
MAX_TEMPLATE_LINES = 500


def _require_items(items: list[Any]) -> None:
    if not items:
        raise create_field_error("required", "The list must have at least 1 item.")


class TemplateItemsField(BoundedList):
    def __init__(self, schema: type[CamelCaseSchema], max_count: int, **kwargs: Any) -> None:
        super().__init__(fields.Nested(schema), max_count, validate=_require_items, **kwargs)


class StageTemplateItemSchema(CamelCaseSchema):
    name = NameField(required=True)
    duration_days = IntegerField(1, MAX_STAGE_DAYS, required=True)

    @post_load
    def create_item(self, values: dict[str, Any], **kwargs: Any) -> StageTemplateItem:
        return StageTemplateItem(**values)


class StageTemplateSchema(RecordSchema):
    name = fields.String()
    items = fields.Nested(StageTemplateItemSchema, many=True)


class StageTemplateCreationSchema(CreationSchema):
    name = NameField(required=True)
    items = TemplateItemsField(StageTemplateItemSchema, MAX_TEMPLATE_STAGES, required=True)


class StageTemplateUpdateSchema(UpdateSchema):
    name = NameField()
    items = TemplateItemsField(StageTemplateItemSchema, MAX_TEMPLATE_STAGES)


class ChecklistItemSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    text = TextField(MAX_LINE_NOTE_LENGTH, allow_blank=False, required=True)
    weight = IntegerField(1, MAX_ITEM_WEIGHT, required=True)
    is_critical = fields.Boolean(required=True)

    @post_load
    def create_item(self, values: dict[str, Any], **kwargs: Any) -> ChecklistItem:
        return ChecklistItem(**values)


class ChecklistItemsField(TemplateItemsField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(ChecklistItemSchema, MAX_CHECKLIST_ITEMS, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        items = super()._deserialize(value, attr, data, **kwargs)
        if len({item.id for item in items}) < len(items):
            raise create_field_error("invalid", "Each item must have a unique id.")
        return items


class ChecklistTemplateSchema(RecordSchema):
    name = fields.String()
    items = fields.Nested(ChecklistItemSchema, many=True)


class ChecklistTemplateCreationSchema(CreationSchema):
    name = NameField(required=True)
    items = ChecklistItemsField(required=True)


class ChecklistTemplateUpdateSchema(UpdateSchema):
    name = NameField()
    items = ChecklistItemsField()


def _create_line_error(json_key: str, code: str, message: str) -> ValidationError:
    return ValidationError([FieldMessage(code, message)], json_key)


class BudgetTemplateLineSchema(CamelCaseSchema):
    price_item_id = fields.UUID(required=True)
    room_type = EnumField(RoomType, required=True, allow_none=True)
    formula_kind = EnumField(FormulaKind, required=True, allow_none=True)
    height_m = DecimalField(3, Decimal("0.001"), 6, required=True, allow_none=True)
    qty = DecimalField(3, 0, 100_000, required=True, allow_none=True)

    @validates_schema
    def check_quantity_source(self, values: dict[str, Any], **kwargs: Any) -> None:
        kind = values["formula_kind"]
        if kind is not None and (kind == FormulaKind.PROPERTY_AREA) != (not values["room_type"]):
            message = f"formulaKind={kind} does not apply to roomType={values['room_type']}."
            raise _create_line_error("formulaKind", "invalid", message)
        if kind is None and values["qty"] is None:
            raise _create_line_error("qty", "required", "formulaKind=null requires qty.")
        if kind == FormulaKind.WALL_TO_HEIGHT and values["height_m"] is None:
            raise _create_line_error("heightM", "required", f"formulaKind={kind} requires heightM.")

    @post_load
    def create_line(self, values: dict[str, Any], **kwargs: Any) -> BudgetTemplateLine:
        return BudgetTemplateLine(**values)


class BudgetTemplateSummarySchema(RecordSchema):
    name = fields.String()
    lines = fields.Nested(BudgetTemplateLineSchema, many=True)


class BudgetTemplateSchema(BudgetTemplateSummarySchema):
    price_items = fields.Nested(PriceItemSchema, many=True)


class BudgetTemplateCreationSchema(CreationSchema):
    name = NameField(required=True)
    lines = TemplateItemsField(BudgetTemplateLineSchema, MAX_TEMPLATE_LINES, required=True)


class BudgetTemplateUpdateSchema(UpdateSchema):
    name = NameField()
    lines = TemplateItemsField(BudgetTemplateLineSchema, MAX_TEMPLATE_LINES)
