"""Stage plans, the work done so far with its site logs, and the cancelled project."""

from datetime import date
from uuid import uuid4

from sqlalchemy import select

from dev.demo.context import CONSTRUCTION_DAY, CONTRACT_DAY, Demo, Job, Milestone
from dev.demo.pictures import Scene, store_picture
from mortise.core.extensions import db
from mortise.models.catalog import StageTemplate
from mortise.models.companies import Role
from mortise.models.stages import Stage
from mortise.projects.schedule import count_planned_days
from mortise.projects.service import cancel_project
from mortise.stages.planning import delay_stage, plan_stages
from mortise.stages.site_logs import create_site_log
from mortise.stages.transitions import complete_stage, set_stage_percent, start_stage

# The text, room, scene and photo count of the site logs of each stage of the starter template.
SITE_LOGS = [
    [("Partition wall down and rubble cleared.", "Living room", Scene.BRICKWORK, 2)],
    [
        ("Hot and cold pipes laid. Photographed before covering.", "Kitchen", Scene.PIPES, 3),
        ("Conduits in. Pressure test held at 0.8 MPa.", "Bathroom", Scene.PIPES, 2),
    ],
    [("Second coat on, 2 m high in the shower.", "Bathroom", Scene.WATERPROOFING, 2)],
    [
        ("Floor screed levelled and set out.", "Living room", Scene.BARE_ROOM, 1),
        ("Kitchen walls finished and grouted.", "Kitchen", Scene.TILES, 3),
    ],
    [("Ceiling frame up, hangers at 1 m.", "Living room", Scene.CARPENTRY, 2)],
    [("Top coat finished.", "Living room", Scene.PAINTED_ROOM, 2)],
]
DELAYED_PROJECT_NAME = "Riverside 12-1803"
LATE_PROJECT_NAME = "Maple Court 3-502"
PLUMBING_ORDER = 1
WATERPROOFING_ORDER = 2


def create_records(demo: Demo) -> None:
    template = max(db.session.scalars(select(StageTemplate)), key=lambda each: len(each.items))
    for job in demo.jobs:
        if job.is_cancelled:
            with demo.act_as(job.customer.owner, job.lead_days_ago - CONTRACT_DAY):
                cancel_project(job.project, "The customer sold the flat.")
        elif job.milestone >= Milestone.BUDGET_APPROVED:
            start_date = demo.get_date(job.lead_days_ago - CONSTRUCTION_DAY)
            with demo.act_as(demo.staff[Role.PM], job.lead_days_ago - CONTRACT_DAY, hour=16):
                stages = plan_stages(job.project, template, start_date)
            for stage in stages:
                if not _run_stage(demo, job, stage):
                    break


def _run_stage(demo: Demo, job: Job, stage: Stage) -> bool:
    """Do the work of `stage` up to today, and return whether it is done."""
    manager = demo.staff[Role.PM]
    start_days_ago = _count_days_ago(demo, stage.planned_start)
    if start_days_ago < 0:
        return False
    with demo.act_as(manager, start_days_ago, hour=8):
        start_stage(stage)
    if (job.project.name, stage.order) == (DELAYED_PROJECT_NAME, PLUMBING_ORDER):
        with demo.act_as(manager, start_days_ago - 3):
            delay_stage(stage, 3, "The customer moved the kitchen sink.", shifts_later_stages=True)

    end_days_ago = _count_days_ago(demo, stage.planned_end)
    is_late = (job.project.name, stage.order) == (LATE_PROJECT_NAME, WATERPROOFING_ORDER)
    is_done = end_days_ago > 0 and not is_late
    _post_site_logs(demo, stage, end_days_ago if is_done else 0, start_days_ago)
    if is_done:
        with demo.act_as(manager, end_days_ago, hour=17):
            complete_stage(stage)
    else:
        with demo.act_as(manager, 0, hour=9):
            set_stage_percent(stage, min(start_days_ago * 20 // count_planned_days(stage), 18) * 5)
    return is_done


def _post_site_logs(demo: Demo, stage: Stage, last_days_ago: int, first_days_ago: int) -> None:
    entries = SITE_LOGS[stage.order] if stage.order < len(SITE_LOGS) else []
    for index, (text, room_name, scene, photo_count) in enumerate(entries):
        days_ago = min(last_days_ago + 2 * (len(entries) - 1 - index), first_days_ago)
        with demo.act_as(demo.staff[Role.PM], days_ago, hour=8.87) as author:
            photos = [store_picture(scene, variant) for variant in range(photo_count)]
            create_site_log(
                author,
                stage,
                {
                    "id": uuid4(),
                    "stage_id": stage.id,
                    "text": text,
                    "room_name": room_name,
                    "photos": photos,
                },
            )


def _count_days_ago(demo: Demo, day: date) -> int:
    return (demo.get_date(0) - day).days
