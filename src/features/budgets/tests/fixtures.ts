import type { Budget, BudgetLine, Room } from '../domain/budget';
import { recalculateLine, recalculateTotals } from '../domain/calculation';
import { createBlankLine } from '../domain/newLines';

/** Its floor is 14.00 m². */
export const LIVING_ROOM: Room = {
  id: 'living-room',
  name: 'Living room',
  type: 'living',
  lengthM: '4',
  widthM: '3.5',
  heightM: '2.8',
  openings: [],
  floorAdjustments: [],
  measuredPerimeterM: null,
};

export function createLine(values: Partial<BudgetLine> = {}): BudgetLine {
  return {
    ...createBlankLine(),
    category: 'Tiling',
    name: 'Lay floor tiles',
    unitPrice: '120',
    ...values,
  };
}

export function createFloorLine(values: Partial<BudgetLine> = {}): BudgetLine {
  return createLine({
    qtyMode: 'formula',
    formula: { kind: 'floor', roomId: LIVING_ROOM.id, heightM: null },
    roomId: LIVING_ROOM.id,
    groupName: LIVING_ROOM.name,
    qty: '14.00',
    ...values,
  });
}

/** Returns a draft with the fields that its calculation and saving read. */
export function createDraft(
  lines: BudgetLine[],
  values: Partial<Budget> = {},
): Budget {
  const draft = {
    updatedAt: '0',
    rooms: [LIVING_ROOM],
    propertyAreaM2: null,
    companyFeeRate: '0.08',
    companyTaxRate: '0.03',
    feeRateOverride: null,
    taxRateOverride: null,
    discount: '0.00',
    ...values,
  } as Budget;
  return recalculateTotals({
    ...draft,
    lines: lines.map(line => recalculateLine(line, draft)),
  });
}
