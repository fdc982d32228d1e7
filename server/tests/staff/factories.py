import secrets
from datetime import UTC, date, datetime, timedelta

import factory

from mortise.models.companies import Invite
from mortise.models.handovers import Handover, WarrantyTicket
from mortise.models.inspections import InspectionRequest
from tests.support.factories import RecordFactory

DAY = date(2030, 3, 1)


class InviteFactory(RecordFactory):
    class Meta:
        model = Invite

    code = factory.LazyFunction(lambda: secrets.token_hex(3).upper())
    roles = ("sales",)
    expires_at = factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(days=7))


class InspectionRequestFactory(RecordFactory):
    class Meta:
        model = InspectionRequest

    due_date = DAY


class HandoverFactory(RecordFactory):
    class Meta:
        model = Handover

    handed_over_on = DAY
    warranty_ends_on = DAY
    waterproofing_warranty_ends_on = DAY
    customer_signature = ()


class WarrantyTicketFactory(RecordFactory):
    class Meta:
        model = WarrantyTicket

    title = "Leaking tap"
    reported_on = DAY
    due_date = DAY


def create_warranty_ticket(team, assignee):
    values = {"project_id": team.create_project(pm_id=None).id, "author_id": team.admin.id}
    handover = team.create(HandoverFactory, **values)
    return team.create(
        WarrantyTicketFactory, handover_id=handover.id, assignee_id=assignee.id, **values
    )
