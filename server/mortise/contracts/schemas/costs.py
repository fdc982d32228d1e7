from marshmallow import fields

from mortise.core.decimals import HUNDREDTH
from mortise.core.fields import (
    MAX_LINE_NOTE_LENGTH,
    DateField,
    DecimalField,
    EnumField,
    MoneyField,
    NameField,
    TextField,
)
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.costs import CostKind


class CostSchema(RecordSchema):
    project_id = fields.UUID()
    kind = EnumField(CostKind)
    category = fields.String()
    amount = MoneyField()
    incurred_on = DateField()
    payee = fields.String()
    note = fields.String()
    receipt = MediaField(allow_none=True)


class CostQuerySchema(PageQuerySchema):
    project_id = fields.UUID(required=True)


class CostDetailsSchema(CamelCaseSchema):
    kind = EnumField(CostKind, required=True)
    category = NameField(required=True)
    amount = MoneyField(HUNDREDTH, required=True)
    incurred_on = DateField(required=True)
    payee = NameField(required=True)
    note = TextField(MAX_LINE_NOTE_LENGTH)
    receipt = MediaKeyField(allow_none=True)


class CostCreationSchema(CostDetailsSchema, CreationSchema):
    project_id = fields.UUID(required=True)


class CostUpdateSchema(CostDetailsSchema, UpdateSchema):
    pass


class CategoryCostSchema(ResponseSchema):
    category = fields.String()
    budget_amount = MoneyField()
    actual_amount = MoneyField()


class CostSummarySchema(ResponseSchema):
    project_name = fields.String(attribute="project.name")
    contract_amount = MoneyField(attribute="project.contract_amount", allow_none=True)
    total_cost = MoneyField()
    margin = MoneyField(allow_none=True)
    margin_percent = DecimalField(2, 0, 100, allow_none=True)
    categories = fields.List(fields.Nested(CategoryCostSchema))
