import pypdfium2
import pytest

from mortise.core.localization import Language
from tests.inspections.bodies import CIRCLE, create_failure, post_fix, submit_inspection
from tests.media.files import create_image, download_file, upload_file
from tests.support.api import read_body
from tests.support.factories import update_record
from tests.support.pdf import read_pdf_pages


def upload_photo(member):
    return read_body(upload_file(member, create_image(size=(400, 300), color="white")))["key"]


def submit_failure(team, project, **values):
    failure = create_failure(team.inspector, photo=upload_photo(team.inspector), **values)
    return submit_inspection(team, project, failure)


def download_report(team, inspection):
    report = read_body(team.reviewer.post(f"/inspections/{inspection['id']}/report"))
    return download_file(team.app, report["url"]).data


def list_images(pdf_bytes):
    objects = pypdfium2.PdfDocument(pdf_bytes)[0].get_objects([pypdfium2.raw.FPDF_PAGEOBJ_IMAGE])
    return [image.get_bitmap().to_pil().convert("RGB") for image in objects]


def is_red(pixel):
    red, green, _ = pixel
    return red > 180 and green < 100


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.ENGLISH, "Not passed"), (Language.CHINESE, "未通过")]
)
def test_report_states_a_critical_failure(team, project, language, expected):
    update_record(team.company, language=language)

    report = download_report(team, submit_failure(team, project, isCritical=True))

    assert expected in read_pdf_pages(report)[0]


def test_report_prints_markup_and_braces_as_text(team, project):
    text = "<b>{number}</b> & more"

    report = download_report(team, submit_failure(team, project, text=text, note=text))

    assert read_pdf_pages(report)[0].count(text) == 3


def test_report_shows_the_fix_photo_beside_the_defect_photo(team, project):
    inspection = submit_failure(team, project)
    manager = team.project_manager
    read_body(post_fix(manager, inspection["defects"][0]["id"], fixPhoto=upload_photo(manager)))

    assert len(list_images(download_report(team, inspection))) == 2


@pytest.mark.parametrize(("kind", "is_center_red"), [("circle", False), ("arrow", True)])
def test_report_draws_the_annotation(team, project, kind, is_center_red):
    annotation = {"aspectRatio": 4 / 3, "shapes": [CIRCLE | {"kind": kind}]}

    (image,) = list_images(
        download_report(team, submit_failure(team, project, annotation=annotation))
    )

    assert is_red(image.getpixel((300, 150)))
    assert is_red(image.getpixel((205, 150))) == is_center_red


def test_report_of_a_void_inspection_gives_the_reason(team, project):
    inspection = submit_failure(team, project)
    read_body(team.admin.post(f"/inspections/{inspection['id']}/void", {"reason": "Wrong site"}))

    assert "Wrong site" in read_pdf_pages(download_report(team, inspection))[0]


def test_report_gives_no_due_date_for_a_verified_defect(team, project):
    update_record(team.company, language=Language.ENGLISH)
    inspection = submit_failure(team, project)
    defect_id, manager = inspection["defects"][0]["id"], team.project_manager
    read_body(post_fix(manager, defect_id, fixPhoto=upload_photo(manager)))
    read_body(team.inspector.post(f"/defects/{defect_id}/verify"))

    assert "Fix verified" in read_pdf_pages(download_report(team, inspection))[0].splitlines()
