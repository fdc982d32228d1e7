from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, require_fresh_record
from mortise.models.companies import User
from mortise.staff import assignments, queries, schemas, service

blueprint = Blueprint("staff", __name__)


@blueprint.get("/users")
@blueprint.arguments(schemas.UserQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.UserSchema))
def list_users(query: queries.UserQuery) -> Page[User]:
    return queries.list_users(query)


@blueprint.get("/users/<uuid:user_id>")
@blueprint.response(200, schemas.UserSchema)
def get_user(user_id: UUID) -> User:
    return get_record(User, user_id)


@blueprint.patch("/users/<uuid:user_id>")
@blueprint.arguments(schemas.UserUpdateSchema)
@blueprint.response(200, schemas.UserSchema)
def update_user(update: service.UserUpdate, user_id: UUID) -> User:
    """Everyone can change their own name. Anything else needs an admin."""
    if "roles" in update or user_id != get_current_user().id:
        require_company_action(CompanyAction.MANAGE_STAFF)
    user = service.lock_user(user_id)
    require_fresh_record(user, update["updated_at"], schemas.UserSchema)
    service.update_user(user, update)
    return user


@blueprint.get("/users/<uuid:user_id>/assignments")
@blueprint.response(200, schemas.AssignmentCountsSchema)
def count_assignments(user_id: UUID) -> dict[str, int]:
    require_company_action(CompanyAction.MANAGE_STAFF)
    return assignments.count_assignments(get_record(User, user_id))


@blueprint.post("/users/<uuid:user_id>/reassign")
@blueprint.arguments(schemas.ReplacementsSchema)
@blueprint.response(200, schemas.UserSchema)
def reassign_work(replacements: assignments.Replacements, user_id: UUID) -> User:
    require_company_action(CompanyAction.MANAGE_STAFF)
    user = service.lock_user(user_id)
    assignments.reassign_work(user, replacements)
    return user


@blueprint.post("/users/<uuid:user_id>/deactivate")
@blueprint.arguments(schemas.ReplacementsSchema)
@blueprint.response(200, schemas.UserSchema)
def deactivate_user(replacements: assignments.Replacements, user_id: UUID) -> User:
    """End the user's sessions and sockets, and reassign their open work."""
    require_company_action(CompanyAction.MANAGE_STAFF)
    user = service.lock_user(user_id)
    service.deactivate_user(user)
    assignments.reassign_work(user, replacements)
    return user


@blueprint.post("/users/<uuid:user_id>/reactivate")
@blueprint.response(200, schemas.UserSchema)
def reactivate_user(user_id: UUID) -> User:
    require_company_action(CompanyAction.MANAGE_STAFF)
    user = service.lock_user(user_id)
    service.reactivate_user(user)
    return user
