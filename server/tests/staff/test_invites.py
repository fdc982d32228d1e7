import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.staff.factories import InviteFactory
from tests.support.api import read_body, read_error, read_items
from tests.support.factories import AccountFactory
from tests.support.team import create_signed_in_client


def create_invite(team):
    return read_body(team.admin.post("/invites", {"id": uuid4(), "roles": ["pm"]}))


def test_code_has_six_unambiguous_characters(team):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", create_invite(team)["code"])


def test_invite_expires_after_seven_days(team, time_machine):
    time_machine.move_to(datetime(2030, 3, 1, tzinfo=UTC), tick=False)

    assert create_invite(team)["expiresAt"].startswith("2030-03-08T00:00:00")


def test_list_omits_used_and_expired_invites(team):
    open_invite = team.create(InviteFactory)
    team.create(InviteFactory, used_by=team.sales.id)
    team.create(InviteFactory, expires_at=datetime.now(UTC) - timedelta(seconds=1))

    invites = read_items(team.admin.get("/invites"))

    assert [invite["code"] for invite in invites] == [open_invite.code]


def test_revoked_code_cannot_be_redeemed(team):
    invite = create_invite(team)
    read_body(team.admin.delete(f"/invites/{invite['id']}"))

    response = create_signed_in_client(team.app, AccountFactory().id).post(
        "/invites/redeem", {"code": invite["code"], "displayName": "Li Na"}
    )

    assert read_error(response) == (400, "invalid_code")


def test_used_invite_cannot_be_revoked(team):
    invite = team.create(InviteFactory, used_by=team.sales.id)

    assert read_error(team.admin.delete(f"/invites/{invite.id}")) == (409, "invite_used")
