from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, lock_record, require_fresh_record
from mortise.customers.policy import CustomerAction, require_customer_action
from mortise.models.customers import Customer
from mortise.models.projects import Project
from mortise.projects import album, queries, schemas, service
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction, require_project_action

blueprint = Blueprint("projects", __name__)


@blueprint.get("/projects")
@blueprint.arguments(schemas.ProjectQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.ProjectSummarySchema))
def list_projects(query: queries.ProjectQuery) -> Page[Project]:
    return queries.list_projects(get_current_user(), query)


@blueprint.get("/projects/counts")
@blueprint.arguments(schemas.ProjectCountQuerySchema, location="query")
@blueprint.response(200, schemas.ProjectCountsSchema)
def count_projects(query: queries.ProjectCountQuery) -> dict[str, int]:
    return queries.count_projects(get_current_user(), query)


@blueprint.post("/projects")
@blueprint.arguments(schemas.ProjectCreationSchema)
@blueprint.response(201, schemas.ProjectSchema)
def convert_customer(creation: service.ProjectCreation) -> Project:
    customer = lock_record(Customer, creation["customer_id"])
    require_customer_action(CustomerAction.CONVERT, customer)
    return queries.get_project(service.convert_customer(customer, creation).id)


@blueprint.get("/projects/<uuid:project_id>")
@blueprint.response(200, schemas.ProjectSchema)
def get_project(project_id: UUID) -> Project:
    return queries.get_project(project_id)


@blueprint.get("/projects/<uuid:project_id>/album")
@blueprint.response(200, schemas.AlbumSchema)
def get_album(project_id: UUID) -> dict[str, list[album.AlbumEntry]]:
    return {"entries": album.list_album_entries(get_record(Project, project_id))}


@blueprint.patch("/projects/<uuid:project_id>")
@blueprint.arguments(schemas.ProjectUpdateSchema)
@blueprint.response(200, schemas.ProjectSchema)
def update_project(update: service.ProjectUpdate, project_id: UUID) -> Project:
    project = lock_project_for(ProjectAction.EDIT, project_id)
    require_fresh_record(project, update["updated_at"], schemas.ProjectSchema)
    service.update_project(project, update)
    return queries.get_project(project.id)


@blueprint.post("/projects/<uuid:project_id>/cancel")
@blueprint.arguments(schemas.ProjectCancellationSchema, as_kwargs=True)
@blueprint.response(200, schemas.ProjectSchema)
def cancel_project(project_id: UUID, reason: str) -> Project:
    project = lock_project_for(ProjectAction.CANCEL, project_id)
    service.cancel_project(project, reason)
    return project


@blueprint.post("/projects/<uuid:project_id>/restore")
@blueprint.response(200, schemas.ProjectSchema)
def restore_project(project_id: UUID) -> Project:
    project = lock_record(Project, project_id)
    require_project_action(ProjectAction.RESTORE, project)
    service.restore_project(project)
    return project


@blueprint.delete("/projects/<uuid:project_id>")
@blueprint.arguments(schemas.ProjectDeletionSchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_project(project_id: UUID, confirmation_name: str) -> None:
    project = lock_record(Project, project_id)
    require_project_action(ProjectAction.DELETE, project)
    service.delete_project(project, confirmation_name)
