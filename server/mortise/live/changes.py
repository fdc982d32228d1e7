"""Adds each write to a `RecordKind` table to the outbox, for those who may see the record."""

from sqlalchemy import event, select
from sqlalchemy.orm import ORMExecuteState, Session, UOWTransaction

from mortise.core.database import CompanyRecord
from mortise.core.extensions import db
from mortise.core.record_kinds import RecordKind
from mortise.live.outbox import get_outbox
from mortise.live.rooms import get_company_room, get_user_room
from mortise.models.companies import Company, Role, User
from mortise.models.costs import Cost
from mortise.models.notifications import Notification
from mortise.models.projects import Project

_ALL_KINDS = frozenset(RecordKind)
_COMPANY_WIDE_KINDS = _ALL_KINDS - {RecordKind.COST, RecordKind.NOTIFICATION}


def track_changes() -> None:
    """Register the session listeners. SQLAlchemy ignores a repeated registration."""
    event.listen(db.session, "after_flush", _add_flushed_records)
    event.listen(db.session, "do_orm_execute", _add_bulk_statement)


def _add_flushed_records(session: Session, _: UOWTransaction) -> None:
    modified_records = [record for record in session.dirty if session.is_modified(record)]
    changed_records = [
        record
        for record in (*session.new, *modified_records, *session.deleted)
        if record.__tablename__ in _ALL_KINDS
    ]
    for record in changed_records:
        for room in _list_rooms(record):
            get_outbox().add_change(room, RecordKind(record.__tablename__), record.id)


def _add_bulk_statement(state: ORMExecuteState) -> None:
    """A bulk statement names no rows. For a private kind, its caller adds the change."""
    if state.is_select or state.bind_mapper is None:
        return
    table_name = state.bind_mapper.class_.__tablename__
    company_id = state.session.info.get("company_id")
    if company_id and table_name in _COMPANY_WIDE_KINDS:
        get_outbox().add_change(get_company_room(company_id), RecordKind(table_name))


def _list_rooms(record: Company | CompanyRecord) -> list[str]:
    match record:
        case Company():
            return [get_company_room(record.id)]
        case Notification():
            return [get_user_room(record.user_id)]
        case Cost():
            pm_id = select(Project.pm_id).where(Project.id == record.project_id).scalar_subquery()
            is_viewer = User.roles.contains([Role.ADMIN]) | (User.id == pm_id)
            viewer_ids = db.session.scalars(select(User.id).where(is_viewer))
            return [get_user_room(viewer_id) for viewer_id in viewer_ids]
        case _:
            return [get_company_room(record.company_id)]
