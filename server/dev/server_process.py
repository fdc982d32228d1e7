"""gunicorn with one gevent worker, on a free loopback port."""

import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO, Any

import psutil
import requests

SERVER_DIRECTORY = Path(__file__).parent.parent
PRODUCTION_APP = "mortise.wsgi:app"
START_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    url: str
    master: psutil.Process

    def get_worker(self) -> psutil.Process:
        (worker,) = self.master.children()
        return worker


@contextmanager
def run_gunicorn(
    app_name: str,
    *options: str,
    environment: Mapping[str, str] | None = None,
    directory: Path = SERVER_DIRECTORY,
    log_file: IO[Any] | None = None,
) -> Iterator[ServerProcess]:
    """Yield once `/health` answers, and stop the server on exit."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [sys.executable, "-m", "gunicorn", "--worker-class=gevent"]
        command += [f"--bind=fd://{listener.fileno()}", f"--timeout={START_TIMEOUT_SECONDS}"]
        process = subprocess.Popen(
            [*command, *options, app_name],
            cwd=directory,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
    try:
        requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        yield ServerProcess(url, psutil.Process(process.pid))
    finally:
        process.terminate()
        process.wait()
