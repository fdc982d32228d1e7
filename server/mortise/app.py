"""Builds the Flask app."""

import gc
import importlib
import importlib.util
from datetime import timedelta
from pathlib import Path

import msgspec
from flask import Flask, Response
from flask_smorest import Api, Blueprint
from sqlalchemy.orm import configure_mappers
from werkzeug.middleware.proxy_fix import ProxyFix

from mortise.accounts.authentication import authenticate_request
from mortise.accounts.code_senders import SignInCodeSender, create_production_sender
from mortise.accounts.commands import issue_code_command
from mortise.accounts.sessions import REFRESH_TOKEN_LIFETIME
from mortise.core.error_handlers import ErrorSchema, register_error_handlers
from mortise.core.extensions import db, jwt, migrate
from mortise.core.json_provider import MsgspecJsonProvider
from mortise.core.logs import register_request_logging
from mortise.core.request_parser import RequestParser
from mortise.core.settings import Settings
from mortise.core.transactions import commit_successful_request
from mortise.notifications.setup import set_up_notifications

PACKAGE_DIRECTORY = Path(__file__).parent
MAX_JSON_BODY_BYTES = 5 * 2**20


def create_app(
    settings: Settings | None = None, sign_in_code_sender: SignInCodeSender | None = None
) -> Flask:
    settings = settings or Settings.from_environment()
    app = Flask("mortise", static_folder=None)
    _configure_app(app, settings)
    app.extensions["sign_in_code_sender"] = sign_in_code_sender or create_production_sender(
        settings
    )

    db.init_app(app)
    migrate.init_app(app, db, directory=str(PACKAGE_DIRECTORY / "migrations"))
    jwt.init_app(app)
    register_request_logging(app)
    app.after_request(_add_security_headers)
    app.before_request(authenticate_request)
    app.after_request(commit_successful_request)
    app.cli.add_command(issue_code_command)
    _register_routes(app)
    register_error_handlers(app)
    set_up_notifications(app)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    configure_mappers()
    # A full collection would otherwise pause a request to scan every object of the start-up.
    gc.collect()
    gc.freeze()
    return app


def _configure_app(app: Flask, settings: Settings) -> None:
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            # Parameters hold phone numbers, which must not reach the logs.
            "hide_parameters": True,
            "pool_size": 10,
            # The most recently used connection has the most prepared statements.
            "pool_use_lifo": True,
            "json_deserializer": msgspec.json.decode,
            # Without these, a request waits for minutes on a database host that has vanished.
            "connect_args": {
                "connect_timeout": 5,
                "tcp_user_timeout": 10_000,
                "keepalives_idle": 10,
            },
        },
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
        API_TITLE="Mortise",
        API_VERSION="1",
        OPENAPI_VERSION="3.1.0",
        API_SPEC_OPTIONS={
            "security": [{"bearer": []}],
            "components": {"securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}}},
        },
    )
    app.json = MsgspecJsonProvider(app)


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


class _MortiseApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def _register_routes(app: Flask) -> None:
    """Register the `blueprint` of every domain's `routes` and `*_routes` modules."""
    api = _MortiseApi(app)
    Blueprint.ARGUMENTS_PARSER = RequestParser()
    for path in sorted(PACKAGE_DIRECTORY.glob("*/*routes.py")):
        module = importlib.import_module(f"mortise.{path.parent.name}.{path.stem}")
        api.register_blueprint(module.blueprint)
