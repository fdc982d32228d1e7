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

import flask_migrate
import requests

from dev.app import create_dev_app
from dev.environment import use_throwaway_environment

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 120


@contextmanager
def run_server_process(environment: Mapping[str, str]) -> Iterator[str]:
    """Serve the dev app through gunicorn on a free loopback port, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", "--worker-class=gevent", "--timeout=120"]
        options += ["--graceful-timeout=1", "--log-level=warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "dev.app:create_dev_app()"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.terminate()
        process.wait()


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
