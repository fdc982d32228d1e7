"""The production command, run on a free loopback port."""

import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import psutil
import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s."
        time.sleep(0.02)


def create_environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@dataclass
class ProductionServer:
    url: str
    process: subprocess.Popen
    log_path: Path

    def request(self, token, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {token}"} | (headers or {})
        return requests.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    def kill_workers(self):
        for worker in psutil.Process(self.process.pid).children():
            worker.kill()

    def read_log_entries(self):
        return [
            json.loads(line)
            for line in self.log_path.read_text().splitlines()
            if line.startswith("{")
        ]


@contextmanager
def run_production_server(environment, log_path, directory=SERVER_DIRECTORY):
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [
            "--worker-class=gevent",
            f"--bind=fd://{listener.fileno()}",
            f"--timeout={TIMEOUT_SECONDS}",
        ]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "mortise.wsgi:app"],
            cwd=directory,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
    try:
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield ProductionServer(url, process, log_path)
    finally:
        process.terminate()
        process.wait()
