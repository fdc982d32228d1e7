"""Draws an annotation on a copy of its photo, in the proportions that the app uses."""

import math

from PIL import Image, ImageDraw

from mortise.models.inspections import PhotoAnnotation, ShapeKind

Point = tuple[float, float]

COLOR = "#DC2626"
# Fractions of the photo's shorter side.
STROKE_WIDTH = 0.016
ARROWHEAD_LENGTH = 0.08
ARROWHEAD_ANGLE = math.radians(28)
# Pillow does not antialias, so shapes are drawn on a larger mask that is then scaled down.
MASK_SCALE = 3


def draw_annotation(annotation: PhotoAnnotation, image: Image.Image) -> None:
    mask = Image.new("L", (image.width * MASK_SCALE, image.height * MASK_SCALE))
    draw = ImageDraw.Draw(mask)
    shorter_side = min(mask.size)
    stroke_width = max(1, round(STROKE_WIDTH * shorter_side))
    for shape in annotation.shapes:
        start = (shape.start_x * mask.width, shape.start_y * mask.height)
        end = (shape.end_x * mask.width, shape.end_y * mask.height)
        if shape.kind == ShapeKind.CIRCLE:
            radius = math.dist(start, end) + stroke_width / 2
            draw.circle(start, radius, outline=255, width=stroke_width)
            continue
        for point in (start, *_get_arrowhead_points(start, end, ARROWHEAD_LENGTH * shorter_side)):
            draw.line([point, end], fill=255, width=stroke_width)
            draw.circle(point, stroke_width / 2, fill=255)
        draw.circle(end, stroke_width / 2, fill=255)
    image.paste(COLOR, mask=mask.reduce(MASK_SCALE))


def _get_arrowhead_points(start: Point, end: Point, length: float) -> list[Point]:
    direction = math.atan2(end[1] - start[1], end[0] - start[0])
    angles = (direction - ARROWHEAD_ANGLE, direction + ARROWHEAD_ANGLE)
    return [
        (end[0] - length * math.cos(angle), end[1] - length * math.sin(angle)) for angle in angles
    ]
