from collections.abc import Mapping
from typing import Any

from marshmallow import fields, post_dump

from mortise.accounts.schemas import UserSummarySchema
from mortise.contracts.schemas.common import (
    ProjectActionsField,
    ProjectContextSchema,
    VoidableSchema,
)
from mortise.core.decimals import HUNDREDTH
from mortise.core.fields import MAX_LINE_NOTE_LENGTH, DateField, EnumField, MoneyField, TextField
from mortise.core.schemas import CreationSchema, RecordSchema
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.payments import Payment, PaymentKind, PaymentMethod


class PaymentSummarySchema(RecordSchema, VoidableSchema):
    kind = EnumField(PaymentKind)
    amount = MoneyField()
    signed_amount = MoneyField()
    paid_on = DateField()
    method = EnumField(PaymentMethod)
    note = fields.String()


class PaymentSchema(PaymentSummarySchema, ProjectContextSchema):
    author = fields.Nested(UserSummarySchema)
    voucher = MediaField(allow_none=True)
    allowed_actions = ProjectActionsField()

    @post_dump(pass_original=True)
    def hide_voucher(
        self, body: Mapping[str, Any], payment: Payment, **_: Any
    ) -> Mapping[str, Any]:
        """A transfer screenshot can show the customer's phone."""
        return body if payment.project.customer.can_view_phone else {**body, "voucher": None}


class PaymentCreationSchema(CreationSchema):
    project_id = fields.UUID(required=True)
    kind = EnumField(PaymentKind, load_default=PaymentKind.PAYMENT)
    amount = MoneyField(HUNDREDTH, required=True)
    paid_on = DateField(required=True)
    method = EnumField(PaymentMethod, required=True)
    note = TextField(MAX_LINE_NOTE_LENGTH, load_default="")
    voucher = MediaKeyField(load_default=None)
