from uuid import UUID

from flask_smorest import Blueprint

from mortise.accounts.authentication import get_current_user
from mortise.core.pagination import Page, create_page_schema
from mortise.core.records import get_record, lock_record, require_fresh_record
from mortise.customers import appointments, queries, schemas
from mortise.customers.policy import (
    AppointmentAction,
    CustomerAction,
    require_appointment_action,
    require_customer_action,
)
from mortise.models.customers import Appointment, Customer

blueprint = Blueprint("appointments", __name__)


@blueprint.get("/appointments")
@blueprint.arguments(schemas.AppointmentQuerySchema, location="query")
@blueprint.response(200, create_page_schema(schemas.AppointmentSchema))
def list_appointments(query: queries.AppointmentQuery) -> Page[Appointment]:
    return queries.list_appointments(query, get_current_user().company.time_zone)


@blueprint.post("/appointments")
@blueprint.arguments(schemas.AppointmentCreationSchema)
@blueprint.response(201, schemas.AppointmentSchema)
def book_appointment(creation: appointments.AppointmentCreation) -> Appointment:
    customer = lock_record(Customer, creation["customer_id"])
    require_customer_action(CustomerAction.BOOK_VISIT, customer)
    return appointments.book_appointment(customer, creation)


@blueprint.get("/appointments/<uuid:appointment_id>")
@blueprint.response(200, schemas.AppointmentSchema)
def get_appointment(appointment_id: UUID) -> Appointment:
    return get_record(Appointment, appointment_id)


@blueprint.patch("/appointments/<uuid:appointment_id>")
@blueprint.arguments(schemas.AppointmentUpdateSchema)
@blueprint.response(200, schemas.AppointmentSchema)
def update_appointment(update: appointments.AppointmentUpdate, appointment_id: UUID) -> Appointment:
    appointment = appointments.lock_appointment(appointment_id)
    require_appointment_action(AppointmentAction.EDIT, appointment)
    require_fresh_record(appointment, update["updated_at"], schemas.AppointmentSchema)
    appointments.update_appointment(appointment, update)
    return appointment


@blueprint.post("/appointments/<uuid:appointment_id>/cancel")
@blueprint.response(200, schemas.AppointmentSchema)
def cancel_appointment(appointment_id: UUID) -> Appointment:
    appointment = appointments.lock_appointment(appointment_id)
    require_appointment_action(AppointmentAction.CANCEL, appointment)
    appointments.cancel_appointment(appointment)
    return appointment
