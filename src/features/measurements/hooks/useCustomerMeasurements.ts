import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useOverlaidList } from '../../../shared/infrastructure/sync/useLocalWrites';
import {
  getCustomerMeasurementsQuery,
  getMeasurementQuery,
} from '../../../shared/queries/measurements';
import {
  applyLocalWrite,
  convertServerRecord,
  type Measurement,
} from '../domain/measurement';

/**
 * Returns a customer's measurements, newest first, including queued ones.
 * `queryOptions` can filter those that come from the server.
 */
export function useCustomerMeasurements(
  customerId: string,
  queryOptions = getCustomerMeasurementsQuery(customerId),
) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useQuery(queryOptions);
  const measurements = useOverlaidList('measurement', {
    items: query.data?.items.map(convertServerRecord) ?? [],
    dataUpdatedAt: query.dataUpdatedAt,
    isInList: body => body.customerId === customerId,
    createItem: (write, item) => applyLocalWrite(write, item?.serverRecord),
  });

  /** Gives the list's copy to the editor, so that it opens at once and offline. */
  function openMeasurement({ id, serverRecord }: Measurement) {
    const { queryKey } = getMeasurementQuery(id);
    const detailUpdatedAt =
      queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (serverRecord && detailUpdatedAt < query.dataUpdatedAt) {
      queryClient.setQueryData(queryKey, serverRecord, {
        updatedAt: query.dataUpdatedAt,
      });
    }
    navigation.navigate('Measurement', { measurementId: id });
  }

  return { query, measurements, openMeasurement };
}
