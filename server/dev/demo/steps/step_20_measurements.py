"""A visit and a submitted measurement for every job."""

from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

from dev.demo.context import MEASUREMENT_DAY, Demo, Job
from dev.demo.pictures import Scene, store_picture
from mortise.core.decimals import round_to_hundredths
from mortise.customers.appointments import book_appointment
from mortise.measurements.service import create_measurement
from mortise.models.companies import Role
from mortise.models.measurements import (
    AdjustmentOperation,
    FloorAdjustment,
    Opening,
    OpeningKind,
    Room,
    RoomType,
)

REFERENCE_AREA_M2 = 89
HEIGHT_M = Decimal("2.8")
DOOR = Opening(kind=OpeningKind.DOOR, width_m=Decimal("0.9"), height_m=Decimal("2.1"))
FLUE = FloorAdjustment(
    operation=AdjustmentOperation.SUBTRACT, length_m=Decimal("0.6"), width_m=Decimal("0.5")
)
# Name, type, length, width and window width of a flat of REFERENCE_AREA_M2.
ROOMS = [
    ("Living room", RoomType.LIVING, "5.6", "4.2", "2.4"),
    ("Main bedroom", RoomType.BEDROOM, "4.5", "3.6", "1.8"),
    ("Second bedroom", RoomType.BEDROOM, "3.8", "3.1", "1.5"),
    ("Kitchen", RoomType.KITCHEN, "3.6", "2.2", "1.2"),
    ("Bathroom", RoomType.BATH, "2.6", "2", "0.6"),
    ("Balcony", RoomType.BALCONY, "4.2", "1.5", "3"),
]


def create_records(demo: Demo) -> None:
    for job in demo.jobs:
        _measure_property(demo, job)


def _measure_property(demo: Demo, job: Job) -> None:
    customer, designer = job.customer, demo.staff[Role.DESIGNER]
    days_ago = job.lead_days_ago - MEASUREMENT_DAY
    with demo.act_as(customer.owner, days_ago + 1):
        appointment = book_appointment(
            customer,
            {
                "id": uuid4(),
                "customer_id": customer.id,
                "designer_id": designer.id,
                "at": demo.get_time(days_ago, 10),
            },
        )
    with demo.act_as(designer, days_ago, hour=11.5):
        create_measurement(
            customer,
            {
                "id": uuid4(),
                "customer_id": customer.id,
                "appointment_id": appointment.id,
                "rooms": _create_rooms(customer.area_m2 or Decimal(REFERENCE_AREA_M2)),
                "photos": [store_picture(Scene.BRICKWORK)],
                "is_submitted": True,
            },
        )


def _create_rooms(area_m2: Decimal) -> list[Room]:
    scale = (area_m2 / REFERENCE_AREA_M2).sqrt()
    living_room, *other_rooms = (
        Room(
            id=uuid4(),
            name=name,
            type=room_type,
            length_m=round_to_hundredths(Decimal(length) * scale),
            width_m=round_to_hundredths(Decimal(width) * scale),
            height_m=HEIGHT_M,
            openings=(
                DOOR,
                Opening(kind=OpeningKind.WINDOW, width_m=Decimal(window), height_m=Decimal("1.5")),
            ),
            floor_adjustments=(FLUE,) if room_type == RoomType.KITCHEN else (),
        )
        for name, room_type, length, width, window in ROOMS
    )
    photos = (store_picture(Scene.BARE_ROOM), store_picture(Scene.PIPES))
    return [replace(living_room, photos=photos), *other_rooms]
