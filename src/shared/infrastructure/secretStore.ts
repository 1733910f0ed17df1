import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../ports/secretStore';

const service = 'app.kingpost.session';

export const keychainSecretStore: SecretStore = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    const result = await setGenericPassword('session', secret, {
      service,
      // Readable by the background fetch, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for service "${service}"`);
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
