import { z } from 'zod';
import { formatDecimal } from '../../../shared/domain/decimals';
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  createTextSchema,
  MAX_LINE_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MONEY_LIMITS,
  nameSchema,
  QUANTITY_LIMITS,
} from '../../../shared/forms/fieldSchemas';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import {
  coverageSchema,
  formatPercentInput,
  optionalRateSchema,
} from '../../../shared/forms/rateSchemas';
import { MAX_UNIT_LENGTH } from '../../../shared/pickers/prices/FormUnitField';
import type { BudgetLine, Room } from './budget';
import { FORMULA_KINDS } from './lineText';

/** Values of `location` other than a room's id. */
export const WHOLE_HOME = 'whole-home';
export const NAMED_GROUP = 'named-group';

const HEIGHT_LIMITS = { decimalCount: 3, min: '0.001', max: '6' };

const formulaSchema = z.object({
  qtyMode: z.literal('formula'),
  wastageRate: optionalRateSchema,
  coveragePerUnit: coverageSchema,
});

/** The fields that decide the amount. Only those that the form shows are checked. */
export const pricingSchema = z.intersection(
  z.object({
    location: z.string(),
    unitPrice: createDecimalSchema(MONEY_LIMITS),
  }),
  z.discriminatedUnion('qtyMode', [
    z.object({
      qtyMode: z.literal('manual'),
      qty: createDecimalSchema(QUANTITY_LIMITS),
    }),
    z.discriminatedUnion('formulaKind', [
      formulaSchema.extend({
        formulaKind: z.literal('wall_to_height'),
        heightM: createOptionalDecimalSchema(HEIGHT_LIMITS),
      }),
      formulaSchema.extend({
        formulaKind: z.enum(FORMULA_KINDS).exclude(['wall_to_height']),
      }),
    ]),
  ]),
);

export const lineSchema = z.intersection(
  pricingSchema,
  z.object({
    name: nameSchema,
    category: createTextSchema(MAX_NAME_LENGTH),
    groupName: createTextSchema(MAX_NAME_LENGTH),
    unit: createTextSchema(MAX_UNIT_LENGTH),
    note: createTextSchema(MAX_LINE_NOTE_LENGTH),
    isOwnerSupplied: z.boolean(),
  }),
);

export type LineFormValues = z.input<typeof lineSchema>;
export type LineFormOutput = z.output<typeof lineSchema>;

/** Has the fields of both quantity modes, so that switching between them keeps what was typed. */
export function createLineFormValues(
  line: BudgetLine,
  isNew: boolean,
): LineFormValues {
  const { name, category, unit, note, isOwnerSupplied, qtyMode, formula } =
    line;
  return {
    ...{ name, category, unit, note, isOwnerSupplied, qtyMode },
    location: line.roomId ?? (line.groupName ? NAMED_GROUP : WHOLE_HOME),
    groupName: line.roomId ? '' : line.groupName,
    unitPrice: isNew ? '' : formatDecimal(line.unitPrice),
    qty: formatDecimal(line.qty),
    formulaKind: formula?.kind ?? 'floor',
    heightM: formula?.heightM ? formatDecimal(formula.heightM) : '',
    wastageRate: formatPercentInput(line.wastageRate),
    coveragePerUnit: line.coveragePerUnit
      ? formatDecimal(line.coveragePerUnit)
      : '',
  } as LineFormValues;
}

export function getQuantityChanges(
  values: z.output<typeof pricingSchema>,
): Partial<BudgetLine> {
  if (values.qtyMode === 'manual') {
    return { qtyMode: 'manual', formula: null, qty: values.qty };
  }
  const { formulaKind: kind, wastageRate, coveragePerUnit } = values;
  const heightM =
    values.formulaKind === 'wall_to_height' ? values.heightM : null;
  const formula = { kind, roomId: getRoomId(values.location), heightM };
  return { qtyMode: 'formula', formula, wastageRate, coveragePerUnit };
}

/**
 * Returns only what the user changed, so that saving cannot undo a recalculation or a colleague's
 * edit. The fields of the quantity and the room depend on each other, so they change together.
 */
export function getLineChanges(
  values: LineFormOutput,
  dirtyFields: Partial<Record<string, unknown>>,
  rooms: readonly Room[],
): Partial<BudgetLine> {
  const { name, category, unit, unitPrice, note, isOwnerSupplied, location } =
    values;
  const changes = pickDirtyValues(
    { name, category, unit, unitPrice, note, isOwnerSupplied },
    dirtyFields,
  );
  if (!QUANTITY_FIELDS.some(field => dirtyFields[field])) {
    return changes;
  }
  const roomName = rooms.find(room => room.id === location)?.name ?? '';
  return {
    ...changes,
    ...getQuantityChanges(values),
    roomId: getRoomId(location),
    groupName: location === NAMED_GROUP ? values.groupName : roomName,
  };
}

const QUANTITY_FIELDS = [
  'location',
  'groupName',
  'qtyMode',
  'qty',
  'formulaKind',
  'heightM',
  'wastageRate',
  'coveragePerUnit',
] as const;

function getRoomId(location: string): string | null {
  return location === WHOLE_HOME || location === NAMED_GROUP ? null : location;
}
