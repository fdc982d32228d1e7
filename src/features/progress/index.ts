import type { Feature } from '../../shared/navigation/types';
import { ScheduleScreen } from './screens/ScheduleScreen';
import { SiteLogFormScreen } from './screens/SiteLogFormScreen';
import { StageDetailScreen } from './screens/StageDetailScreen';

export { ProgressSection } from './components/ProgressSection';

export const progressFeature: Feature = {
  screens: {
    Schedule: ScheduleScreen,
    SiteLogForm: SiteLogFormScreen,
    StageDetail: StageDetailScreen,
  },
};
