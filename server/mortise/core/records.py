"""Loading, locking and updating single records."""

from collections.abc import Mapping
from datetime import datetime
from functools import lru_cache
from typing import Any, TypeVar
from uuid import UUID

from marshmallow import Schema
from sqlalchemy import Select, bindparam, select
from sqlalchemy.sql.base import ExecutableOption

from mortise.core.database import Record
from mortise.core.errors import NotFoundError, StaleWriteError
from mortise.core.extensions import db

RecordT = TypeVar("RecordT", bound=Record)


def get_record(model: type[RecordT], record_id: UUID, *options: ExecutableOption) -> RecordT:
    """Return the record, or raise 404 if it is missing or belongs to another company.

    Pass `options` that are module constants, so that the statement is reused.
    """
    return _fetch_record(_select_record(model, *options), model, record_id)


def lock_record(model: type[RecordT], record_id: UUID) -> RecordT:
    """Like `get_record`, but lock the row until commit and reload its attributes.

    To avoid deadlocks, lock a project first, then its records, then its customer.
    """
    record = _fetch_record(_select_locked_record(model), model, record_id)
    # The identity map holds weak references, so a relationship would load the row again.
    db.session.info.setdefault("locked_records", []).append(record)
    return record


@lru_cache
def _select_record(model: type[Record], *options: ExecutableOption) -> Select[Any]:
    return select(model).where(model.id == bindparam("record_id")).options(*options)


@lru_cache
def _select_locked_record(model: type[Record]) -> Select[Any]:
    return (
        _select_record(model)
        .with_for_update(of=model, key_share=True)
        .execution_options(populate_existing=True)
    )


def _fetch_record(statement: Select[Any], model: type[RecordT], record_id: UUID) -> RecordT:
    record: RecordT | None = db.session.scalar(statement, {"record_id": record_id})
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def add_record(record: RecordT) -> RecordT:
    db.session.add(record)
    db.session.flush()
    return record


def delete_record(record: Record) -> None:
    db.session.delete(record)
    db.session.flush()


def require_fresh_record(record: Record, updated_at: datetime, schema: type[Schema]) -> None:
    """Raise 409 with the server's copy if `record` has changed since `updated_at`."""
    if record.updated_at != updated_at:
        raise StaleWriteError(
            f"updatedAt={updated_at.isoformat()} is not the record's current value.",
            current_record=schema().dump(record),
        )


def apply_changes(record: Record, changes: Mapping[str, object]) -> list[str]:
    """Assign `changes` other than `updated_at`, flush, and return the names that differed."""
    changed_names = [
        name
        for name, value in changes.items()
        if name != "updated_at" and getattr(record, name) != value
    ]
    for name in changed_names:
        setattr(record, name, changes[name])
    db.session.flush()
    return changed_names
