import pytest


@pytest.fixture
def customer(team):
    return team.create_customer()


@pytest.fixture
def project(team, customer):
    return team.create_project(customer_id=customer.id)
