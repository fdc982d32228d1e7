import type { Feature } from '../../shared/navigation/types';
import { ChangeOrderDetailScreen } from './screens/ChangeOrderDetailScreen';
import { ChangeOrderFormScreen } from './screens/ChangeOrderFormScreen';

export const changeOrdersFeature: Feature = {
  screens: {
    ChangeOrderDetail: ChangeOrderDetailScreen,
    ChangeOrderForm: ChangeOrderFormScreen,
  },
};
