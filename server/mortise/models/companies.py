from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from flask import g, has_app_context
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.clock import get_today
from mortise.core.database import CompanyRecord, Rate, Record
from mortise.core.localization import Language


class Role(StrEnum):
    ADMIN = auto()
    SALES = auto()
    DESIGNER = auto()
    REVIEWER = auto()
    PM = auto()
    INSPECTOR = auto()


class Company(Record):
    __tablename__ = "company"

    name: Mapped[str]
    fee_rate: Mapped[Rate] = mapped_column(default=Decimal("0.08"))
    tax_rate: Mapped[Rate] = mapped_column(default=Decimal("0.03"))
    time_zone: Mapped[str] = mapped_column(default="Asia/Shanghai")
    language: Mapped[Language] = mapped_column(default=Language.CHINESE)
    """The language of documents."""
    logo_key: Mapped[str | None] = mapped_column(default=None)
    quotation_terms: Mapped[str] = mapped_column(default="")
    warranty_years: Mapped[int] = mapped_column(default=2)
    waterproofing_warranty_years: Mapped[int] = mapped_column(default=5)

    @property
    def today(self) -> date:
        return get_today(self.time_zone)


class User(CompanyRecord):
    """An account's membership of one company."""

    __tablename__ = "user"
    __table_args__ = (
        Index(
            "uq_user_active_account", "auth_subject", unique=True, postgresql_where=text("active")
        ),
        Index(None, "company_id"),
    )

    auth_subject: Mapped[UUID] = mapped_column(ForeignKey("account.id"))
    display_name: Mapped[str]
    phone: Mapped[str]
    roles: Mapped[list[str]]
    active: Mapped[bool] = mapped_column(default=True)

    company: Mapped[Company] = relationship(init=False)

    def has_role(self, *roles: Role) -> bool:
        """Return whether the user holds at least one of `roles`."""
        return not set(self.roles).isdisjoint(roles)

    @property
    def is_admin(self) -> bool:
        return Role.ADMIN in self.roles


class Invite(CompanyRecord):
    __tablename__ = "invite"
    __table_args__ = (Index(None, "company_id"),)

    code: Mapped[str] = mapped_column(unique=True)
    roles: Mapped[list[str]]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("user.id"), default=None)


def find_current_user() -> User | None:
    """Return the user that this app context acts for; a scheduled job has none."""
    user: User | None = g.get("user") if has_app_context() else None
    return user
