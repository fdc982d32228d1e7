from datetime import datetime
from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.policy import CompanyAction, require_company_action
from mortise.contracts.instalments import TriggerUpdate, update_trigger
from mortise.contracts.locks import lock_terms
from mortise.contracts.schedule import get_or_create_schedule, update_schedule
from mortise.contracts.schemas import instalments as schemas
from mortise.core.records import get_record, lock_record, require_fresh_record
from mortise.models.instalments import Instalment, InstalmentSchedule, ScheduleItem
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("instalments", __name__)


@blueprint.get("/instalments/<uuid:instalment_id>")
@blueprint.response(200, schemas.InstalmentSchema)
def get_instalment(instalment_id: UUID) -> Instalment:
    return get_record(Instalment, instalment_id)


@blueprint.patch("/instalments/<uuid:instalment_id>")
@blueprint.arguments(schemas.TriggerUpdateSchema)
@blueprint.response(200, schemas.InstalmentSchema)
def update_instalment_trigger(update: TriggerUpdate, instalment_id: UUID) -> Instalment:
    """Change when the instalment falls due. Its amount cannot be edited."""
    instalment = lock_terms(Instalment, instalment_id, ProjectAction.RECORD_PAYMENT)
    require_fresh_record(instalment, update["updated_at"], schemas.InstalmentSchema)
    update_trigger(instalment, update)
    return instalment


@blueprint.get("/instalment-schedule")
@blueprint.response(200, schemas.InstalmentScheduleSchema)
def get_instalment_schedule() -> InstalmentSchedule:
    return get_or_create_schedule()


@blueprint.patch("/instalment-schedule")
@blueprint.arguments(schemas.InstalmentScheduleUpdateSchema, as_kwargs=True)
@blueprint.response(200, schemas.InstalmentScheduleSchema)
def update_instalment_schedule(
    updated_at: datetime, items: list[ScheduleItem]
) -> InstalmentSchedule:
    """Change the instalments of future contracts."""
    require_company_action(CompanyAction.MANAGE_COMPANY)
    schedule = lock_record(InstalmentSchedule, get_or_create_schedule().id)
    require_fresh_record(schedule, updated_at, schemas.InstalmentScheduleSchema)
    update_schedule(schedule, items)
    return schedule
