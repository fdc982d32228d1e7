from uuid import UUID

from flask import current_app, request
from flask_smorest import Blueprint

from mortise.accounts import sessions, sign_in_codes
from mortise.accounts.authentication import allow_anonymous, read_token_claims
from mortise.accounts.code_senders import SignInCodeSender
from mortise.accounts.schemas import (
    CodeDelivery,
    CodeRequestResultSchema,
    CodeRequestSchema,
    TokensSchema,
    VerificationSchema,
)

MAX_BODY_BYTES = 4096

blueprint = Blueprint("auth", __name__)


@blueprint.before_request
def limit_body_size() -> None:
    """These routes need no session, and validating a 5 MB body occupies a worker for seconds."""
    request.max_content_length = MAX_BODY_BYTES


@blueprint.post("/auth/request-code")
@allow_anonymous
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(200, CodeRequestResultSchema)
def request_code(phone: str) -> dict[str, object]:
    """Send a sign-in code. Without a gateway, a code from the administrator stays valid."""
    sender: SignInCodeSender | None = current_app.extensions["sign_in_code_sender"]
    if sender:
        sign_in_codes.send_code(sender, phone, request.remote_addr)
    return {
        "delivery": CodeDelivery.GATEWAY if sender else CodeDelivery.ADMINISTRATOR,
        "resend_after_seconds": sign_in_codes.RESEND_INTERVAL.seconds,
    }


@blueprint.post("/auth/verify")
@allow_anonymous
@blueprint.arguments(VerificationSchema, as_kwargs=True)
@blueprint.response(200, TokensSchema)
def verify_code(phone: str, code: str) -> sessions.Tokens:
    sign_in_codes.consume_code(phone, code)
    return sessions.start_session(sessions.get_or_create_account(phone).id)


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.response(200, TokensSchema)
def refresh_tokens() -> sessions.Tokens:
    """Rotate the tokens. The bearer token is the refresh token."""
    claims = read_token_claims(is_refresh_token=True)
    return sessions.refresh_session(UUID(claims["sid"]), claims["generation"])


@blueprint.post("/auth/sign-out")
@allow_anonymous
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session. The bearer token is the refresh token."""
    sessions.end_session(UUID(read_token_claims(is_refresh_token=True)["sid"]))
