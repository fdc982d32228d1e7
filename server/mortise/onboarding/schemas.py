from marshmallow import fields

from mortise.accounts.policy import CompanyAction, Tab
from mortise.core.fields import BoundedList, EnumField, NameField, TextField
from mortise.core.schemas import CamelCaseSchema, ResponseSchema
from mortise.models.companies import Role
from mortise.staff.schemas import CompanySchema, UserSchema


class MembershipSchema(ResponseSchema):
    user = fields.Nested(UserSchema)
    company = fields.Nested(CompanySchema)
    tabs = fields.List(EnumField(Tab))
    allowed_actions = fields.List(EnumField(CompanyAction))


class MeSchema(ResponseSchema):
    membership = fields.Nested(MembershipSchema, allow_none=True)


class CompanyCreationSchema(CamelCaseSchema):
    name = NameField(required=True)
    display_name = NameField(required=True)
    roles = BoundedList(EnumField(Role), len(Role), load_default=list)


class InviteRedemptionSchema(CamelCaseSchema):
    code = TextField(20, required=True)
    display_name = NameField(required=True)
