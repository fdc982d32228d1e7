from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import fields, validate

from mortise.core.fields import (
    MAX_NAME_LENGTH,
    BoundedList,
    EnumField,
    InstantField,
    IntegerField,
    NameField,
    NoteField,
    RateField,
    TextField,
    create_field_error,
)
from mortise.core.localization import Language
from mortise.core.pagination import SearchQuerySchema
from mortise.core.schemas import (
    CamelCaseSchema,
    CreationSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from mortise.media.schemas import MediaField, MediaKeyField
from mortise.models.companies import Role

MAX_WARRANTY_YEARS = 50


@cache
def _list_time_zones() -> set[str]:
    """Return the `Area/Location` names and UTC. A phone cannot resolve names like `localtime`."""
    return {name for name in available_timezones() if "/" in name} | {"UTC"}


def _check_time_zone(name: str) -> None:
    if name not in _list_time_zones():
        raise create_field_error("invalid", f"{name} is not an IANA time zone.")


class RoleNamesField(fields.List[str]):
    """Output: the role values that a row stores."""

    def __init__(self) -> None:
        super().__init__(fields.String(validate=validate.OneOf([role.value for role in Role])))


class RolesField(BoundedList):
    """Input: at least one role."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(EnumField(Role), len(Role), validate=validate.Length(min=1), **kwargs)


class CompanySchema(RecordSchema):
    name = fields.String()
    fee_rate = RateField()
    tax_rate = RateField()
    time_zone = fields.String()
    language = EnumField(Language)
    logo = MediaField(attribute="logo_key", allow_none=True)
    quotation_terms = fields.String()
    warranty_years = fields.Integer()
    waterproofing_warranty_years = fields.Integer()


class CompanyUpdateSchema(UpdateSchema):
    name = NameField()
    fee_rate = RateField()
    tax_rate = RateField()
    time_zone = TextField(MAX_NAME_LENGTH, validate=_check_time_zone)
    language = EnumField(Language)
    logo_key = MediaKeyField(data_key="logo", allow_none=True)
    quotation_terms = NoteField()
    warranty_years = IntegerField(1, MAX_WARRANTY_YEARS)
    waterproofing_warranty_years = IntegerField(1, MAX_WARRANTY_YEARS)


class CompanyDeletabilitySchema(ResponseSchema):
    is_deletable = fields.Boolean()


class UserSchema(RecordSchema):
    display_name = fields.String()
    phone = fields.String()
    roles = RoleNamesField()
    active = fields.Boolean()


class UserQuerySchema(SearchQuerySchema):
    role = EnumField(Role)
    active = fields.Boolean()


class UserUpdateSchema(UpdateSchema):
    display_name = NameField()
    roles = RolesField()


class AssignmentCountsSchema(ResponseSchema):
    customer_count = fields.Integer()
    visit_count = fields.Integer()
    designed_project_count = fields.Integer()
    managed_project_count = fields.Integer()
    warranty_ticket_count = fields.Integer()


class ReplacementsSchema(CamelCaseSchema):
    """Who takes over each kind of open work. With null, that work keeps its assignee."""

    owner_id = fields.UUID(load_default=None)
    designer_id = fields.UUID(load_default=None)
    pm_id = fields.UUID(load_default=None)


class InviteSchema(RecordSchema):
    code = fields.String()
    roles = RoleNamesField()
    expires_at = InstantField()
    used_by = fields.UUID(allow_none=True)


class InviteCreationSchema(CreationSchema):
    roles = RolesField(required=True)
