from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from mortise.inspections.result_schemas import MAX_SHAPE_COUNT
from mortise.models.catalog import ChecklistItem
from mortise.models.projects import ProjectStage
from tests.catalog.factories import ChecklistTemplateFactory
from tests.inspections.bodies import (
    CIRCLE,
    SIGNATURE,
    create_failure,
    create_inspection_body,
    create_result,
    open_defect,
    post_inspection,
    submit_inspection,
)
from tests.stages.factories import create_stages
from tests.support.api import count_queries, read_body, read_field_errors, read_items
from tests.support.factories import update_record
from tests.support.notifications import list_notification_kinds
from tests.support.vectors import VECTORS

CANCELLED_AT = datetime(2026, 1, 10, tzinfo=UTC)


@pytest.mark.parametrize("vector", VECTORS["scores"], ids=lambda vector: vector["name"])
def test_score_matches_the_vector(team, project, vector):
    results = [create_failure(team.inspector) | result for result in vector["results"]]

    assert submit_inspection(team, project, *results)["score"] == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["defectDueDates"], ids=lambda vector: vector["expected"])
def test_due_date_matches_the_vector(time_machine, team, project, vector):
    time_machine.move_to(datetime.fromisoformat(vector["inspectedAt"]) + timedelta(days=9))
    update_record(team.company, time_zone=vector["timeZone"])
    inspector = team.add_member("inspector")

    response = post_inspection(
        inspector, project, create_failure(inspector), capturedAt=vector["inspectedAt"]
    )

    assert read_body(response)["defects"][0]["dueDate"] == vector["expected"]


def test_each_failed_item_opens_a_defect(team, project):
    failures = [create_failure(team.inspector, text=text) for text in ("Plumb", "Flat")]

    submit_inspection(team, project, create_result(), create_result("na"), *failures)

    defects = read_items(team.inspector.get("/defects", projectId=project.id))
    assert {defect["itemText"]: defect["state"] for defect in defects} == {
        "Plumb": "open",
        "Flat": "open",
    }


def test_failed_item_needs_a_photo_and_a_note(team, project):
    response = post_inspection(team.inspector, project, create_result("fail", note=" "))

    assert read_field_errors(response) == {
        "results.0.photo": "required",
        "results.0.note": "required",
    }


@pytest.mark.parametrize("is_critical", [True, False])
def test_only_a_critical_item_fails_the_inspection(team, project, is_critical):
    failure = create_failure(team.inspector, isCritical=is_critical)

    inspection = submit_inspection(team, project, create_result(weight=99), failure)

    assert (inspection["score"], inspection["hasCriticalFailure"]) == ("99.00", is_critical)


def test_every_item_of_the_template_needs_an_answer(team, project):
    template = team.create(ChecklistTemplateFactory)

    response = post_inspection(team.inspector, project, templateId=template.id)

    assert read_field_errors(response) == {"results": "unanswered_items"}


def test_inspection_keeps_the_items_of_an_earlier_template_version(team, project):
    template = team.create(ChecklistTemplateFactory)
    version = {"templateId": template.id, "templateUpdatedAt": template.updated_at.isoformat()}
    result = create_result(itemId=template.items[0].id, text="Flat", weight=1)
    update_record(template, items=[ChecklistItem(id=uuid4(), text="Plumb", weight=9)])

    inspection = submit_inspection(team, project, result, **version)

    assert [(item["text"], item["weight"]) for item in inspection["results"]] == [("Flat", 1)]


def test_inspection_is_accepted_after_its_template_and_stage_were_deleted(team, project):
    inspection = submit_inspection(team, project, templateId=uuid4(), stageId=uuid4())

    assert (inspection["templateId"], inspection["stageId"]) == (None, None)


def test_template_of_another_company_is_not_found(team, other_team, project):
    template = other_team.create(ChecklistTemplateFactory)

    assert post_inspection(team.inspector, project, templateId=template.id).status_code == 404


def test_inspection_can_belong_to_a_stage(team, project):
    (stage,) = create_stages(team, project, "active")

    assert submit_inspection(team, project, stageId=stage.id)["stageName"] == "Stage 1"


def test_stage_of_another_project_is_rejected(team, project):
    (stage,) = create_stages(team, team.create_project(), "active")

    response = post_inspection(team.inspector, project, stageId=stage.id)

    assert read_field_errors(response) == {"stageId": "invalid"}


def test_repeated_item_is_rejected(team, project):
    result = create_result()

    response = post_inspection(team.inspector, project, result, result)

    assert read_field_errors(response) == {"results": "invalid"}


@pytest.mark.parametrize(("item_count", "status"), [(0, 422), (1, 201), (200, 201), (201, 422)])
def test_item_count_limit(team, project, item_count, status):
    results = [create_result() for _ in range(item_count)]

    assert post_inspection(team.inspector, project, results=results).status_code == status


@pytest.mark.parametrize(
    ("weight", "status"), [(0, 422), (1, 201), (100, 201), (101, 422), (1.5, 422)]
)
def test_weight_limit(team, project, weight, status):
    response = post_inspection(team.inspector, project, create_result(weight=weight))

    assert response.status_code == status


@pytest.mark.parametrize(("count", "status"), [(MAX_SHAPE_COUNT, 201), (MAX_SHAPE_COUNT + 1, 422)])
def test_shape_count_limit(team, project, count, status):
    annotation = {"aspectRatio": 1, "shapes": [CIRCLE] * count}
    failure = create_failure(team.inspector, annotation=annotation)

    assert post_inspection(team.inspector, project, failure).status_code == status


def test_defect_keeps_the_annotation_beside_the_original_photo(team, project):
    annotation = {"aspectRatio": 1.5, "shapes": [CIRCLE]}
    failure = create_failure(team.inspector, annotation=annotation)

    submit_inspection(team, project, failure)

    (defect,) = read_items(team.inspector.get("/defects", projectId=project.id))
    assert (defect["photo"]["key"], defect["annotation"]) == (failure["photo"], annotation)


def test_inspection_keeps_the_customer_signature(team, project):
    inspection = submit_inspection(team, project, customerSignature=SIGNATURE)

    stored = read_body(team.reviewer.get(f"/inspections/{inspection['id']}"))
    assert stored["customerSignature"] == SIGNATURE


def test_submitted_inspection_is_immutable(team, project):
    inspection = submit_inspection(team, project)

    assert team.admin.patch(f"/inspections/{inspection['id']}", {}).status_code == 405


def test_replay_creates_no_second_defect_or_notification(team, project):
    body = create_inspection_body(project, create_failure(team.inspector))
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        read_body(team.inspector.post("/inspections", body, headers=headers))

    assert len(read_items(team.inspector.get("/defects"))) == 1
    assert list_notification_kinds(team.project_manager) == ["defect_opened"]


@pytest.mark.parametrize(("offset_seconds", "status"), [(-1, 201), (1, 409)])
def test_cancelled_project_accepts_only_earlier_captures(team, project, offset_seconds, status):
    update_record(project, stage=ProjectStage.CANCELLED, cancelled_at=CANCELLED_AT)
    captured_at = CANCELLED_AT + timedelta(seconds=offset_seconds)

    response = post_inspection(team.inspector, project, capturedAt=captured_at.isoformat())

    assert response.status_code == status


@pytest.mark.parametrize("path", ["/inspections", "/defects"])
def test_query_count_does_not_grow_with_the_list(team, project, path):
    open_defect(team, project)
    expected_count = count_queries(team.project_manager, path)
    for _ in range(3):
        other_project = team.create_project()
        open_defect(team, other_project, stageId=create_stages(team, other_project, "active")[0].id)

    assert count_queries(team.project_manager, path) == expected_count
