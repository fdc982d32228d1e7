from tests.customers.factories import AppointmentFactory
from tests.staff.factories import InspectionRequestFactory, InviteFactory, create_warranty_ticket
from tests.stages.factories import create_defect
from tests.support.api import read_body, read_error, read_field_errors
from tests.support.factories import reload_record
from tests.support.team import create_signed_in_client


def deactivate_user(team, member, **replacements):
    return team.admin.post(f"/users/{member.id}/deactivate", replacements)


def join_company(team, member):
    client = create_signed_in_client(team.app, member.user.auth_subject)
    body = {"code": team.create(InviteFactory).code, "displayName": "Li Na"}
    return client, read_body(client.post("/invites/redeem", body))


def create_visit(team, **values):
    customer = team.create_customer()
    return team.create(
        AppointmentFactory, customer_id=customer.id, designer_id=team.project_designer.id, **values
    )


def test_deactivation_ends_the_sessions(team):
    read_body(deactivate_user(team, team.sales))

    assert team.sales.get("/customers").status_code == 401


def test_last_active_admin_cannot_be_deactivated(team):
    assert read_error(deactivate_user(team, team.admin)) == (409, "last_admin")


def test_customers_go_to_the_new_owner(team):
    customer = team.create_customer()

    read_body(deactivate_user(team, team.owner, ownerId=team.sales.id))

    assert reload_record(customer).owner_id == team.sales.id


def test_projects_and_visits_go_to_the_new_designer(team):
    project, visit = team.create_project(), create_visit(team)

    read_body(deactivate_user(team, team.project_designer, designerId=team.designer.id))

    assert reload_record(project).designer_id == team.designer.id
    assert reload_record(visit).designer_id == team.designer.id


def test_projects_and_warranty_tickets_go_to_the_new_manager(team):
    project, ticket = team.create_project(), create_warranty_ticket(team, team.project_manager)

    read_body(deactivate_user(team, team.project_manager, pmId=team.pm.id))

    assert reload_record(project).pm_id == team.pm.id
    assert reload_record(ticket).assignee_id == team.pm.id


def test_inspection_requests_open_to_every_inspector(team):
    request = team.create(
        InspectionRequestFactory,
        project_id=team.create_project().id,
        requester_id=team.project_manager.id,
        inspector_id=team.inspector.id,
    )

    read_body(deactivate_user(team, team.inspector))

    assert reload_record(request).inspector_id is None


def test_completed_project_with_an_open_defect_goes_to_the_new_manager(team):
    project = team.create_project(stage="completed")
    create_defect(team, project)

    read_body(deactivate_user(team, team.project_manager, pmId=team.pm.id))

    assert reload_record(project).pm_id == team.pm.id


def test_deactivated_member_cannot_return_with_an_earlier_invite(team):
    code = team.create(InviteFactory).code
    read_body(deactivate_user(team, team.sales))
    client = create_signed_in_client(team.app, team.sales.user.auth_subject)

    response = client.post("/invites/redeem", {"code": code, "displayName": "Li Na"})

    assert read_error(response) == (400, "invalid_code")


def test_deactivated_member_can_be_invited_again(team):
    read_body(deactivate_user(team, team.sales))

    _, membership = join_company(team, team.sales)

    assert membership["company"]["id"] == str(team.company.id)


def test_finished_work_is_not_counted(team):
    team.create_project(stage="completed")
    team.create_project()
    create_visit(team, state="done")

    counts = read_body(team.admin.get(f"/users/{team.project_designer.id}/assignments"))

    assert (counts["designedProjectCount"], counts["visitCount"]) == (1, 0)


def test_unsuitable_replacement_cancels_the_deactivation(team):
    team.create_customer()

    response = deactivate_user(team, team.owner, ownerId=team.inspector.id)

    assert read_field_errors(response) == {"ownerId": "user_not_assignable"}
    assert team.owner.get("/customers").status_code == 200


def test_replacement_from_another_company_is_not_found(team, other_team):
    assert deactivate_user(team, team.owner, ownerId=other_team.sales.id).status_code == 404


def test_work_can_be_reassigned_after_the_deactivation(team):
    customer = team.create_customer()
    read_body(deactivate_user(team, team.owner))

    read_body(team.admin.post(f"/users/{team.owner.id}/reassign", {"ownerId": team.sales.id}))

    assert reload_record(customer).owner_id == team.sales.id


def test_reactivated_user_has_access_again(team):
    read_body(deactivate_user(team, team.sales))

    read_body(team.admin.post(f"/users/{team.sales.id}/reactivate"))

    client = create_signed_in_client(team.app, team.sales.user.auth_subject)
    assert client.get("/customers").status_code == 200


def test_deactivated_person_joins_another_company_as_a_new_user(team, other_team):
    read_body(deactivate_user(team, team.sales))

    _, membership = join_company(other_team, team.sales)

    assert membership["user"]["id"] != str(team.sales.id)


def test_member_of_another_company_cannot_be_reactivated(team, other_team):
    read_body(deactivate_user(team, team.sales))
    join_company(other_team, team.sales)

    response = team.admin.post(f"/users/{team.sales.id}/reactivate")

    assert read_error(response) == (409, "active_elsewhere")


def test_repeated_deactivation_keeps_the_session_in_the_next_company(team, other_team):
    read_body(deactivate_user(team, team.sales))
    client, _ = join_company(other_team, team.sales)

    read_body(deactivate_user(team, team.sales))

    assert client.get("/customers").status_code == 200
