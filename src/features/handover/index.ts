import type { Feature } from '../../shared/navigation/types';
import { HandoverFormScreen } from './screens/HandoverFormScreen';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TicketFormScreen } from './screens/TicketFormScreen';

export { HandoverCard } from './components/HandoverCard';

export const handoverFeature: Feature = {
  screens: {
    HandoverForm: HandoverFormScreen,
    WarrantyTicketDetail: TicketDetailScreen,
    WarrantyTicketForm: TicketFormScreen,
  },
};
