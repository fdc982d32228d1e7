"""Materials with wastage and coverage, which the starter price list does not have."""

from decimal import Decimal

from dev.demo.context import Demo
from mortise.core.records import add_record
from mortise.models.catalog import PriceItem
from mortise.models.companies import Role

# Name, unit, unit price, wastage rate, coverage per unit.
MATERIALS = [
    ("Emulsion paint, 5 L", "tin", "468", None, "35"),
    ("Oak engineered flooring", "m²", "298", "0.05", None),
    ("Porcelain floor tile, 800 × 800", "box", "246", "0.08", "1.92"),
]


def create_records(demo: Demo) -> None:
    with demo.act_as(demo.staff[Role.ADMIN], days_ago=30):
        for name, unit, unit_price, wastage_rate, coverage in MATERIALS:
            add_record(
                PriceItem(
                    category="Materials",
                    name=name,
                    unit=unit,
                    unit_price=Decimal(unit_price),
                    wastage_rate=Decimal(wastage_rate) if wastage_rate else None,
                    coverage_per_unit=Decimal(coverage) if coverage else None,
                )
            )
