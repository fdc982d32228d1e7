from typing import Any

from marshmallow import fields

from mortise.contracts.schemas.common import AgreementSchema, ProjectActionsField
from mortise.core.fields import (
    MAX_NAME_LENGTH,
    BoundedList,
    DecimalField,
    EnumField,
    IntegerField,
    MoneyField,
    NameField,
    NoteField,
    RateField,
    TextField,
)
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.models.budgets import MAX_QUANTITY, MAX_UNIT_LENGTH
from mortise.models.contracts import ChangeOrderStatus
from mortise.projects.policy import ProjectAction
from mortise.reviews.schemas import ReviewableSchema, ReviewActionsField

MAX_CHANGE_ORDER_LINES = 200
MAX_ADDED_DAYS = 365


class QuantityField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(3, -MAX_QUANTITY, MAX_QUANTITY, **kwargs)


class ChangeOrderLineSchema(ResponseSchema):
    id = fields.UUID()
    contract_line_id = fields.UUID(allow_none=True)
    group_name = fields.String()
    category = fields.String()
    name = fields.String()
    unit = fields.String()
    unit_price = MoneyField()
    qty = QuantityField()
    amount = MoneyField()


class ChangeOrderSummarySchema(RecordSchema):
    version = fields.Integer()
    status = EnumField(ChangeOrderStatus)
    reason = fields.String()
    added_days = fields.Integer()
    amount = MoneyField()


class ChangeOrderSchema(ChangeOrderSummarySchema, ReviewableSchema, AgreementSchema):
    contract_id = fields.UUID()
    lines = fields.List(fields.Nested(ChangeOrderLineSchema))
    fee_rate = RateField(attribute="contract.fee_rate")
    tax_rate = RateField(attribute="contract.tax_rate")
    subtotal = MoneyField()
    fee = MoneyField()
    tax = MoneyField()
    returned_discount = MoneyField()
    allowed_actions = ReviewActionsField(ProjectAction.EDIT_CHANGE_ORDERS)
    project_actions = ProjectActionsField()


class ChangeOrderLineInputSchema(CreationSchema):
    """With `contractLineId`, the contract's category, name, unit and price replace these."""

    contract_line_id = fields.UUID(load_default=None)
    category = TextField(MAX_NAME_LENGTH, load_default="")
    name = NameField(required=True)
    unit = TextField(MAX_UNIT_LENGTH, required=True)
    unit_price = MoneyField(required=True)
    qty = QuantityField(required=True)


class ChangeOrderContentSchema(CamelCaseSchema):
    reason = NoteField(required=True, allow_blank=False)
    added_days = IntegerField(0, MAX_ADDED_DAYS, required=True)
    lines = BoundedList(
        fields.Nested(ChangeOrderLineInputSchema), MAX_CHANGE_ORDER_LINES, required=True
    )


class ChangeOrderCreationSchema(ChangeOrderContentSchema, CreationSchema):
    project_id = fields.UUID(required=True)


class ChangeOrderUpdateSchema(ChangeOrderContentSchema, UpdateSchema):
    pass
