from decimal import Decimal

import pytest

from mortise.models.catalog import BudgetTemplateLine
from mortise.models.measurements import FormulaKind, RoomType
from tests.budgets.factories import (
    create_draft,
    create_line,
    fetch_budget,
    link_measurement,
    post_budget,
)
from tests.catalog.factories import BudgetTemplateFactory, PriceItemFactory
from tests.measurements.factories import create_room
from tests.support.api import read_body, read_error, read_field_errors
from tests.support.factories import update_record


@pytest.fixture
def price_item(team):
    return team.create(PriceItemFactory, name="Lay floor tiles", note="Cement mortar bed")


def create_template(team, price_item, **values):
    defaults = {"room_type": RoomType.LIVING, "formula_kind": FormulaKind.FLOOR}
    line = BudgetTemplateLine(price_item_id=price_item.id, **defaults | values)
    return team.create(BudgetTemplateFactory, lines=[line])


def post_generation(team, draft, template):
    path = f"/budgets/{draft['id']}/generate"
    return team.project_designer.post(path, {"templateId": template.id})


def generate_lines(team, project, template):
    return read_body(post_budget(team, project, templateId=template.id))["lines"]


def test_each_room_of_the_type_gets_a_linked_line(team, project, price_item):
    rooms = [create_room(), create_room(type=RoomType.BATH), create_room(name="Dining room")]
    link_measurement(team, project, *rooms)

    lines = generate_lines(team, project, create_template(team, price_item))

    assert [line["formula"]["roomId"] for line in lines] == [str(rooms[0].id), str(rooms[2].id)]


def test_whole_home_line_takes_its_fixed_quantity(team, project, measurement, price_item):
    template = create_template(team, price_item, room_type=None, formula_kind=None, qty=Decimal(2))

    (line,) = generate_lines(team, project, template)

    assert (line["roomId"], line["qtyMode"], line["qty"]) == (None, "manual", "2.000")


def test_wastage_comes_from_the_price_item(team, project, measurement, price_item):
    update_record(price_item, wastage_rate=Decimal("0.05"))

    (line,) = generate_lines(team, project, create_template(team, price_item))

    assert line["qty"] == "14.700"


def test_room_without_windows_gets_no_window_line(team, project, measurement, price_item):
    template = create_template(team, price_item, formula_kind=FormulaKind.WINDOW_COUNT)

    assert generate_lines(team, project, template) == []


def test_line_keeps_its_copy_of_the_price_item(team, project, measurement, price_item):
    draft = read_body(post_budget(team, project, templateId=create_template(team, price_item).id))

    update_record(price_item, name="Renamed", note="", unit_price=Decimal(1))

    assert fetch_budget(team, draft)["lines"] == draft["lines"]


def test_generating_again_adds_no_duplicates(team, project, measurement, price_item):
    draft, template = create_draft(team, project), create_template(team, price_item)
    read_body(post_generation(team, draft, template))

    assert read_body(post_generation(team, draft, template))["lineCount"] == 2


def test_generation_needs_a_measurement(team, project, price_item):
    response = post_budget(team, project, templateId=create_template(team, price_item).id)

    assert read_error(response) == (409, "measurement_required")


def test_generation_past_the_line_limit_is_refused(team, project, measurement, price_item):
    draft = create_draft(team, project, *(create_line() for _ in range(2000)))

    response = post_generation(team, draft, create_template(team, price_item))

    assert read_field_errors(response) == {"lines": "too_many_items"}


def test_template_of_another_company_is_not_found(team, other_team, project, measurement):
    template = other_team.create(BudgetTemplateFactory)

    assert post_budget(team, project, templateId=template.id).status_code == 404
