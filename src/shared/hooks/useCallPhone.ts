import { useErrorToast } from '../errors/useErrorToast';
import { useDeviceServices } from '../ports/DeviceServices';

export function useCallPhone(): (phone: string) => Promise<void> {
  const { systemLinks } = useDeviceServices();
  const showError = useErrorToast();
  return phone => systemLinks.callPhone(phone).catch(showError);
}
