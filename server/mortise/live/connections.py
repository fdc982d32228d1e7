"""Registers open sockets, and closes them in whichever server process holds them."""

from uuid import UUID

import gevent
from sqlalchemy import ColumnElement, delete

from mortise.core.clock import get_current_time
from mortise.core.extensions import db
from mortise.live.outbox import get_outbox
from mortise.live.rooms import get_company_room, get_user_room
from mortise.live.server import get_socket_server
from mortise.models.sockets import SocketConnection


def open_socket(connection: SocketConnection, company_id: UUID) -> None:
    """Subscribe the socket to its rooms until `connection.expires_at`."""
    db.session.add(connection)
    db.session.commit()
    server = get_socket_server()
    server.enter_room(connection.id, get_company_room(company_id))
    server.enter_room(connection.id, get_user_room(connection.user_id))
    lifetime = connection.expires_at - get_current_time()
    gevent.spawn_later(
        lifetime.total_seconds(), server.disconnect, connection.id, ignore_queue=True
    )


def close_user_sockets(user_id: UUID) -> None:
    _close_sockets_after_commit(SocketConnection.user_id == user_id)


def close_session_sockets(session_id: UUID) -> None:
    _close_sockets_after_commit(SocketConnection.session_id == session_id)


def _close_sockets_after_commit(condition: ColumnElement[bool]) -> None:
    statement = delete(SocketConnection).where(condition).returning(SocketConnection.id)
    get_outbox().closing_socket_ids.extend(db.session.scalars(statement))
