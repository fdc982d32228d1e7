import pytest

from tests.faults.production_server import create_environment, run_production_server


@pytest.fixture
def server(app, settings, tmp_path):
    with run_production_server(create_environment(settings), tmp_path / "server.log") as server:
        yield server
