"""The names of the Socket.IO rooms. Each socket joins one of each kind."""

from uuid import UUID


def get_company_room(company_id: UUID) -> str:
    return f"company:{company_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
