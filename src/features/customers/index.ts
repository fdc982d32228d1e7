import type { Feature } from '../../shared/navigation/types';
import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerListScreen } from './screens/CustomerListScreen';
import { FollowUpFormScreen } from './screens/FollowUpFormScreen';
import { ReassignmentScreen } from './screens/ReassignmentScreen';
import { VisitFormScreen } from './screens/VisitFormScreen';

export { CustomerDetailScreen } from './screens/CustomerDetailScreen';
export { VisitDetailScreen } from './screens/VisitDetailScreen';

export const customersFeature: Feature = {
  tab: { name: 'customers', component: CustomerListScreen },
  screens: {
    CustomerForm: CustomerFormScreen,
    CustomerReassignment: ReassignmentScreen,
    FollowUpForm: FollowUpFormScreen,
    VisitForm: VisitFormScreen,
  },
};
