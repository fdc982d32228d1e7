from enum import StrEnum, auto

from mortise.accounts.policy import CompanyAction, has_company_action
from mortise.models.companies import User
from mortise.models.measurements import Measurement


class MeasurementAction(StrEnum):
    EDIT = auto()
    """Change or submit it, and delete it before submission."""


def get_measurement_actions(user: User, measurement: Measurement) -> set[MeasurementAction]:
    can_measure = has_company_action(user, CompanyAction.MEASURE)
    return {MeasurementAction.EDIT} if can_measure else set()
