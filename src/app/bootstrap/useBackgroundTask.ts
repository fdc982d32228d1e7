import { useEffect } from 'react';
import { useDeviceServices } from '../../shared/ports/DeviceServices';
import { runBackgroundTask } from './runBackgroundTask';

export function useBackgroundTask(): void {
  const services = useDeviceServices();
  useEffect(() => {
    // The user can turn background refresh off; the app then syncs only while it is open.
    services.backgroundScheduler
      .scheduleTask(() => runBackgroundTask(services))
      .catch(() => undefined);
  }, [services]);
}
