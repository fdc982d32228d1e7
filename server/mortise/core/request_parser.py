from typing import Any

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest


class RequestParser(FlaskParser):
    def use_args(self, argmap: Any, *args: Any, **kwargs: Any) -> Any:
        """Instantiate a schema class once. webargs would copy all its fields for each request."""
        schema = argmap() if isinstance(argmap, type) else argmap
        return super().use_args(schema, *args, **kwargs)

    def load_json(self, req: Request, schema: Schema) -> Any:
        """Answer 400 to the JSON that Python's decoder refuses without a `JSONDecodeError`."""
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            message = "The JSON body is nested too deeply, or has a number with too many digits."
            raise BadRequest(message) from error
