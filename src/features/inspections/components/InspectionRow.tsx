import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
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
import { OutcomeBadge } from './badges';

interface Props {
  inspection: InspectionOverview & { syncStatus: SyncStatus };
  /** Names the inspector instead of the project. */
  isInProject?: boolean;
}

export const InspectionRow = memo(({ inspection, isInProject }: Props) => {
  const navigation = useNavigation();
  const { formatRelativeDate } = useCompanyDates();
  const isNarrow = useIsNarrow();
  const { id, project, projectId, syncStatus } = inspection;
  const localProjectName = useProjectName(project ? undefined : projectId);
  const tone = TONES[OUTCOME_TONES[getOutcome(inspection)]];
  const context = isInProject
    ? inspection.inspector?.displayName
    : project?.name ?? localProjectName;
  const dateText = formatRelativeDate(inspection.at);
  return (
    <ListRow
      title={inspection.templateName}
      subtitle={
        isNarrow && context
          ? `${dateText}\n${context}`
          : joinDetails(dateText, context)
      }
      trailing={
        <>
          <Text variant="heading" color={tone.color} isTabular>
            {formatScore(inspection.score)}
          </Text>
          {syncStatus === 'synced' ? (
            <OutcomeBadge inspection={inspection} />
          ) : (
            <SyncStatusBadge status={syncStatus} />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('InspectionDetail', { inspectionId: id })
      }
    />
  );
});
