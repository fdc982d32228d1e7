import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Photo } from '../../../shared/media/photo';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import type { DifferenceGroup } from '../domain/measurementDifferences';
import { useSyncScreenText } from '../locales';

export function DifferenceCard({ group }: { group: DifferenceGroup }) {
  const t = useSyncScreenText();
  const { title, differences, localOnlyPhotos, serverOnlyPhotos } = group;
  const renderPhotos = (photos: Photo[]) =>
    photos.length > 0 ? (
      <PhotoGallery photos={photos} />
    ) : (
      <Text>{t('conflict.none')}</Text>
    );

  return (
    <RowGroup>
      <View className="px-4 py-3">
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      {differences.map(({ label, localText, serverText }) => (
        <Comparison
          key={label}
          label={label}
          localValue={
            <Text isTabular weight="semibold">
              {localText}
            </Text>
          }
          serverValue={<Text isTabular>{serverText}</Text>}
        />
      ))}
      {localOnlyPhotos.length + serverOnlyPhotos.length > 0 && (
        <Comparison
          label={t('conflict.fields.photos')}
          localValue={renderPhotos(localOnlyPhotos)}
          serverValue={renderPhotos(serverOnlyPhotos)}
        />
      )}
    </RowGroup>
  );
}

interface ComparisonProps {
  label: string;
  localValue: ReactNode;
  serverValue: ReactNode;
}

function Comparison({ label, localValue, serverValue }: ComparisonProps) {
  const t = useSyncScreenText();
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="metadata" weight="medium" color="muted-foreground">
        {label}
      </Text>
      <View className="flex-row items-center gap-3 rounded-control bg-violet-surface px-3 py-2">
        <Text variant="label" color="violet" className="w-14">
          {t('conflict.yours')}
        </Text>
        <View className="flex-1">{localValue}</View>
      </View>
      <View className="flex-row items-center gap-3 rounded-control bg-muted px-3 py-2">
        <Text variant="label" color="muted-foreground" className="w-14">
          {t('conflict.theirs')}
        </Text>
        <View className="flex-1">{serverValue}</View>
      </View>
    </View>
  );
}
