from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mortise.core.database import Base, Record


class Account(Record):
    """A person who has proved a phone number. Its id is a user's `auth_subject`."""

    __tablename__ = "account"

    phone: Mapped[str] = mapped_column(unique=True)


class AuthSession(Record):
    """One sign-in on one phone. Deleting the row revokes its tokens."""

    __tablename__ = "auth_session"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
    used_generation: Mapped[int] = mapped_column(default=0)
    """The generation of the newest refresh token that has been used."""


class SignInCode(Base):
    __tablename__ = "sign_in_code"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
