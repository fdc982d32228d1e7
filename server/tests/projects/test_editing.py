from decimal import Decimal

import pytest

from mortise.accounts.authentication import set_current_user
from mortise.core.extensions import db
from mortise.models.companies import User
from mortise.models.projects import ProjectStage
from mortise.projects.team import reassign_projects
from tests.support.api import read_body, read_error, read_field_errors, read_items
from tests.support.factories import reload_record
from tests.support.notifications import list_notification_kinds


def patch_project(member, project, **changes):
    body = {"updatedAt": project.updated_at.isoformat()} | changes
    return member.patch(f"/projects/{project.id}", body)


def test_contract_amount_is_typed_without_a_contract(team):
    response = patch_project(team.owner, team.create_project(), contractAmount="167260.5")

    assert read_body(response)["contractAmount"] == "167260.50"


@pytest.mark.parametrize(("amount", "code"), [("1.001", "too_many_decimals"), ("-1", "too_small")])
def test_invalid_contract_amount_is_rejected(team, amount, code):
    response = patch_project(team.owner, team.create_project(), contractAmount=amount)

    assert read_field_errors(response) == {"contractAmount": code}


def test_signed_contract_locks_the_contract_amount(team):
    project = team.create_project(has_signed_contract=True, contract_amount=Decimal(100))

    response = patch_project(team.admin, project, contractAmount="200")

    assert read_field_errors(response) == {"contractAmount": "contract_amount_locked"}


def test_stale_edit_returns_the_current_project(team):
    project = team.create_project()
    read_body(patch_project(team.admin, project, name="First"))

    response = patch_project(team.owner, project, name="Second")

    assert (response.status_code, response.json["currentRecord"]["name"]) == (409, "First")


def test_renamed_project_is_found_by_its_new_name(team):
    read_body(patch_project(team.owner, team.create_project(), name="翠湖天地"))

    assert len(read_items(team.owner.get("/projects", searchText="翠湖"))) == 1


def test_new_member_is_notified(team):
    read_body(patch_project(team.owner, team.create_project(), pmId=team.pm.id))

    assert list_notification_kinds(team.pm) == ["project_assigned"]


def test_unchanged_member_is_not_notified(team):
    read_body(patch_project(team.owner, team.create_project(), pmId=team.project_manager.id))

    assert list_notification_kinds(team.project_manager) == []


def test_member_can_be_removed(team):
    response = patch_project(team.owner, team.create_project(), designerId=None)

    assert read_body(response)["designer"] is None


def test_member_needs_the_role(team):
    response = patch_project(team.owner, team.create_project(), pmId=team.sales.id)

    assert read_field_errors(response) == {"pmId": "user_not_assignable"}


def test_member_of_another_company_is_not_found(team, other_team):
    response = patch_project(team.owner, team.create_project(), pmId=other_team.pm.id)

    assert read_error(response) == (404, "not_found")


def test_reassignment_replaces_the_member_on_active_projects_only(app, team):
    projects = [team.create_project(), team.create_project(stage=ProjectStage.COMPLETED)]
    admin_id, successor_id = team.admin.id, team.pm.id

    with app.app_context():
        set_current_user(
            db.session.get_one(User, admin_id, execution_options={"all_companies": True})
        )
        reassign_projects(team.project_manager.id, {"pm_id": successor_id, "designer_id": None})
        db.session.commit()

    assert [(reload_record(project).pm_id, project.designer_id) for project in projects] == [
        (successor_id, team.project_designer.id),
        (team.project_manager.id, team.project_designer.id),
    ]
