import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import type { FormulaKind } from '../../../shared/domain/quantities';
import type { BudgetLine } from './budget';

/** Counts have no unit of measure. */
export const FORMULA_UNITS: Record<FormulaKind, string> = {
  floor: 'm²',
  ceiling: 'm²',
  wall: 'm²',
  wall_to_height: 'm²',
  perimeter: 'm',
  skirting: 'm',
  door_count: '',
  window_count: '',
  property_area: 'm²',
};

export const FORMULA_KINDS = Object.keys(FORMULA_UNITS) as FormulaKind[];

/** `23.52 m²`, or `3 set`: lengths, areas and volumes keep two decimals. */
export function formatQuantity(qty: string, unit: string): string {
  const number = formatDecimal(qty, /^m[²³]?$/.test(unit) ? 2 : 0);
  return unit ? `${number}\u00a0${unit}` : number;
}

/** `23.52 m² × ¥120.00` */
export function formatPricing({ qty, unit, unitPrice }: BudgetLine): string {
  return `${formatQuantity(qty, unit)} × ${formatMoney(unitPrice)}`;
}
