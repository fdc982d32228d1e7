from marshmallow import fields

from mortise.contracts.schemas.change_orders import ChangeOrderSummarySchema
from mortise.contracts.schemas.common import ProjectActionsField, ProjectContextSchema
from mortise.contracts.schemas.contracts import ContractSummarySchema
from mortise.contracts.schemas.instalments import InstalmentSummarySchema
from mortise.contracts.schemas.payments import PaymentSummarySchema
from mortise.core.fields import DateField, MoneyField
from mortise.core.schemas import ResponseSchema


class ApprovedBudgetSchema(ResponseSchema):
    id = fields.UUID()
    version = fields.Integer()
    amount_payable = MoneyField()


class LedgerSchema(ProjectContextSchema):
    contract = fields.Nested(ContractSummarySchema, allow_none=True)
    voided_contracts = fields.List(fields.Nested(ContractSummarySchema))
    approved_budget = fields.Nested(ApprovedBudgetSchema, allow_none=True)
    contract_amount = MoneyField(allow_none=True)
    change_amount = MoneyField()
    received_amount = MoneyField()
    balance = MoneyField(allow_none=True)
    added_days = fields.Integer()
    completion_date = DateField(allow_none=True)
    instalments = fields.List(fields.Nested(InstalmentSummarySchema))
    change_orders = fields.List(fields.Nested(ChangeOrderSummarySchema))
    payments = fields.List(fields.Nested(PaymentSummarySchema))
    allowed_actions = ProjectActionsField()
