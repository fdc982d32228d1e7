import pytest
from flask import Flask

from dev.code_sender import LoggingCodeSender
from dev.routes import create_dev_blueprint


@pytest.fixture
def dev_client():
    code_sender = LoggingCodeSender()
    code_sender.code_by_phone["13900000001"] = "482913"
    dev_app = Flask(__name__)
    dev_app.register_blueprint(create_dev_blueprint(code_sender))
    return dev_app.test_client()


def test_a_loopback_client_reads_the_code_of_a_phone(dev_client):
    response = dev_client.get("/dev/sign-in-code?phone=13900000001")

    assert response.json == {"phone": "13900000001", "code": "482913"}


def test_a_phone_without_a_code_gives_404(dev_client):
    assert dev_client.get("/dev/sign-in-code?phone=13900000002").status_code == 404


@pytest.mark.parametrize("path", ["/dev/logins", "/dev/sign-in-code?phone=13900000001"])
def test_a_client_on_the_network_gets_404(dev_client, path):
    response = dev_client.get(path, environ_base={"REMOTE_ADDR": "192.168.1.20"})

    assert response.status_code == 404
