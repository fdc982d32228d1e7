"""Signing and voiding, which contracts, change orders and payments share."""

from typing import NotRequired, TypedDict

from mortise.core.clock import get_current_time
from mortise.core.errors import ConflictError, InvalidFieldError
from mortise.core.records import apply_changes
from mortise.media.attachments import attach_media
from mortise.models.contracts import ChangeOrder, Contract, VoidableRecord
from mortise.models.media import MediaVisibility


class Evidence(TypedDict):
    """The customer's signature, or photos of the signed paper."""

    signature: NotRequired[list[list[list[float]]]]
    photos: list[str]


def mark_signed(agreement: Contract | ChangeOrder, evidence: Evidence) -> None:
    require_not_voided(agreement)
    if agreement.signed_at:
        message = f"{type(agreement).__name__} id={agreement.id} is already signed."
        raise ConflictError("already_signed", message)
    if "signature" not in evidence and not evidence["photos"]:
        raise InvalidFieldError("signature", "required", "signature or photos is required.")
    attach_media(
        evidence["photos"],
        "photos",
        customer_id=agreement.project.customer_id,
        project_id=agreement.project_id,
        visibility=MediaVisibility.PHONE_VIEWERS,
    )
    apply_changes(agreement, {**evidence, "signed_at": get_current_time()})


def mark_voided(record: VoidableRecord, reason: str) -> None:
    require_not_voided(record)
    apply_changes(record, {"voided_at": get_current_time(), "void_reason": reason})


def require_not_voided(record: VoidableRecord) -> None:
    if record.voided_at:
        message = f"{type(record).__name__} id={record.id} is voided."
        raise ConflictError("record_voided", message)
