"""The oldest completed project is handed over and has warranty tickets; the others await it."""

from uuid import uuid4

from dev.demo.context import Demo, Milestone
from dev.demo.ledger import create_signature
from dev.demo.pictures import Scene, store_picture
from mortise.handovers.service import hand_over_project
from mortise.handovers.tickets import create_ticket, resolve_ticket
from mortise.models.companies import Role
from mortise.models.handovers import WarrantyCategory
from mortise.models.projects import Project


def create_records(demo: Demo) -> None:
    job = next(job for job in demo.jobs if job.milestone == Milestone.COMPLETED)
    project = job.project
    assert project.completed_on, "The stages step completes every Milestone.COMPLETED job."
    days_ago = (demo.get_date(0) - project.completed_on).days - 2
    with demo.act_as(demo.staff[Role.PM], days_ago):
        hand_over_project(
            project,
            {
                "id": uuid4(),
                "project_id": project.id,
                "customer_signature": create_signature(job),
                "note": "Three keys, the appliance manuals and one box of spare tiles.",
            },
        )
    _create_tickets(demo, project)


def _create_tickets(demo: Demo, project: Project) -> None:
    manager = demo.staff[Role.PM]
    with demo.act_as(manager, 30):
        ticket = create_ticket(
            project,
            {
                "id": uuid4(),
                "project_id": project.id,
                "title": "Wardrobe door sticks",
                "description": "The left door rubs against its frame.",
                "category": WarrantyCategory.GENERAL,
                "assignee_id": manager.id,
                "due_date": demo.get_date(25),
                "photos": [],
            },
        )
    with demo.act_as(manager, 27):
        resolve_ticket(ticket, "Hinges adjusted.", [store_picture(Scene.CARPENTRY)])
    with demo.act_as(project.customer.owner, 2):
        create_ticket(
            project,
            {
                "id": uuid4(),
                "project_id": project.id,
                "title": "Damp wall behind the shower",
                "description": "A patch appeared low on the bedroom side last week.",
                "category": WarrantyCategory.WATERPROOFING,
                "assignee_id": manager.id,
                "due_date": demo.get_date(0),
                "photos": [store_picture(Scene.PAINTED_ROOM), store_picture(Scene.TILES, 1)],
            },
        )
