"""A signature drawn on the phone: strokes of `[x, y]` points, each coordinate from 0 to 1."""

from typing import Any

from marshmallow import fields, validate

from mortise.core.fields import BoundedList

MAX_STROKES = 200
MAX_STROKE_POINTS = 2000


class SignatureField(BoundedList):
    def __init__(self, **kwargs: Any) -> None:
        coordinate = fields.Float(validate=validate.Range(0, 1))
        point = fields.List(coordinate, validate=validate.Length(equal=2))
        stroke = BoundedList(point, MAX_STROKE_POINTS, validate=validate.Length(min=1))
        super().__init__(stroke, MAX_STROKES, validate=validate.Length(min=1), **kwargs)
