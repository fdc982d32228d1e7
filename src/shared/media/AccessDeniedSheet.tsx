import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useDeviceServices } from '../ports/DeviceServices';
import { Button } from '../ui/Button';
import { DISMISSAL_DURATION_MS } from '../ui/overlay/useOverlayStack';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useMediaText } from './locales';

export type PhotoSource = 'camera' | 'library';

interface Props {
  /** The source that the OS denied, or null while the sheet is closed. */
  source: PhotoSource | null;
  onClose: () => void;
  onChooseLibrary: () => void;
}

export function AccessDeniedSheet({ source, onClose, onChooseLibrary }: Props) {
  const t = useMediaText();
  const { systemLinks } = useDeviceServices();
  const textGroup = source === 'library' ? 'libraryDenied' : 'cameraDenied';

  function runAfterClosing(action: () => unknown) {
    onClose();
    setTimeout(action, DISMISSAL_DURATION_MS);
  }

  return (
    <Sheet
      isOpen={source !== null}
      onClose={onClose}
      title={t(`${textGroup}.title`)}
    >
      <Text color="muted-foreground">{t(`${textGroup}.message`)}</Text>
      {source !== 'library' && (
        <Button
          icon={Images}
          label={t('chooseFromLibrary')}
          onPress={() => runAfterClosing(onChooseLibrary)}
        />
      )}
      <Button
        variant="secondary"
        icon={Settings}
        label={t('openSettings')}
        onPress={() => runAfterClosing(() => systemLinks.openAppSettings())}
      />
    </Sheet>
  );
}
