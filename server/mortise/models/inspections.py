from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mortise.core.database import CompanyRecord, TypedJson
from mortise.models.companies import User
from mortise.models.projects import Project
from mortise.models.stages import Stage


class ShapeKind(StrEnum):
    ARROW = auto()
    CIRCLE = auto()


@dataclass(frozen=True, kw_only=True)
class AnnotationShape:
    """Coordinates are fractions of the photo's width and height, from its top left corner.

    An arrow points from start to end. A circle has its centre at start and passes through end.
    """

    kind: ShapeKind
    start_x: float
    start_y: float
    end_x: float
    end_y: float


@dataclass(frozen=True, kw_only=True)
class PhotoAnnotation:
    """Shapes drawn over a photo. The photo's file is never modified."""

    aspect_ratio: float
    """The photo's width divided by its height."""
    shapes: list[AnnotationShape]


class ItemResult(StrEnum):
    PASS = auto()
    FAIL = auto()
    NA = auto()


@dataclass(frozen=True, kw_only=True)
class InspectionResult:
    """An answer, with its own copy of the checklist item that the inspector saw."""

    item_id: UUID
    text: str
    weight: int
    result: ItemResult
    is_critical: bool = False
    note: str = ""
    photo: str | None = None
    annotation: PhotoAnnotation | None = None


class Inspection(CompanyRecord):
    __tablename__ = "inspection"
    __table_args__ = (Index(None, "company_id", "at", "id"), Index(None, "project_id", "at", "id"))

    project_id: Mapped[UUID] = mapped_column(ForeignKey("project.id", ondelete="CASCADE"))
    inspector_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    stage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stage.id", ondelete="SET NULL"), index=True, default=None
    )
    template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("checklist_template.id", ondelete="SET NULL"), index=True, default=None
    )
    template_name: Mapped[str] = mapped_column(default="")
    results: Mapped[list[InspectionResult]] = mapped_column(
        TypedJson(list[InspectionResult]), default_factory=list
    )
    at: Mapped[datetime]
    score: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    has_critical_failure: Mapped[bool] = mapped_column(default=False)
    customer_signature: Mapped[list[list[list[float]]] | None] = mapped_column(
        TypedJson(list[list[list[float]]]), default=None, deferred=True
    )
    voided_at: Mapped[datetime | None] = mapped_column(default=None)
    void_reason: Mapped[str] = mapped_column(default="")

    project: Mapped[Project] = relationship(init=False)
    inspector: Mapped[User] = relationship(init=False, foreign_keys=[inspector_id])
    stage: Mapped[Stage | None] = relationship(init=False)
    defects: Mapped[list["Defect"]] = relationship(init=False, viewonly=True)

    @property
    def failed_results(self) -> list[InspectionResult]:
        return [result for result in self.results if result.result == ItemResult.FAIL]

    @property
    def failure_count(self) -> int:
        return len(self.failed_results)


class DefectState(StrEnum):
    OPEN = auto()
    FIXED = auto()
    VERIFIED = auto()
    VOIDED = auto()


UNRESOLVED_DEFECT_STATES = (DefectState.OPEN, DefectState.FIXED)


class DefectEventKind(StrEnum):
    FOUND = auto()
    FIXED = auto()
    REOPENED = auto()
    VERIFIED = auto()
    VOIDED = auto()


@dataclass(frozen=True, kw_only=True)
class DefectEvent:
    kind: DefectEventKind
    at: datetime
    actor_name: str
    comment: str = ""
    photo: str | None = None


class Defect(CompanyRecord):
    __tablename__ = "defect"
    __table_args__ = (
        Index(None, "company_id", "due_date", "id"),
        Index(
            "ix_defect_unresolved",
            "company_id",
            "due_date",
            "id",
            postgresql_where=text("state IN ('open', 'fixed')"),
        ),
    )

    inspection_id: Mapped[UUID] = mapped_column(
        ForeignKey("inspection.id", ondelete="CASCADE"), index=True
    )
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("project.id", ondelete="CASCADE"), index=True
    )
    item_id: Mapped[UUID | None] = mapped_column(default=None)
    item_text: Mapped[str]
    is_critical: Mapped[bool] = mapped_column(default=False)
    photo: Mapped[str]
    annotation: Mapped[PhotoAnnotation | None] = mapped_column(
        TypedJson(PhotoAnnotation), default=None
    )
    note: Mapped[str]
    due_date: Mapped[date]
    fix_photo: Mapped[str | None] = mapped_column(default=None)
    """The photo of the fix that awaits verification or was verified."""
    state: Mapped[DefectState] = mapped_column(default=DefectState.OPEN)
    events: Mapped[list[DefectEvent]] = mapped_column(
        TypedJson(list[DefectEvent]), default_factory=list
    )
    """The history, oldest first."""

    inspection: Mapped[Inspection] = relationship(init=False)
    project: Mapped[Project] = relationship(init=False)


class InspectionRequestState(StrEnum):
    OPEN = auto()
    DONE = auto()
    CANCELLED = auto()


class InspectionRequest(CompanyRecord):
    __tablename__ = "inspection_request"
    __table_args__ = (Index(None, "company_id", "state", "due_date", "id"),)

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("project.id", ondelete="CASCADE"), index=True
    )
    stage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stage.id", ondelete="SET NULL"), index=True, default=None
    )
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("user.id"))
    inspector_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id"), default=None)
    """None makes the request a task of every inspector."""
    due_date: Mapped[date]
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[InspectionRequestState] = mapped_column(default=InspectionRequestState.OPEN)
    inspection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("inspection.id", ondelete="SET NULL"), index=True, default=None
    )
    """The inspection that fulfilled the request."""

    project: Mapped[Project] = relationship(init=False)
    stage: Mapped[Stage | None] = relationship(init=False)
    requester: Mapped[User] = relationship(init=False, foreign_keys=[requester_id])
    inspector: Mapped[User | None] = relationship(init=False, foreign_keys=[inspector_id])
