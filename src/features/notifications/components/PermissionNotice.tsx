import { focusManager } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { Notice } from '../../../shared/ui/Notice';
import { useNotificationText } from '../locales';

/** Shows while the phone denies notifications. It checks again on return from Settings. */
export function PermissionNotice() {
  const t = useNotificationText();
  const showError = useErrorToast();
  const { localNotifier, systemLinks } = useDeviceServices();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const checkPermission = () =>
      localNotifier.hasPermission().then(setHasPermission, showError);
    void checkPermission();
    return focusManager.subscribe(checkPermission);
  }, [localNotifier, showError]);

  return hasPermission ? null : (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('settings.deniedTitle')}
      message={t('settings.deniedMessage')}
      action={{
        label: t('settings.openSettings'),
        onPress: () => systemLinks.openAppSettings().catch(showError),
      }}
    />
  );
}
