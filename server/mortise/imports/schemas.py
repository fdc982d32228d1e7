from flask_smorest.fields import Upload
from marshmallow import EXCLUDE, fields

from mortise.core.fields import BoundedList, DecimalField, EnumField, IntegerField, MoneyField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.imports.fields import FieldName
from mortise.models.budgets import MAX_QUANTITY
from mortise.models.imports import ImportKind

MAX_INDEX = 20_000


class ImportFormSchema(CamelCaseSchema):
    class Meta:
        # Every upload of the app also sends `fileName`. The format is detected from the content.
        unknown = EXCLUDE

    kind = EnumField(ImportKind, required=True)
    budget_id = fields.UUID(load_default=None)


class ImportFilesSchema(CamelCaseSchema):
    file = Upload(required=True)


class ImportColumnSchema(ResponseSchema):
    index = fields.Integer()
    letter = fields.String()
    title = fields.String()
    samples = fields.List(fields.String())


class ImportFieldProposalSchema(ResponseSchema):
    field = EnumField(FieldName)
    is_required = fields.Boolean()
    column_index = fields.Integer(allow_none=True)
    candidate_indexes = fields.List(fields.Integer())


class ImportSheetSchema(ResponseSchema):
    name = fields.String()
    row_count = fields.Integer()
    columns = fields.Nested(ImportColumnSchema, many=True)
    field_proposals = fields.Nested(ImportFieldProposalSchema, many=True)


class ImportProposalSchema(ResponseSchema):
    id = fields.UUID()
    sheets = fields.Nested(ImportSheetSchema, many=True)
    sheet_index = fields.Integer()


class ImportColumnChoiceSchema(CamelCaseSchema):
    field = EnumField(FieldName, required=True)
    column_index = IntegerField(0, MAX_INDEX, required=True)


class ImportOptionsSchema(CamelCaseSchema):
    sheet_index = IntegerField(0, MAX_INDEX, required=True)
    columns = BoundedList(fields.Nested(ImportColumnChoiceSchema), len(FieldName), required=True)


class ImportIssueSchema(ResponseSchema):
    row_number = fields.Integer()
    code = fields.String()
    field = EnumField(FieldName, allow_none=True)
    value = fields.String()
    limit = fields.String(allow_none=True)
    other_row_number = fields.Integer(allow_none=True)


class ImportRowSchema(ResponseSchema):
    row_number = fields.Integer()
    name = fields.String()
    details = fields.List(fields.String())
    unit = fields.String(allow_none=True)
    qty = DecimalField(3, 0, MAX_QUANTITY, allow_none=True)
    unit_price = MoneyField(allow_none=True)
    previous_unit_price = MoneyField(allow_none=True)


class ImportBudgetTotalsSchema(ResponseSchema):
    room_count = fields.Integer()
    subtotal = MoneyField()
    total = MoneyField()
    differing_direct_cost = MoneyField(allow_none=True)


class ImportResultSchema(ResponseSchema):
    created_count = fields.Integer()
    updated_count = fields.Integer()
    unchanged_count = fields.Integer()


class ImportPreviewSchema(ImportResultSchema):
    rows = fields.Nested(ImportRowSchema, many=True)
    issues = fields.Nested(ImportIssueSchema, many=True)
    budget = fields.Nested(ImportBudgetTotalsSchema, allow_none=True)
