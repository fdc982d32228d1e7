import { View } from 'react-native';
import type { Entry } from '../../../shared/infrastructure/sync/queue/records';
import { useQueueState } from '../../../shared/infrastructure/sync/SyncContext';
import { findLocalPhotos } from '../../../shared/media/photo';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSyncScreenText } from '../locales';
import { WriteCard } from './WriteCard';

export function PendingEntryCard({ entry }: { entry: Entry }) {
  return (
    <WriteCard write={entry}>
      <EntryProgress entry={entry} />
    </WriteCard>
  );
}

function EntryProgress({ entry }: { entry: Entry }) {
  const t = useSyncScreenText();
  const activity = useQueueState('activity');
  const isActive = useIsOnline() && activity?.entryId === entry.id;
  const photos = findLocalPhotos(entry.body);
  const total = isActive ? activity.photoCount : photos.length;
  const uploadedCount = isActive
    ? activity.uploadedPhotoCount
    : photos.filter(({ key }) => entry.uploadedKeys.includes(key)).length;

  function describeProgress(): string {
    if (!isActive) {
      return uploadedCount > 0
        ? t('progress.paused', { number: uploadedCount, total })
        : t('progress.waiting');
    }
    return uploadedCount < total
      ? t('progress.uploading', {
          number: Math.floor(uploadedCount) + 1,
          total,
        })
      : t('progress.sending');
  }

  return (
    <View className="gap-2">
      {total > 0 && (isActive || uploadedCount > 0) && (
        <ProgressBar
          label={t('progress.label')}
          percent={(100 * uploadedCount) / total}
        />
      )}
      <Text
        variant="metadata"
        weight="medium"
        color={isActive ? 'info' : 'warning'}
      >
        {describeProgress()}
      </Text>
    </View>
  );
}
