from datetime import datetime
from functools import partial

import pytest

from mortise.core.localization import Language
from mortise.models.projects import ProjectStage
from tests.handovers.bodies import create_handover_body, hand_over
from tests.inspections.bodies import create_fixed_defect
from tests.media.files import download_file
from tests.support.api import (
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)
from tests.support.factories import update_record
from tests.support.pdf import read_pdf_pages


def post_handover(team, project, **values):
    return team.project_manager.post("/handovers", create_handover_body(project, **values))


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-10T16:30:00Z", ("2027-01-11", "2029-01-11", "2032-01-11")),
        ("2028-02-29T02:00:00Z", ("2028-02-29", "2030-02-28", "2033-02-28")),
    ],
)
def test_warranties_run_two_and_five_years_from_the_local_date(
    time_machine, team, project, now, expected
):
    time_machine.move_to(datetime.fromisoformat(now))

    handover = hand_over(team, project, team.add_member("admin"))

    names = ("handedOverOn", "warrantyEndsOn", "waterproofingWarrantyEndsOn")
    assert tuple(handover[name] for name in names) == expected


def test_warranty_uses_the_company_setting(team, project):
    update_record(team.company, warranty_years=3)

    assert hand_over(team, project)["warrantyEndsOn"].startswith(str(team.company.today.year + 3))


def test_later_setting_does_not_change_a_warranty(team, project):
    handover = hand_over(team, project)

    update_record(team.company, warranty_years=9)

    assert read_items(team.admin.get("/handovers", projectId=project.id)) == [handover]


def test_handover_needs_a_completed_project(team, project):
    update_record(project, stage=ProjectStage.CONSTRUCTION)

    assert read_error(post_handover(team, project)) == (409, "handover_needs_completion")


def test_handover_needs_every_defect_verified(team, project):
    create_fixed_defect(team, project)

    assert read_error(post_handover(team, project)) == (409, "handover_needs_verified_defects")


def test_handover_needs_a_signature(team, project):
    response = post_handover(team, project, customerSignature=[])

    assert list(read_field_errors(response)) == ["customerSignature"]


def test_one_of_two_simultaneous_handovers_succeeds(team, project):
    send = partial(post_handover, team, project)

    responses = send_concurrently(send, send)

    assert sorted(map(read_error, responses)) == [(201, None), (409, "already_handed_over")]


def test_certificate_states_both_warranty_end_dates(time_machine, team, project):
    time_machine.move_to(datetime.fromisoformat("2027-03-05T02:00:00Z"))
    update_record(team.company, language=Language.ENGLISH)
    admin = team.add_member("admin")
    handover = hand_over(team, project, admin)

    certificate = read_body(admin.post(f"/handovers/{handover['id']}/certificate"))

    (text,) = read_pdf_pages(download_file(team.app, certificate["url"]).data)
    assert "Renovation work 5 Mar 2027 5 Mar 2029" in text
    assert "Waterproofing 5 Mar 2027 5 Mar 2032" in text
