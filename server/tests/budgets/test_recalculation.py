from functools import partial

import pytest

from tests.budgets.factories import (
    create_draft,
    create_formula_line,
    create_line,
    create_submitted_budget,
    fetch_budget,
    patch_budget,
    post_budget,
)
from tests.measurements.factories import create_room_body, patch_measurement
from tests.support.api import read_body, read_error, send_concurrently


@pytest.fixture
def save_rooms(team, measurement):
    def patch_rooms(*rooms):
        saved = {"id": measurement.id, "updatedAt": measurement.updated_at.isoformat()}
        return read_body(patch_measurement(team.project_designer, saved, rooms=rooms))

    return patch_rooms


@pytest.fixture
def longer_room(room):
    """The floor is 17.50 instead of 14.00."""
    return create_room_body(id=str(room.id), lengthM="5")


def set_company_fee_rate(team, fee_rate):
    company = read_body(team.admin.get("/me"))["membership"]["company"]
    body = {"updatedAt": company["updatedAt"], "feeRate": fee_rate}
    read_body(team.admin.patch("/company", body))


def test_draft_follows_the_measurement(team, project, room, save_rooms, longer_room):
    draft = create_draft(team, project, create_formula_line(room))

    save_rooms(longer_room)

    assert fetch_budget(team, draft)["subtotal"] == "2100.00"


def test_submitted_budget_ignores_the_measurement(team, project, room, save_rooms, longer_room):
    budget = create_submitted_budget(team, project, create_formula_line(room))

    save_rooms(longer_room)

    assert fetch_budget(team, budget)["lines"] == budget["lines"]


def test_new_version_follows_the_measurement(team, project, room, save_rooms, longer_room):
    source = create_submitted_budget(team, project, create_formula_line(room))
    save_rooms(longer_room)

    assert read_body(post_budget(team, project, sourceId=source["id"]))["subtotal"] == "2100.00"


def test_line_of_a_deleted_room_becomes_manual_with_a_warning(team, project, room, save_rooms):
    draft = create_draft(team, project, create_formula_line(room))

    save_rooms(create_room_body())

    (line,) = fetch_budget(team, draft)["lines"]
    assert (line["qtyMode"], line["qty"], line["isRoomDeleted"]) == ("manual", "14.000", True)


def test_lines_take_the_new_name_of_their_room(team, project, room, save_rooms):
    draft = create_draft(team, project, create_line(roomId=room.id))

    save_rooms(create_room_body(id=str(room.id), name="Lounge"))

    assert fetch_budget(team, draft)["lines"][0]["groupName"] == "Lounge"


def test_recalculation_makes_an_older_save_stale(team, project, room, save_rooms, longer_room):
    draft = create_draft(team, project, create_formula_line(room))

    save_rooms(longer_room)

    assert read_error(patch_budget(team, draft, lines=draft["lines"])) == (409, "stale_write")


def test_measurement_saved_during_submission_leaves_consistent_figures(
    team, project, room, save_rooms, longer_room
):
    draft = create_draft(team, project, create_formula_line(room))

    submission, _ = send_concurrently(
        partial(team.project_designer.post, f"/budgets/{draft['id']}/submit"),
        partial(save_rooms, longer_room),
    )

    budget = fetch_budget(team, draft)
    assert (budget["lines"], budget["total"]) == (
        submission.json["lines"],
        submission.json["total"],
    )
    assert (budget["lines"][0]["qty"], budget["total"]) in [
        ("14.000", "1868.83"),
        ("17.500", "2336.04"),
    ]


def test_draft_follows_the_company_rate(team, project):
    draft = create_draft(team, project)

    set_company_fee_rate(team, "0.1")

    assert fetch_budget(team, draft)["total"] == "1903.44"


def test_override_outlasts_a_company_rate_change(team, project):
    draft = create_draft(team, project, feeRateOverride="0.05")

    set_company_fee_rate(team, "0.1")

    assert fetch_budget(team, draft)["feeRate"] == "0.0500"


def test_submission_freezes_the_rates(team, project):
    budget = create_submitted_budget(team, project)

    set_company_fee_rate(team, "0.1")

    assert fetch_budget(team, budget)["total"] == "1868.83"


def test_rate_change_leaves_the_drafts_of_other_companies(team, other_team, project):
    draft = create_draft(team, project)

    set_company_fee_rate(other_team, "0.1")

    assert fetch_budget(team, draft) == draft
