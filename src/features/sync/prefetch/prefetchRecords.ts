import { getLedgerQuery } from '../../../shared/queries/contracts';
import {
  getBookedVisitsQuery,
  getCustomerQuery,
  getCustomerTimelineQuery,
} from '../../../shared/queries/customers';
import {
  getInspectionsQuery,
  getOpenInspectionRequestsQuery,
  getUnresolvedDefectsQuery,
} from '../../../shared/queries/inspections';
import { getCustomerMeasurementsQuery } from '../../../shared/queries/measurements';
import {
  getSiteLogsQuery,
  getStagesQuery,
} from '../../../shared/queries/progress';
import {
  getCustomerProjectsQuery,
  getProjectQuery,
} from '../../../shared/queries/projects';
import type { QueryLoader } from './QueryLoader';

export async function prefetchCustomer(
  loader: QueryLoader,
  customerId: string,
): Promise<void> {
  await Promise.all([
    loader.loadQuery(getCustomerQuery(customerId)),
    loader.loadQuery(getBookedVisitsQuery({ customerId })),
    loader.loadQuery(getCustomerMeasurementsQuery(customerId)),
    loader.loadPage(getCustomerTimelineQuery(customerId)),
    loader.loadPage(getCustomerProjectsQuery(customerId)),
  ]);
}

export async function prefetchProject(
  loader: QueryLoader,
  projectId: string,
): Promise<void> {
  const [{ items: stages }, { customer }] = await Promise.all([
    loader.loadQuery(getStagesQuery(projectId)),
    loader.loadQuery(getProjectQuery(projectId)),
    loader.loadQuery(getLedgerQuery(projectId)),
    loader.loadPage(getUnresolvedDefectsQuery(projectId)),
    loader.loadPage(getInspectionsQuery(projectId)),
    loader.loadPage(getOpenInspectionRequestsQuery(projectId)),
  ]);
  const activeStage = stages.find(({ state }) => state === 'active');
  await Promise.all([
    loader.loadQuery(getCustomerMeasurementsQuery(customer.id)),
    activeStage && loader.loadPage(getSiteLogsQuery(activeStage.id)),
  ]);
}
