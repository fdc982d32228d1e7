"""Two server processes on one throwaway database: `python -m dev.cluster`.

It prints their URLs on one line, and stops and removes its data when stdin closes.
"""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import IO

import flask_migrate
import requests

from dev.app import create_dev_app
from dev.environment import use_throwaway_environment

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 120


@contextmanager
def run_gunicorn(
    app_name: str,
    environment: Mapping[str, str],
    *extra_options: str,
    log_file: IO[bytes] | None = None,
) -> Iterator[tuple[str, subprocess.Popen[bytes]]]:
    """Serve `app_name` on a free loopback port, and yield its URL and master process."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", "--worker-class=gevent", "--timeout=120"]
        options += ["--graceful-timeout=1", "--log-level=warning", *extra_options]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, app_name],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
    try:
        requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        yield url, process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_server_process(environment: Mapping[str, str]) -> Iterator[str]:
    """Serve the dev app, and yield its URL."""
    with run_gunicorn("dev.app:create_dev_app()", environment) as (url, _):
        yield url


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
