"""The production command, with its log in a file."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.server_process import PRODUCTION_APP, SERVER_DIRECTORY, ServerProcess, run_gunicorn
from tests.support.processes import TIMEOUT_SECONDS


@dataclass
class ProductionServer:
    process: ServerProcess
    log_path: Path

    def request(self, token, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {token}"} | (headers or {})
        return requests.request(
            method, self.process.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    def read_log_entries(self):
        return [
            json.loads(line)
            for line in self.log_path.read_text().splitlines()
            if line.startswith("{")
        ]


@contextmanager
def run_production_server(environment, log_path, directory=SERVER_DIRECTORY):
    with (
        log_path.open("w") as log_file,
        run_gunicorn(
            PRODUCTION_APP, environment=environment, directory=directory, log_file=log_file
        ) as process,
    ):
        yield ProductionServer(process, log_path)
