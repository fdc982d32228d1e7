import type { Feature } from '../../shared/navigation/types';
import { CompanyExportScreen } from './screens/CompanyExportScreen';
import { ImportScreen } from './screens/ImportScreen';

export const importsFeature: Feature = {
  screens: { Import: ImportScreen, CompanyExport: CompanyExportScreen },
};
