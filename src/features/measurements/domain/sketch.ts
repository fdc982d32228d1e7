import { filterOpenings, type Opening } from '../../../shared/domain/rooms';
import type { FloorPlan } from './roomEvaluation';

// Sizes are to scale. Positions are schematic, because a measurement does not record them.

type Point = [x: number, y: number];

/** A part of a horizontal wall. */
export interface Span {
  left: number;
  size: number;
}

/** In drawing units, from the room's top left corner. */
export interface SketchLayout {
  outline: Point[];
  /** The main rectangle. */
  length: number;
  width: number;
  /** `length`, and whatever an added rectangle protrudes. */
  extent: number;
  /** On the top wall. */
  windows: Span[];
  /** On the bottom wall. */
  doors: Span[];
}

export function createSketchLayout(
  plan: FloorPlan,
  maxLength: number,
  maxWidth: number,
): SketchLayout {
  const cornersM = createOutline(plan);
  const extentM = Math.max(Number(plan.lengthM), ...cornersM.map(([x]) => x));
  const scale = Math.min(maxLength / extentM, maxWidth / Number(plan.widthM));
  const outline = cornersM.map<Point>(([x, y]) => [x * scale, y * scale]);
  const [topWallLength] = outline[1];
  const [bottomWallLength] = outline[outline.length - 2];
  return {
    outline,
    length: Number(plan.lengthM) * scale,
    width: Number(plan.widthM) * scale,
    extent: extentM * scale,
    windows: spreadOpenings(
      filterOpenings(plan, 'window'),
      topWallLength,
      scale,
    ),
    doors: spreadOpenings(
      filterOpenings(plan, 'door'),
      bottomWallLength,
      scale,
    ),
  };
}

export function formatPolygonPoints(outline: readonly Point[]): string {
  return outline.map(point => point.join(',')).join(' ');
}

/**
 * Returns the corners in metres, clockwise from the top left. Adjustments are stacked down the
 * right wall; one that does not fit there is not drawn.
 */
function createOutline(plan: FloorPlan): Point[] {
  const length = Number(plan.lengthM);
  const width = Number(plan.widthM);
  const rightWall: Point[] = [];
  let top = 0;
  for (const { operation, lengthM, widthM } of plan.floorAdjustments ?? []) {
    const right = length + Number(lengthM) * (operation === 'add' ? 1 : -1);
    const bottom = top + Number(widthM);
    if (right > 0 && bottom <= width) {
      rightWall.push([right, top], [right, bottom]);
      top = bottom;
    }
  }
  if (top < width) {
    rightWall.push([length, top], [length, width]);
  }
  return [[0, 0], ...rightWall, [0, width]];
}

/** Returns the openings that fit on a wall, with equal gaps. */
function spreadOpenings(
  openings: readonly Opening[],
  wallLength: number,
  scale: number,
): Span[] {
  const packedSpans: Span[] = [];
  let usedLength = 0;
  for (const opening of openings) {
    const size = Number(opening.widthM) * scale;
    if (usedLength + size <= wallLength) {
      packedSpans.push({ left: usedLength, size });
      usedLength += size;
    }
  }
  const gap = (wallLength - usedLength) / (packedSpans.length + 1);
  return packedSpans.map(({ left, size }, index) => ({
    left: left + gap * (index + 1),
    size,
  }));
}
