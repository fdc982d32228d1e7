from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from mortise.accounts.schemas import UserSummarySchema
from mortise.core.fields import DateField, EnumField, FieldMessage, MoneyField
from mortise.core.pagination import PageQuerySchema
from mortise.core.record_kinds import RecordKind
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.models.customers import CustomerSource
from mortise.reports.records import Metric, PeriodQuery


class PeriodQuerySchema(CamelCaseSchema):
    start_date = DateField(required=True)
    end_date = DateField(required=True)

    @validates_schema
    def check_order(self, query: PeriodQuery, **_: Any) -> None:
        if query["end_date"] < query["start_date"]:
            message = FieldMessage("too_small", "endDate is before startDate.", query["start_date"])
            raise ValidationError([message], "endDate")


class ReportRecordQuerySchema(PeriodQuerySchema, PageQuerySchema):
    metric = EnumField(Metric, required=True)
    source = EnumField(CustomerSource)
    user_id = fields.UUID()


class ReportRecordSchema(ResponseSchema):
    id = fields.UUID()
    ref_kind = fields.String(validate=validate.OneOf([kind.value for kind in RecordKind]))
    title = fields.String()
    subtitle = fields.String()
    date = DateField()
    # An amount, a score or a number of days late, according to the metric.
    value = MoneyField(allow_none=True)


class FunnelCountsSchema(ResponseSchema):
    leads = fields.Integer()
    measured = fields.Integer()
    quoted = fields.Integer()
    signed = fields.Integer()


class SourceFunnelSchema(FunnelCountsSchema):
    source = EnumField(CustomerSource)


class ConsultantFunnelSchema(FunnelCountsSchema):
    user = fields.Nested(UserSummarySchema)


class FunnelSchema(ResponseSchema):
    total = fields.Nested(FunnelCountsSchema)
    sources = fields.Nested(SourceFunnelSchema, many=True)
    consultants = fields.Nested(ConsultantFunnelSchema, many=True)


class ReportTotalSchema(ResponseSchema):
    amount = MoneyField()
    count = fields.Integer()


class MonthAmountSchema(ResponseSchema):
    month = DateField()
    amount = MoneyField()


class MonthlyTotalSchema(ReportTotalSchema):
    months = fields.Nested(MonthAmountSchema, many=True)


class ProjectMarginSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    amount = MoneyField()
    percent = MoneyField(allow_none=True)


class MarginTotalSchema(ReportTotalSchema):
    percent = MoneyField(allow_none=True)
    lowest_projects = fields.Nested(ProjectMarginSchema, many=True)


class ManagerFiguresSchema(ResponseSchema):
    user = fields.Nested(UserSummarySchema)
    stage_count = fields.Integer()
    on_time_count = fields.Integer()
    inspection_count = fields.Integer()
    average_score = MoneyField(allow_none=True)


class ReportSummarySchema(ResponseSchema):
    funnel = fields.Nested(FunnelSchema)
    signed = fields.Nested(MonthlyTotalSchema)
    received = fields.Nested(MonthlyTotalSchema)
    overdue = fields.Nested(ReportTotalSchema)
    margin = fields.Nested(MarginTotalSchema)
    managers = fields.Nested(ManagerFiguresSchema, many=True)
