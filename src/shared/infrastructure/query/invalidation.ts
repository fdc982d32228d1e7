import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import type { RecordKind } from '../api/types';
import type { ApiQueryKey } from './queryKeys';

/** Collections that summarise every kind of record. */
const SUMMARIES = ['workbench', 'activity', 'reports'];
const LEDGER = [
  'projects',
  'contracts',
  'instalments',
  'payments',
  'change-orders',
  'costs',
];
const SITE = [
  'projects',
  'stages',
  'site-logs',
  'inspections',
  'inspection-requests',
  'defects',
  'handovers',
];

/**
 * The collections whose responses change when a record of each kind changes, also through the
 * rules that the change triggers. A collection is the first segment of a route.
 */
const COLLECTIONS_BY_KIND: Record<RecordKind, readonly string[]> = {
  company: ['me', 'company', 'budgets'],
  user: [
    'me',
    'users',
    'invites',
    'customers',
    'appointments',
    'projects',
    'designs',
    'budgets',
    'change-orders',
  ],
  invite: ['invites'],
  customer: ['customers', 'appointments', 'projects'],
  follow_up: ['follow-ups', 'customers'],
  appointment: ['appointments', 'customers'],
  measurement: [
    'measurements',
    'appointments',
    'customers',
    'projects',
    'budgets',
  ],
  project: [
    ...SITE,
    ...LEDGER,
    'customers',
    'measurements',
    'designs',
    'budgets',
    'warranty-tickets',
  ],
  design: ['designs', 'projects'],
  budget: ['budgets', 'projects', 'customers', 'contracts'],
  stage: [...SITE, 'customers', 'contracts', 'instalments'],
  site_log: ['site-logs', 'stages', 'projects'],
  inspection: SITE,
  inspection_request: ['inspection-requests'],
  defect: SITE,
  handover: ['handovers', 'projects', 'warranty-tickets'],
  warranty_ticket: ['warranty-tickets', 'handovers', 'projects'],
  contract: [...LEDGER, 'customers'],
  instalment: LEDGER,
  instalment_schedule: ['instalment-schedule'],
  payment: LEDGER,
  change_order: LEDGER,
  cost: ['costs', 'projects'],
  price_item: ['price-items', 'budget-templates', 'budgets'],
  stage_template: ['stage-templates'],
  checklist_template: ['checklist-templates'],
  budget_template: ['budget-templates'],
  notification: ['notifications', 'notification-settings'],
};

/** Marks the affected queries as stale, and resolves when those on screen have refetched. */
export function invalidateKinds(
  queryClient: QueryClient,
  kinds: readonly RecordKind[],
  /** A query that already holds the write's response. */
  excludedKey?: ApiQueryKey,
): Promise<void> {
  const collections = new Set([
    ...SUMMARIES,
    ...kinds.flatMap(kind => COLLECTIONS_BY_KIND[kind]),
  ]);
  const excludedHash = excludedKey && hashKey(excludedKey);
  function isAffected({ queryKey, queryHash }: Query): boolean {
    const [path] = queryKey as ApiQueryKey;
    return collections.has(path.split('/')[1]) && queryHash !== excludedHash;
  }
  // TanStack Query itself restarts the request of an active query that has data.
  invalidateAfterFetch(
    queryClient,
    query =>
      isAffected(query) &&
      (!query.isActive() || query.state.data === undefined),
  );
  return queryClient.invalidateQueries({ predicate: isAffected });
}

/** Marks every query as stale and refetches those on screen, without cancelling a request. */
export function invalidateAllQueries(queryClient: QueryClient): void {
  invalidateAfterFetch(queryClient, () => true);
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
}

/** A response in flight may predate the change, yet its arrival marks its query as fresh. */
function invalidateAfterFetch(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });
  for (const { queryKey, promise } of queries) {
    promise?.then(
      () =>
        queryClient.invalidateQueries(
          { queryKey, exact: true },
          { cancelRefetch: false },
        ),
      // A failed fetch leaves its query stale.
      () => undefined,
    );
  }
}
