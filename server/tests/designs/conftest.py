import pytest


@pytest.fixture
def project(team):
    return team.create_project()
