import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.server_process import SERVER_DIRECTORY
from mortise import create_app
from mortise.models.customers import Customer
from tests.faults.production_server import run_production_server
from tests.media.files import create_image
from tests.support import factories
from tests.support.api import ApiClient
from tests.support.databases import is_any_statement_blocked
from tests.support.processes import create_environment, wait_until


def test_server_refuses_to_start_with_a_weak_secret_key(settings):
    environment = create_environment(settings, SECRET_KEY="secret")

    result = subprocess.run(
        [sys.executable, "-m", "mortise.wsgi"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert "SECRET_KEY must have at least 32 random characters" in result.stderr


def test_production_server_has_no_dev_routes(server):
    assert server.request(None, "GET", "/dev/logins").status_code == 404


def test_request_is_logged_under_the_id_of_its_response(team, server):
    response = server.request(team.sales.token, "GET", "/customers")

    [entry] = [
        each
        for each in server.read_log_entries()
        if each.get("request_id") == response.headers["X-Request-Id"]
    ]
    assert (entry["route"], entry["status"], entry["user_id"]) == (
        "/customers",
        200,
        str(team.sales.id),
    )


def test_logs_hold_no_phone_code_or_token(team, server):
    phone, code, token = "13812345678", "907153", team.sales.token

    server.request(None, "POST", "/auth/verify", json={"phone": phone, "code": code})
    server.request(
        token, "POST", "/customers", json={"id": str(uuid4()), "name": "A", "phone": phone}
    )
    server.request(token, "GET", f"/customers?searchText={phone}")

    log_text = server.log_path.read_text()
    assert [secret for secret in (phone, f'"{code}"', token) if secret in log_text] == []


def test_shutdown_finishes_the_request_in_progress(team, server):
    customer, token = team.create_customer(), team.owner.token
    factories.session.execute(select(Customer.id).filter_by(id=customer.id).with_for_update())

    with ThreadPoolExecutor(1) as executor:
        path = f"/customers/{customer.id}/change-status"
        response = executor.submit(
            server.request, token, "POST", path, json={"status": "contacted"}
        )
        wait_until(lambda: is_any_statement_blocked(factories.session))
        server.process.master.terminate()
        wait_until(lambda: "Handling signal: term" in server.log_path.read_text())
        factories.session.commit()

    assert response.result().status_code == 200


def test_two_servers_share_sessions_and_media(team, server, settings, tmp_path):
    token = team.designer.token
    media = server.request(
        token, "POST", "/media", files={"file": ("a.jpg", create_image())}
    ).json()

    with run_production_server(
        create_environment(settings), tmp_path / "second.log"
    ) as second_server:
        url = second_server.request(token, "GET", f"/media/{media['key']}").json()["url"]
        assert (
            second_server.request(None, "GET", url).content
            == server.request(None, "GET", url).content
        )


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 200)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    app, settings, code_sender, proxy_count, expected_status
):
    client = ApiClient(create_app(replace(settings, trusted_proxy_count=proxy_count), code_sender))
    network = f"2001:db8:{uuid4().hex[:4]}:{uuid4().hex[:4]}:"

    def request_code(phone, client_address):
        return client.post(
            "/auth/request-code",
            {"phone": phone},
            headers={"X-Forwarded-For": client_address},
            environ_base={"REMOTE_ADDR": f"{network}:1"},
        )

    phone = factories.generate_phone()
    for _ in range(300):
        request_code(phone, f"{network}:2")

    assert request_code(factories.generate_phone(), f"{network}:3").status_code == expected_status
