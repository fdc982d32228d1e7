from typing import Any

from marshmallow import fields, post_load

from mortise.contracts.ledger import InstalmentStatus, get_instalment_status
from mortise.contracts.schemas.common import ProjectActionsField, ProjectContextSchema
from mortise.core.decimals import HUNDREDTH
from mortise.core.fields import (
    MAX_NAME_LENGTH,
    BoundedList,
    DateField,
    DecimalField,
    EnumField,
    IntegerField,
    MoneyField,
    NameField,
    TextField,
)
from mortise.core.schemas import RecordSchema, ResponseSchema, UpdateSchema
from mortise.models.instalments import InstalmentTrigger, ScheduleItem

MAX_SCHEDULE_ITEMS = 12
MAX_DAYS_AFTER_SIGNING = 1000


class InstalmentStatusField(EnumField):
    def get_value(self, obj: Any, *args: Any, **kwargs: Any) -> InstalmentStatus:
        return get_instalment_status(obj)


class InstalmentSummarySchema(RecordSchema):
    name = fields.String()
    change_order_id = fields.UUID(allow_none=True)
    status = InstalmentStatusField(InstalmentStatus)
    original_amount = MoneyField()
    amount = MoneyField()
    paid_amount = MoneyField()
    unpaid_amount = MoneyField()
    trigger = EnumField(InstalmentTrigger)
    trigger_date = DateField(allow_none=True)
    stage_id = fields.UUID(allow_none=True)
    stage_name = fields.String()
    due_on = DateField(allow_none=True)


class InstalmentSchema(InstalmentSummarySchema, ProjectContextSchema):
    allowed_actions = ProjectActionsField()


class TriggerUpdateSchema(UpdateSchema):
    trigger = EnumField(InstalmentTrigger, required=True)
    trigger_date = DateField()
    stage_id = fields.UUID()


class ScheduleItemSchema(ResponseSchema):
    name = NameField()
    percentage = DecimalField(2, HUNDREDTH, 100)
    trigger = EnumField(InstalmentTrigger)
    days_after_signing = IntegerField(0, MAX_DAYS_AFTER_SIGNING)
    stage_name = TextField(MAX_NAME_LENGTH)

    @post_load
    def create_item(self, values: dict[str, Any], **_: Any) -> ScheduleItem:
        return ScheduleItem(**values)


class InstalmentScheduleSchema(RecordSchema):
    items = fields.List(fields.Nested(ScheduleItemSchema))


class InstalmentScheduleUpdateSchema(UpdateSchema):
    items = BoundedList(fields.Nested(ScheduleItemSchema), MAX_SCHEDULE_ITEMS, required=True)
