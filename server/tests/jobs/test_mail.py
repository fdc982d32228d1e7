"""Delivery through a relay that requires STARTTLS and a login."""

import ssl
import subprocess
from dataclasses import replace
from smtplib import SMTPAuthenticationError, SMTPNotSupportedError

import pytest
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from mortise.jobs.mail import send_mail
from tests.jobs.smtp import create_mail_settings, run_mail_app, run_smtp_inbox

USERNAME = "mortise"
PASSWORD = "relay-password"


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    """Holds `key.pem`, and the self-signed `certificate.pem` for 127.0.0.1."""
    directory = tmp_path_factory.mktemp("tls")
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=relay"]
    command += ["-addext", "subjectAltName=IP:127.0.0.1"]
    command += ["-keyout", "key.pem", "-out", "certificate.pem"]
    subprocess.run(command, cwd=directory, check=True, capture_output=True)
    return directory


def check_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def relay(certificate_directory, monkeypatch):
    """A relay whose certificate the server trusts."""
    certificate_path = certificate_directory / "certificate.pem"
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_directory / "key.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with run_smtp_inbox(
        tls_context=context, require_starttls=True, auth_required=True, authenticator=check_login
    ) as inbox:
        yield inbox


def send_through(inbox, settings, password=PASSWORD):
    mail = replace(create_mail_settings(inbox), use_tls=True, username=USERNAME, password=password)
    with run_mail_app(settings, mail) as app, app.app_context():
        send_mail(Message("Summary", ["zhao@example.com"], body="One notification"))


def test_mail_is_delivered_after_starttls_and_login(relay, settings):
    send_through(relay, settings)

    assert [message["Subject"] for message in relay.messages] == ["Summary"]


def test_wrong_password_is_an_error(relay, settings):
    with pytest.raises(SMTPAuthenticationError):
        send_through(relay, settings, password="wrong")


def test_untrusted_certificate_is_refused(relay, settings, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_through(relay, settings)


def test_relay_without_starttls_is_refused(smtp_inbox, settings):
    with pytest.raises(SMTPNotSupportedError, match="STARTTLS"):
        send_through(smtp_inbox, settings)
