"""Factories that commit through their own session, outside any company scope.

A domain's further factories are beside its tests.
"""

import secrets
from uuid import uuid4

import factory
from sqlalchemy.orm import scoped_session, sessionmaker

from mortise.models.accounts import Account
from mortise.models.companies import Company, User
from mortise.models.customers import Customer
from mortise.models.media import Media
from mortise.models.projects import Project

session = scoped_session(sessionmaker(expire_on_commit=False))


def generate_phone():
    return f"1{secrets.randbelow(10**10):010d}"


def reload_record(record):
    session.refresh(record)
    session.commit()
    return record


def update_record(record, **changes):
    for name, value in changes.items():
        setattr(record, name, value)
    session.commit()
    return record


def add_project_record(model, project, **values):
    record = model(company_id=project.company_id, project_id=project.id, **values)
    session.add(record)
    session.commit()
    return record


class RecordFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"


class CompanyFactory(RecordFactory):
    class Meta:
        model = Company

    name = "Test Decor"


class AccountFactory(RecordFactory):
    class Meta:
        model = Account

    phone = factory.LazyFunction(generate_phone)


class UserFactory(RecordFactory):
    class Meta:
        model = User

    display_name = factory.Sequence("User {}".format)
    phone = factory.LazyFunction(generate_phone)
    auth_subject = factory.LazyAttribute(lambda user: AccountFactory(phone=user.phone).id)


class CustomerFactory(RecordFactory):
    class Meta:
        model = Customer

    name = factory.Sequence("Customer {}".format)
    phone = factory.LazyFunction(generate_phone)


class ProjectFactory(RecordFactory):
    class Meta:
        model = Project

    name = factory.Sequence("Project {}".format)


class MediaFactory(RecordFactory):
    """A media row with no file."""

    class Meta:
        model = Media

    key = factory.LazyFunction(lambda: f"{uuid4()}.jpg")
