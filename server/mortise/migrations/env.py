"""Alembic's entry point, run by `flask db` inside an app context."""

from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from mortise.core.database import Base, TypedJson
from mortise.core.extensions import db


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `TypedJson` as JSONB, so that migrations do not import the models."""
    if kind == "type" and isinstance(item, TypedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
