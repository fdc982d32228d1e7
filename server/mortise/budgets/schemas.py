from collections import Counter
from enum import StrEnum, auto

from marshmallow import fields

from mortise.budgets.line_schemas import BudgetLineInputSchema, BudgetLineSchema, QuantityField
from mortise.core.fields import BoundedList, EnumField, MoneyField, RateField, create_field_error
from mortise.core.schemas import CamelCaseSchema, CreationSchema, ResponseSchema, UpdateSchema
from mortise.customers.schemas import AreaField
from mortise.models.budgets import MAX_BUDGET_LINES, BudgetLine
from mortise.projects.policy import ProjectAction
from mortise.quantities.schemas import RoomSchema
from mortise.reviews.schemas import ReviewableSchema, ReviewActionsField


class QuotationFormat(StrEnum):
    PDF = auto()
    XLSX = auto()


class BudgetSummarySchema(ReviewableSchema):
    line_count = fields.Integer()
    fee_rate = RateField()
    tax_rate = RateField()
    subtotal = MoneyField()
    fee = MoneyField()
    tax = MoneyField()
    total = MoneyField()
    discount = MoneyField()
    amount_payable = MoneyField()
    allowed_actions = ReviewActionsField(ProjectAction.EDIT_BUDGETS)


class BudgetSchema(BudgetSummarySchema):
    """Carries the current inputs of a draft's calculation, so that the app can repeat it."""

    lines = fields.List(fields.Nested(BudgetLineSchema))
    fee_rate_override = RateField(allow_none=True)
    tax_rate_override = RateField(allow_none=True)
    company_fee_rate = RateField(attribute="company.fee_rate")
    company_tax_rate = RateField(attribute="company.tax_rate")
    rooms = fields.List(fields.Nested(RoomSchema))
    property_area_m2 = AreaField(attribute="project.customer.area_m2")


class BudgetCreationSchema(CreationSchema):
    project_id = fields.UUID(required=True)
    source_id = fields.UUID()
    template_id = fields.UUID()


def _check_distinct_ids(lines: list[BudgetLine]) -> None:
    for line_id, count in Counter(line.id for line in lines).items():
        if count > 1:
            raise create_field_error("invalid", f"{count} lines have id={line_id}.")


class BudgetUpdateSchema(UpdateSchema):
    lines = BoundedList(
        fields.Nested(BudgetLineInputSchema), MAX_BUDGET_LINES, validate=_check_distinct_ids
    )
    fee_rate_override = RateField(allow_none=True)
    tax_rate_override = RateField(allow_none=True)
    discount = MoneyField()


class LineGenerationSchema(CamelCaseSchema):
    template_id = fields.UUID(required=True)


class QuotationRequestSchema(CamelCaseSchema):
    file_format = EnumField(QuotationFormat, data_key="format", load_default=QuotationFormat.PDF)


class LineChangeSchema(ResponseSchema):
    previous = fields.Nested(BudgetLineSchema, allow_none=True)
    current = fields.Nested(BudgetLineSchema, allow_none=True)


class PriceDifferenceSchema(ResponseSchema):
    line = fields.Nested(BudgetLineSchema)
    list_price = MoneyField()


class BudgetComparisonSchema(ResponseSchema):
    previous_version = fields.Nested(BudgetSummarySchema, allow_none=True)
    changes = fields.List(fields.Nested(LineChangeSchema))
    price_differences = fields.List(fields.Nested(PriceDifferenceSchema))
    unlisted_lines = fields.List(fields.Nested(BudgetLineSchema))


class TakeOffLineSchema(ResponseSchema):
    group_name = fields.String()
    qty = QuantityField()


class TakeOffItemSchema(ResponseSchema):
    category = fields.String()
    name = fields.String()
    note = fields.String()
    unit = fields.String()
    is_owner_supplied = fields.Boolean()
    qty = QuantityField()
    lines = fields.List(fields.Nested(TakeOffLineSchema))


class TakeOffSchema(ResponseSchema):
    items = fields.List(fields.Nested(TakeOffItemSchema))
