import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { SyncStatusBadge } from '../../../shared/infrastructure/sync/SyncStatusBadge';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { Text } from '../../../shared/ui/Text';
import type { SiteLogEntry } from '../hooks/useSiteLogEntries';

interface Props {
  siteLog: SiteLogEntry;
  maxLineCount?: number;
}

export function SiteLogContent({ siteLog, maxLineCount }: Props) {
  const { formatDateTime } = useCompanyDates();
  const {
    text,
    author,
    roomName,
    createdAt,
    photos,
    syncStatus = 'synced',
  } = siteLog;
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        {text !== '' && <Text numberOfLines={maxLineCount}>{text}</Text>}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="metadata" color="muted-foreground" className="shrink">
            {joinDetails(
              author.displayName,
              formatDateTime(createdAt),
              roomName,
            )}
          </Text>
          <SyncStatusBadge status={syncStatus} />
        </View>
      </View>
      <PhotoGallery photos={photos} />
    </View>
  );
}
