import Big from 'big.js';
import type { Schemas } from '../infrastructure/api/types';
import { roundToHundredths, sumDecimals } from './decimals';

// Room formulas. Intermediate values are unrounded, and each result is rounded once.

export type Opening = Schemas['OpeningInput'];
export type FloorAdjustment = Schemas['FloorAdjustmentInput'];
export type RoomGeometry = Omit<
  Schemas['RoomInput'],
  'id' | 'name' | 'type' | 'photos'
>;

export interface RoomFigures {
  floor: string;
  ceiling: string;
  perimeter: string;
  wall: string;
}

/** Openings have no recorded position, so the wall area to a height assumes the usual sill. */
const WINDOW_SILL_HEIGHT_M = new Big('0.9');
const ZERO = new Big(0);

export function calculateRoomFigures(room: RoomGeometry): RoomFigures {
  const floor = roundToHundredths(calculateExactFloorArea(room));
  return {
    floor,
    ceiling: floor,
    perimeter: roundToHundredths(calculateExactPerimeter(room)),
    wall: roundToHundredths(calculateExactWallArea(room)),
  };
}

export function calculateExactFloorArea(
  room: Omit<RoomGeometry, 'heightM'>,
): Big {
  const adjustments = (room.floorAdjustments ?? []).map(
    calculateAdjustmentArea,
  );
  return sumDecimals(adjustments).plus(
    new Big(room.lengthM).times(room.widthM),
  );
}

export function calculateExactPerimeter(
  room: Omit<RoomGeometry, 'heightM'>,
): Big {
  return new Big(
    room.measuredPerimeterM ?? new Big(room.lengthM).plus(room.widthM).times(2),
  );
}

export function calculateExactWallArea(room: RoomGeometry): Big {
  const openingAreas = (room.openings ?? []).map(calculateOpeningArea);
  return calculateExactPerimeter(room)
    .times(room.heightM)
    .minus(sumDecimals(openingAreas));
}

export function calculateOpeningArea({ widthM, heightM }: Opening): Big {
  return new Big(widthM).times(heightM);
}

/** Negative for a subtracted rectangle. */
export function calculateAdjustmentArea({
  operation,
  lengthM,
  widthM,
}: FloorAdjustment): Big {
  return new Big(lengthM).times(widthM).times(operation === 'add' ? 1 : -1);
}

export function calculateSkirtingLength(room: RoomGeometry): string {
  const doorWidths = filterOpenings(room, 'door').map(door => door.widthM);
  const length = calculateExactPerimeter(room).minus(sumDecimals(doorWidths));
  return roundToHundredths(clampToZero(length));
}

/** Returns the wall area below `heightM`, less the part of each opening below it. */
export function calculateWallAreaToHeight(
  room: RoomGeometry,
  heightM: string,
): string {
  const height = new Big(heightM);
  if (height.gte(room.heightM)) {
    return roundToHundredths(calculateExactWallArea(room));
  }
  const openingAreas = (room.openings ?? []).map(opening =>
    calculateHeightBelow(opening, room, height).times(opening.widthM),
  );
  const grossArea = calculateExactPerimeter(room).times(height);
  return roundToHundredths(
    clampToZero(grossArea.minus(sumDecimals(openingAreas))),
  );
}

export function filterOpenings(
  room: Pick<RoomGeometry, 'openings'>,
  kind: Opening['kind'],
): Opening[] {
  return (room.openings ?? []).filter(opening => opening.kind === kind);
}

function calculateHeightBelow(
  opening: Opening,
  room: RoomGeometry,
  height: Big,
): Big {
  const openingHeight = new Big(opening.heightM);
  // A window too tall for the usual sill ends at the ceiling.
  const highestSill = clampToZero(new Big(room.heightM).minus(openingHeight));
  const sillHeight =
    opening.kind === 'window'
      ? getMinimum(WINDOW_SILL_HEIGHT_M, highestSill)
      : ZERO;
  return clampToZero(getMinimum(openingHeight, height.minus(sillHeight)));
}

function getMinimum(first: Big, second: Big): Big {
  return first.lt(second) ? first : second;
}

function clampToZero(value: Big): Big {
  return value.lt(0) ? ZERO : value;
}
