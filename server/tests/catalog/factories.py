from decimal import Decimal
from uuid import uuid4

import factory

from mortise.models.catalog import (
    BudgetTemplate,
    ChecklistItem,
    ChecklistTemplate,
    PriceItem,
    StageTemplate,
    StageTemplateItem,
)
from tests.support.factories import RecordFactory


class PriceItemFactory(RecordFactory):
    class Meta:
        model = PriceItem

    category = "Tiling"
    name = factory.Sequence("Price item {}".format)
    unit = "m²"
    unit_price = Decimal("120.00")


class StageTemplateFactory(RecordFactory):
    class Meta:
        model = StageTemplate

    name = "Full renovation"
    items = factory.LazyFunction(lambda: [StageTemplateItem(name="Tiling", duration_days=5)])


class ChecklistTemplateFactory(RecordFactory):
    class Meta:
        model = ChecklistTemplate

    name = "Tiling"
    items = factory.LazyFunction(lambda: [ChecklistItem(id=uuid4(), text="Flat", weight=1)])


class BudgetTemplateFactory(RecordFactory):
    class Meta:
        model = BudgetTemplate

    name = "Standard flat"
    lines = factory.LazyFunction(list)
