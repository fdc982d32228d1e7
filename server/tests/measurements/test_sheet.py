import pytest

from tests.measurements.factories import create_room_body, post_measurement
from tests.media.files import download_file
from tests.support.api import read_body
from tests.support.factories import update_record
from tests.support.pdf import read_pdf_pages


def read_sheet_text(team, customer, **values):
    measurement = read_body(post_measurement(team.designer, customer.id, **values))
    sheet = read_body(team.sales.post(f"/measurements/{measurement['id']}/sheet"))
    return "".join(read_pdf_pages(download_file(team.app, sheet["url"]).data))


def test_sheet_lists_each_rooms_figures(team, customer):
    assert "Living room 4.00 3.50 2.80 14.00 40.11 15.00" in read_sheet_text(team, customer)


@pytest.mark.parametrize(("language", "title"), [("en", "Measurement sheet"), ("zh", "量房记录单")])
def test_sheet_is_in_the_company_language(team, customer, language, title):
    update_record(team.company, language=language)
    assert title in read_sheet_text(team, customer)


@pytest.mark.parametrize("is_submitted", [True, False])
def test_only_an_unsubmitted_sheet_is_marked_as_a_draft(team, customer, is_submitted):
    assert ("草稿" in read_sheet_text(team, customer, isSubmitted=is_submitted)) != is_submitted


def test_sheet_of_a_measurement_without_rooms_names_the_customer(team, customer):
    assert customer.name in read_sheet_text(team, customer, rooms=[])


def test_sheet_lists_every_detail_of_a_room_at_the_limits(team, customer):
    room = create_room_body(
        name="厅" * 200,
        openings=[{"kind": "window", "widthM": "0.5", "heightM": "0.5"}] * 50,
        floorAdjustments=[{"operation": "add", "lengthM": "50", "widthM": "1"}] * 20,
    )
    text = read_sheet_text(team, customer, rooms=[room])
    assert (text.count("0.50 × 0.50"), text.count("50.00 × 1.00")) == (50, 20)
