import { v4 as createUuid } from 'uuid';
import type { FormulaKind } from '../../../shared/domain/quantities';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { PriceItem } from '../../../shared/queries/catalog';
import type { BudgetLine, Room } from './budget';

/** Where a picked price item gets its quantity. A `manual` line starts at 1. */
export interface QuantitySource {
  kind: FormulaKind | 'manual';
  heightM: string | null;
}

export function createBlankLine(): BudgetLine {
  return {
    id: createUuid(),
    category: '',
    name: '',
    note: '',
    unit: 'm²',
    unitPrice: '0',
    priceItemId: null,
    roomId: null,
    groupName: '',
    isOwnerSupplied: false,
    qtyMode: 'manual',
    formula: null,
    wastageRate: null,
    coveragePerUnit: null,
    baseQty: null,
    isRoomDeleted: false,
    qty: '1',
    amount: '0',
  };
}

/** `room` is null for a whole-home line. */
export function createPriceListLine(
  item: PriceItem,
  room: Room | null,
  { kind, heightM }: QuantitySource,
): BudgetLine {
  const {
    category,
    name,
    note,
    unit,
    unitPrice,
    wastageRate,
    coveragePerUnit,
  } = item;
  const roomId = room?.id ?? null;
  return {
    ...createBlankLine(),
    ...{ category, name, note, unit, unitPrice, wastageRate, coveragePerUnit },
    priceItemId: item.id,
    roomId,
    groupName: room?.name ?? '',
    qtyMode: kind === 'manual' ? 'manual' : 'formula',
    formula: kind === 'manual' ? null : { kind, roomId, heightM },
  };
}

/** Proposes the formula that the company's budget templates use for `item`. */
export function proposeQuantitySource(
  item: PriceItem,
  templates: readonly Schemas['BudgetTemplateSummary'][],
): QuantitySource {
  const templateLine = templates
    .flatMap(template => template.lines)
    .find(line => line.priceItemId === item.id);
  return {
    kind: templateLine?.formulaKind ?? 'manual',
    heightM: templateLine?.heightM ?? null,
  };
}
