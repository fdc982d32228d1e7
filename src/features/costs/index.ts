import type { Feature } from '../../shared/navigation/types';
import { CostFormScreen } from './screens/CostFormScreen';
import { CostsScreen } from './screens/CostsScreen';

export const costsFeature: Feature = {
  screens: {
    CostForm: CostFormScreen,
    Costs: CostsScreen,
  },
};
