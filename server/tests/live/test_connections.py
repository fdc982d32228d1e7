from datetime import timedelta

import pytest
from flask_jwt_extended import create_access_token, decode_token
from socketio.exceptions import ConnectionError as SocketConnectionError

from mortise.accounts.sessions import start_session
from mortise.core.extensions import db
from tests.support.api import ApiClient, read_body
from tests.support.factories import AccountFactory
from tests.support.processes import wait_until


def issue_tokens(team, account_id):
    with team.app.app_context():
        tokens = start_session(account_id)
        db.session.commit()
    return tokens


def copy_token(member, lifetime):
    with member.app.app_context():
        claims = decode_token(member.token)
        return create_access_token(
            claims["sub"], expires_delta=lifetime, additional_claims={"sid": claims["sid"]}
        )


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
def test_malformed_token_is_refused(connect, token):
    with pytest.raises(SocketConnectionError):
        connect(token)


def test_expired_token_is_refused(team, connect):
    with pytest.raises(SocketConnectionError):
        connect(copy_token(team.sales, timedelta(minutes=-1)))


def test_refresh_token_is_refused(team, connect):
    with pytest.raises(SocketConnectionError):
        connect(issue_tokens(team, team.sales.user.auth_subject).refresh_token)


def test_account_without_a_company_is_refused(team, connect):
    with pytest.raises(SocketConnectionError):
        connect(issue_tokens(team, AccountFactory().id).access_token)


def test_token_of_an_ended_session_is_refused(team, connect):
    tokens = issue_tokens(team, team.sales.user.auth_subject)
    read_body(ApiClient(team.app, tokens.refresh_token).post("/auth/sign-out"))

    with pytest.raises(SocketConnectionError):
        connect(tokens.access_token)


def test_socket_closes_when_its_token_expires(team, connect):
    connect(team.admin.token)

    socket = connect(copy_token(team.sales, timedelta(seconds=5)))

    assert wait_until(lambda: not socket.client.connected)


def test_deactivation_closes_the_socket_in_another_process(team, connect):
    socket = connect(team.sales.token)

    read_body(team.admin.post(f"/users/{team.sales.id}/deactivate", {}))

    assert wait_until(lambda: not socket.client.connected)


def test_sign_out_closes_only_the_socket_of_that_session(team, connect):
    tokens = issue_tokens(team, team.sales.user.auth_subject)
    socket, other_socket = connect(tokens.access_token), connect(team.sales.token)

    read_body(ApiClient(team.app, tokens.refresh_token).post("/auth/sign-out"))

    wait_until(lambda: not socket.client.connected)
    assert other_socket.client.connected
