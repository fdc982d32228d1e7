from uuid import UUID

from flask_smorest import Blueprint

from mortise.budgets import schemas, service
from mortise.budgets.comparison import BudgetComparison, compare_budget
from mortise.budgets.queries import get_budget_with_lines
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import require_fresh_record
from mortise.models.budgets import Budget
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction
from mortise.reviews import service as reviews
from mortise.reviews.queries import VersionQuery, list_versions
from mortise.reviews.schemas import ApprovalSchema, RejectionSchema, VersionQuerySchema

blueprint = Blueprint("budgets", __name__)


@blueprint.get("/budgets")
@blueprint.arguments(VersionQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.BudgetSummarySchema))
def list_budgets(query: VersionQuery) -> Page[Budget]:
    return list_versions(Budget, query)


@blueprint.post("/budgets")
@blueprint.arguments(schemas.BudgetCreationSchema)
@blueprint.response(201, schemas.BudgetSchema)
def create_budget(creation: service.BudgetCreation) -> Budget:
    """Create the next draft: a copy of `sourceId`, the lines of `templateId`, or empty."""
    project = lock_project_for(ProjectAction.EDIT_BUDGETS, creation["project_id"])
    return service.create_budget(project, creation)


@blueprint.get("/budgets/<uuid:budget_id>")
@blueprint.response(200, schemas.BudgetSchema)
def get_budget(budget_id: UUID) -> Budget:
    return get_budget_with_lines(budget_id)


@blueprint.patch("/budgets/<uuid:budget_id>")
@blueprint.arguments(schemas.BudgetUpdateSchema)
@blueprint.response(200, schemas.BudgetSchema)
def update_budget(update: service.BudgetUpdate, budget_id: UUID) -> Budget:
    draft = service.lock_draft_budget(budget_id)
    require_fresh_record(draft, update["updated_at"], schemas.BudgetSchema)
    service.update_budget(draft, update)
    return draft


@blueprint.delete("/budgets/<uuid:budget_id>")
@blueprint.response(204)
def delete_budget(budget_id: UUID) -> None:
    reviews.delete_draft(service.lock_draft_budget(budget_id))


@blueprint.post("/budgets/<uuid:budget_id>/generate")
@blueprint.arguments(schemas.LineGenerationSchema, as_kwargs=True)
@blueprint.response(200, schemas.BudgetSchema)
def generate_lines(budget_id: UUID, template_id: UUID) -> Budget:
    """Add the lines of a budget template for every measured room."""
    draft = service.lock_draft_budget(budget_id)
    service.generate_lines(draft, template_id)
    return draft


@blueprint.post("/budgets/<uuid:budget_id>/submit")
@blueprint.response(200, schemas.BudgetSchema)
def submit_budget(budget_id: UUID) -> Budget:
    draft = service.lock_draft_budget(budget_id)
    service.submit_budget(draft)
    return draft


@blueprint.post("/budgets/<uuid:budget_id>/approve")
@blueprint.arguments(ApprovalSchema, as_kwargs=True)
@blueprint.response(200, schemas.BudgetSchema)
def approve_budget(budget_id: UUID, comment: str) -> Budget:
    budget = reviews.lock_submission(Budget, budget_id)
    service.approve_budget(budget, comment)
    return budget


@blueprint.post("/budgets/<uuid:budget_id>/reject")
@blueprint.arguments(RejectionSchema, as_kwargs=True)
@blueprint.response(200, schemas.BudgetSchema)
def reject_budget(budget_id: UUID, comment: str) -> Budget:
    budget = reviews.lock_submission(Budget, budget_id)
    reviews.reject_submission(budget, comment)
    return budget


@blueprint.get("/budgets/<uuid:budget_id>/comparison")
@blueprint.response(200, schemas.BudgetComparisonSchema)
def get_comparison(budget_id: UUID) -> BudgetComparison:
    return compare_budget(get_budget_with_lines(budget_id))
