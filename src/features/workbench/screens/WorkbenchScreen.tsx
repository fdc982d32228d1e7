import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';
import { NotificationBell } from '../../../shared/components/NotificationBell';
import { QueryContent } from '../../../shared/components/QueryContent';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useIsAllowed } from '../../../shared/infrastructure/session/useSession';
import { WORKBENCH_QUERY } from '../../../shared/queries/workbench';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { TabHeader } from '../../../shared/ui/TabHeader';
import { MeasurementStartSheet } from '../components/MeasurementStartSheet';
import { QuickActions } from '../components/QuickActions';
import { SiteLogStartSheet } from '../components/SiteLogStartSheet';
import { WorkbenchContent } from '../components/WorkbenchContent';
import { useQuickActions } from '../hooks/useQuickActions';
import { useWorkbenchText } from '../locales';

export function WorkbenchScreen() {
  const t = useWorkbenchText();
  const navigation = useNavigation();
  const { today, formatWeekdayDate } = useCompanyDates();
  const canViewReports = useIsAllowed('view_reports');
  const query = useQuery(WORKBENCH_QUERY);
  const customerSheet = useDisclosure();
  const siteSheet = useDisclosure();
  const quickActions = useQuickActions({
    pickCustomer: customerSheet.open,
    pickSite: siteSheet.open,
  });

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={formatWeekdayDate(today)}
          trailing={
            <View className="flex-row gap-2">
              {canViewReports && (
                <IconButton
                  icon={ChartColumn}
                  variant="outlined"
                  label={t('reports')}
                  onPress={() => navigation.navigate('Reports')}
                />
              )}
              <NotificationBell />
            </View>
          }
        />
      }
      quickAction={
        quickActions.length > 0 && <QuickActions actions={quickActions} />
      }
      onRefresh={() => query.refetch()}
    >
      <QueryContent query={query} skeleton="detail" isCompact={false}>
        {workbench => <WorkbenchContent workbench={workbench} />}
      </QueryContent>
      {customerSheet.props.isOpen && (
        <MeasurementStartSheet onClose={customerSheet.props.onClose} />
      )}
      {siteSheet.props.isOpen && (
        <SiteLogStartSheet onClose={siteSheet.props.onClose} />
      )}
    </Screen>
  );
}
