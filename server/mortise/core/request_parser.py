from typing import Any

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest


class RequestParser(FlaskParser):
    """Answers 400 to the JSON that Python's decoder refuses without a `JSONDecodeError`."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            message = "The JSON body is nested too deeply, or has a number with too many digits."
            raise BadRequest(message) from error
