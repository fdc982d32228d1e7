import type { Feature } from '../../shared/navigation/types';
import { ReportRecordsScreen } from './screens/ReportRecordsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportsFeature: Feature = {
  screens: { Reports: ReportsScreen, ReportRecords: ReportRecordsScreen },
};
