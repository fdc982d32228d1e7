import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StatusBadge } from '../../ui/StatusBadge';
import { useSyncText } from './locales';
import type { SyncStatus } from './localWrites';

export function SyncStatusBadge({
  status,
}: {
  status: SyncStatus | undefined;
}) {
  const t = useSyncText();
  switch (status) {
    case 'pending':
      return (
        <StatusBadge label={t('pending')} tone="warning" icon={CloudUpload} />
      );
    case 'failed':
      return (
        <StatusBadge label={t('failed')} tone="destructive" icon={CloudAlert} />
      );
    default:
      return null;
  }
}
