import Ruler from 'lucide-react-native/icons/ruler';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { SyncStatus } from '../../../shared/infrastructure/sync/localWrites';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import {
  countPhotos,
  getDraftKey,
  type Measurement,
} from '../domain/measurement';
import { useHasDraft } from '../hooks/useHasDraft';
import { useRoomSummarizer } from '../hooks/useRoomSummarizer';
import { useMeasurementText } from '../locales';
import { MeasurementBadge } from './MeasurementBadge';

interface Props {
  measurement: Measurement & { syncStatus: SyncStatus };
  onPress: () => void;
}

export function MeasurementRow({ measurement, onPress }: Props) {
  const t = useMeasurementText();
  const { formatRelativeDate } = useCompanyDates();
  const summarizeRooms = useRoomSummarizer();
  const hasDraft = useHasDraft(getDraftKey(measurement.id));
  const { isSubmitted, syncStatus } = measurement;
  const photoCount = countPhotos(measurement);

  function renderBadge() {
    if (hasDraft) {
      return <StatusBadge label={t('states.unfinished')} tone="warning" />;
    }
    const isSubmittedAndSynced = isSubmitted && syncStatus === 'synced';
    return isSubmittedAndSynced ? null : (
      <MeasurementBadge isSubmitted={isSubmitted} syncStatus={syncStatus} />
    );
  }

  return (
    <ListRow
      title={summarizeRooms(measurement.rooms)}
      subtitle={joinDetails(
        measurement.serverRecord?.author.displayName,
        formatRelativeDate(measurement.createdAt),
        photoCount > 0 && t('photoCount', { count: photoCount }),
      )}
      leading={<IconTile icon={Ruler} tone="teal" />}
      trailing={renderBadge()}
      onPress={onPress}
    />
  );
}
