"""JSON logs, with one line and an id for each request."""

import logging
import re
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, has_request_context, request
from structlog.typing import EventDict, WrappedLogger

# A library's exception can quote a row or a request, so the rendered line is filtered too.
PHONE_PATTERN = re.compile(r"(?<![\w.])(86)?\d{11}(?!\w)", re.ASCII)

request_logger = logging.getLogger("mortise.requests")


def configure_logging(level: int = logging.INFO) -> None:
    """Write every logger's records to stderr, one JSON object per line."""
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(["method", "route", "status", "duration_ms", "user_id"]),
            structlog.processors.TimeStamper(fmt="iso"),
            _add_request_id,
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.format_exc_info,
            _redact_phones,
            structlog.processors.JSONRenderer(ensure_ascii=False, default=str),
        ],
    )


def register_request_logging(app: Flask) -> None:
    """Call it first, so that the logged duration and status include the commit."""
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.start_time = time.perf_counter()


def _finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    request_logger.info(
        "request",
        extra={
            "method": request.method,
            # The rule, not the URL: a query can hold a phone number, and a path a signature.
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round(1000 * (time.perf_counter() - g.start_time), 1),
            "user_id": g.get("user_id"),
        },
    )
    return response


def _add_request_id(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if has_request_context() and "request_id" in g:
        event["request_id"] = g.request_id
    return event


def _redact_phones(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    for key in event.keys() & {"event", "exception"}:
        event[key] = PHONE_PATTERN.sub("[phone]", event[key])
    return event
