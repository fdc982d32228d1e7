import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { StoredWrite } from '../../../shared/infrastructure/sync/queue/records';
import { RECORD_KINDS } from '../../../shared/infrastructure/sync/queuedBodies';
import { findLocalPhotos } from '../../../shared/media/photo';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { Text } from '../../../shared/ui/Text';
import { useSyncScreenText } from '../locales';

interface Props {
  write: StoredWrite;
  children: ReactNode;
}

/** What a queued record is, when it was captured and its new photos, above `children`. */
export function WriteCard({ write, children }: Props) {
  const t = useSyncScreenText();
  const { formatDateTime } = useCompanyDates();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...RECORD_APPEARANCE[RECORD_KINDS[write.kind]]} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {write.title}
          </Text>
          <Text variant="metadata" color="muted-foreground">
            {joinDetails(
              t(`kinds.${write.kind}`),
              formatDateTime(write.capturedAt),
            )}
          </Text>
        </View>
      </View>
      {write.subtitle ? <Text numberOfLines={3}>{write.subtitle}</Text> : null}
      <PhotoGallery key={write.id} photos={findLocalPhotos(write.body)} />
      {children}
    </Card>
  );
}
