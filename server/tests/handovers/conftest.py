import pytest

from mortise.models.projects import ProjectStage


@pytest.fixture
def project(team):
    return team.create_project(stage=ProjectStage.COMPLETED)
