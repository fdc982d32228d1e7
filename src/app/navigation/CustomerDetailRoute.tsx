import { CustomerDetailScreen } from '../../features/customers';
import { MeasurementsSection } from '../../features/measurements';
import { CustomerProjectsSection } from '../../features/projects';
import type { Feature, ScreenProps } from '../../shared/navigation/types';

function CustomerDetailRoute({ route }: ScreenProps<'CustomerDetail'>) {
  return (
    <CustomerDetailScreen
      customerId={route.params.customerId}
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
