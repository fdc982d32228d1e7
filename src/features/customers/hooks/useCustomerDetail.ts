import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  getBookedVisitsQuery,
  getCustomerQuery,
  getCustomerTimelineQuery,
} from '../../../shared/queries/customers';

/** Starts the screen's requests together, so that none waits for another. */
export function useCustomerDetail(customerId: string) {
  const queryClient = useQueryClient();
  const customerQuery = useQuery(getCustomerQuery(customerId));
  const timelineQuery = useInfiniteQuery(getCustomerTimelineQuery(customerId));
  const visitsQuery = useQuery(getBookedVisitsQuery({ customerId }));
  return {
    customerQuery,
    timelineQuery,
    visits: visitsQuery.data?.items ?? [],
    refresh: () => queryClient.refetchQueries({ type: 'active' }),
  };
}
