import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../../shared/ports/DeviceServices';

/** Tells TanStack Query when the phone comes online or the app returns to the foreground. */
export function useQueryManagers(serverUrl: string): void {
  const { networkMonitor } = useDeviceServices();

  useEffect(
    () =>
      networkMonitor.watchConnection(`${serverUrl}/health`, isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [networkMonitor, serverUrl],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
