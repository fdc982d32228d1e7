import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { View } from 'react-native';
import { ScheduleBadge } from '../../../shared/components/ScheduleBadge';
import { ProjectStageBadge } from '../../../shared/components/statusBadges';
import { formatArea } from '../../../shared/domain/decimals';
import {
  areAllStagesDone,
  type ProjectSchedule,
} from '../../../shared/domain/projects';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { ProjectSummary } from '../domain/project';
import { useLatestVersion } from '../hooks/useLatestVersion';
import { useProjectText } from '../locales';
import { DefectCountBadge } from './DefectCountBadge';

interface Props {
  project: ProjectSummary;
}

export const ProjectListCard = memo(({ project }: Props) => {
  const navigation = useNavigation();
  const { id: projectId, name, customer, stage, status, completedOn } = project;
  const isNarrow = useIsNarrow();
  const stageBadge = <ProjectStageBadge stage={stage} />;
  return (
    <Card
      className="gap-3"
      onPress={() => navigation.navigate('ProjectDetail', { projectId })}
    >
      <View className="gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          {!isNarrow && stageBadge}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text
            variant="metadata"
            color="muted-foreground"
            numberOfLines={1}
            className="shrink"
          >
            {joinDetails(
              customer.name,
              customer.areaM2 && formatArea(customer.areaM2),
            )}
          </Text>
          {isNarrow && stageBadge}
        </View>
      </View>
      {(stage === 'design' || stage === 'quoting') && (
        <LatestVersionPanel status={status} />
      )}
      {stage === 'construction' && status.schedule && (
        <ConstructionProgress status={status} schedule={status.schedule} />
      )}
      {completedOn !== null && (
        <CompletionLine completedOn={completedOn} status={status} />
      )}
    </Card>
  );
});

type StatusProps = Pick<ProjectSummary, 'status'>;

function LatestVersionPanel({ status }: StatusProps) {
  const { icon, text, amountText } = useLatestVersion(status);
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-muted px-3 py-2.5">
      <Icon icon={icon} size={18} color="muted-foreground" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="control" weight="regular">
          {text}
        </Text>
        {amountText !== null && (
          <Text variant="control" weight="semibold" isTabular>
            {amountText}
          </Text>
        )}
      </View>
    </View>
  );
}

function ConstructionProgress({
  status,
  schedule,
}: StatusProps & { schedule: ProjectSchedule }) {
  const t = useProjectText();
  const { formatDate } = useCompanyDates();
  const {
    percent,
    daysLate,
    currentStageName,
    currentStageNumber,
    stageCount,
  } = schedule;
  const isScheduleShown = daysLate > 0 || status.unresolvedDefectCount === 0;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text
          variant="control"
          weight="semibold"
          numberOfLines={2}
          className="flex-1"
        >
          {areAllStagesDone(schedule)
            ? t('status.allStagesDone')
            : t('status.stageOfCount', {
                name: currentStageName,
                number: currentStageNumber,
                total: stageCount,
              })}
        </Text>
        <Text variant="metadata" color="muted-foreground" isTabular>
          {percent}%
        </Text>
      </View>
      <ProgressBar
        percent={percent}
        tone={daysLate > 0 ? 'warning' : 'info'}
        label={t('status.progress')}
      />
      <View className="mt-0.5 flex-row flex-wrap items-center gap-1.5">
        <Text variant="metadata" color="muted-foreground" className="grow">
          {t('status.handover', { date: formatDate(schedule.forecastEnd) })}
        </Text>
        <View className="shrink flex-row flex-wrap gap-1.5">
          {isScheduleShown && <ScheduleBadge schedule={schedule} />}
          <DefectCountBadge status={status} />
        </View>
      </View>
    </View>
  );
}

function CompletionLine({
  completedOn,
  status,
}: StatusProps & { completedOn: string }) {
  const t = useProjectText();
  const { formatDate } = useCompanyDates();
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Icon icon={CircleCheck} size={16} color="success" />
      <Text variant="metadata" color="muted-foreground" className="grow">
        {t('status.completedOn', { date: formatDate(completedOn) })}
      </Text>
      <DefectCountBadge status={status} />
    </View>
  );
}
