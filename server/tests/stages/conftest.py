import pytest

from mortise.models.projects import ProjectStage


@pytest.fixture
def project(team):
    return team.create_project(stage=ProjectStage.CONSTRUCTION)


@pytest.fixture
def manager(team):
    return team.project_manager
