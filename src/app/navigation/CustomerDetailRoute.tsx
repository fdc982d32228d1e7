import {
  usePrefetchInfiniteQuery,
  usePrefetchQuery,
} from '@tanstack/react-query';
import { CustomerDetailScreen } from '../../features/customers';
import { MeasurementsSection } from '../../features/measurements';
import { CustomerProjectsSection } from '../../features/projects';
import type { Feature, ScreenProps } from '../../shared/navigation/types';
import { getCustomerMeasurementsQuery } from '../../shared/queries/measurements';
import { getCustomerProjectsQuery } from '../../shared/queries/projects';

function CustomerDetailRoute({ route }: ScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  // The sections mount only once the customer has loaded, which would delay their requests.
  usePrefetchInfiniteQuery(getCustomerProjectsQuery(customerId));
  usePrefetchQuery(getCustomerMeasurementsQuery(customerId));
  return (
    <CustomerDetailScreen
      customerId={customerId}
      renderSections={customer => (
        <>
          <CustomerProjectsSection customer={customer} />
          <MeasurementsSection customer={customer} />
        </>
      )}
    />
  );
}

export const customerDetailFeature: Feature = {
  screens: { CustomerDetail: CustomerDetailRoute },
};
