import { useOverlaidList } from '../../../shared/infrastructure/sync/useLocalWrites';

/** Maps the id of each request to the inspection on this phone that fulfils it, until data fetched at `dataUpdatedAt` shows that. */
export function useLocalInspectionIds(
  dataUpdatedAt: number,
): Map<string, string> {
  const inspections = useOverlaidList<
    'inspection',
    { id: string; requestId?: string | null }
  >('inspection', {
    items: [],
    dataUpdatedAt,
    isInList: () => true,
    createItem: ({ id, body }) => ({ id, requestId: body.requestId }),
  });
  return new Map(
    inspections.flatMap(({ id, requestId, syncStatus }) =>
      requestId && syncStatus !== 'failed' ? [[requestId, id]] : [],
    ),
  );
}
