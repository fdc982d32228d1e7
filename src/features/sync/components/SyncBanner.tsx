import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useQueueState } from '../../../shared/infrastructure/sync/SyncContext';
import { Banner } from '../../../shared/ui/Banner';
import { useIsSpinnerVisible } from '../../../shared/ui/hooks/useIsSpinnerVisible';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsSyncScreenOpen } from '../hooks/useIsSyncScreenOpen';
import { useSyncScreenText } from '../locales';

export function SyncBanner() {
  const t = useSyncScreenText();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSyncScreenOpen = useIsSyncScreenOpen();
  const entries = useQueueState('entries');
  const conflictCount = useQueueState('conflictCopies').length;
  const unreadableCount = useQueueState('unreadableIds').length;
  const pendingCount = entries.filter(entry => !entry.failure).length;
  const failedCount = entries.length - pendingCount + unreadableCount;
  // A write that is sent at once must not make the screen jump.
  const isSlow = useIsSpinnerVisible(pendingCount > 0);

  const parts = [
    !isOnline && t('banner.offline'),
    pendingCount > 0 &&
      (isSlow || !isOnline) &&
      t('banner.pending', { count: pendingCount }),
    failedCount > 0 && t('banner.failed', { count: failedCount }),
    conflictCount > 0 && t('banner.conflicts', { count: conflictCount }),
  ].filter(Boolean);
  if (parts.length === 0) {
    return null;
  }
  const openSyncScreen = () =>
    navigation.navigate('Sync', undefined, { pop: true });
  const onlineIcon = failedCount + conflictCount > 0 ? CloudAlert : CloudUpload;
  return (
    <Banner
      message={parts.join(' · ')}
      icon={isOnline ? onlineIcon : CloudOff}
      tone={failedCount > 0 ? 'destructive' : 'warning'}
      onPress={isSyncScreenOpen ? undefined : openSyncScreen}
    />
  );
}
