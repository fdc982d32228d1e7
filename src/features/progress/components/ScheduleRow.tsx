import { useNavigation } from '@react-navigation/native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { ScheduleBadge } from '../../../shared/components/ScheduleBadge';
import {
  areAllStagesDone,
  type Project,
} from '../../../shared/domain/projects';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { Text } from '../../../shared/ui/Text';
import { useProgressText } from '../locales';

/** The forecast, which opens the schedule chart. */
export function ScheduleRow({ project }: { project: Project }) {
  const t = useProgressText();
  const navigation = useNavigation();
  const { formatDate } = useCompanyDates();
  const { schedule } = project.status;
  if (!schedule) {
    return null;
  }
  const date = formatDate(schedule.forecastEnd);
  return (
    <Card
      hasPadding={false}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => navigation.navigate('Schedule', { projectId: project.id })}
    >
      <IconTile icon={ChartGantt} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink gap-0.5">
          <Text weight="semibold">{t('schedule.title')}</Text>
          <Text variant="metadata" color="muted-foreground">
            {t(
              areAllStagesDone(schedule)
                ? 'schedule.finishedOn'
                : 'schedule.forecastOn',
              { date },
            )}
          </Text>
        </View>
        {project.stage !== 'cancelled' && <ScheduleBadge schedule={schedule} />}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Card>
  );
}
