"""Encodes responses with msgspec. Requests are still parsed by Flask's default provider."""

from typing import Any

import msgspec
from flask import Response
from flask.json.provider import DefaultJSONProvider

_encoder = msgspec.json.Encoder(order="sorted", enc_hook=str)


class MsgspecJsonProvider(DefaultJSONProvider):
    ensure_ascii = False

    def response(self, *args: Any, **kwargs: Any) -> Response:
        """Like `jsonify`, take one value, several for a list, or keywords for an object."""
        body = args[0] if len(args) == 1 else args or kwargs or None
        return Response(_encoder.encode(body), mimetype=self.mimetype)
