import hashlib
import hmac
from dataclasses import replace
from threading import Thread
from types import SimpleNamespace

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from mortise import create_app
from tests.support.api import ApiClient, read_body, read_error
from tests.support.factories import generate_phone

SECRET = "gateway secret"


@pytest.fixture
def gateway(app, settings):
    gateway = SimpleNamespace(status=204, requests=[], phone=generate_phone())

    @Request.application
    def record_request(request):
        request.get_data()
        gateway.requests.append(request)
        return Response(status=gateway.status)

    server = make_server("127.0.0.1", 0, record_request)
    Thread(target=server.serve_forever, args=[0.01]).start()
    url = f"http://127.0.0.1:{server.port}"
    webhook_settings = replace(
        settings, sign_in_code_webhook_url=url, sign_in_code_webhook_secret=SECRET
    )
    gateway.client = ApiClient(create_app(webhook_settings))
    yield gateway
    server.shutdown()


def request_code(gateway):
    return gateway.client.post("/auth/request-code", {"phone": gateway.phone})


def test_gateway_receives_a_working_code(gateway):
    read_body(request_code(gateway))

    assert gateway.client.post("/auth/verify", gateway.requests[0].json).status_code == 200


def test_request_is_signed(gateway):
    read_body(request_code(gateway))

    [request] = gateway.requests
    message = f"{request.headers['Mortise-Timestamp']}.".encode() + request.data
    expected_signature = hmac.new(SECRET.encode(), message, hashlib.sha256).hexdigest()
    assert request.headers["Mortise-Signature"] == expected_signature


def test_gateway_failure_is_reported(gateway):
    gateway.status = 500

    assert read_error(request_code(gateway)) == (502, "code_delivery_failed")


def test_failed_delivery_can_be_retried_at_once(gateway):
    gateway.status = 500
    request_code(gateway)
    gateway.status = 204

    assert request_code(gateway).status_code == 200
