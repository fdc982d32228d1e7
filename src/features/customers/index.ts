import type { Feature } from '../../shared/navigation/types';
import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerListScreen } from './screens/CustomerListScreen';
import { FollowUpFormScreen } from './screens/FollowUpFormScreen';
import { ReassignmentScreen } from './screens/ReassignmentScreen';
import { VisitDetailScreen } from './screens/VisitDetailScreen';
import { VisitFormScreen } from './screens/VisitFormScreen';

export { CustomerDetailScreen } from './screens/CustomerDetailScreen';

export const customersFeature: Feature = {
  tab: { name: 'customers', component: CustomerListScreen },
  screens: {
    CustomerForm: CustomerFormScreen,
    CustomerReassignment: ReassignmentScreen,
    FollowUpForm: FollowUpFormScreen,
    VisitDetail: VisitDetailScreen,
    VisitForm: VisitFormScreen,
  },
};
