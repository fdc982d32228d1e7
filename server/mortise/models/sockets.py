from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import Base


class SocketConnection(Base):
    """A socket that may still be open. Any server process can close it by its `id`."""

    __tablename__ = "socket_connection"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    """The expiry of the access token that opened the socket."""
