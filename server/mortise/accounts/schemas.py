from collections.abc import Callable, Iterable
from enum import StrEnum, auto
from typing import Any

from marshmallow import fields

from mortise.accounts.authentication import get_current_user
from mortise.core.fields import EnumField, PhoneField, TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.models.companies import User


class AllowedActionsField(fields.List[Any]):
    """Outputs `get_actions(current user, record)` for the record being dumped."""

    def __init__(
        self, action_type: type[StrEnum], get_actions: Callable[[User, Any], Iterable[StrEnum]]
    ) -> None:
        super().__init__(EnumField(action_type))
        self.get_actions = get_actions

    def get_value(self, obj: Any, *args: Any, **kwargs: Any) -> list[Any]:
        return sorted(self.get_actions(get_current_user(), obj))


class UserSummarySchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()


class CodeDelivery(StrEnum):
    GATEWAY = auto()
    ADMINISTRATOR = auto()


class CodeRequestSchema(CamelCaseSchema):
    phone = PhoneField(required=True)


class CodeRequestResultSchema(ResponseSchema):
    delivery = EnumField(CodeDelivery)
    resend_after_seconds = fields.Integer()


class VerificationSchema(CodeRequestSchema):
    code = TextField(20, required=True)


class TokensSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
