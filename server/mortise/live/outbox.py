"""Collects a transaction's socket messages, and sends them after it commits."""

from collections import defaultdict
from dataclasses import dataclass, field
from threading import Thread
from typing import Any
from uuid import UUID

from flask import g
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from mortise.core.extensions import db
from mortise.core.record_kinds import RecordKind
from mortise.live.server import get_socket_server

CHANGE_EVENT = "recordsChanged"
MAX_IDS_PER_KIND = 100


@dataclass
class Outbox:
    changes_by_room: defaultdict[str, defaultdict[RecordKind, set[UUID]]] = field(
        default_factory=lambda: defaultdict(lambda: defaultdict(set))
    )
    closing_socket_ids: list[str] = field(default_factory=list)

    def add_change(self, room: str, kind: RecordKind, *record_ids: UUID) -> None:
        self.changes_by_room[room][kind].update(record_ids)


def get_outbox() -> Outbox:
    outbox: Outbox = db.session.info.setdefault("outbox", Outbox())
    return outbox


@event.listens_for(db.session, "after_commit")
def _send_in_background(session: Session) -> None:
    """The request never waits for Redis. Under gevent the thread is a greenlet."""
    if "outbox" in session.info and not session.in_nested_transaction():
        session_id = str(g.session_id) if "session_id" in g else None
        arguments = (get_socket_server(), session.info["outbox"], session_id)
        Thread(target=_send_messages, args=arguments, daemon=True).start()


@event.listens_for(db.session, "after_transaction_end")
def _discard_outbox(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("outbox", None)


def _send_messages(server: Any, outbox: Outbox, session_id: str | None) -> None:
    """`session_id` lets the phone that made the write ignore its event."""
    for socket_id in outbox.closing_socket_ids:
        server.disconnect(socket_id)
    for room, ids_by_kind in outbox.changes_by_room.items():
        changes = [
            {"kind": kind, "ids": [str(record_id) for record_id in list(ids)[:MAX_IDS_PER_KIND]]}
            for kind, ids in ids_by_kind.items()
        ]
        server.emit(CHANGE_EVENT, {"changes": changes, "sessionId": session_id}, to=room)
