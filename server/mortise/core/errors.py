"""The errors that the API answers with. The app translates each `code`."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from typing import Any


@dataclass(frozen=True)
class FieldError:
    field: str
    """Dotted path of JSON keys, such as `rooms.0.lengthM`."""
    code: str
    message: str
    limit: str | None = None


class ApiError(Exception):
    """`details` holds values for the app's translation of `code`."""

    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, details: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details
        self.field_errors: list[FieldError] | None = None
        self.current_record: dict[str, Any] | None = None


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message)


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str, record_id: object) -> None:
        super().__init__("not_found", f"{record_name} with id={record_id} does not exist.")


class ConflictError(ApiError):
    """The record's state does not allow the request."""

    status = HTTPStatus.CONFLICT


class StaleWriteError(ConflictError):
    def __init__(self, message: str, current_record: dict[str, Any]) -> None:
        super().__init__("stale_write", message)
        self.current_record = current_record


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(InvalidInputError):
    """One field is invalid for a reason that its schema cannot check."""

    def __init__(self, field: str, code: str, message: str, limit: object = None) -> None:
        super().__init__(code, message)
        self.field_errors = [
            FieldError(field, code, message, None if limit is None else str(limit))
        ]


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message, {"retryAfterSeconds": str(retry_after_seconds)})
        self.retry_after_seconds = retry_after_seconds


def require_action(action: StrEnum, allowed_actions: Collection[StrEnum]) -> None:
    if action not in allowed_actions:
        raise ForbiddenError("forbidden", "You don't have permission", {"action": action})
