import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ProjectSection } from '../../shared/navigation/routes/projects';
import { getBudgetsQuery } from '../../shared/queries/budgets';
import { getLedgerQuery } from '../../shared/queries/contracts';
import { getDesignsQuery } from '../../shared/queries/designs';
import {
  getHandoversQuery,
  getWarrantyTicketsQuery,
} from '../../shared/queries/handover';
import {
  getInspectionsQuery,
  getOpenInspectionRequestsQuery,
  getUnresolvedDefectsQuery,
} from '../../shared/queries/inspections';
import { getProjectMeasurementsQuery } from '../../shared/queries/measurements';
import { getStagesQuery } from '../../shared/queries/progress';
import { getProjectQuery } from '../../shared/queries/projects';

type Prefetch = (client: QueryClient, projectId: string) => Promise<void>[];

const PREFETCH_BY_SECTION: Record<ProjectSection, Prefetch> = {
  overview: (client, projectId) => [
    client.prefetchQuery(getLedgerQuery(projectId)),
    client.prefetchQuery(getProjectMeasurementsQuery(projectId)),
    client.prefetchQuery(getHandoversQuery(projectId)),
    client.prefetchInfiniteQuery(getWarrantyTicketsQuery(projectId)),
  ],
  designs: (client, projectId) => [
    client.prefetchQuery(getDesignsQuery(projectId)),
  ],
  budget: (client, projectId) => [
    client.prefetchQuery(getBudgetsQuery(projectId)),
  ],
  progress: (client, projectId) => [
    client.prefetchQuery(getStagesQuery(projectId)),
  ],
  inspections: (client, projectId) => [
    client.prefetchInfiniteQuery(getInspectionsQuery(projectId)),
    client.prefetchInfiniteQuery(getUnresolvedDefectsQuery(projectId)),
    client.prefetchInfiniteQuery(getOpenInspectionRequestsQuery(projectId)),
  ],
};

/** Starts the requests of `section` with that of an uncached project, because a section mounts only once the project has loaded. */
export function useProjectPrefetch(
  projectId: string,
  section: ProjectSection,
): void {
  const client = useQueryClient();
  useEffect(() => {
    if (!client.getQueryData(getProjectQuery(projectId).queryKey)) {
      PREFETCH_BY_SECTION[section](client, projectId);
    }
  }, [client, projectId, section]);
}
