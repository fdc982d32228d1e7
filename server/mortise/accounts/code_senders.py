"""Delivery of sign-in codes through the company's own channel."""

import hashlib
import hmac
import json
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Protocol

import requests

from mortise.core.clock import get_current_time
from mortise.core.errors import ApiError
from mortise.core.settings import Settings

WEBHOOK_TIMEOUT_SECONDS = 5


class CodeDeliveryError(ApiError):
    status = HTTPStatus.BAD_GATEWAY

    def __init__(self) -> None:
        super().__init__("code_delivery_failed", "SIGN_IN_CODE_WEBHOOK_URL did not answer 2xx.")


class SignInCodeSender(Protocol):
    def send_code(self, phone: str, code: str) -> None:
        """Deliver `code` to `phone`, or raise `CodeDeliveryError`."""


@dataclass(frozen=True)
class WebhookCodeSender:
    url: str
    secret: str = field(repr=False)

    def send_code(self, phone: str, code: str) -> None:
        body = json.dumps({"phone": phone, "code": code})
        timestamp = str(int(get_current_time().timestamp()))
        signature = hmac.new(self.secret.encode(), f"{timestamp}.{body}".encode(), hashlib.sha256)
        try:
            response = requests.post(
                self.url,
                data=body,
                headers={
                    "Content-Type": "application/json",
                    "Mortise-Timestamp": timestamp,
                    "Mortise-Signature": signature.hexdigest(),
                },
                timeout=WEBHOOK_TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            raise CodeDeliveryError from error
        if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
            raise CodeDeliveryError


def create_production_sender(settings: Settings) -> SignInCodeSender | None:
    """Return None for a company with no gateway, whose administrator issues the codes."""
    if settings.sign_in_code_webhook_url and settings.sign_in_code_webhook_secret:
        return WebhookCodeSender(
            settings.sign_in_code_webhook_url, settings.sign_in_code_webhook_secret
        )
    return None
