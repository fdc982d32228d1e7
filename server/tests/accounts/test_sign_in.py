import secrets
from datetime import timedelta

import pytest

from mortise import create_app
from mortise.models.accounts import SignInCode
from tests.support import factories
from tests.support.api import ApiClient, read_body, read_error


class AnonymousClient(ApiClient):
    """A client without a session, with a unique phone and client address."""

    def __init__(self, app, code_sender=None):
        super().__init__(app)
        self.code_sender = code_sender
        self.phone = factories.generate_phone()
        self.address = f"2001:db8::{secrets.token_hex(2)}:{secrets.token_hex(2)}"

    def request_code(self):
        environment = {"REMOTE_ADDR": self.address}
        return self.post("/auth/request-code", {"phone": self.phone}, environ_base=environment)

    def receive_code(self):
        read_body(self.request_code())
        return self.code_sender.codes_by_phone[self.phone]

    def verify_code(self, code):
        return self.post("/auth/verify", {"phone": self.phone, "code": code})


@pytest.fixture
def client(app, code_sender, time_machine):
    time_machine.move_to("2030-01-01 00:00 +0000")
    return AnonymousClient(app, code_sender)


def test_code_signs_in(app, client):
    tokens = read_body(client.verify_code(client.receive_code()))

    assert read_body(ApiClient(app, tokens["accessToken"]).get("/me")) == {"membership": None}


def test_wrong_code_gets_the_specified_message(client):
    client.receive_code()

    response = client.verify_code("wrong")

    assert (response.status_code, response.json["message"]) == (400, "Code invalid or expired")


def test_code_works_once(client):
    code = client.receive_code()
    read_body(client.verify_code(code))

    assert read_error(client.verify_code(code)) == (400, "invalid_code")


@pytest.mark.parametrize(("seconds", "expected_status"), [(590, 200), (610, 400)])
def test_code_expires_after_ten_minutes(client, time_machine, seconds, expected_status):
    code = client.receive_code()

    time_machine.shift(seconds)

    assert client.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_is_void_after_five_wrong_attempts(client, attempt_count, expected_status):
    code = client.receive_code()
    for _ in range(attempt_count):
        client.verify_code("wrong")

    assert client.verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, time_machine):
    first_code = client.receive_code()
    time_machine.shift(61)
    client.receive_code()

    assert client.verify_code(first_code).status_code == 400


def test_code_is_stored_hashed(team, client):
    code = client.receive_code()

    stored = factories.session.get(SignInCode, client.phone)

    assert code not in stored.code_hash.split("$")


def test_second_request_within_a_minute_is_refused(client):
    client.receive_code()

    assert read_error(client.request_code()) == (429, "rate_limited")


def test_used_code_allows_a_new_request_at_once(client):
    read_body(client.verify_code(client.receive_code()))

    assert client.request_code().status_code == 200


def test_phone_gets_twenty_codes_a_day(client, time_machine):
    for _ in range(20):
        client.receive_code()
        time_machine.shift(61)

    assert client.request_code().status_code == 429


def test_daily_limit_resets(client, time_machine):
    for _ in range(20):
        client.receive_code()
        time_machine.shift(61)

    time_machine.shift(timedelta(days=1))

    assert client.request_code().status_code == 200


def test_client_address_gets_300_requests_an_hour(client):
    for _ in range(300):
        client.request_code()
    client.phone = factories.generate_phone()

    assert client.request_code().status_code == 429


def test_response_does_not_reveal_a_known_phone(team, client):
    unknown_phone_body = read_body(client.request_code())
    client.phone = team.admin.user.phone

    assert read_body(client.request_code()) == unknown_phone_body


def test_administrator_code_survives_a_request_without_a_gateway(app, settings):
    app_without_gateway = create_app(settings)
    client = AnonymousClient(app_without_gateway)
    result = app_without_gateway.test_cli_runner().invoke(args=["issue-code", client.phone])

    assert read_body(client.request_code())["delivery"] == "administrator"
    assert client.verify_code(result.stdout.strip()).status_code == 200


def test_large_body_is_refused_before_validation(app):
    response = ApiClient(app).post("/auth/verify", {"phone": "1" * 5000})

    assert read_error(response) == (413, "too_large")
