"""Sockets connect to a gunicorn process. Writes go to the test's own app, so they cross Redis."""

import pytest
import redis
import socketio

from dev.cluster import run_server_process
from tests.support.processes import TIMEOUT_SECONDS, create_environment, wait_until


class RecordingSocket:
    def __init__(self, url, handshake):
        self.events = []
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("recordsChanged", self.events.append)
        self.client.connect(
            url, auth=handshake, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def list_kinds(self):
        return [change["kind"] for event in self.events for change in event["changes"]]

    def wait_for_kind(self, kind):
        wait_until(lambda: kind in self.list_kinds())


@pytest.fixture(scope="session")
def server_url(app, settings):
    with run_server_process(create_environment(settings)) as url:
        yield url


@pytest.fixture
def open_socket():
    sockets = []

    def connect_socket(url, handshake):
        sockets.append(RecordingSocket(url, handshake))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        socket.client.disconnect()


@pytest.fixture
def connect(open_socket, server_url, settings):
    """Return a function that opens a socket with a token, once the server listens to Redis."""
    client = redis.Redis.from_url(settings.redis_url)

    def connect_with_token(token):
        socket = open_socket(server_url, {"token": token})
        wait_until(lambda: client.pubsub_channels(f"{settings.redis_key_prefix}:live"))
        return socket

    return connect_with_token
