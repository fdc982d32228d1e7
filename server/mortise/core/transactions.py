"""One transaction per request."""

from http import HTTPStatus

from flask import Response

from mortise.core.extensions import db
from mortise.core.idempotency import store_idempotent_response


def commit_successful_request(response: Response) -> Response:
    """Commit before the response is sent. Teardown rolls back a request that failed."""
    if response.status_code < HTTPStatus.BAD_REQUEST:
        store_idempotent_response(response)
        db.session.commit()
    return response
