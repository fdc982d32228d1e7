import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { ScheduleBadge } from '../../../shared/components/ScheduleBadge';
import {
  areAllStagesDone,
  type Project,
  type ProjectSchedule,
} from '../../../shared/domain/projects';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getStagesQuery } from '../../../shared/queries/progress';
import { getProjectQuery } from '../../../shared/queries/projects';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { DelayRows } from '../components/DelayRows';
import { ScheduleChart } from '../components/ScheduleChart';
import type { Stage } from '../domain/stage';
import { useStageActions } from '../hooks/useStageActions';
import { useProgressText } from '../locales';

export function ScheduleScreen({ route: { params } }: ScreenProps<'Schedule'>) {
  const t = useProgressText();
  const projectQuery = useQuery(getProjectQuery(params.projectId));
  const stagesQuery = useQuery(getStagesQuery(params.projectId));
  const title = t('schedule.title');
  const refresh = () =>
    Promise.all([projectQuery.refetch(), stagesQuery.refetch()]);
  return (
    <QueryScreen query={projectQuery} title={title}>
      {project => (
        <QueryScreen query={stagesQuery} title={title}>
          {({ items }) => (
            <Schedule project={project} stages={items} onRefresh={refresh} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface ScheduleProps {
  project: Project;
  stages: readonly Stage[];
  onRefresh: () => unknown;
}

function Schedule({ project, stages, onRefresh }: ScheduleProps) {
  const t = useProgressText();
  const actions = useStageActions(project, stages);
  const { schedule } = project.status;
  const currentStage = stages.find(({ state }) => state !== 'done');

  return (
    <Screen
      header={
        <StackHeader title={t('schedule.title')} subtitle={project.name} />
      }
      onRefresh={onRefresh}
      footer={
        actions.canManage &&
        currentStage && (
          <FooterBar>
            <Button
              icon={CalendarClock}
              label={t('delay.action')}
              onPress={() => actions.openSheet('delay', currentStage)}
            />
          </FooterBar>
        )
      }
    >
      {schedule && stages.length > 0 ? (
        <>
          {project.stage !== 'cancelled' && (
            <ForecastCard schedule={schedule} />
          )}
          <ScheduleChart stages={stages} onStagePress={actions.openStage} />
          <DelayRows stages={stages} />
        </>
      ) : (
        <EmptyState
          illustration="done"
          title={t('empty.title')}
          message={t('empty.readOnlyMessage')}
        />
      )}
      {actions.sheet}
    </Screen>
  );
}

function ForecastCard({ schedule }: { schedule: ProjectSchedule }) {
  const t = useProgressText();
  const { formatDate } = useCompanyDates();
  const { start, plannedEnd, originalEnd, forecastEnd } = schedule;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <Figure
          labelPosition="above"
          label={t(
            areAllStagesDone(schedule)
              ? 'schedule.finished'
              : 'schedule.forecast',
          )}
          value={formatDate(forecastEnd)}
        />
        <ScheduleBadge schedule={schedule} />
      </View>
      <View className="gap-1.5 rounded-control bg-muted px-3 py-2.5">
        <DateRow label={t('schedule.start')} date={start} />
        {originalEnd !== plannedEnd && (
          <DateRow label={t('schedule.originalEnd')} date={originalEnd} />
        )}
        <DateRow label={t('schedule.plannedEnd')} date={plannedEnd} />
      </View>
    </Card>
  );
}

function DateRow({ label, date }: { label: string; date: string }) {
  const { formatDate } = useCompanyDates();
  return (
    <KeyValueRow
      variant="compact"
      label={label}
      value={formatDate(date)}
      valueColor="foreground"
    />
  );
}
