"""Contracts. Every function needs the project to be locked."""

from datetime import date
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.contracts import agreements, instalments
from mortise.contracts.change_orders import close_change_orders
from mortise.contracts.queries import find_current_contract
from mortise.core.errors import ConflictError
from mortise.core.records import add_record, apply_changes, delete_record
from mortise.customers.status import advance_status
from mortise.models.activity import ActivityVerb
from mortise.models.budgets import Budget
from mortise.models.contracts import Contract
from mortise.models.customers import CustomerStatus
from mortise.models.projects import Project
from mortise.reviews.queries import find_current_version


class ContractCreation(TypedDict):
    id: UUID
    project_id: UUID
    signing_date: date
    duration_days: int


def create_contract(project: Project, creation: ContractCreation) -> Contract:
    """Draft a contract from the project's current approved budget."""
    budget = find_current_version(Budget, project.id)
    if budget is None:
        message = f"Project id={project.id} has no approved budget."
        raise ConflictError("approved_budget_required", message)
    contract = Contract(
        **creation,
        budget_id=budget.id,
        amount=budget.amount_payable,
        subtotal=budget.subtotal,
        discount=budget.discount,
        fee_rate=budget.fee_rate,
        tax_rate=budget.tax_rate,
    )
    return _add_contract(project, contract)


def record_existing_contract(
    project: Project, creation: ContractCreation, amount: Decimal, photos: list[str]
) -> Contract:
    """Record a signed paper contract. Its change orders use the company's present rates."""
    company = get_current_user().company
    contract = Contract(
        **creation, amount=amount, fee_rate=company.fee_rate, tax_rate=company.tax_rate
    )
    sign_contract(_add_contract(project, contract), {"photos": photos})
    return contract


def sign_contract(contract: Contract, evidence: agreements.Evidence) -> None:
    project = contract.project
    agreements.mark_signed(contract, evidence)
    instalments.recalculate_receivables(project)
    record_activity(
        ActivityVerb.SIGNED, contract, project, subject=project.name, amount=contract.amount
    )
    advance_status(project.customer_id, CustomerStatus.SIGNED)


def delete_draft_contract(contract: Contract) -> None:
    if contract.signed_at:
        message = f"Contract id={contract.id} is signed, so it can only be voided."
        raise ConflictError("already_signed", message)
    project = contract.project
    instalments.delete_instalments(project)
    record_activity(ActivityVerb.DELETED, contract, project, subject=project.name)
    delete_record(contract)


def void_contract(contract: Contract, reason: str) -> None:
    """Void the contract with its change orders. Payments stay, and settle the next contract."""
    if contract.signed_at is None:
        message = f"Contract id={contract.id} is a draft, so it can only be deleted."
        raise ConflictError("contract_not_signed", message)
    project = contract.project
    agreements.mark_voided(contract, reason)
    instalments.delete_instalments(project)
    close_change_orders(contract, reason)
    apply_changes(project, {"contract_amount": None, "has_signed_contract": False})
    record_activity(
        ActivityVerb.VOIDED,
        contract,
        project,
        subject=project.name,
        note=reason,
        amount=contract.amount,
    )


def _add_contract(project: Project, contract: Contract) -> Contract:
    if find_current_contract(project):
        raise ConflictError("contract_exists", f"Project id={project.id} already has a contract.")
    add_record(contract)
    instalments.create_contract_instalments(contract)
    instalments.recalculate_receivables(project)
    record_activity(
        ActivityVerb.CREATED, contract, project, subject=project.name, amount=contract.amount
    )
    return contract
