import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { SyncStatus } from '../../../shared/infrastructure/sync/localWrites';
import { SyncStatusBadge } from '../../../shared/infrastructure/sync/SyncStatusBadge';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { TONES } from '../../../shared/ui/theme/tones';
import {
  getOutcome,
  OUTCOME_TONES,
  type InspectionOverview,
} from '../domain/inspections';
import { formatScore } from '../domain/scores';
import { useProjectName } from '../hooks/useProjectName';
import { useInspectionText } from '../locales';
import { OutcomeBadge } from './badges';

interface Props {
  inspection: InspectionOverview & { syncStatus: SyncStatus };
  /** Names the inspector instead of the project. */
  isInProject?: boolean;
}

export function InspectionRow({ inspection, isInProject }: Props) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const { formatRelativeDate } = useCompanyDates();
  const { id, project, projectId, syncStatus } = inspection;
  const localProjectName = useProjectName(project ? undefined : projectId);
  const tone = TONES[OUTCOME_TONES[getOutcome(inspection)]];
  const score = formatScore(inspection.score);
  return (
    <ListRow
      leading={
        <View
          aria-label={t('form.scoreTitle', { score })}
          className={clsx(
            'min-h-10 min-w-14 items-center justify-center rounded-control px-1',
            tone.surfaceClass,
          )}
        >
          <Text variant="metadata" weight="bold" color={tone.color} isTabular>
            {score}
          </Text>
        </View>
      }
      title={inspection.templateName}
      subtitle={
        isInProject
          ? inspection.inspector?.displayName
          : project?.name ?? localProjectName
      }
      trailing={
        <>
          {syncStatus === 'synced' ? (
            <OutcomeBadge inspection={inspection} />
          ) : (
            <SyncStatusBadge status={syncStatus} />
          )}
          <Text variant="metadata" color="muted-foreground">
            {formatRelativeDate(inspection.at)}
          </Text>
        </>
      }
      onPress={() =>
        navigation.navigate('InspectionDetail', { inspectionId: id })
      }
    />
  );
}
