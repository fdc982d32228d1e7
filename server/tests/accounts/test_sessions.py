from datetime import timedelta

import jwt
import pytest

from mortise.accounts.sessions import start_session
from mortise.core.extensions import db
from tests.support.api import ApiClient, read_body, read_error


@pytest.fixture
def tokens(app, team, time_machine):
    time_machine.move_to("2030-01-01 00:00 +0000")
    with app.app_context():
        tokens = start_session(team.admin.user.auth_subject)
        db.session.commit()
    return tokens


def refresh_tokens(app, refresh_token):
    return ApiClient(app, refresh_token).post("/auth/refresh")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(app, tokens, time_machine, minutes, expected_status):
    time_machine.shift(timedelta(minutes=minutes))

    assert ApiClient(app, tokens.access_token).get("/me").status_code == expected_status


def test_access_token_that_was_already_used_expires(app, tokens, time_machine):
    client = ApiClient(app, tokens.access_token)
    assert client.get("/me").status_code == 200

    time_machine.shift(timedelta(minutes=16))

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (31, 401)])
def test_refresh_token_lasts_30_days(app, tokens, time_machine, days, expected_status):
    time_machine.shift(timedelta(days=days))

    assert refresh_tokens(app, tokens.refresh_token).status_code == expected_status


def test_refresh_can_be_repeated_until_its_successor_is_used(app, tokens):
    read_body(refresh_tokens(app, tokens.refresh_token))

    assert refresh_tokens(app, tokens.refresh_token).status_code == 200


def test_reuse_after_the_successor_revokes_the_session(app, tokens):
    successor = read_body(refresh_tokens(app, tokens.refresh_token))
    latest = read_body(refresh_tokens(app, successor["refreshToken"]))

    assert refresh_tokens(app, tokens.refresh_token).status_code == 401
    assert ApiClient(app, latest["accessToken"]).get("/me").status_code == 401


def test_sign_out_revokes_the_access_token(app, tokens):
    read_body(ApiClient(app, tokens.refresh_token).post("/auth/sign-out"))

    assert ApiClient(app, tokens.access_token).get("/me").status_code == 401


def test_refresh_token_is_not_an_access_token(app, tokens):
    assert read_error(ApiClient(app, tokens.refresh_token).get("/me")) == (401, "unauthorized")


def test_access_token_is_not_a_refresh_token(app, tokens):
    assert read_error(refresh_tokens(app, tokens.access_token)) == (401, "unauthorized")


def test_malformed_token_is_unauthorized(app):
    assert read_error(ApiClient(app, "not.a.token").get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("another key " * 4, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_unauthorized(app, tokens, key, algorithm):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})

    assert ApiClient(app, jwt.encode(claims, key, algorithm)).get("/me").status_code == 401


def test_token_in_the_query_is_ignored(app, tokens):
    assert ApiClient(app).get("/me", jwt=tokens.access_token).status_code == 401


def test_deactivation_revokes_the_refresh_token(app, team, tokens):
    read_body(team.add_member("admin").post(f"/users/{team.admin.id}/deactivate", {}))

    assert refresh_tokens(app, tokens.refresh_token).status_code == 401


def test_response_with_tokens_is_not_cached(app, tokens):
    assert refresh_tokens(app, tokens.refresh_token).headers["Cache-Control"] == "no-store"
