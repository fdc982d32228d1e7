import { useQuery } from '@tanstack/react-query';
import { useEnqueueWrite } from '../../../shared/infrastructure/sync/useEnqueueWrite';
import { getCustomerQuery } from '../../../shared/queries/customers';
import type { Measurement, Room } from '../domain/measurement';
import { useMeasurementText } from '../locales';
import type { MeasurementDraft } from './useMeasurementDraft';
import { useRoomSummarizer } from './useRoomSummarizer';

/** Returns the customer, and a function that queues the whole measurement. */
export function useMeasurementSave(measurement: Measurement) {
  const t = useMeasurementText();
  const enqueueWrite = useEnqueueWrite();
  const summarizeRooms = useRoomSummarizer();
  const { customerId, appointmentId, serverRecord } = measurement;
  const customerQuery = useQuery({
    ...getCustomerQuery(customerId),
    enabled: !serverRecord,
  });
  const customer = serverRecord?.customer ?? customerQuery.data;

  /** Resolves with whether the phone could store the write. */
  function queueMeasurement(
    { id, baseUpdatedAt, photos }: MeasurementDraft,
    rooms: Room[],
    isSubmitted: boolean,
  ) {
    return enqueueWrite({
      kind: 'measurement',
      id,
      body: { customerId, appointmentId, rooms, photos, isSubmitted },
      updatedAt: baseUpdatedAt,
      title: customer?.name ?? t('title'),
      subtitle: summarizeRooms(rooms),
      editRoute: { name: 'Measurement', params: { measurementId: id } },
    });
  }

  return { customer, queueMeasurement };
}
