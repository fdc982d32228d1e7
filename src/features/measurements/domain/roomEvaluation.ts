import {
  roundToHundredths,
  sumDecimals,
} from '../../../shared/domain/decimals';
import {
  calculateExactFloorArea,
  calculateExactPerimeter,
  calculateExactWallArea,
  type RoomGeometry,
} from '../../../shared/domain/rooms';
import {
  MAX_HEIGHT_M,
  MAX_LENGTH_M,
  MAX_PERIMETER_M,
  parseLength,
} from './lengths';
import type { Room } from './measurement';
import type { RoomDraft } from './roomDraft';

export type FloorPlan = Omit<RoomGeometry, 'heightM'>;

/** A figure is undefined while a value that it needs is missing or invalid. */
export interface LiveFigures {
  floor?: string;
  wall?: string;
  perimeter?: string;
}

export interface RoomEvaluation {
  figures: LiveFigures;
  /** Set once the length and width are valid. */
  plan?: FloorPlan;
  /** Set once the whole room is valid. */
  room?: Room;
  hasExcessOpenings?: boolean;
  hasNoFloor?: boolean;
}

/** Returns whatever can be calculated from the values typed so far. */
export function evaluateRoom(draft: RoomDraft): RoomEvaluation {
  const lengthM = parseLength(draft.lengthM, MAX_LENGTH_M);
  const widthM = parseLength(draft.widthM, MAX_LENGTH_M);
  if (!lengthM || !widthM) {
    return { figures: {} };
  }
  const heightM = parseLength(draft.heightM, MAX_HEIGHT_M);
  const measuredPerimeterM = draft.measuredPerimeterM.trim()
    ? parseLength(draft.measuredPerimeterM, MAX_PERIMETER_M)
    : null;
  const plan = { ...draft, lengthM, widthM, measuredPerimeterM };
  const floorArea = calculateExactFloorArea(plan);
  const hasNoFloor = floorArea.lte(0);
  const figures: LiveFigures = {
    floor: hasNoFloor ? undefined : roundToHundredths(floorArea),
  };
  if (measuredPerimeterM !== undefined) {
    figures.perimeter = roundToHundredths(calculateExactPerimeter(plan));
  }
  if (!heightM || !figures.perimeter) {
    return { figures, plan, hasNoFloor };
  }
  const room = { ...plan, heightM };
  const wallArea = calculateExactWallArea(room);
  if (wallArea.lt(0)) {
    return { figures, plan, hasNoFloor, hasExcessOpenings: true };
  }
  figures.wall = roundToHundredths(wallArea);
  return { figures, plan, hasNoFloor, room: hasNoFloor ? undefined : room };
}

/** Returns the rooms to save, or undefined if one of `drafts` is incomplete. */
export function parseRooms(drafts: readonly RoomDraft[]): Room[] | undefined {
  const rooms = drafts.flatMap(draft => evaluateRoom(draft).room ?? []);
  return rooms.length === drafts.length ? rooms : undefined;
}

export function findIncompleteRoom(
  drafts: readonly RoomDraft[],
): RoomDraft | undefined {
  return drafts.find(draft => !evaluateRoom(draft).room);
}

export function sumFigures(drafts: readonly RoomDraft[]): LiveFigures {
  const roomFigures = drafts.map(draft => evaluateRoom(draft).figures);
  const sumFigure = (name: keyof LiveFigures) =>
    roundToHundredths(
      sumDecimals(roomFigures.flatMap(figures => figures[name] ?? [])),
    );
  return {
    floor: sumFigure('floor'),
    wall: sumFigure('wall'),
    perimeter: sumFigure('perimeter'),
  };
}
