"""An inspection of each finished stage, defects in every state, and an open request."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import select

from dev.demo.context import Demo, Milestone
from dev.demo.pictures import HEIGHT, WIDTH, Scene, store_picture
from mortise.core.extensions import db
from mortise.inspections.defects import fix_defect, reopen_defect, verify_defect
from mortise.inspections.requests import create_request
from mortise.inspections.service import submit_inspection
from mortise.models.catalog import ChecklistItem, ChecklistTemplate
from mortise.models.companies import Role
from mortise.models.inspections import (
    AnnotationShape,
    Inspection,
    InspectionResult,
    ItemResult,
    PhotoAnnotation,
    ShapeKind,
)
from mortise.models.stages import Stage, StageState
from mortise.stages.queries import list_stages


@dataclass(frozen=True)
class Failure:
    item_index: int
    note: str
    scene: Scene
    shape: AnnotationShape


CIRCLE = AnnotationShape(kind=ShapeKind.CIRCLE, start_x=0.5, start_y=0.48, end_x=0.74, end_y=0.48)
ARROW = AnnotationShape(kind=ShapeKind.ARROW, start_x=0.3, start_y=0.85, end_x=0.55, end_y=0.5)
LOW_ARROW = AnnotationShape(kind=ShapeKind.ARROW, start_x=0.3, start_y=0.94, end_x=0.5, end_y=0.75)
CRACKED_TILE = Failure(0, "Cracked tile left of the kitchen window", Scene.CRACKED_TILES, CIRCLE)
LIPPAGE = Failure(3, "1.5 mm step between two tiles by the door", Scene.TILES, ARROW)
CONDUITS = Failure(3, "Data cable touches the power conduit", Scene.PIPES, ARROW)
BARE_CORNER = Failure(3, "No mesh where the wall meets the floor", Scene.WATERPROOFING, LOW_ARROW)


def create_records(demo: Demo) -> None:
    templates = {each.name: each for each in db.session.scalars(select(ChecklistTemplate))}
    for job in demo.jobs:
        if job.milestone < Milestone.CONSTRUCTION or job.is_cancelled:
            continue
        for stage in list_stages(job.project.id):
            template = templates.get(stage.name)
            if template and stage.actual_end:
                _inspect_finished_stage(
                    demo, stage, template, (demo.get_date(0) - stage.actual_end).days
                )
            elif template and stage.state == StageState.ACTIVE:
                _inspect_active_stage(demo, stage, template)


def _inspect_finished_stage(
    demo: Demo, stage: Stage, template: ChecklistTemplate, days_ago: int
) -> None:
    failures = {"Plumbing and wiring": [CONDUITS], "Tiling": [LIPPAGE]}.get(stage.name, [])
    for defect in _inspect_stage(demo, stage, template, days_ago + 2, failures).defects:
        with demo.act_as(demo.staff[Role.PM], days_ago + 1, hour=15):
            fix_defect(defect, store_picture(failures[0].scene, 1), "Taken out and redone.")
        with demo.act_as(demo.staff[Role.INSPECTOR], days_ago, hour=11):
            verify_defect(defect)


def _inspect_active_stage(demo: Demo, stage: Stage, template: ChecklistTemplate) -> None:
    manager = demo.staff[Role.PM]
    if stage.name == "Tiling":
        inspection = _inspect_stage(demo, stage, template, 2, [CRACKED_TILE, LIPPAGE])
        defect = next(defect for defect in inspection.defects if defect.is_critical)
        with demo.act_as(manager, 1, hour=15.17):
            fix_defect(defect, store_picture(Scene.TILES), "Tile replaced and regrouted.")
    elif stage.name == "Waterproofing":
        (defect,) = _inspect_stage(demo, stage, template, 5, [BARE_CORNER]).defects
        with demo.act_as(manager, 3, hour=16):
            fix_defect(defect, store_picture(Scene.WATERPROOFING, 1), "Coated again.")
        with demo.act_as(demo.staff[Role.INSPECTOR], 2):
            reopen_defect(defect, "The new coat has no mesh in it either.", None)
    with demo.act_as(manager, 1, hour=17):
        create_request(
            stage.project,
            {
                "id": uuid4(),
                "project_id": stage.project_id,
                "stage_id": stage.id,
                "inspector_id": None,
                "due_date": demo.get_date(0 if stage.name == "Tiling" else -2),
                "note": "The bathroom is ready to check. The key is in the lockbox.",
            },
        )


def _inspect_stage(
    demo: Demo, stage: Stage, template: ChecklistTemplate, days_ago: int, failures: list[Failure]
) -> Inspection:
    failures_by_index = {failure.item_index: failure for failure in failures}
    with demo.act_as(demo.staff[Role.INSPECTOR], days_ago, hour=9.63):
        results = [
            _create_result(item, failures_by_index.get(index))
            for index, item in enumerate(template.items)
        ]
        return submit_inspection(
            stage.project,
            {
                "id": uuid4(),
                "project_id": stage.project_id,
                "stage_id": stage.id,
                "template_id": template.id,
                "template_name": template.name,
                "results": results,
            },
        )


def _create_result(item: ChecklistItem, failure: Failure | None) -> InspectionResult:
    return InspectionResult(
        item_id=item.id,
        text=item.text,
        weight=item.weight,
        is_critical=item.is_critical,
        result=ItemResult.FAIL if failure else ItemResult.PASS,
        note=failure.note if failure else "",
        photo=store_picture(failure.scene) if failure else None,
        annotation=(
            PhotoAnnotation(aspect_ratio=WIDTH / HEIGHT, shapes=[failure.shape])
            if failure
            else None
        ),
    )
