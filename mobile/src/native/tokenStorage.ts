import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/syncServer';

const SERVICE = 'app.timepoint.session';
const USERNAME = 'token';

export function createTokenStorage(): TokenStorage {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await setGenericPassword(USERNAME, token, {
        service: SERVICE,
        // Readable without a prompt, and never restored to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item of service "${SERVICE}".`);
      }
    },
    async removeToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
