"""The one predicate that decides who sees a customer's phone unmasked."""

from uuid import UUID

from sqlalchemy import Boolean, Uuid, bindparam, exists, or_
from sqlalchemy.orm import column_property

from mortise.models.companies import find_current_user
from mortise.models.customers import Customer
from mortise.models.projects import Project


def _get_viewer_id() -> UUID | None:
    user = find_current_user()
    return user.id if user else None


def _is_viewer_admin() -> bool:
    user = find_current_user()
    return user is not None and user.is_admin


_viewer_id = bindparam("viewer_id", callable_=_get_viewer_id, type_=Uuid)
_team_project = Project.__table__.alias("team_project")

Customer.can_view_phone = column_property(
    or_(
        bindparam("is_viewer_admin", callable_=_is_viewer_admin, type_=Boolean),
        Customer.owner_id == _viewer_id,
        exists()
        .where(
            _team_project.c.customer_id == Customer.id,
            or_(_team_project.c.designer_id == _viewer_id, _team_project.c.pm_id == _viewer_id),
        )
        .correlate_except(_team_project),
    ).is_(True)
)
