"""Base schemas. Python names are snake_case and JSON keys are camelCase."""

from typing import Any

from marshmallow import Schema, fields

from mortise.core.fields import InstantField


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSchema(Schema):
    """Base of request schemas. Unknown keys in a body are an error."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(CamelCaseSchema):
    """Base of response schemas. Every key is present, so the OpenAPI file marks it required."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Read a plain attribute directly. marshmallow's lookup takes three more calls."""
        if "." in attr or isinstance(obj, dict):
            return super().get_attribute(obj, attr, default)
        return getattr(obj, attr, default)


class RecordSchema(ResponseSchema):
    id = fields.UUID()
    created_at = InstantField()
    updated_at = InstantField()


class CreationSchema(CamelCaseSchema):
    id = fields.UUID(required=True)


class QueuedCreationSchema(CreationSchema):
    """A record that the app may have captured offline."""

    captured_at = InstantField()


class UpdateSchema(CamelCaseSchema):
    updated_at = InstantField(required=True)
