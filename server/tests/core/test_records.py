from mortise.core.company_scope import set_company_scope
from mortise.core.records import get_record, lock_record
from mortise.models.customers import Customer
from mortise.models.projects import Project
from tests.support.api import record_statements


def test_relationship_to_a_locked_record_needs_no_query(app, team):
    created_project = team.create_project()
    with app.app_context():
        set_company_scope(team.company.id)
        project = get_record(Project, created_project.id)
        lock_record(Customer, project.customer_id)

        with record_statements() as statements:
            customer = project.customer

    assert (customer.id, statements) == (project.customer_id, [])
