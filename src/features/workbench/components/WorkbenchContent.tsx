import { useNavigation } from '@react-navigation/native';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useIsAllowed } from '../../../shared/infrastructure/session/useSession';
import { Card } from '../../../shared/ui/Card';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { useWorkbenchText } from '../locales';
import { FirstSteps } from './FirstSteps';
import { StageChart } from './StageChart';
import { TaskGroups } from './TaskGroups';

export function WorkbenchContent({
  workbench,
}: {
  workbench: Schemas['Workbench'];
}) {
  const t = useWorkbenchText();
  const navigation = useNavigation();
  const { tasks, openCount, overdueCount, reviewCount, projectCounts } =
    workbench;
  const isNarrow = useIsNarrow();
  const canReview = useIsAllowed('review');
  const hasFirstSteps =
    useIsAllowed('manage_company') &&
    Object.values(projectCounts).every(count => count === 0);

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            {
              label: t(isNarrow ? 'counts.openShort' : 'counts.open'),
              value: openCount,
            },
            {
              label: t('counts.overdue'),
              value: overdueCount,
              color: overdueCount > 0 ? 'destructive' : undefined,
            },
            canReview
              ? { label: t('counts.review'), value: reviewCount }
              : { label: t('groups.today'), value: openCount - overdueCount },
          ]}
        />
      </Card>
      <StageChart
        counts={projectCounts}
        onPress={() => navigation.navigate('Tabs', { screen: 'projects' })}
      />
      <TaskGroups
        tasks={tasks}
        hiddenCount={workbench.hiddenCount}
        isCompact={hasFirstSteps}
      />
      {hasFirstSteps && <FirstSteps />}
    </>
  );
}
