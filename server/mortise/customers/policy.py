from enum import StrEnum, auto

from mortise.accounts.authentication import get_current_user
from mortise.accounts.policy import CompanyAction, has_company_action
from mortise.core.errors import require_action
from mortise.customers.queries import has_visit
from mortise.models.companies import User
from mortise.models.customers import Appointment, Customer


class CustomerAction(StrEnum):
    EDIT = auto()
    CHANGE_STATUS = auto()
    BOOK_VISIT = auto()
    CONVERT = auto()
    ADD_FOLLOW_UP = auto()
    MEASURE = auto()
    REASSIGN = auto()
    DELETE = auto()


class AppointmentAction(StrEnum):
    EDIT = auto()
    CANCEL = auto()
    MEASURE = auto()


def is_admin_or_owner(user: User, customer: Customer) -> bool:
    return user.is_admin or customer.owner_id == user.id


def get_customer_actions(user: User, customer: Customer) -> set[CustomerAction]:
    actions = set()
    if user.is_admin:
        actions |= {CustomerAction.REASSIGN, CustomerAction.DELETE}
    if is_admin_or_owner(user, customer):
        actions |= {
            CustomerAction.EDIT,
            CustomerAction.CHANGE_STATUS,
            CustomerAction.BOOK_VISIT,
            CustomerAction.CONVERT,
        }
    # `can_view_phone` holds for an admin, the owner and a project's team.
    if is_admin_or_owner(user, customer) or customer.can_view_phone or has_visit(user, customer):
        actions.add(CustomerAction.ADD_FOLLOW_UP)
    if has_company_action(user, CompanyAction.MEASURE):
        actions.add(CustomerAction.MEASURE)
    return actions


def get_appointment_actions(user: User, appointment: Appointment) -> set[AppointmentAction]:
    actions = set()
    if is_admin_or_owner(user, appointment.customer):
        actions |= {AppointmentAction.EDIT, AppointmentAction.CANCEL}
    if has_company_action(user, CompanyAction.MEASURE):
        actions.add(AppointmentAction.MEASURE)
    return actions


def require_customer_action(action: CustomerAction, customer: Customer) -> None:
    require_action(action, get_customer_actions(get_current_user(), customer))


def require_appointment_action(action: AppointmentAction, appointment: Appointment) -> None:
    require_action(action, get_appointment_actions(get_current_user(), appointment))
