"""Actions on inspections, defects and requests. Each follows from one project action."""

from enum import StrEnum, auto

from mortise.models.companies import User
from mortise.models.inspections import Defect, Inspection, InspectionRequest
from mortise.projects.policy import ProjectAction, get_project_actions


class InspectionAction(StrEnum):
    VOID = auto()


class DefectAction(StrEnum):
    FIX = auto()
    VERIFY = auto()
    REOPEN = auto()


class InspectionRequestAction(StrEnum):
    INSPECT = auto()
    CANCEL = auto()


REQUIRED_PROJECT_ACTIONS: dict[StrEnum, ProjectAction] = {
    InspectionAction.VOID: ProjectAction.VOID_RECORDS,
    DefectAction.FIX: ProjectAction.FIX_DEFECTS,
    DefectAction.VERIFY: ProjectAction.INSPECT,
    DefectAction.REOPEN: ProjectAction.INSPECT,
    InspectionRequestAction.INSPECT: ProjectAction.INSPECT,
    InspectionRequestAction.CANCEL: ProjectAction.REQUEST_INSPECTION,
}


def get_record_actions(
    action_type: type[StrEnum], user: User, record: Inspection | Defect | InspectionRequest
) -> list[StrEnum]:
    """Return the members of `action_type` that `user` may do on `record`."""
    project_actions = get_project_actions(user, record.project)
    return [action for action in action_type if REQUIRED_PROJECT_ACTIONS[action] in project_actions]
