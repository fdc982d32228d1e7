import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { findVisitToMeasure } from '../../../shared/domain/visits';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { CustomerSheet } from '../../../shared/pickers/CustomerSheet';
import { getBookedVisitsQuery } from '../../../shared/queries/customers';

/** Picks a customer and opens a measurement for their booked visit, if there is one. */
export function MeasurementStartSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { user } = useMembership();

  async function startMeasurement(customerId: string) {
    const visitsQuery = getBookedVisitsQuery({ customerId });
    // prefetchQuery never rejects, so offline the cached visits apply.
    await queryClient.prefetchQuery({ ...visitsQuery, retry: false });
    const visits = queryClient.getQueryData(visitsQuery.queryKey)?.items ?? [];
    navigation.navigate('Measurement', {
      customerId,
      appointmentId: findVisitToMeasure(visits, user.id)?.id,
    });
  }

  return (
    <CustomerSheet
      onClose={onClose}
      onSelect={({ id }) => startMeasurement(id)}
    />
  );
}
