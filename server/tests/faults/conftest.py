import pytest

from tests.faults.production_server import run_production_server
from tests.support.processes import create_environment


@pytest.fixture
def server(app, settings, tmp_path):
    with run_production_server(create_environment(settings), tmp_path / "server.log") as server:
        yield server
