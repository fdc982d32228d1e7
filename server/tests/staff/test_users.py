import pytest

from tests.support.api import (
    read_body,
    read_error,
    read_field_errors,
    read_items,
    send_concurrently,
)


def update_user(client, member, **changes):
    body = {"updatedAt": member.user.updated_at.isoformat(), **changes}
    return client.patch(f"/users/{member.id}", body)


def test_list_filters_by_role_and_state(team):
    designer = team.designer
    team.add_member("designer", active=False)

    users = read_items(team.sales.get("/users", role="designer", active="true"))

    assert [user["id"] for user in users] == [str(designer.id)]


def test_search_treats_a_wildcard_as_text(team):
    team.add_member("sales", display_name="Li 100%")

    users = read_items(team.admin.get("/users", searchText="%"))

    assert [user["displayName"] for user in users] == ["Li 100%"]


def test_member_changes_own_name(team):
    user = read_body(update_user(team.sales, team.sales, displayName="李娜"))

    assert user["displayName"] == "李娜"


def test_member_cannot_change_own_roles(team):
    assert update_user(team.sales, team.sales, roles=["admin"]).status_code == 403


def test_new_roles_apply_to_the_next_request(team):
    read_body(update_user(team.admin, team.sales, roles=["inspector", "inspector"]))

    membership = read_body(team.sales.get("/me"))["membership"]

    assert (membership["user"]["roles"], membership["allowedActions"]) == (
        ["inspector"],
        ["inspect"],
    )


@pytest.mark.parametrize("roles", [[], ["owner"]])
def test_invalid_roles_are_refused(team, roles):
    assert read_error(update_user(team.admin, team.sales, roles=roles)) == (422, "invalid_input")


def test_blank_name_is_refused(team):
    response = update_user(team.sales, team.sales, displayName=" ")

    assert read_field_errors(response) == {"displayName": "required"}


def test_stale_edit_is_refused(team):
    read_body(update_user(team.sales, team.sales, displayName="Li Na"))

    assert read_error(update_user(team.admin, team.sales, roles=["pm"])) == (409, "stale_write")


def test_last_active_admin_keeps_the_role(team):
    team.add_member("admin", active=False)

    assert read_error(update_user(team.admin, team.admin, roles=["sales"])) == (409, "last_admin")


def test_one_of_two_admins_who_resign_together_stays(team):
    first_admin, second_admin = team.admin, team.add_member("admin")

    responses = send_concurrently(
        lambda: update_user(first_admin, first_admin, roles=["sales"]),
        lambda: update_user(second_admin, second_admin, roles=["sales"]),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
