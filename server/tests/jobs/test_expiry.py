from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import inspect

from mortise.core.idempotency import IdempotencyKey
from mortise.core.rate_limits import RateLimitCounter
from mortise.jobs.expiry import delete_expired_records
from mortise.models.accounts import AuthSession, SignInCode
from mortise.models.companies import Invite
from mortise.models.imports import PendingImport
from mortise.models.sockets import SocketConnection
from tests.support.api import read_body
from tests.support.factories import MediaFactory, generate_phone, session, update_record

EXPIRING_ROW_FACTORIES = {
    "code": lambda user, expires_at: SignInCode(
        phone=generate_phone(), code_hash="", issued_at=expires_at, expires_at=expires_at
    ),
    "session": lambda user, expires_at: AuthSession(
        account_id=user.auth_subject, expires_at=expires_at
    ),
    "invite": lambda user, expires_at: Invite(
        company_id=user.company_id, code=uuid4().hex, roles=[], expires_at=expires_at
    ),
    "counter": lambda user, expires_at: RateLimitCounter(
        name="test", subject=uuid4().hex, attempt_count=1, expires_at=expires_at
    ),
    "import": lambda user, expires_at: PendingImport(
        company_id=user.company_id,
        kind="customers",
        uploader_id=user.id,
        budget_id=None,
        encoded_sheets=b"",
        created_at=expires_at - timedelta(days=1),
    ),
    "socket": lambda user, expires_at: SocketConnection(
        id=uuid4().hex, user_id=user.id, session_id=uuid4(), expires_at=expires_at
    ),
}


def list_remaining_rows(team, rows):
    with team.app.app_context():
        delete_expired_records()
    return [
        row
        for row in rows
        if session.get(type(row), inspect(row).identity, populate_existing=True) is not None
    ]


def get_past_time(**duration):
    return datetime.now(UTC) - timedelta(**duration)


def send_keyed_write(member, path, body, days_ago):
    key = uuid4().hex
    read_body(member.post(path, {"id": uuid4(), **body}, headers={"Idempotency-Key": key}))
    row = session.get(IdempotencyKey, (member.id, key))
    return update_record(row, created_at=get_past_time(days=days_ago))


@pytest.mark.parametrize("name", EXPIRING_ROW_FACTORIES)
def test_only_expired_rows_are_deleted(team, name):
    create_row = EXPIRING_ROW_FACTORIES[name]
    rows = [create_row(team.sales.user, get_past_time(minutes=minutes)) for minutes in (1, -10)]
    session.add_all(rows)
    session.commit()

    assert list_remaining_rows(team, rows) == rows[1:]


def test_unattached_upload_lasts_thirty_days(team):
    def create_upload(days_ago):
        with time_machine.travel(get_past_time(days=days_ago)):
            return team.create(MediaFactory, uploader_id=team.sales.id)

    uploads = [create_upload(31), create_upload(29)]

    assert list_remaining_rows(team, uploads) == uploads[1:]


def test_idempotency_key_lasts_seven_days(team):
    keys = [send_keyed_write(team.admin, "/invites", {"roles": ["pm"]}, days) for days in (8, 6)]

    assert list_remaining_rows(team, keys) == keys[1:]


def test_key_of_a_queued_write_lasts_as_long_as_its_record(team):
    customers = [team.create_customer(), team.create_customer()]
    keys = [
        send_keyed_write(team.owner, "/follow-ups", {"customerId": each.id, "text": "Called"}, 400)
        for each in customers
    ]
    read_body(team.admin.delete(f"/customers/{customers[0].id}"))

    assert list_remaining_rows(team, keys) == keys[1:]
