"""One transaction per request."""

from http import HTTPStatus

from flask import Response, current_app
from sqlalchemy.exc import SQLAlchemyError

from mortise.core.extensions import db
from mortise.core.idempotency import store_idempotent_response


def commit_successful_request(response: Response) -> Response:
    """Commit before the response is sent. Teardown rolls back a request that failed."""
    if response.status_code >= HTTPStatus.BAD_REQUEST:
        return response
    try:
        store_idempotent_response(response)
        db.session.commit()
    except SQLAlchemyError as error:
        # Flask would answer 500 without consulting the error handlers at this point.
        return current_app.make_response(current_app.handle_user_exception(error))
    return response
