from datetime import UTC, datetime

from mortise.models.customers import Appointment
from tests.support.factories import RecordFactory


class AppointmentFactory(RecordFactory):
    class Meta:
        model = Appointment

    at = datetime(2030, 3, 1, 2, tzinfo=UTC)
