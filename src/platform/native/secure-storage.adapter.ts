import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../adapters.interface';

const SERVICE = 'ae.wardiya.app.session';

export const secureStorage: SecureStorage = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async write(value) {
    const result = await setGenericPassword('session', value, {
      service: SERVICE,
      // Background sync reads the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service=${SERVICE}`);
    }
  },
  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
