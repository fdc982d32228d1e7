import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../../ports/storage';

/** Keeps one keychain item per server, whose password is the token pair as JSON. */
export function createTokenStore(): TokenStore {
  return {
    async readTokens(serverUrl) {
      const credentials = await getGenericPassword({ service: serverUrl });
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async writeTokens(serverUrl, tokens) {
      await setGenericPassword('tokens', JSON.stringify(tokens), {
        service: serverUrl,
        // Background sync runs while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    async deleteTokens(serverUrl) {
      await resetGenericPassword({ service: serverUrl });
    },
  };
}
