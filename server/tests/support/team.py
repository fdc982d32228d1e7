from functools import cached_property

from mortise.accounts.authentication import set_current_user
from mortise.accounts.sessions import start_session
from mortise.core.extensions import db
from tests.support.api import ApiClient
from tests.support.factories import (
    CompanyFactory,
    CustomerFactory,
    MediaFactory,
    ProjectFactory,
    UserFactory,
)


def create_signed_in_client(app, account_id):
    with app.app_context():
        tokens = start_session(account_id)
        db.session.commit()
    return ApiClient(app, tokens.access_token)


class Member(ApiClient):
    """A signed-in user. Access tokens expire, so create members after moving the clock."""

    def __init__(self, app, user):
        super().__init__(app, create_signed_in_client(app, user.auth_subject).token)
        self.user = user
        self.id = user.id

    def create_media_key(self):
        return MediaFactory(company_id=self.user.company_id, uploader_id=self.id).key


def run_as_member(member, function, *arguments, **options):
    """Call a service function outside a request, and commit."""
    with member.app.app_context():
        set_current_user(member.user)
        result = function(*arguments, **options)
        db.session.commit()
        return result


def _define_member(*roles):
    return cached_property(lambda team: team.add_member(*roles))


class Team:
    """A company. `owner`, `project_designer` and `project_manager` are related to its records."""

    admin = _define_member("admin")
    owner = _define_member("sales")
    project_designer = _define_member("designer")
    project_manager = _define_member("pm")
    sales = _define_member("sales")
    designer = _define_member("designer")
    reviewer = _define_member("reviewer")
    pm = _define_member("pm")
    inspector = _define_member("inspector")

    def __init__(self, app):
        self.app = app
        self.company = CompanyFactory()

    def add_member(self, *roles, **values):
        return Member(
            self.app, UserFactory(company_id=self.company.id, roles=list(roles), **values)
        )

    def create(self, record_factory, **values):
        return record_factory(company_id=self.company.id, **values)

    def create_customer(self, **values):
        return self.create(CustomerFactory, **{"owner_id": self.owner.id} | values)

    def create_project(self, **values):
        defaults = {"designer_id": self.project_designer.id, "pm_id": self.project_manager.id}
        if "customer_id" not in values:
            defaults["customer_id"] = self.create_customer().id
        return self.create(ProjectFactory, **defaults | values)
