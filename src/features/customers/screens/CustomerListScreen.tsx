import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import { QueryList } from '../../../shared/components/QueryList';
import {
  useIsAllowed,
  useMembership,
} from '../../../shared/infrastructure/session/useSession';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { IconButton } from '../../../shared/ui/IconButton';
import { QuickActionButton } from '../../../shared/ui/QuickActionButton';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { TabHeader } from '../../../shared/ui/TabHeader';
import { CustomerRow } from '../components/CustomerRow';
import { useCustomerList } from '../hooks/useCustomerList';
import { useCustomerText } from '../locales';

export function CustomerListScreen() {
  const t = useCustomerText();
  const navigation = useNavigation();
  const { company } = useMembership();
  const canCreate = useIsAllowed('create_customer');
  const canReassign = useIsAllowed('reassign_customers');
  const list = useCustomerList();
  // The empty state and the error state have their own buttons. These wait for the
  // first page, so that none disappears during a press when the list is empty.
  const isFirstLoad = list.query.isPending && !list.isFiltered;
  const hasActions =
    canCreate &&
    !isFirstLoad &&
    !list.hasNoCustomers &&
    !list.query.isLoadingError;

  const addAction = {
    icon: Plus,
    label: t('list.add'),
    onPress: () => navigation.navigate('CustomerForm'),
  };
  const importAction = {
    icon: FileSpreadsheet,
    label: t('list.import'),
    onPress: () => navigation.navigate('Import', { target: 'customers' }),
  };
  const reassignAction = {
    icon: Users,
    label: t('list.reassign'),
    onPress: () => navigation.navigate('CustomerReassignment'),
  };
  const headerAction = canReassign ? (
    <ActionMenu
      title={t('list.title')}
      actions={[importAction, reassignAction]}
    />
  ) : (
    <IconButton variant="outlined" {...importAction} />
  );

  return (
    <Screen
      body="list"
      header={
        <>
          <TabHeader
            title={t('list.title')}
            subtitle={
              list.totalCount
                ? t('list.count', { count: list.totalCount })
                : company.name
            }
            trailing={hasActions && headerAction}
          />
          {!list.hasNoCustomers && (
            <View className="gap-2 px-5 pb-1">
              <SearchField
                placeholder={t('list.search')}
                {...list.searchFieldProps}
              />
              <FilterChips {...list.filterProps} />
            </View>
          )}
        </>
      }
      quickAction={hasActions && <QuickActionButton {...addAction} />}
    >
      <QueryList
        query={list.query}
        layout="grouped"
        isFiltered={list.isFiltered}
        hasQuickAction={hasActions}
        onRefresh={list.refresh}
        renderItem={customer => <CustomerRow customer={customer} />}
        empty={
          <EmptyState
            illustration="house"
            title={t(canCreate ? 'list.emptyTitle' : 'list.emptyReadOnlyTitle')}
            message={t(
              canCreate ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage',
            )}
            actions={canCreate ? [addAction, importAction] : []}
          />
        }
      />
    </Screen>
  );
}
