"""The production app with the dev stand-ins handed in."""

from flask import Flask
from flask_cors import CORS
from sqlalchemy import select

from dev.code_sender import LoggingCodeSender
from dev.demo import load_demo_data
from dev.routes import create_dev_blueprint
from mortise import create_app
from mortise.core.extensions import db
from mortise.models.companies import Company

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_dev_app() -> Flask:
    code_sender = LoggingCodeSender()
    app = create_app(sign_in_code_sender=code_sender)
    app.register_blueprint(create_dev_blueprint(code_sender))

    # Unlike a phone, the browser preview is subject to the same-origin policy.
    CORS(
        app,
        origins=[PREVIEW_ORIGIN_PATTERN],
        expose_headers=["Content-Disposition", "Date", "Retry-After"],
        max_age=3600,
    )
    return app


def load_demo_data_once() -> None:
    """Load the demo data in one transaction, unless the database has a company."""
    if db.session.scalar(select(Company.id).limit(1)) is None:
        load_demo_data()
        db.session.commit()
