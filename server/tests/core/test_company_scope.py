import pytest
from sqlalchemy import func, select, update

from mortise.core.company_scope import set_company_scope
from mortise.core.extensions import db
from mortise.models.customers import Customer


def test_unscoped_query_matches_no_row(app, team):
    team.create_customer()

    with app.app_context():
        assert db.session.scalar(select(func.count(Customer.id))) == 0


def test_bulk_update_stays_within_the_scope(app, team, other_team):
    team.create_customer()
    other_team.create_customer()

    with app.app_context():
        set_company_scope(team.company.id)
        assert db.session.execute(update(Customer).values(notes="changed")).rowcount == 1


def test_insert_for_another_company_is_refused(app, team, other_team):
    customer = Customer(
        company_id=other_team.company.id, owner_id=team.owner.id, name="A", phone="1"
    )

    with app.app_context():
        set_company_scope(team.company.id)
        with pytest.raises(RuntimeError, match="Cannot insert Customer"):
            db.session.add(customer)
