import { CustomerDetailScreen } from '../../features/customers';
import type { Feature, ScreenProps } from '../../shared/navigation/types';

function CustomerDetailRoute({ route }: ScreenProps<'CustomerDetail'>) {
  return (
    <CustomerDetailScreen
      customerId={route.params.customerId}
      renderSections={() => null}
    />
  );
}

export const customerDetailFeature: Feature = {
  screens: { CustomerDetail: CustomerDetailRoute },
};
