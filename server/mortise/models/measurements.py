from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.clock import get_current_time
from mortise.core.database import CompanyRecord, TypedJson
from mortise.models.companies import User
from mortise.models.customers import Customer
from mortise.models.projects import Project


class RoomType(StrEnum):
    LIVING = auto()
    BEDROOM = auto()
    KITCHEN = auto()
    BATH = auto()
    BALCONY = auto()
    OTHER = auto()


class OpeningKind(StrEnum):
    DOOR = auto()
    WINDOW = auto()


class AdjustmentOperation(StrEnum):
    ADD = auto()
    SUBTRACT = auto()


class FormulaKind(StrEnum):
    """The figure of a measurement that a budget line takes as its quantity."""

    FLOOR = auto()
    CEILING = auto()
    WALL = auto()
    PERIMETER = auto()
    SKIRTING = auto()
    WALL_TO_HEIGHT = auto()
    DOOR_COUNT = auto()
    WINDOW_COUNT = auto()
    PROPERTY_AREA = auto()


@dataclass(frozen=True, kw_only=True)
class Opening:
    kind: OpeningKind
    width_m: Decimal
    height_m: Decimal


@dataclass(frozen=True, kw_only=True)
class FloorAdjustment:
    """A rectangle added to or subtracted from an irregular room's floor."""

    operation: AdjustmentOperation
    length_m: Decimal
    width_m: Decimal


@dataclass(frozen=True, kw_only=True)
class Room:
    id: UUID
    name: str
    type: RoomType
    length_m: Decimal
    width_m: Decimal
    height_m: Decimal
    openings: tuple[Opening, ...] = ()
    floor_adjustments: tuple[FloorAdjustment, ...] = ()
    measured_perimeter_m: Decimal | None = None
    """Replaces 2 × (length + width) in every formula."""
    photos: tuple[str, ...] = ()


class Measurement(CompanyRecord):
    __tablename__ = "measurement"
    __table_args__ = (Index(None, "company_id", "created_at", "id"), Index(None, "customer_id"))

    updated_at: Mapped[datetime] = mapped_column(init=False, default_factory=get_current_time)
    """Changes with the content only, so linking a project never conflicts with an offline edit."""
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customer.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("project.id", ondelete="SET NULL"), unique=True, default=None
    )
    appointment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("appointment.id", ondelete="SET NULL"), index=True, default=None
    )
    rooms: Mapped[list[Room]] = mapped_column(TypedJson(list[Room]), default_factory=list)
    photos: Mapped[list[str]] = mapped_column(default_factory=list)
    submitted_at: Mapped[datetime | None] = mapped_column(default=None)

    customer: Mapped[Customer] = relationship(init=False)
    author: Mapped[User] = relationship(init=False)
    project: Mapped[Project | None] = relationship(init=False, viewonly=True)

    @property
    def all_photos(self) -> list[str]:
        """The keys of the property's photos, then those of each room."""
        return [*self.photos, *(key for room in self.rooms for key in room.photos)]
