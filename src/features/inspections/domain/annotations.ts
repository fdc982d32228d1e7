import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Annotation = Schemas['PhotoAnnotation'];
export type Shape = Schemas['AnnotationShape'];

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MAX_SHAPE_COUNT = 20;

// Lengths are in units of a box whose shorter side is 1000. The report uses the same proportions.
const SHORTER_SIDE = 1000;
export const STROKE_WIDTH = 16;
const ARROWHEAD_LENGTH = 80;
const ARROWHEAD_ANGLE = (28 * Math.PI) / 180;
/** A shorter drag is an accidental touch. */
const MIN_DRAG_FRACTION = 0.02;

export function getViewBoxSize(aspectRatio: number): Size {
  return {
    width: SHORTER_SIDE * Math.max(1, aspectRatio),
    height: SHORTER_SIDE / Math.min(1, aspectRatio),
  };
}

/** Returns the largest size of `aspectRatio` that fits in `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function toFraction(position: number, length: number): number {
  return Number(Math.min(1, Math.max(0, position / length)).toFixed(4));
}

/** Returns the shape of a drag from `start` to `end` on a photo that is displayed at `size`. */
export function createShape(
  kind: Shape['kind'],
  start: Point,
  end: Point,
  size: Size,
): Shape {
  return {
    kind,
    startX: toFraction(start.x, size.width),
    startY: toFraction(start.y, size.height),
    endX: toFraction(end.x, size.width),
    endY: toFraction(end.y, size.height),
  };
}

export function isShapeVisible({ startX, startY, endX, endY }: Shape): boolean {
  return Math.hypot(endX - startX, endY - startY) >= MIN_DRAG_FRACTION;
}

/** Returns the SVG path of `shape` in a view box of `size`. */
export function getShapePath(shape: Shape, size: Size): string {
  const start = { x: shape.startX * size.width, y: shape.startY * size.height };
  const end = { x: shape.endX * size.width, y: shape.endY * size.height };
  return shape.kind === 'circle'
    ? getCirclePath(start, Math.hypot(end.x - start.x, end.y - start.y))
    : getArrowPath(start, end);
}

function getCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y} ${arc} ${x + radius} ${y} ${arc} ${
    x - radius
  } ${y}`;
}

function getArrowPath(start: Point, end: Point): string {
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const [left, right] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map(offset => {
    const x = end.x - ARROWHEAD_LENGTH * Math.cos(direction + offset);
    const y = end.y - ARROWHEAD_LENGTH * Math.sin(direction + offset);
    return `${x} ${y}`;
  });
  const tip = `${end.x} ${end.y}`;
  return `M${start.x} ${start.y} L${tip} M${left} L${tip} L${right}`;
}
