"""Two server processes on one throwaway database: `python -m dev.cluster`.

It prints their URLs on one line, and stops and removes its data when stdin closes.
"""

import os
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

import flask_migrate

from dev.app import create_dev_app
from dev.environment import use_throwaway_environment
from dev.server_process import run_gunicorn


@contextmanager
def run_server_process(environment: Mapping[str, str]) -> Iterator[str]:
    """Serve the dev app through gunicorn, and yield its URL."""
    options = ["--graceful-timeout=1", "--log-level=warning"]
    with run_gunicorn("dev.app:create_dev_app()", *options, environment=environment) as server:
        yield server.url


def serve_cluster() -> None:
    with use_throwaway_environment():
        with create_dev_app().app_context():
            flask_migrate.upgrade()
        with (
            run_server_process(os.environ) as first_url,
            run_server_process(os.environ) as second_url,
        ):
            print(first_url, second_url, flush=True)
            sys.stdin.read()


if __name__ == "__main__":
    serve_cluster()
