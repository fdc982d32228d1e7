from marshmallow import fields, validate

from mortise.core.fields import DateField, InstantField, MoneyField
from mortise.core.record_kinds import RecordKind
from mortise.core.schemas import ResponseSchema
from mortise.models.projects import ProjectStage
from mortise.workbench.task_select import TaskKind


class TaskSchema(ResponseSchema):
    kind = fields.String(validate=validate.OneOf([kind.value for kind in TaskKind]))
    ref_kind = fields.String(validate=validate.OneOf([kind.value for kind in RecordKind]))
    ref_id = fields.UUID()
    subject = fields.String()
    context = fields.String(allow_none=True)
    due_on = DateField(allow_none=True)
    at = InstantField(allow_none=True)
    amount = MoneyField(allow_none=True)


StageCountsSchema = ResponseSchema.from_dict(
    {stage.value: fields.Integer() for stage in ProjectStage}, name="WorkbenchProjectCounts"
)


class WorkbenchSchema(ResponseSchema):
    tasks = fields.Nested(TaskSchema, many=True)
    open_count = fields.Integer(metadata={"description": "Tasks without the visits of later days."})
    overdue_count = fields.Integer()
    review_count = fields.Integer()
    hidden_count = fields.Integer(metadata={"description": "Tasks past the limit of 20 per kind."})
    project_counts = fields.Nested(StageCountsSchema)
