import type { Feature } from '../../shared/navigation/types';
import { CompanyProfileScreen } from './screens/CompanyProfileScreen';
import { DocumentSettingsScreen } from './screens/DocumentSettingsScreen';
import { FeeRatesScreen } from './screens/FeeRatesScreen';
import { MeScreen } from './screens/MeScreen';
import { OffboardingScreen } from './screens/OffboardingScreen';
import { StaffMemberScreen } from './screens/StaffMemberScreen';
import { StaffScreen } from './screens/StaffScreen';

export const settingsFeature: Feature = {
  tab: { name: 'me', component: MeScreen },
  screens: {
    CompanyProfile: CompanyProfileScreen,
    DocumentSettings: DocumentSettingsScreen,
    FeeRates: FeeRatesScreen,
    Staff: StaffScreen,
    StaffMember: StaffMemberScreen,
    StaffOffboarding: OffboardingScreen,
  },
};
