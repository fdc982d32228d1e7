"""Converts every exception into the API's one error format."""

from collections.abc import Iterator
from http import HTTPStatus
from itertools import islice
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import fields, post_dump
from psycopg import errors as postgres_errors
from sqlalchemy.exc import DataError, IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from mortise.core.errors import (
    ApiError,
    ConflictError,
    FieldError,
    InvalidInputError,
    RateLimitError,
)
from mortise.core.schemas import CamelCaseSchema, ResponseSchema

MAX_FIELD_ERROR_COUNT = 100


class FieldErrorSchema(ResponseSchema):
    field = fields.String()
    code = fields.String()
    message = fields.String()
    limit = fields.String(allow_none=True)


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(keys=fields.String(), values=fields.String())
    field_errors = fields.List(fields.Nested(FieldErrorSchema))
    current_record = fields.Dict(keys=fields.String(), values=fields.Raw(allow_none=True))

    @post_dump
    def remove_absent_values(self, body: dict[str, Any], **_: Any) -> dict[str, Any]:
        return {key: value for key, value in body.items() if value is not None}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(IntegrityError, _handle_constraint_violation)
    app.register_error_handler(StaleDataError, _handle_concurrent_deletion)
    app.register_error_handler(DataError, _handle_out_of_range_value)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _render_error(error: ApiError, status: int | None = None) -> Response:
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = status or error.status
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = _render_error(ApiError(code, error.description or error.name), error.code)
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def _handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs nests the messages under their location, such as "json" or "query".
    messages_by_location = error.data["messages"]  # type: ignore[attr-defined]
    all_field_errors = (
        field_error
        for messages in messages_by_location.values()
        for field_error in _flatten_messages(messages, ())
    )
    field_errors = list(islice(all_field_errors, MAX_FIELD_ERROR_COUNT))
    first_error = field_errors[0]
    api_error = InvalidInputError("invalid_input", f"{first_error.field}: {first_error.message}")
    api_error.field_errors = field_errors
    return _render_error(api_error)


def _flatten_messages(messages: Any, path: tuple[str, ...]) -> Iterator[FieldError]:
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            # An unknown key can hold a lone surrogate, which UTF-8 cannot encode.
            name = str(key).encode(errors="replace").decode()
            nested_path = path if key == "_schema" else (*path, name)
            yield from _flatten_messages(nested_messages, nested_path)
        return
    for message in messages:
        # marshmallow's own messages are plain strings; `FieldMessage` adds a code and a limit.
        is_missing = message == fields.Field.default_error_messages["required"]
        code = getattr(message, "code", "required" if is_missing else "invalid")
        yield FieldError(".".join(path), code, str(message), getattr(message, "limit", None))


def _handle_oversized_body(error: RequestEntityTooLarge) -> Response:
    limit_mb = f"{(request.max_content_length or 0) / 2**20:.2g}"
    message = f"The request body exceeds the limit of {limit_mb} MB."
    return _render_error(ApiError("too_large", message, {"limitMb": limit_mb}), error.code)


def _handle_constraint_violation(error: IntegrityError) -> Response:
    if not isinstance(
        error.orig, postgres_errors.UniqueViolation | postgres_errors.ForeignKeyViolation
    ):
        raise error
    constraint_name = error.orig.diag.constraint_name or ""
    code = "duplicate_id" if constraint_name.startswith("pk_") else "conflict"
    return _render_error(ConflictError(code, f"The write violates {constraint_name}."))


def _handle_concurrent_deletion(_: StaleDataError) -> Response:
    return _render_error(ConflictError("conflict", "Another request deleted the record."))


def _handle_out_of_range_value(error: DataError) -> Response:
    if not isinstance(error.orig, postgres_errors.NumericValueOutOfRange):
        raise error
    message = "A computed amount exceeds the limit of 14 integer digits."
    return _render_error(InvalidInputError("amount_too_large", message))


def _handle_database_outage(error: OperationalError | PoolTimeoutError) -> Response:
    current_app.logger.error("Database operation failed: %s", error)
    api_error = ApiError("unavailable", "The database is unavailable. Retry the request.")
    return _render_error(api_error, HTTPStatus.SERVICE_UNAVAILABLE)
