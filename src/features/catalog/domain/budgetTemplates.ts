import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createDecimalSchema } from '../../../shared/forms/fieldSchemas';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { PriceItem } from '../../../shared/queries/catalog';

export type BudgetTemplate = Schemas['BudgetTemplate'];
type TemplateLine = Schemas['BudgetTemplateLine'];
type FormulaKind = NonNullable<TemplateLine['formulaKind']>;

/** A room type, or the whole home. */
export type LineScope = NonNullable<TemplateLine['roomType']> | 'home';
export type QuantitySource = FormulaKind | 'fixed';

export interface LineQuantity {
  source: QuantitySource;
  heightM: string | null;
  qty: string | null;
}

export interface EditedLine extends LineQuantity {
  id: string;
  scope: LineScope;
  priceItem: PriceItem;
}

export const LINE_SCOPES: readonly LineScope[] = [
  'living',
  'bedroom',
  'kitchen',
  'bath',
  'balcony',
  'other',
  'home',
];

const ROOM_SOURCES: readonly QuantitySource[] = [
  'floor',
  'ceiling',
  'wall',
  'wall_to_height',
  'perimeter',
  'skirting',
  'door_count',
  'window_count',
  'fixed',
];
const HOME_SOURCES: readonly QuantitySource[] = ['property_area', 'fixed'];

export function getQuantitySources(scope: LineScope) {
  return scope === 'home' ? HOME_SOURCES : ROOM_SOURCES;
}

/** Only the number that the source needs is validated and kept. */
export const lineQuantitySchema = z.discriminatedUnion('source', [
  z.object({
    source: z.literal('fixed'),
    heightM: z.string().transform(() => null),
    qty: createDecimalSchema({ decimalCount: 3, min: '0', max: '100000' }),
  }),
  z.object({
    source: z.literal('wall_to_height'),
    heightM: createDecimalSchema({ decimalCount: 3, min: '0.001', max: '6' }),
    qty: z.string().transform(() => null),
  }),
  z.object({
    source: z
      .enum([...ROOM_SOURCES, ...HOME_SOURCES])
      .exclude(['fixed', 'wall_to_height']),
    heightM: z.string().transform(() => null),
    qty: z.string().transform(() => null),
  }),
]);

function getDefaultSource(
  { unit, coveragePerUnit }: PriceItem,
  scope: LineScope,
): QuantitySource {
  if (unit === 'm²' || coveragePerUnit) {
    return scope === 'home' ? 'property_area' : 'floor';
  }
  return unit === 'm' && scope !== 'home' ? 'perimeter' : 'fixed';
}

export function createLine(priceItem: PriceItem, scope: LineScope): EditedLine {
  const source = getDefaultSource(priceItem, scope);
  return {
    id: createUuid(),
    scope,
    priceItem,
    source,
    heightM: null,
    qty: source === 'fixed' ? '1' : null,
  };
}

export function getEditedLines({
  lines,
  priceItems,
}: BudgetTemplate): EditedLine[] {
  const priceItemsById = new Map(priceItems.map(item => [item.id, item]));
  return lines.flatMap(
    ({ priceItemId, roomType, formulaKind, heightM, qty }, index) => {
      const priceItem = priceItemsById.get(priceItemId);
      const scope = roomType ?? 'home';
      const source = formulaKind ?? 'fixed';
      return priceItem
        ? [{ id: String(index), scope, priceItem, source, heightM, qty }]
        : [];
    },
  );
}

export function getTemplateLine({
  priceItem,
  scope,
  source,
  heightM,
  qty,
}: EditedLine): TemplateLine {
  return {
    priceItemId: priceItem.id,
    roomType: scope === 'home' ? null : scope,
    formulaKind: source === 'fixed' ? null : source,
    heightM,
    qty,
  };
}
