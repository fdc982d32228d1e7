"""What becomes of a file that its record no longer uses."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from mortise.accounts.authentication import set_current_user
from mortise.core.extensions import db
from mortise.media.attachments import attach_media, release_media
from tests.media.files import is_stored_after
from tests.support.databases import is_any_statement_blocked
from tests.support.processes import wait_until
from tests.support.team import run_as_member


@pytest.fixture
def record_id():
    return uuid4()


@pytest.fixture
def key(team, record_id):
    """The key of a file that only `record_id` has attached."""
    key = team.admin.create_media_key()
    run_as_member(team.admin, attach_media, [key], "files", record_id=record_id)
    return key


@pytest.mark.parametrize(("days", "expected"), [(29, True), (31, False)])
def test_released_file_lasts_thirty_days(team, record_id, key, days, expected):
    run_as_member(team.admin, release_media, record_id, [None])

    assert is_stored_after(team.admin, key, days) == expected


def test_kept_file_stays(team, record_id, key):
    run_as_member(team.admin, release_media, record_id, [key])

    assert is_stored_after(team.admin, key, days=31)


def test_released_file_stays_once_a_colleague_attaches_it_again(team, record_id, key):
    run_as_member(team.admin, release_media, record_id)

    run_as_member(team.designer, attach_media, [key], "files", record_id=record_id)

    assert is_stored_after(team.admin, key, days=31)


@pytest.mark.parametrize("second_record_id", [uuid4(), None], ids=["releasing", "not releasing"])
def test_file_that_a_second_record_attached_stays(team, record_id, key, second_record_id):
    run_as_member(team.admin, attach_media, [key], "files", record_id=second_record_id)

    run_as_member(team.admin, release_media, record_id)

    assert is_stored_after(team.admin, key, days=31)


def test_file_that_is_attached_during_its_release_stays(app, team, record_id, key):
    with ThreadPoolExecutor(1) as executor, app.app_context():
        set_current_user(team.admin.user)
        release_media(record_id)
        attachment = executor.submit(run_as_member, team.admin, attach_media, [key], "files")
        wait_until(lambda: is_any_statement_blocked(db.session))
        db.session.commit()
    attachment.result()

    assert is_stored_after(team.admin, key, days=31)
