import type { SyncStatus } from '../../../shared/infrastructure/sync/localWrites';
import { SyncStatusBadge } from '../../../shared/infrastructure/sync/SyncStatusBadge';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { useMeasurementText } from '../locales';

interface Props {
  isSubmitted: boolean;
  syncStatus?: SyncStatus;
}

export function MeasurementBadge({
  isSubmitted,
  syncStatus = 'synced',
}: Props) {
  const t = useMeasurementText();
  return syncStatus === 'synced' ? (
    <StatusBadge
      label={t(isSubmitted ? 'states.submitted' : 'states.draft')}
      tone={isSubmitted ? 'teal' : 'neutral'}
    />
  ) : (
    <SyncStatusBadge status={syncStatus} />
  );
}
