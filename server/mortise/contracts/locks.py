from typing import TypeVar
from uuid import UUID

from mortise.core.records import get_record, lock_record
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.costs import Cost
from mortise.models.instalments import Instalment
from mortise.models.payments import Payment
from mortise.models.projects import Project
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction, require_project_action

TermsT = TypeVar("TermsT", Contract, ChangeOrder, Instalment)
EntryT = TypeVar("EntryT", Payment, Cost)


def lock_terms(model: type[TermsT], record_id: UUID, action: ProjectAction) -> TermsT:
    """Lock a record that a cancelled project makes read-only, and its project."""
    lock_project_for(action, get_record(model, record_id).project_id)
    return lock_record(model, record_id)


def lock_project_for_entry(action: ProjectAction, project_id: UUID) -> Project:
    """Lock the project for a payment or a cost, which a cancelled project still accepts."""
    project = lock_record(Project, project_id)
    require_project_action(action, project)
    return project


def lock_entry(model: type[EntryT], record_id: UUID, action: ProjectAction) -> EntryT:
    lock_project_for_entry(action, get_record(model, record_id).project_id)
    return lock_record(model, record_id)
