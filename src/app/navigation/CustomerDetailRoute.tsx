import { usePrefetchQuery } from '@tanstack/react-query';
import {
  CustomerDetailScreen,
  VisitDetailScreen,
} from '../../features/customers';
import {
  MeasurementsSection,
  VisitMeasurementFooter,
} from '../../features/measurements';
import { CustomerProjectsSection } from '../../features/projects';
import type { Feature, ScreenProps } from '../../shared/navigation/types';
import { getCustomerMeasurementsQuery } from '../../shared/queries/measurements';

function CustomerDetailRoute({ route }: ScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  // The section mounts only once the customer has loaded, which would delay its request.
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

function VisitDetailRoute({ route }: ScreenProps<'VisitDetail'>) {
  return (
    <VisitDetailScreen
      appointmentId={route.params.appointmentId}
      renderFooter={visit => <VisitMeasurementFooter visit={visit} />}
    />
  );
}

export const customerDetailFeature: Feature = {
  screens: {
    CustomerDetail: CustomerDetailRoute,
    VisitDetail: VisitDetailRoute,
  },
};
