"""Every site photo of a project. Contract, payment and cost photos are not site photos."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from mortise.core.extensions import db
from mortise.models.handovers import WarrantyTicket
from mortise.models.inspections import DefectEventKind, Inspection
from mortise.models.measurements import Measurement
from mortise.models.projects import Project
from mortise.models.stages import SiteLog, Stage


class AlbumSource(StrEnum):
    """Each value is the `RecordKind` of the record that holds the photos."""

    MEASUREMENT = auto()
    SITE_LOG = auto()
    INSPECTION = auto()
    DEFECT = auto()
    WARRANTY_TICKET = auto()


@dataclass(frozen=True, kw_only=True)
class AlbumEntry:
    """Photos that were taken together."""

    source: AlbumSource
    record_id: UUID
    taken_at: datetime
    photos: Sequence[str]
    stage: Stage | None = None
    room_name: str = ""
    caption: str = ""

    @property
    def stage_id(self) -> UUID | None:
        return self.stage.id if self.stage else None

    @property
    def stage_name(self) -> str:
        return self.stage.name if self.stage else ""


def list_album_entries(project: Project) -> list[AlbumEntry]:
    """Return the measurement's entries, then each stage's in order, then those with no stage."""
    site_entries = sorted(
        [*_iterate_site_log_entries(project), *_iterate_inspection_entries(project)],
        key=lambda entry: (entry.stage.order if entry.stage else math.inf, entry.taken_at),
    )
    entries = [
        *_iterate_measurement_entries(project),
        *site_entries,
        *_iterate_warranty_entries(project),
    ]
    return [entry for entry in entries if entry.photos]


def _iterate_measurement_entries(project: Project) -> Iterator[AlbumEntry]:
    measurement = db.session.scalar(select(Measurement).where(Measurement.project_id == project.id))
    if measurement is None:
        return
    room_photos = [(room.name, room.photos) for room in measurement.rooms]
    for room_name, photos in [("", tuple(measurement.photos)), *room_photos]:
        yield AlbumEntry(
            source=AlbumSource.MEASUREMENT,
            record_id=measurement.id,
            taken_at=measurement.created_at,
            photos=photos,
            room_name=room_name,
        )


def _iterate_site_log_entries(project: Project) -> Iterator[AlbumEntry]:
    statement = (
        select(SiteLog)
        .join(SiteLog.stage)
        .where(Stage.project_id == project.id)
        .options(contains_eager(SiteLog.stage))
    )
    for site_log in db.session.scalars(statement):
        yield AlbumEntry(
            source=AlbumSource.SITE_LOG,
            record_id=site_log.id,
            taken_at=site_log.created_at,
            photos=site_log.photos,
            stage=site_log.stage,
            room_name=site_log.room_name,
            caption=site_log.text,
        )


def _iterate_inspection_entries(project: Project) -> Iterator[AlbumEntry]:
    statement = (
        select(Inspection)
        .where(Inspection.project_id == project.id, Inspection.voided_at.is_(None))
        .options(joinedload(Inspection.stage), selectinload(Inspection.defects))
    )
    for inspection in db.session.scalars(statement):
        yield from (
            AlbumEntry(
                source=AlbumSource.INSPECTION,
                record_id=inspection.id,
                taken_at=inspection.at,
                photos=[result.photo],
                stage=inspection.stage,
                caption=result.text,
            )
            for result in inspection.results
            if result.photo
        )
        yield from (
            AlbumEntry(
                source=AlbumSource.DEFECT,
                record_id=defect.id,
                taken_at=event.at,
                photos=[event.photo],
                stage=inspection.stage,
                caption=defect.item_text,
            )
            for defect in inspection.defects
            for event in defect.events
            if event.photo and event.kind != DefectEventKind.FOUND
        )


def _iterate_warranty_entries(project: Project) -> Iterator[AlbumEntry]:
    statement = (
        select(WarrantyTicket)
        .where(WarrantyTicket.project_id == project.id)
        .order_by(WarrantyTicket.created_at)
    )
    for ticket in db.session.scalars(statement):
        yield AlbumEntry(
            source=AlbumSource.WARRANTY_TICKET,
            record_id=ticket.id,
            taken_at=ticket.created_at,
            photos=[*ticket.photos, *ticket.resolution_photos],
            caption=ticket.title,
        )
