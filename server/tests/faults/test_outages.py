"""Faults during a write load. Each write is a follow-up, which changes three tables."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from dataclasses import replace
from threading import Event
from uuid import uuid4

import pytest
import requests
from sqlalchemy import make_url, select

from mortise.models.activity import ActivityEntry
from mortise.models.customers import FollowUp
from tests.faults.production_server import run_production_server
from tests.faults.tcp_proxy import TcpProxy
from tests.support import factories
from tests.support.processes import create_environment, wait_until

WRITER_COUNT = 4
MAX_ATTEMPTS_PER_WRITER = 20_000
WRITES_PER_PHASE = 20


class WriteLoad:
    """Writers that repeat a failed request with its key, as the app's queue does."""

    def __init__(self, server, team):
        self.server = server
        self.token = team.owner.token
        self.customer_ids = [str(team.create_customer().id) for _ in range(WRITER_COUNT)]
        self.acknowledged_ids = []
        self.failures = []
        self.stop_event = Event()

    @contextmanager
    def run(self):
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(self._send_writes, each) for each in self.customer_ids]
            try:
                self.wait_for_writes()
                yield self
            finally:
                self.stop_event.set()
        for writer in writers:
            writer.result()

    def wait_for_writes(self):
        expected_count = len(self.acknowledged_ids) + WRITES_PER_PHASE
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def _send_writes(self, customer_id):
        write_id = str(uuid4())
        for _ in range(MAX_ATTEMPTS_PER_WRITER):
            body = {"id": write_id, "customerId": customer_id, "text": "Called"}
            try:
                response = self.server.request(
                    self.token, "POST", "/follow-ups", {"Idempotency-Key": write_id}, json=body
                )
                outcome = response.status_code
            except requests.RequestException:
                outcome = "no response"
            if outcome == 201:
                self.acknowledged_ids.append(write_id)
                write_id = str(uuid4())
            else:
                self.failures.append(outcome)
            if self.stop_event.wait(0.01):
                return


def assert_writes_are_intact(team, load):
    def list_ids(column, **filters):
        statement = select(column).filter_by(company_id=team.company.id, **filters)
        return sorted(map(str, factories.session.scalars(statement)))

    stored_ids = list_ids(FollowUp.id)
    assert set(load.acknowledged_ids) <= set(stored_ids)
    assert list_ids(ActivityEntry.ref_id, ref_kind="follow_up") == stored_ids


def route_through_proxy(url, proxy):
    return (
        make_url(url).set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)
    )


@pytest.fixture
def database_proxy(team):
    connection_info = factories.session.connection().connection.driver_connection.info
    host, port = connection_info.host, connection_info.port

    def connect_upstream():
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{host}/.s.PGSQL.{port}")
        return upstream

    with closing(TcpProxy(connect_upstream)) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy(settings):
    url = make_url(settings.redis_url)
    with closing(TcpProxy(lambda: socket.create_connection((url.host, url.port or 6379)))) as proxy:
        yield proxy


@pytest.fixture
def server(settings, database_proxy, redis_proxy, tmp_path):
    proxied_settings = replace(
        settings,
        database_url=route_through_proxy(settings.database_url, database_proxy),
        redis_url=route_through_proxy(settings.redis_url, redis_proxy),
    )
    with run_production_server(
        create_environment(proxied_settings), tmp_path / "server.log"
    ) as server:
        yield server


def test_killed_process_loses_no_write_and_is_replaced(team, server):
    with WriteLoad(server, team).run() as load:
        for _ in range(2):
            server.process.get_worker().kill()
            load.wait_for_writes()

    assert set(load.failures) <= {"no response"}
    assert_writes_are_intact(team, load)


def test_database_outage_answers_503_and_loses_no_write(team, server, database_proxy):
    with WriteLoad(server, team).run() as load:
        for _ in range(5):
            database_proxy.cut_connections()
            expected_count = len(load.failures) + 2 * WRITER_COUNT
            wait_until(lambda count=expected_count: len(load.failures) >= count)
            database_proxy.restore_connections()
            load.wait_for_writes()

    assert set(load.failures) == {503}
    assert_writes_are_intact(team, load)


def test_redis_outage_fails_no_write(team, server, redis_proxy):
    with WriteLoad(server, team).run() as load:
        redis_proxy.cut_connections()
        load.wait_for_writes()
        redis_proxy.restore_connections()
        load.wait_for_writes()

    assert load.failures == []
    assert_writes_are_intact(team, load)
