"""Issuing and checking one-time sign-in codes."""

import math
import secrets
from datetime import timedelta

from sqlalchemy import delete
from werkzeug.security import check_password_hash, generate_password_hash

from mortise.accounts.code_senders import CodeDeliveryError, SignInCodeSender
from mortise.core.clock import get_current_time
from mortise.core.errors import ApiError, RateLimitError
from mortise.core.extensions import db, get_settings
from mortise.core.rate_limits import RateLimit
from mortise.models.accounts import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_FAILED_ATTEMPTS = 5
PHONE_LIMIT = RateLimit("Codes per phone", 20, timedelta(days=1))
ADDRESS_LIMIT = RateLimit("Codes per client address", 300, timedelta(hours=1))
# No cost protects a million candidates, so SECRET_KEY is hashed with the code. A low cost
# then suffices, and does not block the worker.
HASH_METHOD = "pbkdf2:sha256:1000"


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "Code invalid or expired")


def issue_code(phone: str) -> str:
    """Return a new code for `phone`, which replaces the previous one."""
    code = f"{secrets.randbelow(10**6):06d}"
    now = get_current_time()
    code_hash = generate_password_hash(_add_secret_key(code), HASH_METHOD)
    db.session.merge(
        SignInCode(
            phone=phone,
            code_hash=code_hash,
            issued_at=now,
            expires_at=now + CODE_LIFETIME,
            failed_attempt_count=0,
        )
    )
    return code


def send_code(sender: SignInCodeSender, phone: str, client_address: str | None) -> None:
    ADDRESS_LIMIT.count_attempt(client_address)
    db.session.commit()
    # The counter's row lock also serialises concurrent requests for one phone.
    PHONE_LIMIT.count_attempt(phone)
    _require_resend_interval(phone)
    code = issue_code(phone)
    # Commit first, so that no lock is held while the gateway answers.
    db.session.commit()
    try:
        sender.send_code(phone, code)
    except CodeDeliveryError:
        db.session.execute(delete(SignInCode).where(SignInCode.phone == phone))
        db.session.commit()
        raise


def consume_code(phone: str, code: str) -> None:
    stored = db.session.get(SignInCode, phone, with_for_update=True)
    if stored is None or not _is_usable(stored):
        raise InvalidCodeError
    if not check_password_hash(stored.code_hash, _add_secret_key(code)):
        stored.failed_attempt_count += 1
        db.session.commit()
        raise InvalidCodeError
    db.session.delete(stored)


def _require_resend_interval(phone: str) -> None:
    stored = db.session.get(SignInCode, phone)
    if stored is None:
        return
    remaining_seconds = (stored.issued_at + RESEND_INTERVAL - get_current_time()).total_seconds()
    if remaining_seconds > 0:
        message = f"A phone may request one code per {RESEND_INTERVAL.seconds} seconds."
        raise RateLimitError(message, math.ceil(remaining_seconds))


def _is_usable(stored: SignInCode) -> bool:
    return (
        stored.expires_at > get_current_time() and stored.failed_attempt_count < MAX_FAILED_ATTEMPTS
    )


def _add_secret_key(code: str) -> str:
    return f"{get_settings().secret_key}:{code}"
