import type { Feature } from '../../shared/navigation/types';
import { WorkbenchScreen } from './screens/WorkbenchScreen';

export const workbenchFeature: Feature = {
  tab: { name: 'workbench', component: WorkbenchScreen },
  screens: {},
};
