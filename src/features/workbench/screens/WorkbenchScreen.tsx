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
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { Card } from '../../../shared/ui/Card';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { IconButton } from '../../../shared/ui/IconButton';
import { QuickActionButton } from '../../../shared/ui/QuickActionButton';
import { Screen } from '../../../shared/ui/Screen';
import { TabHeader } from '../../../shared/ui/TabHeader';
import { StageChart } from '../components/StageChart';
import { TaskGroups } from '../components/TaskGroups';
import { useQuickActions } from '../hooks/useQuickActions';
import { useWorkbenchText } from '../locales';

export function WorkbenchScreen() {
  const t = useWorkbenchText();
  const navigation = useNavigation();
  const { today, formatWeekdayDate } = useCompanyDates();
  const canViewReports = useIsAllowed('view_reports');
  const query = useQuery(WORKBENCH_QUERY);
  const quickActions = useQuickActions();
  const quickActionSheet = useDisclosure();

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
        quickActions.length > 0 && (
          <QuickActionButton
            label={t('quickActions.title')}
            onPress={quickActionSheet.open}
          />
        )
      }
      onRefresh={() => query.refetch()}
    >
      <QueryContent query={query} skeleton="detail">
        {({
          tasks,
          openCount,
          overdueCount,
          reviewCount,
          hiddenCount,
          projectCounts,
        }) => (
          <>
            <Card>
              <FigureRow
                figures={[
                  { label: t('counts.open'), value: openCount },
                  {
                    label: t('counts.overdue'),
                    value: overdueCount,
                    color: overdueCount > 0 ? 'destructive' : undefined,
                  },
                  { label: t('counts.review'), value: reviewCount },
                ]}
              />
            </Card>
            <StageChart
              counts={projectCounts}
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'projects' })
              }
            />
            <TaskGroups tasks={tasks} hiddenCount={hiddenCount} />
          </>
        )}
      </QueryContent>
      <ActionSheet
        {...quickActionSheet.props}
        title={t('quickActions.title')}
        actions={quickActions}
      />
    </Screen>
  );
}
