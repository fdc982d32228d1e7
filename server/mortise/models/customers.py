from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import TYPE_CHECKING, ClassVar
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord
from mortise.core.phones import mask_phone
from mortise.core.search import SearchableRecord, create_search_index, split_grams
from mortise.models.companies import User

PHONE_GRAM_SIZE = 4


class CustomerSource(StrEnum):
    REFERRAL = auto()
    WALK_IN = "walk-in"
    ONLINE = auto()
    OTHER = auto()


class CustomerStatus(StrEnum):
    NEW = auto()
    CONTACTED = auto()
    MEASURED = auto()
    QUOTED = auto()
    SIGNED = auto()
    LOST = auto()


class Customer(SearchableRecord):
    __tablename__ = "customer"
    __table_args__ = (
        Index(None, "company_id", "updated_at", "id"),
        Index(None, "company_id", "status", "updated_at", "id", postgresql_include=["archived_at"]),
        Index(None, "company_id", "phone"),
        Index(None, "owner_id", "updated_at", "id"),
        Index(
            None,
            "owner_id",
            "next_follow_up_at",
            postgresql_where=text("next_follow_up_at IS NOT NULL"),
        ),
        create_search_index("customer"),
    )

    name: Mapped[str]
    phone: Mapped[str]
    """Never output directly: use `visible_phone`."""
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    address: Mapped[str] = mapped_column(default="")
    area_m2: Mapped[Decimal | None] = mapped_column(Numeric(8, 2), default=None)
    source: Mapped[CustomerSource] = mapped_column(default=CustomerSource.OTHER)
    budget_range: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[CustomerStatus] = mapped_column(default=CustomerStatus.NEW)
    archived_at: Mapped[datetime | None] = mapped_column(default=None)
    next_follow_up_at: Mapped[datetime | None] = mapped_column(default=None)
    """`next_at` of the latest follow-up."""
    next_visit_at: Mapped[datetime | None] = mapped_column(default=None)
    """The time of the earliest booked visit."""

    owner: Mapped[User] = relationship(init=False)

    if TYPE_CHECKING:
        # Mapped in `phone_privacy`, because it depends on `Project`.
        can_view_phone: ClassVar[Mapped[bool]]

    def __post_init__(self) -> None:
        self.update_search_index()

    @property
    def visible_phone(self) -> str:
        return self.phone if self.can_view_phone else mask_phone(self.phone)

    def update_search_index(self) -> None:
        self.index_text(
            self.name, self.address, extra_grams=split_grams(self.phone, PHONE_GRAM_SIZE)
        )


class FollowUp(CompanyRecord):
    """`created_at` is the time of capture."""

    __tablename__ = "follow_up"
    __table_args__ = (Index(None, "customer_id", "created_at", "id"),)

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customer.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    text: Mapped[str]
    next_at: Mapped[datetime | None] = mapped_column(default=None)

    author: Mapped[User] = relationship(init=False)


class AppointmentState(StrEnum):
    BOOKED = auto()
    DONE = auto()
    CANCELLED = auto()


class Appointment(CompanyRecord):
    """A measurement visit."""

    __tablename__ = "appointment"
    __table_args__ = (
        Index(None, "designer_id", "state", "at"),
        Index(None, "company_id", "at", "id"),
    )

    customer_id: Mapped[UUID] = mapped_column(
        ForeignKey("customer.id", ondelete="CASCADE"), index=True
    )
    designer_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    at: Mapped[datetime]
    state: Mapped[AppointmentState] = mapped_column(default=AppointmentState.BOOKED)

    customer: Mapped[Customer] = relationship(init=False)
    designer: Mapped[User] = relationship(init=False)
