import type { Feature } from '../../shared/navigation/types';
import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export { LiveUpdatesProvider } from './components/LiveUpdatesProvider';
export { showNewNotifications } from './push/showNotifications';

export const notificationsFeature: Feature = {
  screens: {
    Notifications: InboxScreen,
    NotificationSettings: NotificationSettingsScreen,
  },
};
