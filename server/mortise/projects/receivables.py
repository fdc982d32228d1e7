"""What a project's stages and lifecycle need to know about its money."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import contains_eager

from mortise.core.extensions import db
from mortise.models.contracts import Contract
from mortise.models.instalments import Instalment, InstalmentTrigger
from mortise.models.payments import Payment
from mortise.models.projects import Project, ProjectStage
from mortise.models.stages import Stage


def has_signed_contract_or_payment(project: Project) -> bool:
    """Voided ones count too, because deleting the project would erase them."""
    has_contract = exists(
        select(Contract.id).where(
            Contract.project_id == project.id, Contract.signed_at.is_not(None)
        )
    )
    has_payment = exists(select(Payment.id).where(Payment.project_id == project.id))
    return bool(db.session.scalar(select(has_contract | has_payment)))


def select_due_instalments(today: date) -> Select[Instalment]:
    """Select the company's unpaid instalments that are due by `today`, joined to `Project`."""
    return _select_unpaid_instalments().where(Instalment.due_on <= today)


def select_unbound_instalments() -> Select[Instalment]:
    """Select the company's unpaid instalments that need a stage, joined to `Project`."""
    return _select_unpaid_instalments().where(Instalment.needs_stage)


def _select_unpaid_instalments() -> Select[Instalment]:
    return (
        select(Instalment)
        .join(Instalment.project)
        .options(contains_eager(Instalment.project))
        .where(Instalment.is_unpaid, Project.stage != ProjectStage.CANCELLED)
    )


def list_instalments(project: Project) -> Sequence[Instalment]:
    return db.session.scalars(
        select(Instalment).where(Instalment.project_id == project.id).order_by(Instalment.order)
    ).all()


def update_instalment_triggers(project: Project) -> None:
    """Bind stage triggers to stages by name, and derive each instalment's `due_on`.

    Call it after any change to the stages of `project`, which must be locked.
    """
    if not project.has_signed_contract:
        return
    stages = db.session.scalars(
        select(Stage).where(Stage.project_id == project.id).order_by(Stage.order)
    ).all()
    for instalment in list_instalments(project):
        if instalment.trigger == InstalmentTrigger.DATE:
            instalment.due_on = instalment.trigger_date
            instalment.needs_stage = False
        else:
            _bind_stage_trigger(instalment, stages)
    db.session.flush()


def _bind_stage_trigger(instalment: Instalment, stages: Sequence[Stage]) -> None:
    stage = _find_stage(instalment, stages)
    instalment.needs_stage = stage is None and bool(stages)
    if stage is None:
        instalment.stage_id = None
        instalment.due_on = None
        return
    instalment.stage_id = stage.id
    instalment.stage_name = stage.name
    is_due_at_start = instalment.trigger == InstalmentTrigger.STAGE_START
    instalment.due_on = stage.actual_start if is_due_at_start else stage.actual_end


def _find_stage(instalment: Instalment, stages: Sequence[Stage]) -> Stage | None:
    """Return the stage that is already bound, or else the first one with the trigger's name."""
    stage_name = instalment.stage_name.casefold()
    bound_stages = [stage for stage in stages if stage.id == instalment.stage_id]
    named_stages = [stage for stage in stages if stage.name.casefold() == stage_name]
    return next(iter(bound_stages + named_stages), None)
