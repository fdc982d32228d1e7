"""Routes for the preview and the tests. They are outside the API and its OpenAPI file."""

from ipaddress import ip_address

from flask import Blueprint, Response, abort, jsonify, request
from sqlalchemy import select

from dev.code_sender import LoggingCodeSender
from mortise.accounts.authentication import allow_anonymous
from mortise.core.extensions import db
from mortise.models.companies import Company, User


def create_dev_blueprint(code_sender: LoggingCodeSender) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.before_request
    def require_loopback_client() -> None:
        if not (request.remote_addr and ip_address(request.remote_addr).is_loopback):
            abort(404)

    @blueprint.get("/logins")
    @allow_anonymous
    def list_logins() -> Response:
        """List the active members of the oldest company, which is the demo company."""
        company_id = select(Company.id).order_by(Company.created_at).limit(1).scalar_subquery()
        users = db.session.scalars(
            select(User).where(User.company_id == company_id, User.active).order_by(User.phone),
            execution_options={"all_companies": True},
        )
        return jsonify(
            [
                {"displayName": user.display_name, "phone": user.phone, "roles": user.roles}
                for user in users
            ]
        )

    @blueprint.get("/sign-in-code")
    @allow_anonymous
    def get_sign_in_code() -> Response:
        """Return the latest code of `phone`, or of any phone without that parameter."""
        phone = request.args.get("phone", code_sender.latest_phone)
        if phone is None or phone not in code_sender.code_by_phone:
            abort(404)
        return jsonify(phone=phone, code=code_sender.code_by_phone[phone])

    return blueprint
