import type { Feature } from '../../shared/navigation/types';
import { ChangeOrderDetailScreen } from './screens/ChangeOrderDetailScreen';
import { ChangeOrderFormScreen } from './screens/ChangeOrderFormScreen';
import { ContractDetailScreen } from './screens/ContractDetailScreen';
import { ContractFormScreen } from './screens/ContractFormScreen';
import { CostFormScreen } from './screens/CostFormScreen';
import { CostsScreen } from './screens/CostsScreen';
import { InstalmentDetailScreen } from './screens/InstalmentDetailScreen';
import { InstalmentScheduleScreen } from './screens/InstalmentScheduleScreen';
import { LedgerScreen } from './screens/LedgerScreen';
import { PaymentDetailScreen } from './screens/PaymentDetailScreen';
import { PaymentFormScreen } from './screens/PaymentFormScreen';

export { ContractCard } from './components/ContractCard';

export const contractsFeature: Feature = {
  screens: {
    ChangeOrderDetail: ChangeOrderDetailScreen,
    ChangeOrderForm: ChangeOrderFormScreen,
    ContractDetail: ContractDetailScreen,
    ContractForm: ContractFormScreen,
    CostForm: CostFormScreen,
    Costs: CostsScreen,
    InstalmentDetail: InstalmentDetailScreen,
    InstalmentSchedule: InstalmentScheduleScreen,
    Ledger: LedgerScreen,
    PaymentDetail: PaymentDetailScreen,
    PaymentForm: PaymentFormScreen,
  },
};
