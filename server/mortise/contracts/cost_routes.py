from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from mortise.contracts import costs
from mortise.contracts.cost_summary import CostSummary, summarize_costs
from mortise.contracts.locks import lock_entry, lock_project_for_entry
from mortise.contracts.schemas import costs as schemas
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, require_fresh_record
from mortise.models.costs import Cost
from mortise.models.projects import Project
from mortise.projects.policy import ProjectAction, require_project_action

blueprint = Blueprint("costs", __name__)


def _get_project_for_costs(project_id: UUID) -> Project:
    project = get_record(Project, project_id)
    require_project_action(ProjectAction.MANAGE_COSTS, project)
    return project


@blueprint.get("/projects/<uuid:project_id>/cost-summary")
@blueprint.response(200, schemas.CostSummarySchema)
def get_cost_summary(project_id: UUID) -> CostSummary:
    return summarize_costs(_get_project_for_costs(project_id))


@blueprint.get("/costs")
@blueprint.arguments(schemas.CostQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.CostSchema))
def list_costs(query: costs.CostQuery) -> Page[Cost]:
    return costs.list_costs(_get_project_for_costs(query["project_id"]), query)


@blueprint.post("/costs")
@blueprint.arguments(schemas.CostCreationSchema)
@blueprint.response(201, schemas.CostSchema)
def record_cost(creation: costs.CostCreation) -> Cost:
    project = lock_project_for_entry(ProjectAction.MANAGE_COSTS, creation["project_id"])
    return costs.record_cost(project, creation)


@blueprint.get("/costs/<uuid:cost_id>")
@blueprint.response(200, schemas.CostSchema)
def get_cost(cost_id: UUID) -> Cost:
    cost = get_record(Cost, cost_id)
    require_project_action(ProjectAction.MANAGE_COSTS, cost.project)
    return cost


@blueprint.patch("/costs/<uuid:cost_id>")
@blueprint.arguments(schemas.CostUpdateSchema)
@blueprint.response(200, schemas.CostSchema)
def update_cost(update: dict[str, Any], cost_id: UUID) -> Cost:
    cost = lock_entry(Cost, cost_id, ProjectAction.MANAGE_COSTS)
    require_fresh_record(cost, update["updated_at"], schemas.CostSchema)
    costs.update_cost(cost, update)
    return cost


@blueprint.delete("/costs/<uuid:cost_id>")
@blueprint.response(204)
def delete_cost(cost_id: UUID) -> None:
    costs.delete_cost(lock_entry(Cost, cost_id, ProjectAction.MANAGE_COSTS))
