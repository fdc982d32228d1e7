import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryList } from '../../../shared/components/QueryList';
import { useSearchText } from '../../../shared/hooks/useSearchText';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { Avatar } from '../../../shared/ui/Avatar';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ListRow } from '../../../shared/ui/ListRow';
import { SearchField } from '../../../shared/ui/SearchField';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { getStaffQuery } from '../domain/staff';
import { useRoleText } from '../hooks/useRoleText';
import { useSettingsText } from '../locales';

export function StaffList({ isActive }: { isActive: boolean }) {
  const t = useSettingsText();
  const navigation = useNavigation();
  const formatRoles = useRoleText();
  const ownId = useMembership().user.id;
  const { searchFieldProps, searchText } = useSearchText();
  const query = useInfiniteQuery(getStaffQuery(isActive, searchText));
  return (
    <>
      <View className="px-5 pb-2 pt-1">
        <SearchField placeholder={t('staff.search')} {...searchFieldProps} />
      </View>
      <QueryList
        query={query}
        layout="grouped"
        isFiltered={Boolean(searchText)}
        empty={
          <EmptyState
            illustration="done"
            title={t('staff.noInactive')}
            message={t('staff.noInactiveMessage')}
          />
        }
        renderItem={({ id, displayName, roles }) => (
          <ListRow
            title={displayName}
            subtitle={formatRoles(roles)}
            leading={
              <Avatar
                name={displayName}
                tone={isActive ? undefined : 'neutral'}
              />
            }
            trailing={
              id === ownId && <StatusBadge label={t('staff.you')} tone="info" />
            }
            hasChevron
            onPress={() => navigation.navigate('StaffMember', { userId: id })}
          />
        )}
      />
    </>
  );
}
