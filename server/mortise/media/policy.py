from mortise.core.extensions import db
from mortise.models.companies import User
from mortise.models.customers import Customer
from mortise.models.media import Media, MediaVisibility
from mortise.models.projects import Project


def can_view_media(user: User, media: Media) -> bool:
    """`user` must be the current user, for whom `can_view_phone` is computed."""
    match media.visibility:
        case MediaVisibility.UPLOADER:
            return media.uploader_id == user.id
        case MediaVisibility.COMPANY:
            return True
        case MediaVisibility.PHONE_VIEWERS:
            customer = _find_customer(media)
            return customer is not None and customer.can_view_phone
        case MediaVisibility.COST_VIEWERS:
            project = _find_project(media)
            return project is not None and (user.is_admin or project.pm_id == user.id)


def _find_project(media: Media) -> Project | None:
    return db.session.get(Project, media.project_id) if media.project_id else None


def _find_customer(media: Media) -> Customer | None:
    if media.customer_id:
        return db.session.get(Customer, media.customer_id)
    project = _find_project(media)
    return project.customer if project else None
