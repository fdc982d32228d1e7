"""What a user may do on a project and on the records under it."""

from enum import StrEnum, auto

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, get_company_actions
from mortise.core.errors import require_action
from mortise.customers.policy import is_admin_or_owner
from mortise.models.companies import User
from mortise.models.projects import Project


class ProjectAction(StrEnum):
    EDIT = auto()
    CANCEL = auto()
    RESTORE = auto()
    DELETE = auto()
    LINK_MEASUREMENT = auto()
    EDIT_DESIGNS = auto()
    EDIT_BUDGETS = auto()
    MANAGE_STAGES = auto()
    POST_SITE_LOG = auto()
    UNDO_STAGE_TRANSITION = auto()
    REQUEST_INSPECTION = auto()
    INSPECT = auto()
    FIX_DEFECTS = auto()
    VOID_RECORDS = auto()
    HAND_OVER = auto()
    CREATE_WARRANTY_TICKET = auto()
    MANAGE_CONTRACT = auto()
    RECORD_EXISTING_CONTRACT = auto()
    RECORD_PAYMENT = auto()
    EDIT_CHANGE_ORDERS = auto()
    MANAGE_COSTS = auto()


_OWNER_ACTIONS = {
    ProjectAction.EDIT,
    ProjectAction.CANCEL,
    ProjectAction.MANAGE_CONTRACT,
    ProjectAction.RECORD_PAYMENT,
    ProjectAction.CREATE_WARRANTY_TICKET,
}
_DESIGNER_ACTIONS = {
    ProjectAction.LINK_MEASUREMENT,
    ProjectAction.EDIT_DESIGNS,
    ProjectAction.EDIT_BUDGETS,
    ProjectAction.EDIT_CHANGE_ORDERS,
}
_MANAGER_ACTIONS = {
    ProjectAction.MANAGE_STAGES,
    ProjectAction.POST_SITE_LOG,
    ProjectAction.REQUEST_INSPECTION,
    ProjectAction.FIX_DEFECTS,
    ProjectAction.HAND_OVER,
    ProjectAction.CREATE_WARRANTY_TICKET,
    ProjectAction.RECORD_PAYMENT,
    ProjectAction.EDIT_CHANGE_ORDERS,
    ProjectAction.MANAGE_COSTS,
}


def get_project_actions(user: User, project: Project) -> set[ProjectAction]:
    if user.is_admin:
        return set(ProjectAction)
    actions = set()
    if is_admin_or_owner(user, project.customer):
        actions |= _OWNER_ACTIONS
    if project.designer_id == user.id:
        actions |= _DESIGNER_ACTIONS
    if project.pm_id == user.id:
        actions |= _MANAGER_ACTIONS
    if CompanyAction.INSPECT in get_company_actions(user):
        actions.add(ProjectAction.INSPECT)
    return actions


def require_project_action(action: ProjectAction, project: Project) -> None:
    require_action(action, get_project_actions(get_current_user(), project))
