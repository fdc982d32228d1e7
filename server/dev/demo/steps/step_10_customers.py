"""Leads in every status, their follow-ups and visits, and the jobs that later steps continue."""

from decimal import Decimal
from itertools import count
from uuid import uuid4

from dev.demo.context import Demo, Job, Milestone
from mortise.customers.appointments import book_appointment
from mortise.customers.follow_ups import create_follow_up
from mortise.customers.service import create_customer
from mortise.customers.status import set_status
from mortise.models.companies import Role
from mortise.models.customers import Customer, CustomerSource, CustomerStatus

# Name, address, area in m², milestone, days since the lead.
JOBS = [
    ("Tang Yun", "Jade Bay 6-301", 88, Milestone.COMPLETED, 190),
    ("Luo Bin", "Park Lane 1-1502", 124, Milestone.COMPLETED, 130),
    ("Sun Hao", "Riverside 12-1803", 105, Milestone.CONSTRUCTION, 48),
    ("Lin Tao", "Maple Court 3-502", 128, Milestone.CONSTRUCTION, 33),
    ("高晴", "翠湖天地 9-2201", 131, Milestone.CONSTRUCTION, 20),
    ("Guo Ying", "Cedar Heights 7-704", 92, Milestone.BUDGET_APPROVED, 15),
    ("Liu Fang", "Sunrise 5-904", 96, Milestone.BUDGET_SUBMITTED, 12),
    ("Han Mei", "Orchid Garden 4-1101", 110, Milestone.BUDGET_DRAFT, 11),
    ("Yang Fan", "Willow Bank 2-803", 78, Milestone.DESIGN_SUBMITTED, 8),
    ("Ma Rui", "Lakeview 2-601", 140, Milestone.DESIGN_DRAFT, 7),
    ("Wang Lei", "Harbour Garden 2-1102", 89, Milestone.MEASURED, 6),
    ("许燕", "保利香槟 11-402", 76, Milestone.MEASURED, 4),
]
LEAD_NAMES = [
    "Chen Jing",
    "Zhou Min",
    "He Bin",
    "Wu Qian",
    "郑凯",
    "Feng Li",
    "Dong Xue",
    "萧然",
    "Cheng Gang",
    "Cao Ning",
    "袁媛",
    "Pan Yue",
    "Jiang Bo",
    "蔡明",
    "Yu Hong",
    "Du Juan",
    "叶青",
    "Su Yang",
    "Wei Dong",
    "吕思远",
    "Ding Lan",
    "Ren Jie",
    "沈悦",
    "Yao Chen",
    "Lu Ping",
    "曾强",
    "Ouyang Xiaoming and Situ Jingyi",
]
ESTATES = ("Lakeview", "Maple Court", "滨江花园", "Sunrise", "万科城市之光")
BUDGET_RANGES = ("¥100–150k", "¥150–200k", "¥200–300k")
FOLLOW_UP_TEXTS = (
    "Wants an open kitchen and to move in before June.",
    "Asked about kitchen options",
    "想先看看同小区的完工案例，周末有空。",
    "Comparing three companies; price matters most.",
)
# By lead index. Leads 8 and 15 belong to the admin; None means no reminder.
DUE_FOLLOW_UP_DAYS_AGO = {0: None, 2: None, 3: 0, 5: 1, 8: 0, 15: 2}

_customer_indexes = count()


def create_records(demo: Demo) -> None:
    for name, address, area, milestone, days_ago in JOBS:
        customer = _create_customer(demo, name, address, area, days_ago)
        _add_follow_up(demo, customer, FOLLOW_UP_TEXTS[0], days_ago - 1, None)
        demo.jobs.append(Job(customer, milestone, days_ago))
    customer = _create_customer(demo, "Xie Ting", "Pine Ridge 8-202", 64, 40)
    demo.jobs.append(Job(customer, Milestone.DESIGN_DRAFT, 40, is_cancelled=True))
    for index, name in enumerate(LEAD_NAMES):
        _create_lead(demo, name, index)


def _create_lead(demo: Demo, name: str, index: int) -> None:
    address = f"{ESTATES[index % len(ESTATES)]} {index % 9 + 1}-{index % 17 + 2}01"
    days_ago = index + 2
    customer = _create_customer(demo, name, address, 118 - index * 2, days_ago)
    if index % 3 != 1:
        next_days_ago = DUE_FOLLOW_UP_DAYS_AGO.get(index, -index)
        text = FOLLOW_UP_TEXTS[index % len(FOLLOW_UP_TEXTS)]
        _add_follow_up(demo, customer, text, days_ago - 1, next_days_ago)
    with demo.act_as(demo.staff[Role.SALES], days_ago - 1, hour=15):
        if index in (0, 6, 9):
            book_appointment(
                customer,
                {
                    "id": uuid4(),
                    "customer_id": customer.id,
                    "designer_id": demo.staff[Role.DESIGNER].id,
                    "at": demo.get_time(-(index // 3), 10.5),
                },
            )
        if index in (2, 16, 22):
            set_status(customer, CustomerStatus.LOST, "Chose a cheaper offer")


def _create_customer(demo: Demo, name: str, address: str, area: int, days_ago: int) -> Customer:
    index = next(_customer_indexes)
    owner = demo.staff[Role.ADMIN if index % 7 == 0 else Role.SALES]
    with demo.act_as(owner, days_ago, hour=9):
        return create_customer(
            owner,
            {
                "id": uuid4(),
                "name": name,
                "phone": f"13{5 + index % 5}0013{(index * 7919 + 932) % 10000:04d}",
                "address": address,
                "area_m2": Decimal(area),
                "source": list(CustomerSource)[index % len(CustomerSource)],
                "budget_range": BUDGET_RANGES[index % len(BUDGET_RANGES)],
            },
        )


def _add_follow_up(
    demo: Demo, customer: Customer, text: str, days_ago: int, next_days_ago: int | None
) -> None:
    next_at = None if next_days_ago is None else demo.get_time(next_days_ago, 9)
    with demo.act_as(customer.owner, days_ago, hour=14) as author:
        create_follow_up(
            author,
            customer,
            {"id": uuid4(), "customer_id": customer.id, "text": text, "next_at": next_at},
        )
