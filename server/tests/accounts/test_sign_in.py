import secrets
from datetime import timedelta

import pytest

from mortise import create_app
from mortise.models.accounts import SignInCode
from tests.support import factories
from tests.support.api import ApiClient, read_body, read_error


class Visitor(ApiClient):
    """Someone who is not signed in, with their own phone and client address."""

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
def visitor(app, code_sender, time_machine):
    time_machine.move_to("2030-01-01 00:00 +0000")
    return Visitor(app, code_sender)


def test_code_signs_in(app, visitor):
    tokens = read_body(visitor.verify_code(visitor.receive_code()))

    assert read_body(ApiClient(app, tokens["accessToken"]).get("/me")) == {"membership": None}


def test_wrong_code_gets_the_specified_message(visitor):
    visitor.receive_code()

    response = visitor.verify_code("wrong")

    assert (response.status_code, response.json["message"]) == (400, "Code invalid or expired")


def test_code_works_once(visitor):
    code = visitor.receive_code()
    read_body(visitor.verify_code(code))

    assert read_error(visitor.verify_code(code)) == (400, "invalid_code")


@pytest.mark.parametrize(("seconds", "expected_status"), [(590, 200), (610, 400)])
def test_code_expires_after_ten_minutes(visitor, time_machine, seconds, expected_status):
    code = visitor.receive_code()

    time_machine.shift(seconds)

    assert visitor.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_is_void_after_five_wrong_attempts(visitor, attempt_count, expected_status):
    code = visitor.receive_code()
    for _ in range(attempt_count):
        visitor.verify_code("wrong")

    assert visitor.verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(visitor, time_machine):
    first_code = visitor.receive_code()
    time_machine.shift(61)
    visitor.receive_code()

    assert visitor.verify_code(first_code).status_code == 400


def test_code_is_stored_hashed(team, visitor):
    code = visitor.receive_code()

    stored = factories.session.get(SignInCode, visitor.phone)

    assert code not in stored.code_hash.split("$")


def test_second_request_within_a_minute_is_refused(visitor):
    visitor.receive_code()

    assert read_error(visitor.request_code()) == (429, "rate_limited")


def test_used_code_allows_a_new_request_at_once(visitor):
    read_body(visitor.verify_code(visitor.receive_code()))

    assert visitor.request_code().status_code == 200


def test_phone_gets_twenty_codes_a_day(visitor, time_machine):
    for _ in range(20):
        visitor.receive_code()
        time_machine.shift(61)

    assert visitor.request_code().status_code == 429


def test_daily_limit_resets(visitor, time_machine):
    for _ in range(20):
        visitor.receive_code()
        time_machine.shift(61)

    time_machine.shift(timedelta(days=1))

    assert visitor.request_code().status_code == 200


def test_client_address_gets_300_requests_an_hour(visitor):
    for _ in range(300):
        visitor.request_code()
    visitor.phone = factories.generate_phone()

    assert visitor.request_code().status_code == 429


def test_response_does_not_reveal_a_known_phone(team, visitor):
    unknown_phone_body = read_body(visitor.request_code())
    visitor.phone = team.admin.user.phone

    assert read_body(visitor.request_code()) == unknown_phone_body


def test_administrator_code_survives_a_request_without_a_gateway(app, settings):
    app_without_gateway = create_app(settings)
    visitor = Visitor(app_without_gateway)
    result = app_without_gateway.test_cli_runner().invoke(args=["issue-code", visitor.phone])

    assert read_body(visitor.request_code())["delivery"] == "administrator"
    assert visitor.verify_code(result.stdout.strip()).status_code == 200


def test_large_body_is_refused_before_validation(app):
    response = ApiClient(app).post("/auth/verify", {"phone": "1" * 5000})

    assert read_error(response) == (413, "too_large")
