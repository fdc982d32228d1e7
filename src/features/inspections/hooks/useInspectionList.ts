import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useOverlaidList } from '../../../shared/infrastructure/sync/useLocalWrites';
import { getInspectionsQuery } from '../../../shared/queries/inspections';
import {
  createLocalOverview,
  type InspectionOverview,
} from '../domain/inspections';

/** Returns the server's inspections after those that are still on the phone. */
export function useInspectionList(projectId?: string) {
  const query = useInfiniteQuery({
    ...getInspectionsQuery(projectId),
    subscribed: useIsFocused(),
  });
  const inspections = useOverlaidList<'inspection', InspectionOverview>(
    'inspection',
    {
      items: query.data ?? [],
      dataUpdatedAt: query.dataUpdatedAt,
      isInList: body => !projectId || body.projectId === projectId,
      createItem: (write, serverItem) =>
        serverItem ?? createLocalOverview(write),
    },
  );
  return { query, inspections };
}
