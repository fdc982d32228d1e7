from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from mortise.catalog.price_item_schemas import CoverageField
from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    MAX_NAME_LENGTH,
    DecimalField,
    EnumField,
    FieldMessage,
    MoneyField,
    NameField,
    RateField,
    TextField,
)
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.models.budgets import (
    MAX_QUANTITY,
    MAX_UNIT_LENGTH,
    BudgetLine,
    LineFormula,
    QuantityMode,
)
from mortise.models.measurements import FormulaKind
from mortise.quantities.schemas import MAX_HEIGHT_M, LengthField


class QuantityField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(3, 0, MAX_QUANTITY, **kwargs)


class LineFormulaSchema(ResponseSchema):
    kind = EnumField(FormulaKind)
    room_id = fields.UUID(allow_none=True)
    height_m = LengthField(MAX_HEIGHT_M, allow_none=True)


class BudgetLineSchema(ResponseSchema):
    id = fields.UUID()
    category = fields.String()
    name = fields.String()
    note = fields.String()
    unit = fields.String()
    unit_price = MoneyField()
    price_item_id = fields.UUID(allow_none=True)
    room_id = fields.UUID(allow_none=True)
    group_name = fields.String()
    is_owner_supplied = fields.Boolean()
    qty_mode = EnumField(QuantityMode)
    formula = fields.Nested(LineFormulaSchema, allow_none=True)
    wastage_rate = RateField(allow_none=True)
    coverage_per_unit = CoverageField()
    base_qty = QuantityField(allow_none=True)
    is_room_deleted = fields.Boolean()
    qty = QuantityField()
    amount = MoneyField()


class LineFormulaInputSchema(CamelCaseSchema):
    kind = EnumField(FormulaKind, required=True)
    room_id = fields.UUID(allow_none=True)
    height_m = LengthField(MAX_HEIGHT_M, allow_none=True)

    @post_load
    def create_formula(self, values: dict[str, Any], **kwargs: Any) -> LineFormula:
        return LineFormula(**values)


class BudgetLineInputSchema(CamelCaseSchema):
    """Accepts a line as it was received. `baseQty` and `amount` are always recalculated."""

    id = fields.UUID(required=True)
    category = TextField(MAX_NAME_LENGTH, required=True)
    name = NameField(required=True)
    note = TextField(MAX_LINE_NOTE_LENGTH)
    unit = TextField(MAX_UNIT_LENGTH, required=True)
    unit_price = MoneyField(required=True)
    price_item_id = fields.UUID(allow_none=True)
    room_id = fields.UUID(allow_none=True)
    group_name = TextField(MAX_NAME_LENGTH)
    is_owner_supplied = fields.Boolean()
    qty_mode = EnumField(QuantityMode, required=True)
    formula = fields.Nested(LineFormulaInputSchema, allow_none=True)
    wastage_rate = RateField(allow_none=True)
    coverage_per_unit = CoverageField()
    base_qty = QuantityField(allow_none=True)
    is_room_deleted = fields.Boolean()
    qty = QuantityField()
    amount = MoneyField()

    @validates_schema
    def check_quantity_source(self, values: dict[str, Any], **kwargs: Any) -> None:
        name = "formula" if values["qty_mode"] == QuantityMode.FORMULA else "qty"
        if values.get(name) is None:
            message = FieldMessage("required", f"qtyMode={values['qty_mode']} requires {name}.")
            raise ValidationError([message], name)

    @post_load
    def create_line(self, values: dict[str, Any], **kwargs: Any) -> BudgetLine:
        if values.pop("qty_mode") == QuantityMode.MANUAL:
            values["formula"] = None
        return BudgetLine(**values)
