from datetime import timedelta

import pytest

from mortise.accounts.sessions import get_or_create_account
from mortise.contracts.schedule import get_or_create_schedule
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.models.catalog import StageTemplate
from mortise.onboarding.service import create_company
from tests.support.api import read_body, read_field_errors, read_items
from tests.support.factories import generate_phone


def create_item(percentage, **values):
    item = {"name": "Instalment", "trigger": "date", "daysAfterSigning": 0, "stageName": ""}
    return item | {"percentage": str(percentage)} | values


def send_schedule(job, *items):
    updated_at = read_body(job.team.admin.get("/instalment-schedule"))["updatedAt"]
    return job.team.admin.patch("/instalment-schedule", {"updatedAt": updated_at, "items": items})


def test_default_schedule_is_30_35_30_5(team):
    items = read_items(team.sales.get("/instalment-schedule"))

    assert [item["percentage"] for item in items] == ["30.00", "35.00", "30.00", "5.00"]


@pytest.mark.parametrize("language", Language)
def test_default_triggers_name_stages_of_a_starter_template(app, language):
    with app.app_context():
        create_company(get_or_create_account(generate_phone()).id, "Decor", "Li", [], language)
        trigger_names = {item.stage_name for item in get_or_create_schedule().items} - {""}
        templates = db.session.scalars(db.select(StageTemplate)).all()

        assert any(trigger_names <= {item.name for item in each.items} for each in templates)


def test_new_contract_uses_the_edited_schedule(job):
    read_body(send_schedule(job, create_item(60), create_item(40, daysAfterSigning=30)))

    job.sign_contract()

    assert job.list_instalment_values("amount") == ["6000.00", "4000.00"]
    assert job.list_instalment_values("dueOn")[1] == str(job.today + timedelta(days=30))


def test_editing_the_schedule_leaves_signed_contracts(job, contract):
    read_body(send_schedule(job, create_item(100)))

    job.record_payment(1)

    assert len(job.get_ledger()["instalments"]) == 4


def test_percentages_must_sum_to_100(job):
    response = send_schedule(job, create_item(60), create_item("39.99"))

    assert read_field_errors(response) == {"items": "percentages_not_100"}


def test_stage_trigger_needs_a_stage_name(job):
    response = send_schedule(job, create_item(100, trigger="stage_start"))

    assert read_field_errors(response) == {"items.0.stageName": "required"}


@pytest.mark.parametrize(("item_count", "status"), [(12, 200), (13, 422)])
def test_item_limit(job, item_count, status):
    items = [create_item(101 - item_count), *[create_item(1)] * (item_count - 1)]

    assert send_schedule(job, *items).status_code == status
