import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Photo } from '../../../shared/media/photo';
import { usePhotoCapture } from '../../../shared/media/usePhotoCapture';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useInspectionText } from '../locales';

interface Props {
  addLabel: string;
  hasError: boolean;
  onChange: (photo: Photo | null) => void;
  /** The photo. Without it, the slot is a button that captures one. */
  children: ReactNode;
}

/** A square field for exactly one photo, as wide as its parent. */
export function PhotoSlot({ addLabel, hasError, onChange, children }: Props) {
  const t = useInspectionText();
  const { openPhotoSources, photoSourceSheets } = usePhotoCapture({
    maxCount: 1,
    onCapture: ([photo]) => onChange(photo),
  });
  const color = hasError ? 'destructive' : 'info';

  if (children) {
    return (
      <View>
        {children}
        <Pressable
          role="button"
          aria-label={t('photo.remove')}
          onPress={() => onChange(null)}
          className="absolute -right-3 -top-3 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <View className="rounded-full bg-scrim/70 p-1">
            <Icon icon={X} size={14} color="primary-foreground" />
          </View>
        </Pressable>
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={addLabel}
        onPress={openPhotoSources}
        className={clsx(
          'aspect-square w-full items-center justify-center gap-1.5 rounded-control border border-dashed p-1 active:opacity-70',
          hasError
            ? 'border-destructive bg-destructive-surface'
            : 'border-chart-blue bg-info-surface',
        )}
      >
        <Icon icon={Camera} size={24} color={color} />
        <Text variant="label" color={color} className="text-center">
          {addLabel}
        </Text>
      </Pressable>
      {photoSourceSheets}
    </>
  );
}
