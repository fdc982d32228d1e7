"""marshmallow fields that enforce the product's input limits."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, Self

from marshmallow import ValidationError, fields

from mortise.core.phones import PHONE_LENGTH, normalize_phone

MAX_NAME_LENGTH = 200
MAX_LINE_NOTE_LENGTH = 500
MAX_NOTE_LENGTH = 5000
MAX_MONEY = Decimal("999999999.99")
SUPPORTED_YEARS = range(2000, 2101)

# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
DECIMAL_PATTERN = re.compile(r"-?[0-9]{1,20}(\.[0-9]{1,20})?")


class FieldMessage(str):
    """A validation message that carries the `code` and `limit` for the app's translation."""

    code: str
    limit: str | None

    def __new__(cls, code: str, message: str, limit: object = None) -> Self:
        instance = super().__new__(cls, message)
        instance.code = code
        instance.limit = None if limit is None else str(limit)
        return instance


def create_field_error(code: str, message: str, limit: object = None) -> ValidationError:
    return ValidationError([FieldMessage(code, message, limit)])


def check_range(value: Decimal | int, minimum: Decimal | int, maximum: Decimal | int) -> None:
    if value < minimum:
        raise create_field_error("too_small", f"{value} is below the minimum {minimum}.", minimum)
    if value > maximum:
        raise create_field_error("too_large", f"{value} is above the maximum {maximum}.", maximum)


class TextField(fields.String):
    """Trimmed text of at most `max_length` characters."""

    def __init__(self, max_length: int, *, allow_blank: bool = True, **kwargs: Any) -> None:
        super().__init__(metadata={"maxLength": max_length}, **kwargs)
        self.max_length = max_length
        self.allow_blank = allow_blank

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        if not text and not self.allow_blank:
            raise create_field_error("required", "The value must not be blank.")
        if len(text) > self.max_length:
            message = f"Length {len(text)} exceeds the limit of {self.max_length} characters."
            raise create_field_error("too_long", message, self.max_length)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise create_field_error("invalid", "The value contains NUL or a lone surrogate.")
        return text


class NameField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_NAME_LENGTH, allow_blank=False, **kwargs)


class NoteField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_NOTE_LENGTH, **kwargs)


class PhoneField(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        phone = normalize_phone(super()._deserialize(value, attr, data, **kwargs))
        if phone is None:
            raise create_field_error("invalid_phone", f"The phone must have {PHONE_LENGTH} digits.")
        return phone


class DecimalField(fields.Field[Decimal]):
    """A decimal as a JSON string. More than `places` decimals is an error, never rounded."""

    def __init__(
        self, places: int, minimum: Decimal | int, maximum: Decimal | int, **kwargs: Any
    ) -> None:
        super().__init__(metadata={"type": "string", "pattern": r"^-?\d+(\.\d+)?$"}, **kwargs)
        self.places = places
        self.minimum = minimum
        self.maximum = maximum

    def _serialize(self, value: Decimal | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else f"{value:.{self.places}f}"

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Decimal:
        if not isinstance(value, str) or not DECIMAL_PATTERN.fullmatch(value):
            raise create_field_error("invalid_number", 'Expected a decimal string such as "12.5".')
        if len(value.partition(".")[2].rstrip("0")) > self.places:
            message = f"{value} exceeds the limit of {self.places} decimal places."
            raise create_field_error("too_many_decimals", message, self.places)
        number = Decimal(value)
        check_range(number, self.minimum, self.maximum)
        return number


class MoneyField(DecimalField):
    def __init__(self, minimum: Decimal | int = 0, **kwargs: Any) -> None:
        super().__init__(2, minimum, MAX_MONEY, **kwargs)


class RateField(DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(4, 0, 1, **kwargs)


class IntegerField(fields.Integer):
    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(
            strict=strict,
            validate=lambda value: check_range(value, minimum, maximum),
            metadata={"minimum": minimum, "maximum": maximum},
            **kwargs,
        )


class EnumField(fields.Enum[Any]):
    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)

    def _serialize(self, value: StrEnum | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else str(value)


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items are loaded."""

    def __init__(self, item_field: fields.Field[Any], max_count: int, **kwargs: Any) -> None:
        super().__init__(item_field, metadata={"maxItems": max_count}, **kwargs)
        self.max_count = max_count

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > self.max_count:
            message = f"{len(value)} items exceed the limit of {self.max_count}."
            raise create_field_error("too_many_items", message, self.max_count)
        return super()._deserialize(value, attr, data, **kwargs)


def _check_year(value: date) -> None:
    if value.year not in SUPPORTED_YEARS:
        message = f"Year {value.year} is outside {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}."
        raise create_field_error("invalid_date", message)


class DateField(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_check_year, **kwargs)


class InstantField(fields.AwareDateTime):
    """An ISO 8601 instant with an offset. Output is in UTC."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_check_year, **kwargs)

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else value.astimezone(UTC).isoformat(timespec="microseconds")
