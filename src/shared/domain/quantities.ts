import Big from 'big.js';
import type { Schemas } from '../infrastructure/api/types';
import { roundToHundredths, sumDecimals } from './decimals';
import {
  calculateRoomFigures,
  calculateSkirtingLength,
  calculateWallAreaToHeight,
  filterOpenings,
  type RoomGeometry,
} from './rooms';

export type FormulaKind = Schemas['LineFormula']['kind'];

interface FormulaOptions {
  /** Without it, `wall_to_height` is the whole wall. */
  heightM?: string | null;
  /** Without it, `property_area` is the floor area of the rooms. */
  propertyAreaM2?: string | null;
}

/** Returns the sum of the rounded figure `kind` over `rooms`: one room, or the whole home. */
export function calculateBaseQuantity(
  kind: FormulaKind,
  rooms: readonly RoomGeometry[],
  { heightM, propertyAreaM2 }: FormulaOptions = {},
): string {
  if (kind === 'property_area' && propertyAreaM2) {
    return roundToHundredths(propertyAreaM2);
  }
  const quantities = rooms.map(room =>
    calculateRoomQuantity(kind, room, heightM ?? room.heightM),
  );
  return roundToHundredths(sumDecimals(quantities));
}

/** Adds wastage to `baseQuantity`. With `coveragePerUnit`, rounds up to whole units. */
export function calculateOrderQuantity(
  baseQuantity: string,
  wastageRate: string | null,
  coveragePerUnit: string | null,
): string {
  const quantity = new Big(wastageRate ?? 0).plus(1).times(baseQuantity);
  return roundToHundredths(
    coveragePerUnit
      ? quantity.div(coveragePerUnit).round(0, Big.roundUp)
      : quantity,
  );
}

function calculateRoomQuantity(
  kind: FormulaKind,
  room: RoomGeometry,
  heightM: string,
): Big.BigSource {
  switch (kind) {
    case 'property_area':
      return calculateRoomFigures(room).floor;
    case 'skirting':
      return calculateSkirtingLength(room);
    case 'wall_to_height':
      return calculateWallAreaToHeight(room, heightM);
    case 'door_count':
      return filterOpenings(room, 'door').length;
    case 'window_count':
      return filterOpenings(room, 'window').length;
    default:
      return calculateRoomFigures(room)[kind];
  }
}
