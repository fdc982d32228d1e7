import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { QueryList } from '../../../shared/components/QueryList';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { NotificationRow } from '../components/NotificationRow';
import { useInbox } from '../hooks/useInbox';
import { useNotificationText } from '../locales';

export function InboxScreen({ navigation }: ScreenProps<'Notifications'>) {
  const t = useNotificationText();
  const tCommon = useCommonText();
  const { query, filter, setFilter, unreadCount, markAllRead } = useInbox();
  return (
    <Screen
      body="list"
      header={
        <>
          <StackHeader
            title={t('inbox.title')}
            actions={
              <>
                <IconButton
                  icon={CheckCheck}
                  label={t('inbox.markAllRead')}
                  isDisabled={unreadCount === 0}
                  onPress={markAllRead}
                />
                <IconButton
                  icon={Settings}
                  label={t('settings.title')}
                  onPress={() => navigation.navigate('NotificationSettings')}
                />
              </>
            }
          />
          <View className="px-5 pb-2">
            <FilterChips
              options={[
                { value: 'all', label: tCommon('all') },
                {
                  value: 'unread',
                  label: t('inbox.unread'),
                  count: unreadCount || undefined,
                },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        </>
      }
    >
      <QueryList
        query={query}
        layout="grouped"
        empty={
          <EmptyState
            illustration="bell"
            title={t('inbox.empty')}
            message={t('inbox.emptyMessage')}
          />
        }
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
      />
    </Screen>
  );
}
