import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import type { AlbumEntry, AlbumGrouping } from '../domain/album';
import { useProjectText } from '../locales';

interface Props {
  entry: AlbumEntry;
  grouping: AlbumGrouping;
}

export function AlbumEntryCard({ entry, grouping }: Props) {
  const t = useProjectText();
  const { formatDate } = useCompanyDates();
  const { source, caption, roomName, stageName, takenAt, photos } = entry;
  const location = grouping === 'stage' ? roomName : stageName;
  return (
    <Card className="gap-2.5">
      <View className="gap-0.5">
        <Text numberOfLines={3}>{caption || t(`album.sources.${source}`)}</Text>
        <Text variant="metadata" color="muted-foreground">
          {joinDetails(
            location,
            caption !== '' && t(`album.sources.${source}`),
            formatDate(takenAt),
          )}
        </Text>
      </View>
      <PhotoGallery photos={photos} size="medium" />
    </Card>
  );
}
