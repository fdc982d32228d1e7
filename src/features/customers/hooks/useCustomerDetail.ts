import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  getBookedVisitsQuery,
  getCustomerQuery,
} from '../../../shared/queries/customers';
import { getCustomerProjectsQuery } from '../../../shared/queries/projects';
import { getNextStep } from '../domain/nextStep';
import { useCustomerTimeline } from './useCustomerTimeline';

/** Starts the screen's requests together, so that none waits for another. */
export function useCustomerDetail(customerId: string) {
  const queryClient = useQueryClient();
  const customerQuery = useQuery(getCustomerQuery(customerId));
  const timeline = useCustomerTimeline(customerId);
  const visitsQuery = useQuery(getBookedVisitsQuery({ customerId }));
  const projectsQuery = useInfiniteQuery(getCustomerProjectsQuery(customerId));
  const customer = customerQuery.data;
  const hasNextStep =
    customer !== undefined &&
    customer.allowedActions.includes('convert') &&
    !customer.archivedAt &&
    !projectsQuery.isLoading;
  return {
    customerQuery,
    nextStep: hasNextStep
      ? getNextStep(customer, projectsQuery.data ?? [])
      : undefined,
    timeline,
    visits: visitsQuery.data?.items ?? [],
    refresh: () => queryClient.refetchQueries({ type: 'active' }),
  };
}
