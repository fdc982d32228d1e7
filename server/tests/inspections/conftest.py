import pytest

from mortise.models.projects import ProjectStage


@pytest.fixture
def project(team):
    return team.create_project(name="Riverside 12-1803", stage=ProjectStage.CONSTRUCTION)
