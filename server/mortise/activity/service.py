from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_current_time
from mortise.core.database import Record
from mortise.core.extensions import db
from mortise.core.record_kinds import RecordKind
from mortise.core.schemas import convert_to_camel_case
from mortise.models.activity import ActivityEntry, ActivityVerb
from mortise.models.customers import Customer
from mortise.models.projects import Project


def record_activity(
    verb: ActivityVerb,
    record: Record,
    parent: Customer | Project | None,
    *,
    subject: str = "",
    note: str = "",
    amount: Decimal | None = None,
    scheduled_at: datetime | None = None,
    new_status: str | None = None,
    changed_fields: Iterable[str] = (),
    occurred_at: datetime | None = None,
) -> None:
    """Add "the current user did `verb` to `record`" to the history of `parent`.

    A project's entries are also in its customer's history. `parent=None` is the company's.
    `changed_fields` are attribute names, as `apply_changes` returns them.
    """
    customer_id = project_id = None
    if isinstance(parent, Project):
        customer_id, project_id = parent.customer_id, parent.id
    elif parent is not None:
        customer_id = parent.id
    db.session.add(
        ActivityEntry(
            actor_id=get_current_user().id,
            verb=verb,
            ref_kind=RecordKind(record.__tablename__),
            ref_id=record.id,
            customer_id=customer_id,
            project_id=project_id,
            subject=subject,
            note=note,
            amount=amount,
            scheduled_at=scheduled_at,
            new_status=new_status,
            changed_fields=[convert_to_camel_case(name) for name in changed_fields],
            created_at=occurred_at or get_current_time(),
        )
    )
