"""Encodes responses with msgspec. Requests are still parsed by Flask's default provider."""

from typing import Any

import msgspec
from flask import Response
from flask.json.provider import DefaultJSONProvider

_encoder = msgspec.json.Encoder(order="sorted", enc_hook=str)


class MsgspecJsonProvider(DefaultJSONProvider):
    ensure_ascii = False

    def response(self, *args: Any, **kwargs: Any) -> Response:
        content = _encoder.encode(self._prepare_response_obj(args, kwargs))
        return Response(content, mimetype=self.mimetype)
