import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_REQUEST_TIMEOUT_MS = 5 * 60_000;

/** The routes that read or write a whole workbook or PDF before they respond. */
const FILE_ROUTES: (keyof paths)[] = [
  '/exports/company',
  '/exports/price-list',
  '/imports/{import_id}/preview',
  '/imports/{import_id}/confirm',
  '/budgets/{budget_id}/quotation',
  '/budgets/{budget_id}/take-off-sheet',
  '/change-orders/{change_order_id}/document',
  '/handovers/{handover_id}/certificate',
  '/inspections/{inspection_id}/report',
  '/measurements/{measurement_id}/sheet',
  '/projects/{project_id}/settlement-statement',
];

// Not anchored at the start, because a server's address may have a path prefix.
const FILE_ROUTE_PATTERN = new RegExp(
  `(${FILE_ROUTES.join('|').replace(/\{\w+\}/g, '[^/]+')})$`,
);

export function getRequestTimeoutMs(url: string): number {
  const [urlWithoutQuery] = url.split('?');
  return FILE_ROUTE_PATTERN.test(urlWithoutQuery)
    ? FILE_REQUEST_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
}
