import type { Feature } from '../../shared/navigation/types';
import { ContractDetailScreen } from './screens/ContractDetailScreen';
import { ContractFormScreen } from './screens/ContractFormScreen';
import { InstalmentDetailScreen } from './screens/InstalmentDetailScreen';
import { InstalmentScheduleScreen } from './screens/InstalmentScheduleScreen';
import { LedgerScreen } from './screens/LedgerScreen';
import { PaymentDetailScreen } from './screens/PaymentDetailScreen';
import { PaymentFormScreen } from './screens/PaymentFormScreen';

export { ContractCard } from './components/ContractCard';

export const contractsFeature: Feature = {
  screens: {
    ContractDetail: ContractDetailScreen,
    ContractForm: ContractFormScreen,
    InstalmentDetail: InstalmentDetailScreen,
    InstalmentSchedule: InstalmentScheduleScreen,
    Ledger: LedgerScreen,
    PaymentDetail: PaymentDetailScreen,
    PaymentForm: PaymentFormScreen,
  },
};
