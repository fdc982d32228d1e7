"""Design versions in every state. An approved design follows a rejected one."""

from uuid import uuid4

from dev.demo.context import DESIGN_DAY, Demo, Job, Milestone
from dev.demo.floor_plans import store_floor_plan
from dev.demo.pictures import Scene, store_picture
from mortise.designs.service import create_design, submit_design
from mortise.models.companies import Role
from mortise.models.designs import Design
from mortise.reviews.service import approve_submission, reject_submission

REJECTION_COMMENT = "The customer asked for an open kitchen. Please remove the partition wall."


def create_records(demo: Demo) -> None:
    for job in demo.jobs:
        if job.milestone >= Milestone.DESIGN_DRAFT:
            _create_versions(demo, job)


def _create_versions(demo: Demo, job: Job) -> None:
    designer, reviewer = demo.staff[Role.DESIGNER], demo.staff[Role.REVIEWER]
    days_ago = job.lead_days_ago - DESIGN_DAY
    with demo.act_as(designer, days_ago):
        files = [store_floor_plan(has_open_kitchen=False)]
        design = _create_draft(job, "First layout", "Keeps every existing wall.", files)
        if job.milestone == Milestone.DESIGN_DRAFT:
            return
        submit_design(design)
    with demo.act_as(reviewer, days_ago, hour=16):
        reject_submission(design, REJECTION_COMMENT)
    with demo.act_as(designer, days_ago - 1):
        files = [
            store_floor_plan(has_open_kitchen=True),
            store_picture(Scene.PAINTED_ROOM),
            store_floor_plan(has_open_kitchen=True, is_pdf=True),
        ]
        note = "The kitchen opens onto the living room. Oak floors and warm white walls."
        design = _create_draft(job, "Open kitchen layout", note, files)
        submit_design(design)
    if job.milestone > Milestone.DESIGN_SUBMITTED:
        with demo.act_as(reviewer, days_ago - 2):
            approve_submission(design)


def _create_draft(job: Job, title: str, note: str, files: list[str]) -> Design:
    return create_design(
        job.project,
        {"id": uuid4(), "project_id": job.project.id, "title": title, "note": note, "files": files},
    )
