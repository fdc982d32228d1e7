import { useEffect } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { useOpenNotification } from './useOpenNotification';

/** Opens the record of a pressed notification, also of the one that started the app. */
export function useNotificationPresses(): void {
  const { localNotifier } = useDeviceServices();
  const openNotification = useOpenNotification();
  const showError = useErrorToast();

  useEffect(() => {
    localNotifier
      .takeLaunchTarget()
      .then(target => target && openNotification(target), showError);
    return localNotifier.onPress(openNotification);
  }, [localNotifier, openNotification, showError]);
}
