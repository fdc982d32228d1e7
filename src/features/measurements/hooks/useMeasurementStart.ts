import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { findVisitToMeasure } from '../../../shared/domain/visits';
import {
  useIsAllowed,
  useMembership,
} from '../../../shared/infrastructure/session/useSession';
import { getBookedVisitsQuery } from '../../../shared/queries/customers';
import { getNewDraftKey } from '../domain/measurement';
import { useHasDraft } from './useHasDraft';

/** Starts a measurement for the customer's booked visit, if there is one, so that submission ends it. */
export function useMeasurementStart(customerId: string) {
  const navigation = useNavigation();
  const canMeasure = useIsAllowed('measure');
  const userId = useMembership().user.id;
  const visitsQuery = useQuery({
    ...getBookedVisitsQuery({ customerId }),
    enabled: canMeasure,
  });
  const visit = findVisitToMeasure(visitsQuery.data?.items ?? [], userId);
  return {
    canMeasure,
    isLoading: visitsQuery.isLoading,
    hasDraft: useHasDraft(getNewDraftKey(customerId)),
    startMeasurement: () =>
      navigation.navigate('Measurement', {
        customerId,
        appointmentId: visit?.id,
      }),
  };
}
