from decimal import Decimal
from typing import Unpack
from uuid import UUID

from flask_smorest import Blueprint

from mortise.contracts import service
from mortise.contracts.agreements import Evidence
from mortise.contracts.ledger import Ledger, load_ledger
from mortise.contracts.locks import lock_terms
from mortise.contracts.queries import get_contract_lines
from mortise.contracts.schemas import contracts as schemas
from mortise.contracts.schemas.common import EvidenceSchema, VoidingSchema
from mortise.contracts.schemas.ledger import LedgerSchema
from mortise.core.records import get_record
from mortise.models.budgets import BudgetLine
from mortise.models.contracts import Contract
from mortise.projects.lifecycle import lock_project_for
from mortise.projects.policy import ProjectAction

blueprint = Blueprint("contracts", __name__)


@blueprint.get("/projects/<uuid:project_id>/ledger")
@blueprint.response(200, LedgerSchema)
def get_ledger(project_id: UUID) -> Ledger:
    """Return the project's contract, instalments, change orders, payments and balance."""
    return load_ledger(project_id)


@blueprint.post("/contracts")
@blueprint.arguments(schemas.ContractCreationSchema)
@blueprint.response(201, schemas.ContractSchema)
def create_contract(creation: service.ContractCreation) -> Contract:
    project = lock_project_for(ProjectAction.MANAGE_CONTRACT, creation["project_id"])
    return service.create_contract(project, creation)


@blueprint.post("/contracts/record-existing")
@blueprint.arguments(schemas.ExistingContractSchema, as_kwargs=True)
@blueprint.response(201, schemas.ContractSchema)
def record_existing_contract(
    amount: Decimal, photos: list[str], **creation: Unpack[service.ContractCreation]
) -> Contract:
    project = lock_project_for(ProjectAction.RECORD_EXISTING_CONTRACT, creation["project_id"])
    return service.record_existing_contract(project, creation, amount, photos)


@blueprint.get("/contracts/<uuid:contract_id>")
@blueprint.response(200, schemas.ContractSchema)
def get_contract(contract_id: UUID) -> Contract:
    return get_record(Contract, contract_id)


@blueprint.get("/contracts/<uuid:contract_id>/lines")
@blueprint.response(200, schemas.ContractLinesSchema)
def list_contract_lines(contract_id: UUID) -> dict[str, list[BudgetLine]]:
    """List the contract's lines with their quantities after confirmed change orders."""
    return {"items": [*get_contract_lines(get_record(Contract, contract_id)).values()]}


@blueprint.delete("/contracts/<uuid:contract_id>")
@blueprint.response(204)
def delete_draft_contract(contract_id: UUID) -> None:
    service.delete_draft_contract(lock_terms(Contract, contract_id, ProjectAction.MANAGE_CONTRACT))


@blueprint.post("/contracts/<uuid:contract_id>/sign")
@blueprint.arguments(EvidenceSchema)
@blueprint.response(200, schemas.ContractSchema)
def sign_contract(evidence: Evidence, contract_id: UUID) -> Contract:
    contract = lock_terms(Contract, contract_id, ProjectAction.MANAGE_CONTRACT)
    service.sign_contract(contract, evidence)
    return contract


@blueprint.post("/contracts/<uuid:contract_id>/void")
@blueprint.arguments(VoidingSchema, as_kwargs=True)
@blueprint.response(200, schemas.ContractSchema)
def void_contract(contract_id: UUID, reason: str) -> Contract:
    contract = lock_terms(Contract, contract_id, ProjectAction.VOID_RECORDS)
    service.void_contract(contract, reason)
    return contract
