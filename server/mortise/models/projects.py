from datetime import date, datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING, Any, ClassVar
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import Money
from mortise.core.search import SearchableRecord, create_search_index
from mortise.models.companies import User
from mortise.models.customers import Customer


class ProjectStage(StrEnum):
    DESIGN = auto()
    QUOTING = auto()
    CONSTRUCTION = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class Project(SearchableRecord):
    __tablename__ = "project"
    __table_args__ = (
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "stage", "created_at", "id"),
        create_search_index("project"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customer.id"), index=True)
    name: Mapped[str]
    designer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user.id"), index=True, default=None
    )
    pm_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id"), index=True, default=None)
    stage: Mapped[ProjectStage] = mapped_column(default=ProjectStage.DESIGN)
    completed_on: Mapped[date | None] = mapped_column(default=None)
    contract_amount: Mapped[Money | None] = mapped_column(default=None)
    """Typed by a user, or maintained by `contracts` while `has_signed_contract` is true."""
    has_signed_contract: Mapped[bool] = mapped_column(default=False)
    cancelled_at: Mapped[datetime | None] = mapped_column(default=None)
    cancellation_reason: Mapped[str] = mapped_column(default="")
    stage_before_cancellation: Mapped[ProjectStage | None] = mapped_column(default=None)

    customer: Mapped[Customer] = relationship(init=False)
    designer: Mapped[User | None] = relationship(init=False, foreign_keys=[designer_id])
    pm: Mapped[User | None] = relationship(init=False, foreign_keys=[pm_id])

    if TYPE_CHECKING:
        # Mapped in `project_status`, because they depend on models that import this one.
        status_snapshot: ClassVar[Mapped[Any]]
        measured_room_names: ClassVar[Mapped[list[str] | None]]

    def __post_init__(self) -> None:
        self.index_text(self.name)

    @property
    def room_names(self) -> list[str]:
        """The distinct room names of the linked measurement."""
        return list(dict.fromkeys(self.measured_room_names or []))
