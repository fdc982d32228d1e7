from decimal import Decimal
from typing import Any

from marshmallow import fields

from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    MAX_NAME_LENGTH,
    DecimalField,
    MoneyField,
    NameField,
    RateField,
    TextField,
)
from mortise.core.pagination import SearchQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.models.budgets import MAX_UNIT_LENGTH


class UnitField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_UNIT_LENGTH, allow_blank=False, **kwargs)


class CoverageField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(3, Decimal("0.001"), 100_000, allow_none=True, **kwargs)


class PriceItemSchema(RecordSchema):
    category = fields.String()
    name = fields.String()
    unit = fields.String()
    unit_price = MoneyField()
    note = fields.String()
    wastage_rate = RateField(allow_none=True)
    coverage_per_unit = CoverageField()


class PriceCategorySchema(ResponseSchema):
    name = fields.String()
    item_count = fields.Integer()


class PriceCategoryListSchema(ResponseSchema):
    items = fields.Nested(PriceCategorySchema, many=True)


class PriceItemQuerySchema(SearchQuerySchema):
    category = TextField(MAX_NAME_LENGTH)


class PriceItemDetailsSchema(CamelCaseSchema):
    note = TextField(MAX_LINE_NOTE_LENGTH)
    wastage_rate = RateField(allow_none=True)
    coverage_per_unit = CoverageField()


class PriceItemCreationSchema(PriceItemDetailsSchema, CreationSchema):
    category = NameField(required=True)
    name = NameField(required=True)
    unit = UnitField(required=True)
    unit_price = MoneyField(required=True)


class PriceItemUpdateSchema(PriceItemDetailsSchema, UpdateSchema):
    category = NameField()
    name = NameField()
    unit = UnitField()
    unit_price = MoneyField()
