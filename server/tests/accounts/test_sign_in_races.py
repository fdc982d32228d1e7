import pytest

from mortise.accounts.sign_in_codes import issue_code
from mortise.core.extensions import db
from tests.support.api import ApiClient, send_concurrently
from tests.support.factories import generate_phone


@pytest.fixture
def verification(app):
    phone = generate_phone()
    with app.app_context():
        code = issue_code(phone)
        db.session.commit()
    return {"phone": phone, "code": code}


def verify_code(app, body):
    return ApiClient(app).post("/auth/verify", body)


def test_one_of_two_simultaneous_verifications_succeeds(app, verification):
    responses = send_concurrently(*[lambda: verify_code(app, verification)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_simultaneous_wrong_attempts_all_count(app, verification):
    send_concurrently(*[lambda: verify_code(app, verification | {"code": "wrong"})] * 5)

    assert verify_code(app, verification).status_code == 400
