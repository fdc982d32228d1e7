import pytest

from tests.contracts.job import Job
from tests.support.factories import update_record


@pytest.fixture
def job(team):
    update_record(team.company, language="en")
    return Job(team)


@pytest.fixture
def contract(job):
    """The job's signed contract of 10,000.00, with no fee, tax or discount."""
    return job.sign_contract()
