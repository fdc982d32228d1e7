"""Base schemas. Python names are snake_case and JSON keys are camelCase."""

from functools import cached_property
from typing import Any

from marshmallow import Schema, fields, missing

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

    def _serialize(self, obj: Any, *, many: bool = False) -> Any:
        """Read plain attributes directly. marshmallow's lookup takes five calls for each value."""
        if many and obj is not None:
            return [self._serialize(item) for item in obj]
        if isinstance(obj, dict):
            return super()._serialize(obj)
        output = {}
        for key, name, attribute, field in self._field_sources:
            value = getattr(obj, attribute, missing) if attribute else missing
            if value is not missing:
                output[key] = field._serialize(value, name, obj)
            elif (value := field.serialize(name, obj, self.get_attribute)) is not missing:
                output[key] = value
        return output

    @cached_property
    def _field_sources(self) -> list[tuple[str, str, str | None, fields.Field[Any]]]:
        """Each field's JSON key, name and attribute. A field with its own lookup has none."""
        has_default_lookup = type(self).get_attribute is Schema.get_attribute
        sources = []
        for name, field in self.dump_fields.items():
            is_plain = has_default_lookup and type(field).get_value is fields.Field.get_value
            attribute = (field.attribute or name) if is_plain else None
            sources.append((field.data_key or name, name, attribute, field))
        return sources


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
