import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ScheduleBadge } from '../../../shared/components/ScheduleBadge';
import {
  areAllStagesDone,
  type Project,
  type ProjectSchedule,
} from '../../../shared/domain/projects';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { ProgressRing } from '../../../shared/ui/ProgressRing';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import { useLatestVersion } from '../hooks/useLatestVersion';
import { useProjectText } from '../locales';
import { DefectCountBadge } from './DefectCountBadge';

interface Props {
  project: Project;
}

/** Where the project stands. It opens the section that has the current work. */
export function ProjectStatusCard({ project }: Props) {
  const { stage, status } = project;
  const isBuilt = stage === 'construction' || stage === 'completed';
  return isBuilt && status.schedule ? (
    <ConstructionCard project={project} schedule={status.schedule} />
  ) : (
    <PreparationCard project={project} />
  );
}

function PreparationCard({ project: { id: projectId, status } }: Props) {
  const t = useProjectText();
  const navigation = useNavigation();
  const { formatDate } = useCompanyDates();
  const { icon, text, amountText, section } = useLatestVersion(status);
  const startText =
    status.schedule &&
    t('status.constructionStarts', { date: formatDate(status.schedule.start) });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone="violet" />}
        title={text}
        subtitle={joinDetails(amountText, startText)}
        onPress={() =>
          navigation.navigate('ProjectDetail', { projectId, section })
        }
      />
    </RowGroup>
  );
}

function ConstructionCard({
  project,
  schedule,
}: Props & { schedule: ProjectSchedule }) {
  const t = useProjectText();
  const navigation = useNavigation();
  const { formatDate } = useCompanyDates();
  const isNarrow = useIsNarrow();
  const isDone = areAllStagesDone(schedule);
  const numberText = t('status.stageNumber', {
    number: schedule.currentStageNumber,
    total: schedule.stageCount,
  });
  const dateText =
    schedule.currentStageState === 'pending'
      ? t('status.starts', { date: formatDate(schedule.currentStageStart) })
      : t('status.ends', { date: formatDate(schedule.currentStageEnd) });
  const stageDetails = isNarrow
    ? `${numberText}\n${dateText}`
    : joinDetails(numberText, dateText);
  const completionText = t('status.completedOn', {
    date: formatDate(project.completedOn ?? schedule.forecastEnd),
  });
  const badges = (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      <ScheduleBadge schedule={schedule} />
      <DefectCountBadge status={project.status} />
    </View>
  );
  return (
    <Card
      className="gap-1.5"
      onPress={() =>
        navigation.navigate('ProjectDetail', {
          projectId: project.id,
          section: 'progress',
        })
      }
    >
      <View className="flex-row items-center gap-4">
        <ProgressRing
          size={isNarrow ? 72 : 84}
          percent={schedule.percent}
          color={isDone ? 'chart-green' : 'chart-blue'}
          label={t('status.progress')}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {isDone ? t('status.allStagesDone') : schedule.currentStageName}
          </Text>
          <Text variant="metadata" color="muted-foreground">
            {isDone ? completionText : stageDetails}
          </Text>
          {!isNarrow && badges}
        </View>
      </View>
      {isNarrow && badges}
    </Card>
  );
}
