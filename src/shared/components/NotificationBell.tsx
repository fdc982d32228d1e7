import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import {
  createTranslationHook,
  type ChineseTexts,
} from '../infrastructure/i18n/i18n';
import { UNREAD_COUNT_QUERY } from '../queries/notifications';
import { IconButton } from '../ui/IconButton';

const en = {
  label: 'Notifications',
  unreadLabel: 'Notifications, {{unreadCount}} unread',
};
const zh: ChineseTexts<typeof en> = {
  label: '通知',
  unreadLabel: '通知，{{unreadCount}} 条未读',
};

declare global {
  interface TranslationResources {
    notificationBell: typeof en;
  }
}

const useBellText = createTranslationHook('notificationBell', { en, zh });

/** Opens the inbox, and shows the number of unread notifications. */
export function NotificationBell() {
  const t = useBellText();
  const navigation = useNavigation();
  const unreadCount = useQuery(UNREAD_COUNT_QUERY).data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      variant="outlined"
      label={unreadCount > 0 ? t('unreadLabel', { unreadCount }) : t('label')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
