"""Helpers for tests that start server, worker or SMTP processes."""

import os
import socket
import time

TIMEOUT_SECONDS = 120


def create_environment(settings, **variables):
    """Return the environment of a process that shares the test app's database and Redis keys."""
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        **variables,
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No truthy result within {TIMEOUT_SECONDS} s."
        time.sleep(0.05)
    return value
