from marshmallow import fields, validate

from mortise.core.fields import BoundedList, EnumField, InstantField, RateField
from mortise.core.localization import Language
from mortise.core.pagination import PageQuerySchema
from mortise.core.schemas import CreationSchema, RecordSchema
from mortise.models.companies import Role


class CompanySchema(RecordSchema):
    name = fields.String()
    fee_rate = RateField()
    tax_rate = RateField()
    time_zone = fields.String()
    language = EnumField(Language)


class UserSchema(RecordSchema):
    display_name = fields.String()
    phone = fields.String()
    roles = fields.List(fields.String(validate=validate.OneOf([role.value for role in Role])))
    active = fields.Boolean()


class UserQuerySchema(PageQuerySchema):
    role = EnumField(Role)
    active = fields.Boolean()


class InviteSchema(RecordSchema):
    code = fields.String()
    roles = fields.List(fields.String(validate=validate.OneOf([role.value for role in Role])))
    expires_at = InstantField()
    used_by = fields.UUID(allow_none=True)


class InviteCreationSchema(CreationSchema):
    roles = BoundedList(EnumField(Role), len(Role), required=True, validate=validate.Length(min=1))
