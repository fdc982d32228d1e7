"""A SignInCodeSender that delivers nothing."""

import logging

from flask import request
from sqlalchemy import delete, tuple_

from mortise.accounts.sign_in_codes import ADDRESS_LIMIT, PHONE_LIMIT
from mortise.core.extensions import db
from mortise.core.rate_limits import RateLimitCounter

logger = logging.getLogger(__name__)


class LoggingCodeSender:
    """Logs each sign-in code and keeps the latest one of each phone."""

    def __init__(self) -> None:
        self.code_by_phone: dict[str, str] = {}
        self.latest_phone: str | None = None

    def send_code(self, phone: str, code: str) -> None:
        self.code_by_phone[phone] = code
        self.latest_phone = phone
        logger.info("Sign-in code for %s: %s", phone, code)
        _reset_code_limits(phone)


def _reset_code_limits(phone: str) -> None:
    """A test run requests more codes than the limits allow. The resend interval still applies."""
    counter_keys = [(PHONE_LIMIT.name, phone), (ADDRESS_LIMIT.name, request.remote_addr)]
    db.session.execute(
        delete(RateLimitCounter).where(
            tuple_(RateLimitCounter.name, RateLimitCounter.subject).in_(counter_keys)
        )
    )
