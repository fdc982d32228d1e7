from marshmallow import fields, validate

from mortise.contracts.schemas.change_orders import QuantityField
from mortise.contracts.schemas.common import (
    MAX_AGREEMENT_PHOTOS,
    AgreementSchema,
    ProjectActionsField,
    ProjectContextSchema,
)
from mortise.core.decimals import HUNDREDTH
from mortise.core.fields import (
    BoundedList,
    DateField,
    EnumField,
    IntegerField,
    MoneyField,
    RateField,
)
from mortise.core.schemas import CreationSchema, RecordSchema, ResponseSchema
from mortise.media.schemas import MediaKeyField
from mortise.models.contracts import ContractState

MAX_DURATION_DAYS = 1000


class ContractSummarySchema(RecordSchema):
    state = EnumField(ContractState)
    budget_id = fields.UUID(allow_none=True)
    amount = MoneyField()
    subtotal = MoneyField()
    discount = MoneyField()
    fee_rate = RateField()
    tax_rate = RateField()
    signing_date = DateField()
    duration_days = fields.Integer()
    original_completion_date = DateField()


class ContractSchema(ContractSummarySchema, AgreementSchema, ProjectContextSchema):
    customer_name = fields.String(attribute="project.customer.name")
    budget_version = fields.Integer(attribute="budget.version", allow_none=True, dump_default=None)
    allowed_actions = ProjectActionsField()


class ContractLineSchema(ResponseSchema):
    id = fields.UUID()
    group_name = fields.String()
    category = fields.String()
    name = fields.String()
    unit = fields.String()
    unit_price = MoneyField()
    qty = QuantityField()


class ContractLinesSchema(ResponseSchema):
    items = fields.List(fields.Nested(ContractLineSchema))


class ContractCreationSchema(CreationSchema):
    project_id = fields.UUID(required=True)
    signing_date = DateField(required=True)
    duration_days = IntegerField(1, MAX_DURATION_DAYS, required=True)


class ExistingContractSchema(ContractCreationSchema):
    amount = MoneyField(HUNDREDTH, required=True)
    photos = BoundedList(
        MediaKeyField(), MAX_AGREEMENT_PHOTOS, required=True, validate=validate.Length(min=1)
    )
