from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from mortise.accounts.authentication import allow_anonymous
from mortise.core.extensions import db
from mortise.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    service = fields.String()


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while PostgreSQL is reachable. Redis is not required."""
    db.session.execute(select(1))
    return {"service": "mortise"}
