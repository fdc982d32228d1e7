"""Removes notifications that would keep the name of a deleted customer or project."""

from sqlalchemy import and_, delete, exists, or_

from mortise.core.extensions import db
from mortise.core.record_kinds import RecordKind
from mortise.live.outbox import get_outbox
from mortise.live.rooms import get_user_room
from mortise.models.budgets import Budget
from mortise.models.contracts import ChangeOrder
from mortise.models.customers import Appointment, Customer
from mortise.models.designs import Design
from mortise.models.handovers import WarrantyTicket
from mortise.models.inspections import Defect, InspectionRequest
from mortise.models.instalments import Instalment
from mortise.models.notifications import Notification, NotificationKind
from mortise.models.projects import Project
from mortise.models.stages import Stage

REFERENCED_MODELS = (
    Appointment,
    Budget,
    ChangeOrder,
    Customer,
    Defect,
    Design,
    InspectionRequest,
    Instalment,
    Project,
    Stage,
    WarrantyTicket,
)


def delete_orphaned_notifications() -> None:
    """Delete the company's notifications whose record no longer exists.

    `ref_id` is no foreign key, so the database does not cascade to them. An unread cancellation
    stays, because it is how a designer learns that the visit of a deleted customer is off.
    """
    is_orphaned = or_(
        *(
            and_(
                Notification.ref_kind == RecordKind(model.__tablename__),
                ~exists().where(model.id == Notification.ref_id),
            )
            for model in REFERENCED_MODELS
        )
    )
    is_needed = and_(Notification.kind == NotificationKind.VISIT_CANCELLED, ~Notification.read)
    statement = delete(Notification).where(is_orphaned, ~is_needed).returning(Notification.user_id)
    for user_id in set(db.session.scalars(statement)):
        get_outbox().add_change(get_user_room(user_id), RecordKind.NOTIFICATION)
