import type { Feature } from '../../shared/navigation/types';
import { DefectDetailScreen } from './screens/DefectDetailScreen';
import { InspectionDetailScreen } from './screens/InspectionDetailScreen';
import { InspectionFormScreen } from './screens/InspectionFormScreen';
import { InspectionsTabScreen } from './screens/InspectionsTabScreen';
import { RequestDetailScreen } from './screens/RequestDetailScreen';
import { RequestFormScreen } from './screens/RequestFormScreen';

export { InspectionsSection } from './components/InspectionsSection';

export const inspectionsFeature: Feature = {
  tab: { name: 'inspections', component: InspectionsTabScreen },
  screens: {
    InspectionForm: InspectionFormScreen,
    InspectionDetail: InspectionDetailScreen,
    InspectionRequest: RequestDetailScreen,
    InspectionRequestForm: RequestFormScreen,
    DefectDetail: DefectDetailScreen,
  },
};
