import { Linking } from 'react-native';
import type { SystemLinks } from '../../ports/system';

export function createSystemLinks(): SystemLinks {
  return {
    callPhone: phone => Linking.openURL(`tel:${encodeURIComponent(phone)}`),
    openAppSettings: () => Linking.openSettings(),
  };
}
