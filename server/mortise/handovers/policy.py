from enum import StrEnum, auto

from mortise.models.companies import User
from mortise.models.handovers import WarrantyTicket
from mortise.projects.policy import ProjectAction, get_project_actions


class WarrantyTicketAction(StrEnum):
    EDIT = auto()
    RESOLVE = auto()
    REOPEN = auto()


def get_ticket_actions(user: User, ticket: WarrantyTicket) -> set[WarrantyTicketAction]:
    if ProjectAction.CREATE_WARRANTY_TICKET in get_project_actions(user, ticket.project):
        return set(WarrantyTicketAction)
    return {WarrantyTicketAction.RESOLVE} if ticket.assignee_id == user.id else set()
