import pytest

from tests.budgets.factories import link_measurement
from tests.measurements.factories import create_room


@pytest.fixture
def project(team):
    return team.create_project()


@pytest.fixture
def room():
    return create_room()


@pytest.fixture
def measurement(team, project, room):
    return link_measurement(team, project, room)
