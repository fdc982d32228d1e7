from enum import StrEnum
from uuid import UUID

from mortise.core.records import get_record, lock_record
from mortise.inspections.policy import REQUIRED_PROJECT_ACTIONS
from mortise.inspections.queries import RecordT
from mortise.projects.lifecycle import lock_project_for


def lock_record_for(action: StrEnum, model: type[RecordT], record_id: UUID) -> RecordT:
    """Lock the record after its project, and require that the user may do `action` on it."""
    lock_project_for(REQUIRED_PROJECT_ACTIONS[action], get_record(model, record_id).project_id)
    return lock_record(model, record_id)
