"""A project's instalments. Every function needs the project to be locked."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID

from mortise.accounts.authentication import get_current_user
from mortise.activity.service import record_activity
from mortise.contracts import arithmetic
from mortise.contracts.queries import (
    find_current_contract,
    get_received_amount,
    list_confirmed_change_orders,
)
from mortise.contracts.schedule import get_or_create_schedule
from mortise.core.decimals import ZERO
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.extensions import db
from mortise.core.localization import Language
from mortise.core.records import add_record, apply_changes, get_record
from mortise.models.activity import ActivityVerb
from mortise.models.contracts import ChangeOrder, Contract
from mortise.models.instalments import Instalment, InstalmentTrigger
from mortise.models.projects import Project
from mortise.models.stages import Stage
from mortise.projects.receivables import list_instalments, update_instalment_triggers

_ADDITION_NAMES = {Language.ENGLISH: "Change order #{}", Language.CHINESE: "增减项 #{}"}


class TriggerUpdate(TypedDict):
    updated_at: datetime
    trigger: InstalmentTrigger
    trigger_date: NotRequired[date]
    stage_id: NotRequired[UUID]


def create_contract_instalments(contract: Contract) -> None:
    items = get_or_create_schedule().items
    amounts = arithmetic.split_amount(contract.amount, [item.percentage for item in items])
    for order, (item, amount) in enumerate(zip(items, amounts, strict=True)):
        instalment = Instalment(
            project_id=contract.project_id,
            order=order,
            name=item.name,
            original_amount=amount,
            amount=amount,
            trigger=item.trigger,
        )
        if item.trigger == InstalmentTrigger.DATE:
            instalment.trigger_date = contract.signing_date + timedelta(item.days_after_signing)
        else:
            instalment.stage_name = item.stage_name
        db.session.add(instalment)


def create_addition_instalment(change_order: ChangeOrder) -> None:
    """Insert an instalment that is due today after those that have already fallen due.

    Payments settle in order, so at the end it would stay overdue until the final payment.
    """
    company = get_current_user().company
    instalments = list_instalments(change_order.project)
    order = max(
        (each.order + 1 for each in instalments if each.due_on and each.due_on <= company.today),
        default=0,
    )
    for instalment in instalments:
        if instalment.order >= order:
            instalment.order += 1
    add_record(
        Instalment(
            project_id=change_order.project_id,
            change_order_id=change_order.id,
            order=order,
            name=_ADDITION_NAMES[company.language].format(change_order.version),
            original_amount=change_order.amount,
            amount=change_order.amount,
            trigger=InstalmentTrigger.DATE,
            trigger_date=company.today,
        )
    )


def delete_instalments(project: Project, change_order: ChangeOrder | None = None) -> None:
    """Delete the instalment of `change_order`, or without one all of the project's."""
    for instalment in list_instalments(project):
        if change_order is None or instalment.change_order_id == change_order.id:
            db.session.delete(instalment)


def recalculate_receivables(project: Project) -> None:
    """Derive the project's contract amount and its instalments from the ledger's entries."""
    contract = find_current_contract(project)
    if contract is None:
        return
    change_orders = list_confirmed_change_orders(contract)
    contract_amount = contract.amount + sum(each.amount for each in change_orders)
    if contract_amount < 0:
        message = f"The contract amount would become {contract_amount}, which is below zero."
        raise ConflictError("contract_amount_negative", message)

    instalments = list_instalments(project)
    indexes = {each.change_order_id: index for index, each in enumerate(instalments)}
    amounts = arithmetic.apply_changes_to_instalments(
        [ZERO if each.change_order_id else each.original_amount for each in instalments],
        [(each.amount, indexes.get(each.id)) for each in change_orders],
    )
    # Queried first: its autoflush would store an `amount` that is below the old `paid_amount`.
    received_amount = get_received_amount(project)
    for instalment, amount in zip(instalments, amounts, strict=True):
        instalment.amount = amount
    allocate_payments(instalments, received_amount)

    if contract.is_in_force:
        project.contract_amount = contract_amount
        project.has_signed_contract = True
    update_instalment_triggers(project)
    db.session.flush()


def allocate_payments(instalments: Sequence[Instalment], received_amount: Decimal) -> None:
    """Settle `instalments` in order from `received_amount`."""
    amounts = [instalment.amount for instalment in instalments]
    paid_amounts = arithmetic.allocate_in_order(received_amount, amounts)
    for instalment, paid_amount in zip(instalments, paid_amounts, strict=True):
        instalment.paid_amount = paid_amount


def update_trigger(instalment: Instalment, update: TriggerUpdate) -> None:
    changes: dict[str, object] = {"trigger_date": None, "stage_id": None, "stage_name": ""}
    if update["trigger"] == InstalmentTrigger.DATE:
        if "trigger_date" not in update:
            raise InvalidFieldError("triggerDate", "required", "trigger=date needs triggerDate.")
        changes["trigger_date"] = update["trigger_date"]
    else:
        stage = _get_trigger_stage(instalment, update)
        changes |= {"stage_id": stage.id, "stage_name": stage.name}
    if apply_changes(instalment, changes | {"trigger": update["trigger"]}):
        record_activity(
            ActivityVerb.UPDATED, instalment, instalment.project, subject=instalment.name
        )
    update_instalment_triggers(instalment.project)


def _get_trigger_stage(instalment: Instalment, update: TriggerUpdate) -> Stage:
    if "stage_id" not in update:
        message = f"trigger={update['trigger']} needs stageId."
        raise InvalidFieldError("stageId", "required", message)
    stage = get_record(Stage, update["stage_id"])
    if stage.project_id != instalment.project_id:
        message = f"stageId={stage.id} is not a stage of project id={instalment.project_id}."
        raise InvalidFieldError("stageId", "invalid", message)
    return stage
