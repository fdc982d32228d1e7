import { useNavigation } from '@react-navigation/native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import { ScheduleBadge } from '../../../shared/components/ScheduleBadge';
import {
  areAllStagesDone,
  type Project,
} from '../../../shared/domain/projects';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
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
    <RowGroup>
      <ListRow
        leading={<IconTile icon={ChartGantt} />}
        title={t('schedule.title')}
        subtitle={t(
          areAllStagesDone(schedule)
            ? 'schedule.finishedOn'
            : 'schedule.forecastOn',
          { date },
        )}
        trailing={
          project.stage !== 'cancelled' && <ScheduleBadge schedule={schedule} />
        }
        hasChevron
        onPress={() =>
          navigation.navigate('Schedule', { projectId: project.id })
        }
      />
    </RowGroup>
  );
}
