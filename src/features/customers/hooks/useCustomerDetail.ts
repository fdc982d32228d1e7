import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getBookedVisitsQuery,
  getCustomerQuery,
} from '../../../shared/queries/customers';
import { useCustomerTimeline } from './useCustomerTimeline';

/** Starts the screen's requests together, so that none waits for another. */
export function useCustomerDetail(customerId: string) {
  const queryClient = useQueryClient();
  const customerQuery = useQuery(getCustomerQuery(customerId));
  const timeline = useCustomerTimeline(customerId);
  const visitsQuery = useQuery(getBookedVisitsQuery({ customerId }));
  return {
    customerQuery,
    timeline,
    visits: visitsQuery.data?.items ?? [],
    refresh: () => queryClient.refetchQueries({ type: 'active' }),
  };
}
