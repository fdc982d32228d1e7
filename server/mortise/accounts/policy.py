"""The tabs and company-level actions of each role."""

from enum import StrEnum, auto

from mortise.accounts.authentication import get_current_user
from mortise.core.errors import require_action
from mortise.models.companies import Role, User


class Tab(StrEnum):
    WORKBENCH = auto()
    CUSTOMERS = auto()
    PROJECTS = auto()
    INSPECTIONS = auto()
    ME = auto()


class CompanyAction(StrEnum):
    CREATE_CUSTOMER = auto()
    REASSIGN_CUSTOMERS = auto()
    MEASURE = auto()
    REVIEW = auto()
    RUN_SITES = auto()
    INSPECT = auto()
    MANAGE_STAFF = auto()
    MANAGE_CATALOG = auto()
    MANAGE_COMPANY = auto()
    VIEW_REPORTS = auto()


_ROLES_BY_TAB = {
    Tab.WORKBENCH: tuple(Role),
    Tab.CUSTOMERS: (Role.ADMIN, Role.SALES, Role.DESIGNER),
    Tab.PROJECTS: tuple(Role),
    Tab.INSPECTIONS: (Role.ADMIN, Role.INSPECTOR, Role.PM, Role.REVIEWER),
    Tab.ME: tuple(Role),
}

_ROLES_BY_ACTION = {
    CompanyAction.CREATE_CUSTOMER: (Role.ADMIN, Role.SALES),
    CompanyAction.REASSIGN_CUSTOMERS: (Role.ADMIN,),
    CompanyAction.MEASURE: (Role.ADMIN, Role.DESIGNER),
    CompanyAction.REVIEW: (Role.REVIEWER,),
    CompanyAction.RUN_SITES: (Role.ADMIN, Role.PM),
    CompanyAction.INSPECT: (Role.ADMIN, Role.INSPECTOR),
    CompanyAction.MANAGE_STAFF: (Role.ADMIN,),
    CompanyAction.MANAGE_CATALOG: (Role.ADMIN,),
    CompanyAction.MANAGE_COMPANY: (Role.ADMIN,),
    CompanyAction.VIEW_REPORTS: (Role.ADMIN,),
}


def get_tabs(user: User) -> list[Tab]:
    return [tab for tab, roles in _ROLES_BY_TAB.items() if user.has_role(*roles)]


def has_company_action(user: User, action: CompanyAction) -> bool:
    return user.has_role(*_ROLES_BY_ACTION[action])


def get_company_actions(user: User) -> list[CompanyAction]:
    return [action for action in CompanyAction if has_company_action(user, action)]


def require_company_action(action: CompanyAction) -> None:
    require_action(action, get_company_actions(get_current_user()))
