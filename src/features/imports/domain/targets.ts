import type { RecordKind } from '../../../shared/infrastructure/api/types';
import type { RootRoutes } from '../../../shared/navigation/types';
import type { FieldName } from './mapping';

export type ImportTarget = RootRoutes['Import'];
export type TargetName = ImportTarget['target'];

export const RECORD_KINDS_BY_TARGET: Record<TargetName, RecordKind> = {
  prices: 'price_item',
  budget: 'budget',
  customers: 'customer',
};

/** The field that the sheet's heading rows fill when no column does. */
export const SECTION_FIELDS_BY_TARGET: Partial<Record<TargetName, FieldName>> =
  {
    prices: 'category',
    budget: 'room',
  };

export function getUploadFields(params: ImportTarget): Record<string, string> {
  if (params.target === 'budget') {
    return { kind: 'budget', budgetId: params.budgetId };
  }
  return { kind: params.target === 'prices' ? 'price_list' : 'customers' };
}
