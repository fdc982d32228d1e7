from datetime import timedelta

import pytest

from mortise.core.company_scope import set_company_scope
from mortise.core.extensions import db
from mortise.models.catalog import StageTemplateItem
from mortise.projects.receivables import select_due_instalments, select_unbound_instalments
from tests.stages.factories import PlanTemplateFactory, create_stages
from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import update_record


def plan_stages(job, *names):
    items = [StageTemplateItem(name=name, duration_days=5) for name in names]
    template = job.team.create(PlanTemplateFactory, items=items)
    body = {"projectId": job.project.id, "templateId": template.id, "startDate": str(job.today)}
    return read_items(job.team.admin.post("/stages/plan", body))


def apply_transition(job, stage, transition, **body):
    read_body(job.team.admin.post(f"/stages/{stage['id']}/{transition}", body))


def send_trigger(job, index, **trigger):
    instalment = job.get_ledger()["instalments"][index]
    body = {"updatedAt": instalment["updatedAt"], **trigger}
    return job.team.project_manager.patch(f"/instalments/{instalment['id']}", body)


def send_project_deletion(job):
    query = {"confirmationName": job.project.name}
    return job.team.admin.delete(f"/projects/{job.project.id}", query_string=query)


def list_names(job, statement):
    with job.team.app.app_context():
        set_company_scope(job.team.company.id)
        return sorted(instalment.name for instalment in db.session.scalars(statement))


def list_due_names(job):
    return list_names(job, select_due_instalments(job.today))


def test_nothing_is_due_before_signing(job):
    job.draft_contract()

    assert list_due_names(job) == []


def test_first_instalment_is_due_on_signing(job, contract):
    assert job.list_instalment_values("status") == ["due", "upcoming", "upcoming", "upcoming"]


def test_paid_instalment_is_no_longer_due(job, contract):
    job.record_payment(3000)

    assert list_due_names(job) == []


def test_cancelled_project_has_no_receivables(job, contract):
    update_record(job.project, stage="cancelled")

    assert list_due_names(job) == []
    assert set(job.list_instalment_values("status")) == {"cancelled"}


def test_instalment_falls_due_when_its_stage_starts(job, contract):
    (stage,) = plan_stages(job, "Painting")

    apply_transition(job, stage, "start")

    assert list_due_names(job) == ["Finishing work", "Start payment"]


def test_completion_trigger_ignores_the_start_of_its_stage(job, contract):
    (stage,) = plan_stages(job, "waterproofing")

    apply_transition(job, stage, "start")

    assert list_due_names(job) == ["Start payment"]


def test_instalment_falls_due_when_its_stage_completes(job, contract):
    (stage,) = plan_stages(job, "waterproofing")
    apply_transition(job, stage, "start")

    apply_transition(job, stage, "complete")

    assert list_due_names(job) == ["Concealed work", "Start payment"]


def test_undoing_the_transition_withdraws_the_instalment(job, contract):
    (stage,) = plan_stages(job, "Painting")
    apply_transition(job, stage, "start")

    apply_transition(job, stage, "undo", state="active", reason="Wrong project")

    assert list_due_names(job) == ["Start payment"]


def test_signing_binds_stages_that_are_already_planned(job):
    (stage,) = plan_stages(job, "Painting")

    job.sign_contract()

    assert job.list_instalment_values("stageId") == [None, None, stage["id"], None]


def test_no_trigger_is_unbound_before_stages_are_planned(job, contract):
    assert list_names(job, select_unbound_instalments()) == []


def test_trigger_that_matches_no_planned_stage_is_unbound(job, contract):
    plan_stages(job, "Waterproofing", "Painting")

    assert list_names(job, select_unbound_instalments()) == ["Final payment"]


def test_trigger_follows_its_renamed_stage(job, contract):
    (stage,) = plan_stages(job, "Painting")

    body = {"updatedAt": stage["updatedAt"], "name": "Decorating"}
    read_body(job.team.admin.patch(f"/stages/{stage['id']}", body))

    assert job.list_instalment_values("stageName")[2] == "Decorating"


def test_deleting_a_stage_unbinds_its_trigger(job, contract):
    _, painting = plan_stages(job, "Tiling", "Painting")

    read_body(job.team.admin.delete(f"/stages/{painting['id']}"))

    assert job.list_instalment_values("status")[2] == "needs_stage"


def test_unbound_trigger_can_be_given_a_stage(job, contract):
    (stage,) = plan_stages(job, "Tiling")

    response = send_trigger(job, 3, trigger="stage_completion", stageId=stage["id"])

    assert read_body(response)["status"] == "upcoming"


@pytest.mark.parametrize(("days", "status"), [(-1, "overdue"), (0, "due"), (1, "upcoming")])
def test_date_trigger_decides_the_status(job, contract, days, status):
    trigger_date = str(job.today + timedelta(days=days))

    response = send_trigger(job, 1, trigger="date", triggerDate=trigger_date)

    assert read_body(response)["status"] == status


def test_trigger_cannot_use_a_stage_of_another_project(job, contract):
    (stage,) = create_stages(job.team, job.team.create_project(), "pending")

    response = send_trigger(job, 1, trigger="stage_start", stageId=stage.id)

    assert read_field_errors(response) == {"stageId": "invalid"}


def test_project_with_a_voided_payment_cannot_be_deleted(job):
    read_body(job.send_void("payments", job.record_payment(100)))

    assert read_error(send_project_deletion(job))[0] == 409


def test_project_with_only_a_draft_contract_can_be_deleted(job):
    job.draft_contract()

    assert send_project_deletion(job).status_code == 204
