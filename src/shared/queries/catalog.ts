import type { paths } from '../infrastructure/api/schema.generated';
import type { Schemas } from '../infrastructure/api/types';
import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

export type PriceItem = Schemas['PriceItem'];
type PriceItemFilter = paths['/price-items']['get']['parameters']['query'];

/** A picker shows every template at once, so it requests the largest page. */
const LARGEST_PAGE = { query: { limit: 100 } };

export function getPriceItemsQuery(filter: PriceItemFilter) {
  return createPagedQuery('/price-items', { query: filter });
}

export function getPriceCategoriesQuery() {
  return createQuery('/price-items/categories', {});
}

export function getStageTemplatesQuery() {
  return createQuery('/stage-templates', LARGEST_PAGE);
}

export function getChecklistTemplatesQuery() {
  return createQuery('/checklist-templates', LARGEST_PAGE);
}

export function getBudgetTemplatesQuery() {
  return createQuery('/budget-templates', LARGEST_PAGE);
}
