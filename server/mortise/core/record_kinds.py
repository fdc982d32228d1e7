"""The kinds of record that tasks, notifications, history and live events refer to."""

from enum import StrEnum, auto


class RecordKind(StrEnum):
    """Each value is the name of the record's table."""

    COMPANY = auto()
    USER = auto()
    INVITE = auto()
    CUSTOMER = auto()
    FOLLOW_UP = auto()
    APPOINTMENT = auto()
    MEASUREMENT = auto()
    PROJECT = auto()
    DESIGN = auto()
    BUDGET = auto()
    STAGE = auto()
    SITE_LOG = auto()
    INSPECTION = auto()
    INSPECTION_REQUEST = auto()
    DEFECT = auto()
    HANDOVER = auto()
    WARRANTY_TICKET = auto()
    CONTRACT = auto()
    INSTALMENT = auto()
    INSTALMENT_SCHEDULE = auto()
    PAYMENT = auto()
    CHANGE_ORDER = auto()
    COST = auto()
    PRICE_ITEM = auto()
    STAGE_TEMPLATE = auto()
    CHECKLIST_TEMPLATE = auto()
    BUDGET_TEMPLATE = auto()
    NOTIFICATION = auto()
