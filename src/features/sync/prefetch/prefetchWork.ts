import type { QueryClient } from '@tanstack/react-query';
import { isClientError } from '../../../shared/infrastructure/api/ApiError';
import type { RecordKind } from '../../../shared/infrastructure/api/types';
import type { Membership } from '../../../shared/infrastructure/session/useSession';
import { getChecklistTemplatesQuery } from '../../../shared/queries/catalog';
import {
  getBookedVisitsQuery,
  getCustomersQuery,
  getVisitQuery,
} from '../../../shared/queries/customers';
import {
  getInspectionsQuery,
  getOpenInspectionRequestsQuery,
  getUnresolvedDefectsQuery,
} from '../../../shared/queries/inspections';
import { getStageContextQuery } from '../../../shared/queries/progress';
import {
  getProjectsQuery,
  PICKABLE_PROJECTS_QUERY,
} from '../../../shared/queries/projects';
import { WORKBENCH_QUERY } from '../../../shared/queries/workbench';
import { prefetchCustomer, prefetchProject } from './prefetchRecords';
import { QueryLoader } from './QueryLoader';

const MAX_AGE_MS = 10 * 60_000;
// With these limits, the prefetched queries fit in the cache's MAX_QUERY_COUNT.
const MAX_PROJECT_COUNT = 25;
const MAX_CUSTOMER_COUNT = 20;

/** Fetches what a day on site needs, with the screens' own query options. Rejects when a request gets no answer. */
export async function prefetchWork(
  queryClient: QueryClient,
  { user, tabs, allowedActions }: Membership,
  signal: AbortSignal,
): Promise<void> {
  const loader = new QueryLoader(queryClient, MAX_AGE_MS, signal);
  // These lists decide what is prefetched, so they are fetched whenever they are stale.
  const listLoader = new QueryLoader(queryClient, 0, signal);
  const isInspector = allowedActions.includes('inspect');
  const [{ tasks }, { items: visits }, ownSites, ownProjects, otherSites] =
    await Promise.all([
      loader.loadQuery(WORKBENCH_QUERY),
      listLoader.loadQuery(getBookedVisitsQuery({ designerId: user.id })),
      listLoader.loadPage(
        getProjectsQuery({ isMine: true, stage: 'construction' }),
      ),
      listLoader.loadPage(getProjectsQuery({ isMine: true })),
      isInspector
        ? listLoader.loadPage(getProjectsQuery({ stage: 'construction' }))
        : [],
      isInspector && listLoader.loadQuery(getChecklistTemplatesQuery()),
      isInspector && listLoader.loadPage(PICKABLE_PROJECTS_QUERY),
    ]);

  const getTaskIds = (kind: RecordKind) =>
    tasks.filter(task => task.refKind === kind).map(task => task.refId);
  const visitIds = [
    ...getTaskIds('appointment'),
    ...visits.map(visit => visit.id),
  ];
  const customerIds = [
    ...visits.map(visit => visit.customerId),
    ...getTaskIds('customer'),
  ];
  const projectIds = [...ownSites, ...ownProjects, ...otherSites]
    .filter(({ stage }) => stage !== 'completed' && stage !== 'cancelled')
    .map(project => project.id);

  await prefetchEach(visitIds, MAX_CUSTOMER_COUNT, id =>
    loader.loadQuery(getVisitQuery(id)),
  );
  await prefetchEach(customerIds, MAX_CUSTOMER_COUNT, id =>
    prefetchCustomer(loader, id),
  );
  await prefetchEach(projectIds, MAX_PROJECT_COUNT, id =>
    prefetchProject(loader, id),
  );
  await prefetchEach(getTaskIds('stage'), MAX_PROJECT_COUNT, id =>
    loader.loadQuery(getStageContextQuery(id)),
  );
  await Promise.all([
    loader.loadPage(getProjectsQuery({})),
    tabs.includes('customers') && loader.loadPage(getCustomersQuery({})),
    ...(tabs.includes('inspections')
      ? [
          loader.loadPage(getInspectionsQuery()),
          loader.loadPage(getOpenInspectionRequestsQuery()),
          loader.loadPage(getUnresolvedDefectsQuery()),
        ]
      : []),
  ]);
}

/** Handles one record at a time, which leaves the connection to the user's own requests. */
async function prefetchEach(
  ids: string[],
  maxCount: number,
  prefetchRecord: (id: string) => Promise<unknown>,
): Promise<void> {
  for (const id of [...new Set(ids)].slice(0, maxCount)) {
    await prefetchRecord(id).catch(error => {
      // A record may have been deleted since its list was fetched.
      if (!isClientError(error)) {
        throw error;
      }
    });
  }
}
